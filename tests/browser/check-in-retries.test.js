// The check-in page on a bad or crowded connection.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE } from '../../domain/time.js';
import { launchChromium } from '../support/chromium.js';
import { doorScene } from '../support/door-scene.js';
import { memberPhone } from '../support/member-phone.js';
import { startServer } from '../support/server.js';

const [server, browser] = await Promise.all([startServer(), launchChromium()]);
after(() => browser.close().then(server.close));
beforeEach(() => server.clock.freeze('2027-03-26T19:00Z'));

const phoneAt = (t, door, options) => memberPhone(t, { browser, server }, door, options);
const FORM = { method: 'POST', path: '/c/' };

test('the page is one request, and needs no cookies', async (t) => {
  const door = await doorScene(server, { roster: ['Kim', ['Kim', { label: 'Jr.' }]] });
  const { page, scan, checkIn, press, sees } = await phoneAt(t, door);
  const dropCookies = (request) => delete request.headers.cookie;
  server.app.server.prependListener('request', dropCookies);
  t.after(() => server.app.server.off('request', dropCookies));
  const requests = server.interfere({});
  await scan(door);
  await page.waitForLoadState('networkidle');
  requests.stop();
  assert.equal(requests.hits, 1);
  await checkIn('Kim');
  await sees('Which one is you?');
  await press('한국어');
  await sees('어느 분이신가요?');
  await press('Kim Jr.');
  await sees('체크인 완료 ✓');
});

for (const fault of ['loseReply', 'drop', 'fail']) {
  test(`after a fault (${fault}) the page sends again by itself, for one record`, async (t) => {
    const door = await doorScene(server);
    const { checkIn, sees } = await phoneAt(t, door);
    const trouble = server.interfere({ ...FORM, [fault]: true });
    t.after(trouble.stop);
    await checkIn('Noor');
    await sees('No answer yet');
    assert.deepEqual(await door.present(), fault === 'loseReply' ? ['Noor'] : []);
    trouble.stop();
    await sees('Checked in ✓');
    assert.deepEqual([await door.present(), (await door.directory()).length], [['Noor'], 1]);
  });
}

test('a double tap on a slow line is one submission', async (t) => {
  const { page, name, sees } = await phoneAt(t, await doorScene(server));
  let release;
  const slow = server.interfere({ ...FORM, delay: new Promise((resolve) => (release = resolve)) });
  t.after(slow.stop);
  await name.fill('Noor');
  await page.getByRole('button', { name: 'Check in' }).dblclick();
  await sees('Sending…');
  release();
  await sees('Checked in ✓');
  assert.equal(slow.hits, 1);
});

test('at the limit the page counts down and gets in without retyping', async (t) => {
  const door = await doorScene(server);
  await door.reachLimit();
  server.clock.advance(MINUTE - 2000);
  const { page, checkIn, sees } = await phoneAt(t, door);
  await page.getByLabel('Phone').fill('(213) 555-0100');
  await checkIn('Noor');
  await sees(/Sending again in 2\ss/);
  await sees(/Sending again in 1\ss/);
  server.clock.advance(2000);
  await sees('Welcome, Noor');
  assert.equal((await door.directory()).find(({ name }) => name === 'Noor').phone, '213 555-0100');
});

test('a remembered member who is waiting gets in when the leader raises the limit', async (t) => {
  const lastWeek = await doorScene(server);
  const { name, scan, checkIn, press, sees } = await phoneAt(t, lastWeek);
  await checkIn('Kim');
  await sees('Checked in ✓');
  await lastWeek.leader.addMember(lastWeek.group, 'Kim');
  const door = await lastWeek.anotherDoor();
  await door.reachLimit();
  server.clock.advance(4000);
  await scan(door);
  await press('Kim');
  await sees('Many people are checking in');
  assert.equal(await name.inputValue(), 'Kim');
  await lastWeek.leader.ok.patch(`/groups/${lastWeek.group.id}`, { sharedWifi: true });
  await sees('Welcome, Kim');
});

test('typing stops the countdown, so half a name is never sent', async (t) => {
  const door = await doorScene(server);
  await door.reachLimit();
  const { page, name, checkIn, sees } = await phoneAt(t, door);
  await page.clock.install();
  await checkIn('Nor');
  await sees('Sending again');
  await name.fill('No');
  server.clock.advance(MINUTE);
  await page.clock.runFor(MINUTE);
  await checkIn('Noor');
  await sees('Checked in ✓');
  assert.deepEqual(
    (await door.present()).filter((present) => present.startsWith('No')),
    ['Noor'],
  );
});

test('with scripts off, the limit says how long to wait and the button sends again', async (t) => {
  const door = await doorScene(server);
  await door.reachLimit();
  const { checkIn, press, sees } = await phoneAt(t, door, { javaScriptEnabled: false });
  await checkIn('Noor');
  await sees(/Wait 60\ss/);
  server.clock.advance(MINUTE);
  await press('Check in');
  await sees('Welcome, Noor');
});
