// The roster: adding, editing, deleting and merging members.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, scene } from '../support/scene.js';

const roster = (leader, group) => leader.ok.get(`/groups/${group.id}/members`);
const present = async (leader, session) => (await leader.liveList(session)).attendees.map(({ name }) => name);
const merge = (leader, duplicate, member) => leader.post(`/members/${duplicate.id}/merge`, { intoId: member.id });

test('a member is stored tidied, and blank text clears a field', async (t) => {
  const { leader, group } = await scene(t);
  const typed = {
    phone: '０９０-１２３４-５６７８',
    email: ' Al@Example.org',
    birthday: '1948-03-01',
    notes: '',
    label: 'Jr.',
  };
  const member = await leader.addMember(group, ' <b>Al</b> ', typed);
  const tidied = { name: '<b>Al</b>', phone: '090-1234-5678', email: 'al@example.org', notes: null };
  assert.deepEqual(member, {
    ...member,
    ...typed,
    ...tidied,
    source: 'manual',
    isNewVisitor: false,
    memberSince: member.createdAt,
  });
  const edited = await leader.ok.patch(`/members/${member.id}`, {
    phone: ' ',
    label: null,
    memberSince: '2020-01-01T09:00:00+09:00',
  });
  assert.deepEqual(edited, { ...member, phone: null, label: null, memberSince: '2020-01-01T00:00:00.000Z' });
  assert.deepEqual(await roster(leader, group), [edited]);
});

test("bad details are named, and a birthday is in the future by the group's own calendar", async (t) => {
  const { server, leader } = await scene(t);
  server.clock.freeze('2020-03-01T20:00:00Z');
  const group = await leader.addGroup({ timeZone: 'Pacific/Auckland' });
  const add = (body) => leader.post(`/groups/${group.id}/members`, body);
  assertRefused(await add({ name: '…', phone: '12', email: 'al@home', birthday: '2001-02-30' }), 400, 'invalid', {
    name: 'no_letters',
    phone: 'phone',
    email: 'email',
    birthday: 'date',
  });
  const { status, body } = await add({ name: 'Baby', birthday: '2020-03-02' });
  assert.equal(status, 201);
  assertRefused(await leader.patch(`/members/${body.id}`, { birthday: '2020-03-03' }), 400, 'invalid', {
    birthday: 'future',
  });
});

test('an id sent twice makes one member, and is unknown in another group', async (t) => {
  const { leader, group } = await scene(t);
  const body = { id: randomUUID(), name: 'Al' };
  const both = await Promise.all([1, 2].map(() => leader.post(`/groups/${group.id}/members`, body)));
  assert.deepEqual(both.map(({ status }) => status).sort(), [200, 201]);
  assert.deepEqual(await roster(leader, group), [both[0].body]);
  assertRefused(await leader.post(`/groups/${(await leader.addGroup()).id}/members`, body), 404, 'not_found');
});

test('a batch is all or nothing, keeps its order, and can be sent again', async (t) => {
  const { leader, group } = await scene(t);
  const send = (members) => leader.post(`/groups/${group.id}/members/batch`, { members });
  const members = ['Zoe', 'Al', 'Mia'].map((name) => ({ id: randomUUID(), name }));
  const elsewhere = await leader.addMember(await leader.addGroup(), 'Eve');
  assertRefused(await send([...members, { name: '' }]), 400, 'invalid', { 'members.3.name': 'required' });
  assertRefused(await send([...members, elsewhere]), 404, 'not_found');
  assert.deepEqual(await roster(leader, group), []);

  const first = await send(members.slice(0, 2));
  const second = await send([...members, members[2]]);
  assert.deepEqual([first.status, second.status, second.body.slice(0, 2)], [201, 201, first.body]);
  assert.deepEqual(
    (await roster(leader, group)).map(({ id, name }) => ({ id, name })),
    members,
  );
});

test('one call marks many as regular, passing over the merged and the deleted', async (t) => {
  const { leader, group } = await scene(t);
  const members = ['Al', 'Bea', 'Cy', 'Di'].map((name) => ({ id: randomUUID(), name, isNewVisitor: true }));
  const [al, bea, cy, di] = await leader.ok.post(`/groups/${group.id}/members/batch`, { members });
  await leader.ok.delete(`/members/${bea.id}`);
  await merge(leader, cy, di);
  const send = (ids) => leader.patch(`/groups/${group.id}/members`, { ids, isNewVisitor: false });
  const elsewhere = await leader.addMember(await leader.addGroup(), 'Eve');
  assertRefused(await send([di.id, elsewhere.id]), 404, 'not_found');
  assert.deepEqual((await send([al.id, bea.id, cy.id])).body, [{ ...al, isNewVisitor: false }]);
  assert.deepEqual(await roster(leader, group), [{ ...al, isNewVisitor: false }, di]);
});

