// The report screens: what they show, Copy, keeping up with edits, and their states.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { DAY, HOUR } from '../../domain/time.js';
import { becomes } from '../support/becomes.js';
import { HALL_HOST } from '../support/chromium.js';
import { leaderTests } from '../support/leader.js';
import { reportScene } from '../support/report-scene.js';
import { history, leaderboard, matrix, openReport } from '../support/report-screens.js';

const setUp = leaderTests();

// Evenings in Los Angeles: October 4, and January 17, 24 and 31.
async function choir(t) {
  const { server, open } = await setUp(t);
  server.clock.set('2027-01-31T19:10-08:00');
  const scene = await reportScene(server, { timeZone: 'America/Los_Angeles' });
  const [chen, formula] = await scene.regulars(['陳美玲', '=1+1']);
  const sessions = [
    await scene.sessionAt('2026-10-04T19:00-07:00', { title: 'れんしゅう' }),
    ...(await scene.weekly('2027-01-17T19:00-08:00', 3)),
  ];
  await scene.tick(sessions.slice(0, 2), [chen]);
  await scene.tick(sessions.slice(0, 1), [formula]);
  for (const name of ['陳美玲', '박지우']) await scene.scan(sessions[3], name);
  return { ...scene, server, chen, sessions, show: (report, options) => openReport(open, scene, report, options) };
}

async function pickChen(app) {
  await app.tap('Personal', 'tab');
  await app.fill('Search members', '美');
  await app.lacks('박지우');
  await app.tap('陳美玲');
}

test('Rate has its periods, its filter and its "—", follows the clock, and opens a member', async (t) => {
  const { server, show } = await choir(t);
  const app = await show('rate');
  await becomes(leaderboard(app), ['1 陳美玲 2 of 3 67%', '2 =1+1 1 of 3 33%', '박지우 New No sessions yet —']);
  await app.tap('Missed 3+', 'checkbox');
  await app.sees('Nobody has missed 3 or more in a row');
  server.clock.advance(4 * HOUR);
  await becomes(leaderboard(app), ['3 =1+1 missed last 3 1 of 4 25%']);
  await app.tap('Missed 3+', 'checkbox');
  await app.tap('3 months', 'radio');
  await becomes(leaderboard(app), [
    '1 박지우 New 1 of 1 100%',
    '2 陳美玲 2 of 3 67%',
    '3 =1+1 missed last 3 0 of 3 0%',
  ]);

  await app.tap(/陳美玲/);
  for (const words of ['Edit', '75%', '3 of 4 sessions']) await app.sees(words);
});

test('seen from Tokyo, January 31 in Los Angeles is in January, and marked while it is open', async (t) => {
  const { show, leader, chen } = await choir(t);
  await leader.ok.delete(`/members/${chen.id}`);
  const app = await show('detail', { timezoneId: 'Asia/Tokyo' });
  await app.sees('January 2027');
  assert.equal(await app.role('button', /Sun, Jan 31$/).innerText(), 'Open\n31');
  await becomes(matrix(app), ['=1+1 · · · 0', '박지우 New · · ✓ 1', '陳美玲 Deleted ✓ · ✓ 2', 'Total 1 0 2 3']);
  await app.tap('Previous month');
  await app.sees('No sessions in this month');
  await app.tap('December 2026, Pick a month');
  await app.tap('October 2026', 'radio');
  await becomes(matrix(app), ['=1+1 ✓ 1', '박지우 New · 0', '陳美玲 Deleted ✓ 1', 'Total 2 2']);
});

test('on plain http, Copy gives each report as a table, with every script intact and =1+1 as text', async (t) => {
  const { server, show } = await choir(t);
  server.clock.advance(4 * HOUR);
  const app = await show('rate', { origin: `http://${HALL_HOST}:${server.port}` });
  assert.equal(await app.page.evaluate(() => isSecureContext), false);
  const sheet = await app.context.newPage();

  async function copyAndPaste() {
    await app.tap('Copy');
    await app.sees('Copied. Paste it into a spreadsheet.');
    await sheet.setContent('<textarea></textarea>');
    await sheet.getByRole('textbox').press('ControlOrMeta+v');
    return (await sheet.getByRole('textbox').inputValue()).replaceAll('\t', '|').split('\n');
  }

  assert.deepEqual(await copyAndPaste(), [
    'Rank|Name|Attended|Sessions|Rate|Missed in a row|New visitor',
    '1|박지우|1|1|100%|0|✓',
    '2|陳美玲|3|4|75%|0|',
    "3|'=1+1|1|4|25%|3|",
  ]);
  await app.tap('Detail', 'tab');
  await app.sees('Name');
  assert.deepEqual(await copyAndPaste(), [
    'Name|2027-01-17 19:00|2027-01-24 19:00|2027-01-31 19:00|Total',
    "'=1+1||||0",
    '박지우|||✓|1',
    '陳美玲|✓||✓|2',
    'Total|1|0|2|3',
  ]);
  await app.tap('Trend', 'tab');
  await app.sees('Last 12 months');
  assert.deepEqual((await copyAndPaste()).slice(9), [
    '2026-10|2|100%|1',
    '2026-11|0||0',
    '2026-12|0||0',
    '2027-01|3|39%|3',
  ]);
  await pickChen(app);
  assert.deepEqual(await copyAndPaste(), [
    'Name|Attended|Sessions|Rate',
    '陳美玲|3|4|75%',
    '',
    'Date|Session|Attendance|Checked in',
    '2027-01-31 19:00|Rehearsal|Present|By QR',
    '2027-01-24 19:00|Rehearsal|Absent|',
    '2027-01-17 19:00|Rehearsal|Present|By hand',
    '2026-10-04 19:00|れんしゅう|Present|By hand',
  ]);
});

