// Sessions: their status by the clock, and what a leader can do to it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE, toIso } from '../../domain/time.js';
import { assertRefused, scene } from '../support/scene.js';

// A 60-minute session tomorrow. `at` moves the clock to so many minutes from its start.
async function tomorrow(t) {
  const { server, leader, group } = await scene(t);
  const start = server.clock.now() + DAY;
  const session = await leader.addSession(group, { startsAt: toIso(start), durationMin: 60 });
  const patch = (body) => leader.patch(`/sessions/${session.id}`, body);
  return {
    patch,
    statusAfter: async (body) => (await patch(body)).body.status,
    status: async () => (await leader.ok.get(`/groups/${group.id}/sessions`))[0].status,
    at: (minutes, ms = 0) => server.clock.freeze(start + minutes * MINUTE + ms),
    minute: (minutes) => toIso(start + minutes * MINUTE),
  };
}

test('each session has a link of its own, and one sent twice is made once', async (t) => {
  const { leader, group } = await scene(t, { env: { PUBLIC_URL: 'https://attendance.example.org/' } });
  const body = {
    id: randomUUID(),
    seriesId: randomUUID(),
    title: 'Old sheet',
    startsAt: '2020-05-01T19:00:00+02:00',
    durationMin: 90,
  };
  const send = ({ id }) => leader.post(`/groups/${id}/sessions`, body);
  const today = await leader.addSession(group);
  const [first, second] = [await send(group), await send(group)];
  assert.deepEqual([first.status, second.status], [201, 200]);
  assert.deepEqual(second.body, { ...first.body, ...body, startsAt: '2020-05-01T17:00:00.000Z', status: 'closed' });
  assert.match(today.checkInUrl, new RegExp(`^https://attendance.example.org/c/\\w{22}\\?code=${group.inviteCode}$`));
  assert.notEqual(first.body.checkInUrl, today.checkInUrl);
  assert.deepEqual(await leader.ok.get(`/groups/${group.id}/sessions`), [first.body, today]);
  assertRefused(await send(await leader.addGroup()), 404, 'not_found');
});

test('bad input is named field by field', async (t) => {
  const { patch } = await tomorrow(t);
  assertRefused(
    await patch({ title: ' ', startsAt: '2027-01-01 19:00', durationMin: 4, status: 'done' }),
    400,
    'invalid',
    {
      title: 'required',
      startsAt: 'date',
      durationMin: 'too_small:5',
      status: 'invalid',
    },
  );
});

test('it opens 30 minutes before its start and closes 120 minutes after its end', async (t) => {
  const { at, status } = await tomorrow(t);
  for (const [minutes, ms, expected] of [
    [-30, -1, 'scheduled'],
    [-30, 0, 'open'],
    [180, -1, 'open'],
    [180, 0, 'closed'],
  ]) {
    at(minutes, ms);
    assert.equal(await status(), expected);
  }
});

test('Open and Close hold until the deadline, and a second Close keeps the time of the first', async (t) => {
  const { at, minute, patch, status, statusAfter } = await tomorrow(t);
  assertRefused(await patch({ status: 'closed', title: 'Not saved' }), 409, 'not_open');
  assert.equal(await statusAfter({ status: 'open' }), 'open');
  at(10);
  const { body: closed } = await patch({ status: 'closed' });
  assert.deepEqual([closed.status, closed.closedAt, closed.title], ['closed', minute(10), 'Rehearsal']);
  at(20);
  assert.deepEqual((await patch({ status: 'closed' })).body, closed);
  assert.deepEqual((await patch({ status: 'open' })).body, {
    ...closed,
    status: 'open',
    override: 'open',
    closedAt: null,
  });
  at(180);
  assert.equal(await status(), 'closed');
  assertRefused(await patch({ status: 'open' }), 409, 'past_deadline');
  assert.equal(await statusAfter({ status: 'open', durationMin: 61 }), 'open');
});

test('a try-out goes back to scheduled, but not once it is time to open', async (t) => {
  const { at, patch, status, statusAfter } = await tomorrow(t);
  await patch({ status: 'open' });
  await patch({ status: 'closed' });
  assert.equal(await statusAfter({ status: 'scheduled' }), 'scheduled');
  at(-30);
  assert.equal(await status(), 'open');
  await patch({ status: 'closed' });
  assertRefused(await patch({ status: 'scheduled' }), 409, 'past_deadline');
});

test('moving the start to more than 30 minutes from now forgets Open and Close; other edits do not', async (t) => {
  const { at, minute, patch, statusAfter } = await tomorrow(t);
  at(-100);
  await patch({ status: 'open' });
  await patch({ status: 'closed' });
  assert.equal(await statusAfter({ title: 'Renamed', startsAt: minute(0) }), 'closed');
  assert.equal(await statusAfter({ startsAt: minute(-70) }), 'closed');
  assert.equal(await statusAfter({ startsAt: minute(-69) }), 'scheduled');
});

test('"did not meet" closes a session until it is undone', async (t) => {
  const { patch, statusAfter } = await tomorrow(t);
  assert.equal(await statusAfter({ cancelled: true }), 'closed');
  assertRefused(await patch({ status: 'open' }), 409, 'past_deadline');
  assert.equal(await statusAfter({ cancelled: false }), 'scheduled');
});

test('only a session with nobody present can be deleted, cancelled or not', async (t) => {
  const { leader, group } = await scene(t);
  const [session, member] = [await leader.addSession(group), await leader.addMember(group, 'Al')];
  await leader.ok.patch(`/sessions/${session.id}`, { cancelled: true });
  await leader.mark(session, member);
  assertRefused(await leader.delete(`/sessions/${session.id}`), 409, 'has_attendance');
  await leader.mark(session, member, { removed: true });
  assert.equal((await leader.delete(`/sessions/${session.id}`)).status, 204);
  assert.deepEqual(await leader.ok.get(`/groups/${group.id}/sessions`), []);
});
