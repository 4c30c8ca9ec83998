// The largest request, roster and list of sessions.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, checkIn, scene } from '../support/scene.js';

// Copies the one session until there are 9,999.
const fillSessions = (server) =>
  server.app.write('fill', async (tx) => {
    const row = await tx.selectFrom('sessions').selectAll().executeTakeFirst();
    const copies = Array.from({ length: 9998 }, (_, index) => ({
      ...row,
      id: randomUUID(),
      checkInToken: String(index),
    }));
    while (copies.length) await tx.insertInto('sessions').values(copies.splice(0, 1000)).execute();
  });

test('a body over 1 MB is refused with the limit', async (t) => {
  const { server } = await scene(t);
  const answer = await server.app.inject({ method: 'POST', url: '/auth/email', body: { email: 'x'.repeat(2 ** 20) } });
  assert.deepEqual([answer.statusCode, answer.json()], [413, { error: 'too_large', limit: 2 ** 20 }]);
});

test('a group holds 10,000 members, and its roster travels compressed', async (t) => {
  const { server, leader, group } = await scene(t);
  const members = `/groups/${group.id}/members`;
  const assertFull = (answer, field = 'group') =>
    assertRefused(answer, 400, 'invalid', { [field]: 'most_members:10000' });
  const first = await leader.addMember(group, 'Al');
  await leader.ok.post(`${members}/batch`, { members: Array(9998).fill({ name: 'Al' }) });
  assertFull(await leader.post(`${members}/batch`, { members: Array(10_001).fill({}) }), 'members');
  assertFull(await leader.post(`${members}/batch`, { members: [{ name: 'Bea' }, { name: 'Cy' }] }));
  await leader.addMember(group, 'Bea');
  assertFull(await leader.post(members, { name: 'Cy' }));
  assertFull(await checkIn(server, group, await leader.addSession(group), { name: 'Cy' }));

  await leader.ok.delete(`/members/${first.id}`);
  await leader.addMember(group, 'Cy');
  assertFull(await leader.patch(`/members/${first.id}`, { deletedAt: null }));
  const { body, headers } = await leader.get(members, { 'accept-encoding': 'gzip' });
  assert.deepEqual([body.length, headers.get('content-encoding')], [10_000, 'gzip']);
});

test('a group holds 10,000 sessions', async (t) => {
  const { server, leader, group } = await scene(t);
  const first = await leader.addSession(group);
  await fillSessions(server);
  await leader.addSession(group);
  const refused = await leader.post(`/groups/${group.id}/sessions`, { ...first, id: undefined });
  assertRefused(refused, 400, 'invalid', { group: 'most_sessions:10000' });
});
