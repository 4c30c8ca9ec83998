// What the server allows once the trial is over.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../domain/time.js';
import { assertRefused, checkIn, scene } from '../support/scene.js';

const needsPlan = (answer) => assertRefused(answer, 403, 'plan_required');

// Two groups made in the trial, the first with 32 members, at the moment when the trial ends.
async function expired(t) {
  const { server, leader, group } = await scene(t, { env: { STORE: 'local' } });
  const second = await leader.addGroup({ reminderEnabled: true });
  const names = Array.from({ length: 32 }, (_, number) => ({ name: `Singer ${number}` }));
  const members = await leader.ok.post(`/groups/${group.id}/members/batch`, { members: names });
  const others = await leader.ok.post(`/groups/${second.id}/members/batch`, { members: names.slice(0, 3) });
  const session = await leader.addSession(second, { startsAt: leader.account.trialEndsAt });
  for (const email of ['ann@example.org', 'bob@example.org'])
    await leader.ok.post(`/groups/${second.id}/admins`, { email });
  server.clock.freeze(leader.account.trialEndsAt);
  const locked = async () =>
    (await leader.ok.get(`/groups/${group.id}/members`)).filter(({ readOnly }) => readOnly).map(({ name }) => name);
  return { server, leader, group, second, members, others, session, locked };
}

const standing = async (leader) =>
  (await leader.ok.get('/groups')).map(({ plan, readOnly, reminderEnabled }) => [plan, readOnly, reminderEnabled]);

test('on Free the oldest group stays writable, reminders are off, and Standard brings all back', async (t) => {
  const { leader, group, locked } = await expired(t);
  assert.deepEqual(await standing(leader), [
    ['free', false, false],
    ['free', true, false],
  ]);
  needsPlan(await leader.post('/groups', { name: 'Third', defaultStart: '10:00', timeZone: 'UTC' }));
  needsPlan(await leader.patch(`/groups/${group.id}`, { reminderEnabled: true }));
  await leader.ok.patch(`/groups/${group.id}`, { name: 'Renamed', reminderEnabled: false });

  await leader.ok.post('/purchases/verify', {
    platform: 'ios',
    productId: 'standard',
    receipt: `local:${leader.account.id}`,
  });
  assert.deepEqual(await standing(leader), [
    ['standard', false, false],
    ['standard', false, true],
  ]);
  assert.deepEqual(await locked(), []);
});

test('a read-only group refuses edits, also from an admin who is in their own trial', async (t) => {
  const { server, leader, second, others, session } = await expired(t);
  const [{ id }] = others;
  for (const caller of [leader, await server.signIn('ann@example.org')]) {
    needsPlan(await caller.patch(`/groups/${second.id}`, { name: 'Renamed' }));
    needsPlan(await caller.post(`/groups/${second.id}/admins`, { email: 'cy@example.org' }));
    needsPlan(await caller.post(`/groups/${second.id}/members`, { name: 'Cy' }));
    needsPlan(await caller.post(`/groups/${second.id}/members/batch`, { members: [{ name: 'Cy' }] }));
    needsPlan(await caller.patch(`/groups/${second.id}/members`, { ids: [id], isNewVisitor: true }));
    needsPlan(await caller.patch(`/members/${id}`, { name: 'Cy' }));
    needsPlan(await caller.post(`/groups/${second.id}/sessions`, { ...session, id: undefined }));
    needsPlan(await caller.patch(`/sessions/${session.id}`, { status: 'closed', cancelled: false }));
    needsPlan(await caller.put(`/attendance/${session.id}_${id}`, { removed: false }));
    assert.deepEqual(
      await caller.ok.get(`/groups/${second.id}/members`),
      others.map((member) => ({ ...member, readOnly: true })),
    );
  }
  assertRefused(await checkIn(server, second, session, { name: 'Cy' }), 403, 'closed');
});

test('deleting, merging, "did not meet", removing an admin and leaving work in a read-only group', async (t) => {
  const { server, leader, second, others, session } = await expired(t);
  const answers = [
    await leader.post(`/members/${others[0].id}/merge`, { intoId: others[1].id }),
    await leader.delete(`/members/${others[2].id}`),
    await leader.patch(`/members/${others[2].id}`, { deletedAt: null }),
    await leader.patch(`/sessions/${session.id}`, { cancelled: true }),
    await leader.delete(`/sessions/${session.id}`),
    await leader.delete(`/groups/${second.id}/admins/bob@example.org`),
    await (await server.signIn('ann@example.org')).delete(`/groups/${second.id}/admins/ann@example.org`),
    await leader.delete(`/groups/${second.id}`),
  ];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 204, 200, 200, 204, 204, 204, 204],
  );
});

test('deleting the oldest group makes the next one writable', async (t) => {
  const { leader, group } = await expired(t);
  await leader.ok.delete(`/groups/${group.id}`);
  assert.deepEqual(await standing(leader), [['free', false, false]]);
});

test('past the thirtieth member, profiles are read-only but nobody is turned away', async (t) => {
  const { server, leader, group, members, locked } = await expired(t);
  const session = await leader.addSession(group);
  assert.equal((await checkIn(server, group, session, { name: 'Visitor' })).status, 200);
  await leader.mark(session, members[31]);
  assert.deepEqual(await locked(), ['Singer 30', 'Singer 31', 'Visitor']);
  await leader.ok.patch(`/members/${members[29].id}`, { notes: 'Alto' });
  needsPlan(await leader.patch(`/members/${members[30].id}`, { notes: 'Alto' }));
  needsPlan(await leader.post(`/groups/${group.id}/members`, { name: 'By hand' }));
  const changed = await leader.ok.patch(`/groups/${group.id}/members`, {
    ids: members.map(({ id }) => id),
    isNewVisitor: true,
  });
  assert.equal(changed.length, 30);

  await leader.ok.delete(`/members/${members[0].id}`);
  assert.deepEqual(await locked(), ['Singer 31', 'Visitor']);
  await leader.ok.patch(`/members/${members[0].id}`, { deletedAt: null });
  assert.deepEqual(await locked(), ['Singer 30', 'Singer 31', 'Visitor']);
});

test('deleting, adding and undoing is no way past thirty', async (t) => {
  const { server, leader, group, members } = await expired(t);
  for (const { id } of members.slice(0, 3)) await leader.ok.delete(`/members/${id}`);
  server.clock.advance(MINUTE);
  needsPlan(await leader.post(`/groups/${group.id}/members/batch`, { members: [{ name: 'Al' }, { name: 'Bea' }] }));
  const al = await leader.addMember(group, 'Al');
  assert.equal((await leader.post(`/groups/${group.id}/members`, al)).status, 200);
  needsPlan(await leader.patch(`/members/${members[0].id}`, { deletedAt: null }));
});

test('an admin on Free has full use of a group whose owner is in their trial', async (t) => {
  const { server, leader } = await scene(t);
  server.clock.advance(31 * DAY);
  const owner = await server.signIn('ann@example.org');
  const group = await owner.addGroup().then(() => owner.addGroup());
  await owner.ok.post(`/groups/${group.id}/admins`, { email: leader.account.email });
  await leader.ok.patch(`/groups/${group.id}`, { reminderEnabled: true });
  assert.deepEqual(await standing(leader), [
    ['free', false, false],
    ['trial', false, true],
  ]);
});
