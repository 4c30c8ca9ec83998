// Making, repeating, editing, cancelling and deleting sessions.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '../../domain/time.js';
import { becomes } from '../support/becomes.js';
import { meeting } from '../support/leader-scene.js';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();

async function withSessionIn(t, days) {
  const scene = await setUp(t);
  const made = await meeting(scene, ['Dana'], { session: { startsAt: toIso(scene.server.clock.now() + days * DAY) } });
  return { ...scene, ...made, app: await scene.open(made.groupPath), saved: async () => (await made.sessions())[0] };
}

async function newSession(t, timeZone, options) {
  const { server, api, open } = await setUp(t);
  const group = await api.addGroup({ timeZone });
  const app = await open(`/group/${group.id}`, options);
  const starts = async () => (await api.ok.get(`/groups/${group.id}/sessions`)).map(({ startsAt }) => startsAt);
  return { server, api, group, app, starts };
}

test('weekly in Berlin, entered from Tokyo, is 19:00 each week; the repeats go together', async (t) => {
  const { app, starts } = await newSession(t, 'Europe/Berlin', { timezoneId: 'Asia/Tokyo' });
  await app.tap('New session');
  await app.sees('In the group’s time zone (Berlin).');
  await app.fill('Date', '2027-03-18');
  await app.tap('Repeat weekly', 'switch');
  await app.fill('Number of weeks', '27');
  await app.fill('Title', ' ');
  await app.tap('Save');
  await app.sees('Enter 26 or less.');
  await app.sees('Please fill this in.');

  await app.fill('Number of weeks', '3');
  await app.fill('Title', 'Probe');
  await app.tap('Save');
  await becomes(starts, ['2027-03-18T18:00:00.000Z', '2027-03-25T18:00:00.000Z', '2027-04-01T17:00:00.000Z']);

  await app.tap('More');
  await app.tap('Delete session');
  await app.tap('This and 2 later repeats');
  await app.sees('No sessions yet');
  await becomes(starts, []);
});

test('January 31 in Los Angeles is January 31 from Tokyo', async (t) => {
  const { api, group, app } = await newSession(t, 'America/Los_Angeles', { timezoneId: 'Asia/Tokyo' });
  await api.addSession(group, { startsAt: '2027-02-01T03:00:00Z' });
  await app.page.reload();
  await app.sees(/^Sun, Jan 31.* · 7:00\sPM$/);
});

test('an old sheet asks who was a member then, with the regulars ticked', async (t) => {
  const { server, api, group, app, starts } = await newSession(t, 'UTC');
  await api.addMember(group, 'Dana');
  const visitor = await api.addMember(group, 'Vic', { isNewVisitor: true });
  await app.page.reload();
  await app.role('tab', 'Members 2').waitFor();
  await app.tap('New session');
  await app.fill('Date', toIso(server.clock.now() - 30 * DAY).slice(0, 10));
  await app.tap('Save');
  assert.deepEqual(
    [await app.role('checkbox', 'Dana').isChecked(), await app.role('checkbox', 'Vic New').isChecked()],
    [true, false],
  );
  await app.tap('Continue');
  await app.sees('Check-in is closed');
  await becomes(async () => (await starts()).length, 1);
  const since = async () => (await api.ok.get(`/groups/${group.id}/members`)).map(({ memberSince }) => memberSince);
  await becomes(since, [(await starts())[0], visitor.memberSince]);
});

test('a session that closed empty asks whether the group met, and that can be undone', async (t) => {
  const { app, saved } = await withSessionIn(t, -7);
  await app.sees('Nobody checked in. Did the group meet?');
  await app.tap('Did not meet');
  await becomes(async () => (await saved()).cancelled, true);
  await app.tap(/^Rehearsal.*Did not meet$/);
  await app.tap('The group did meet');
  await becomes(async () => (await saved()).cancelled, false);
});

test('a try-out goes back to scheduled, after a question about who is marked present', async (t) => {
  const { app, scan, saved } = await withSessionIn(t, 3);
  await app.tap(/^Rehearsal/);
  await app.tap('Open check-in');
  await app.sees('Check-in open');
  await scan('Dana');
  await app.sees('Dana');
  await app.tap('Close check-in');
  await app.tap('Back to scheduled');
  await app.sees('1 person is marked present');
  await app.tap('Back to scheduled');
  await app.sees('Scheduled');
  assert.equal((await saved()).status, 'scheduled');

  await app.tap('More');
  await app.sees('Edit session');
  assert.equal(await app.role('button', 'Delete session').count(), 0);
});

test('an edit sends only what changed, and closing a changed form asks first', async (t) => {
  const { api, app, session, saved } = await withSessionIn(t, 3);
  await app.tap(/^Rehearsal/);
  await app.tap('More');
  await app.tap('Edit session');
  await app.fill('Title', 'Harvest Supper');
  await app.tap('Close');
  await app.sees('Discard what you typed?');
  await app.tap('Cancel');

  await api.ok.patch(`/sessions/${session.id}`, { durationMin: 45 });
  await app.tap('Save');
  await app.role('heading', 'Harvest Supper').waitFor();
  const outline = ({ title, durationMin, startsAt }) => [title, durationMin, startsAt];
  await becomes(async () => outline(await saved()), ['Harvest Supper', 45, session.startsAt]);
});