test('a deleted member leaves the roster, keeps their attendance, and can come back', async (t) => {
  const { leader, group } = await scene(t);
  const [member, session] = [await leader.addMember(group, 'Al'), await leader.addSession(group)];
  await leader.mark(session, member);
  assert.equal((await leader.delete(`/members/${member.id}`)).status, 204);
  assert.equal((await leader.delete(`/members/${member.id}`)).status, 204);
  assert.deepEqual([await roster(leader, group), await present(leader, session)], [[], ['Al']]);
  assert.equal((await leader.mark(session, member, { removed: true })).removed, true);
  await leader.ok.patch(`/members/${member.id}`, { deletedAt: null });
  assert.deepEqual(await roster(leader, group), [member]);
});

test('a merge keeps the name and tag, fills the gaps, and is present wherever either was', async (t) => {
  const { leader, group } = await scene(t);
  const member = await leader.addMember(group, 'Jonathan Lee', { phone: '555 0100', notes: 'Tenor' });
  const extras = { email: 'jon@example.org', memberSince: '2020-01-01T00:00:00.000Z' };
  const duplicate = await leader.addMember(group, 'Jon Lee', {
    ...extras,
    phone: '555 0199',
    notes: 'Drives',
    isNewVisitor: true,
  });
  const sessions = [];
  for (const marks of [
    [null, true],
    [true, null],
    [true, true],
    [false, true],
    [true, false],
    [false, false],
  ]) {
    sessions.push(await leader.addSession(group));
    for (const [index, person] of [member, duplicate].entries()) {
      if (marks[index] !== null) await leader.mark(sessions.at(-1), person, { removed: !marks[index] });
    }
  }

  const { status, body } = await merge(leader, duplicate, member);
  assert.deepEqual([status, body], [200, { ...member, ...extras, notes: 'Tenor\nDrives' }]);
  assert.deepEqual((await merge(leader, duplicate, member)).body, body);
  assert.deepEqual(await roster(leader, group), [body]);
  const lists = await Promise.all(sessions.map(leader.liveList));
  assert.deepEqual(
    lists.map(({ session, attendees }) => [session.presentCount, ...attendees.map(({ memberId }) => memberId)]),
    [...Array(5).fill([1, member.id]), [0]],
  );
});

test("a merged id's tick or merge reaches the member; its delete, untick or edit changes nothing", async (t) => {
  const { leader, group } = await scene(t);
  const members = ['Jo', 'Jon', 'Jonathan', 'J. Lee'].map((name) => ({ name }));
  const [jo, jon, jonathan, lee] = await leader.ok.post(`/groups/${group.id}/members/batch`, { members });
  const session = await leader.addSession(group);
  await merge(leader, jo, jon);
  await merge(leader, jon, jonathan);
  assert.equal((await merge(leader, lee, jo)).body.id, jonathan.id);
  assert.equal((await merge(leader, jonathan, jo)).body.id, jonathan.id);

  assert.equal((await leader.mark(session, jo, { removed: true })).removed, true);
  assert.equal((await leader.mark(session, jo, { changedAt: '2020-01-01T00:00:00Z' })).memberId, jonathan.id);
  assert.equal((await leader.mark(session, jo, { removed: true })).removed, false);
  await leader.ok.patch(`/members/${jo.id}`, { name: 'Changed' });
  await leader.ok.delete(`/members/${jo.id}`);
  assert.deepEqual([await roster(leader, group), await present(leader, session)], [[jonathan], ['Jonathan']]);
});

test('nobody is merged into themselves, a deleted member or another group', async (t) => {
  const { leader, group } = await scene(t);
  const [al, gone] = [await leader.addMember(group, 'Al'), await leader.addMember(group, 'Gone')];
  await leader.ok.delete(`/members/${gone.id}`);
  assertRefused(await merge(leader, al, al), 400, 'invalid', { intoId: 'invalid' });
  assertRefused(await merge(leader, al, gone), 404, 'not_found');
  assertRefused(await merge(leader, al, await leader.addMember(await leader.addGroup(), 'Eve')), 404, 'not_found');
  assert.deepEqual(await roster(leader, group), [al]);
});