test('a tick made offline shows in every report once it has synced, without a refresh', async (t) => {
  const { show } = await choir(t);
  const app = await show('rate');
  await app.sees('2 of 3');
  await pickChen(app);
  await app.tap(/Jan 24/);
  await app.tap('Mark manually');
  await app.context.setOffline(true);
  await app.tap(/陳美玲/, 'checkbox');
  await app.tap('Done');
  await app.tap('Back');
  for (const words of ['2 of 3 sessions', 'Changes waiting to sync aren’t counted yet.']) await app.sees(words);
  await app.tap('Trend', 'tab');
  await app.sees('This will load once you’re back online.');
  await app.tap('Personal', 'tab');

  await app.context.setOffline(false);
  await becomes(history(app), [
    'Sun, Jan 24 Rehearsal Present By hand',
    'Sun, Jan 17 Rehearsal Present By hand',
    'Sun, Oct 4, 2026 れんしゅう Present By hand',
  ]);
  await app.tap('Rate', 'tab');
  await app.sees('3 of 3');
  await app.tap('Detail', 'tab');
  await becomes(matrix(app), ['=1+1 · · · 0', '박지우 New · · ✓ 1', '陳美玲 ✓ ✓ ✓ 3', 'Total 1 1 2 4']);
  await app.tap('Trend', 'tab');
  await app.role('group', 'Average rate 50%').waitFor();
});

test('each report waits with a spinner, fails with Retry, and has no axe-core violation', async (t) => {
  const { server, show } = await choir(t);
  let release;
  const slow = server.interfere({ path: /reports\/rate/, delay: new Promise((resolve) => (release = resolve)) });
  const app = await show('rate');
  await app.role('progressbar', 'Loading').waitFor();
  slow.stop();
  release();

  for (const name of ['Detail', 'Trend', 'Personal', 'Rate']) {
    const failing = server.interfere({ path: /\/reports\//, fail: true });
    await (name === 'Personal' ? pickChen(app) : app.tap(name, 'tab'));
    await app.sees(name === 'Rate' ? 'These figures may be out of date' : 'Couldn’t load this');
    failing.stop();
    await app.tap('Retry');
    await app.lacks('Retry');
    await app.sees('Copy');
    await app.page.evaluate(axe.source);
    const { violations } = await app.page.evaluate(() => globalThis.axe.run());
    assert.deepEqual(
      violations.map(({ id, nodes }) => `${name} ${id} ${nodes[0].html}`),
      [],
    );
  }
});

test('every report says "No sessions yet" at first, and on Free all but Rate offer Purchase', async (t) => {
  const { server, open } = await setUp(t);
  const scene = await reportScene(server);
  const [ann] = await scene.regulars(['Ann']);
  const app = await openReport(open, scene, 'rate');
  for (const name of ['Detail', 'Trend', 'Personal', 'Rate']) {
    await app.tap(name, 'tab');
    await app.page.getByRole('tab', { name, selected: true }).waitFor();
    await app.sees('No sessions yet');
  }

  await scene.tick([await scene.sessionAt(server.clock.now())], [ann]);
  server.clock.advance(31 * DAY);
  await app.page.reload();
  for (const name of ['Detail', 'Trend', 'Personal']) {
    await app.tap(name, 'tab');
    await app.role('button', 'Purchase Standard').waitFor();
    await app.tap('Rate', 'tab');
    await becomes(leaderboard(app), ['1 Ann 1 of 1 100%']);
  }
  await app.tap(/Ann/);
  for (const words of ['This report comes with Standard', 'Ann']) await app.sees(words);
});
