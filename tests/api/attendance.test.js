// Marking by hand: the last write wins, also when edits made offline arrive late.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { markStamp } from '../../domain/attendance.js';
import { DAY, MINUTE, toIso } from '../../domain/time.js';
import { assertRefused, checkIn, scene } from '../support/scene.js';

async function meeting(t) {
  const { server, leader, group } = await scene(t);
  server.clock.freeze();
  const start = server.clock.now();
  await leader.ok.post(`/groups/${group.id}/admins`, { email: 'admin@example.org' });
  const session = await leader.addSession(group);
  return {
    server,
    leader,
    group,
    session,
    admin: await server.signIn('admin@example.org'),
    al: await leader.addMember(group, 'Al'),
    minute: (minutes) => toIso(start + minutes * MINUTE),
    present: async (viewer = leader) => (await viewer.liveList(session)).attendees.map(({ name }) => name),
  };
}

test('a tick keeps the method and time of someone present; a record brought back takes new ones', async (t) => {
  const { server, leader, admin, group, session, al, minute } = await meeting(t);
  await checkIn(server, group, session, { name: 'Al' });
  server.clock.set(minute(1));
  const ticked = await leader.mark(session, al);
  assert.deepEqual(ticked, {
    id: `${session.id}_${al.id}`,
    sessionId: session.id,
    memberId: al.id,
    method: 'qr',
    checkedInAt: minute(0),
    changedAt: minute(1),
    editedBy: leader.account.id,
    removed: false,
  });
  assert.deepEqual(await admin.mark(session, al, { removed: true }), {
    ...ticked,
    removed: true,
    editedBy: admin.account.id,
  });
  assert.deepEqual(await leader.mark(session, al), { ...ticked, method: 'manual', checkedInAt: minute(1) });
});

test('a stamp from the future counts as now', async (t) => {
  const { leader, session, al, minute, present } = await meeting(t);
  assert.equal((await leader.mark(session, al, { changedAt: minute(600) })).changedAt, minute(0));
  await leader.mark(session, al, { removed: true });
  assert.deepEqual(await present(), []);
});

test('an untick that arrives before an older tick still wins', async (t) => {
  const { leader, session, al, minute, present } = await meeting(t);
  await leader.mark(session, al, { removed: true });
  assert.equal((await leader.mark(session, al, { changedAt: minute(-1) })).removed, true);
  assert.deepEqual(await present(), []);
});

test('unticked offline at 10:00, ticked by another admin at 10:05, synced at 10:10: present', async (t) => {
  const { server, leader, admin, session, al, minute, present } = await meeting(t);
  server.clock.set(minute(5));
  const tick = await admin.mark(session, al);
  server.clock.set(minute(10));
  assert.deepEqual(await leader.mark(session, al, { removed: true, changedAt: minute(0) }), tick);
  assert.deepEqual(await present(), ['Al']);
});

test('a device ten minutes slow unticks someone who just scanned: absent', async (t) => {
  const { server, leader, group, session, al, present } = await meeting(t);
  await checkIn(server, group, session, { name: 'Al' });
  const [shown] = (await leader.liveList(session)).attendees;
  const changedAt = toIso(markStamp(server.clock.now() - 10 * MINUTE, shown.changedAt));
  await leader.mark(session, al, { removed: true, changedAt });
  assert.deepEqual(await present(), []);
});

for (const order of [
  ['merge', 'delete'],
  ['delete', 'merge'],
]) {
  test(`one admin deletes a duplicate while another merges it, ${order[0]} first: the member stays`, async (t) => {
    const { leader, admin, group, session, al, present } = await meeting(t);
    const duplicate = await leader.addMember(group, 'Alfred');
    await leader.mark(session, duplicate);
    const steps = {
      merge: () => admin.ok.post(`/members/${duplicate.id}/merge`, { intoId: al.id }),
      delete: () => leader.ok.delete(`/members/${duplicate.id}`),
    };
    for (const step of order) await steps[step]();
    assert.deepEqual([await leader.ok.get(`/groups/${group.id}/members`), await present()], [[al], ['Al']]);
  });
}

test('a member is added and ticked offline, and the first reply is lost: one member, present', async (t) => {
  const { server, leader, group, session, present } = await meeting(t);
  const bea = { id: randomUUID(), name: 'Bea' };
  const members = `/groups/${group.id}/members`;
  server.interfere({ path: members, loseReply: true, times: 1 });
  await assert.rejects(leader.post(members, bea));
  assert.equal((await leader.post(members, bea)).status, 200);
  await leader.mark(session, bea);
  assert.deepEqual([(await leader.ok.get(members)).length, await present()], [2, ['Bea']]);
});

test('twelve ticks that waited out an expired sign-in all arrive, with the time at which they were made', async (t) => {
  const { server, leader, group, session, minute, present } = await meeting(t);
  const names = Array.from({ length: 12 }, (_, number) => ({ name: `Singer ${number}` }));
  const members = await leader.ok.post(`/groups/${group.id}/members/batch`, { members: names });
  server.clock.advance(91 * DAY);
  assertRefused(
    await leader.put(`/attendance/${session.id}_${members[0].id}`, { removed: false }),
    401,
    'unauthorized',
  );
  const again = await server.signIn();
  for (const member of members) {
    assert.equal((await again.mark(session, member, { changedAt: minute(0) })).checkedInAt, minute(0));
  }
  assert.equal((await present(again)).length, 12);
});

test("a member of one group cannot be marked at another's session", async (t) => {
  const { leader, session } = await meeting(t);
  const eve = await leader.addMember(await leader.addGroup(), 'Eve');
  assertRefused(await leader.put(`/attendance/${session.id}_${eve.id}`, { removed: false }), 404, 'not_found');
});
