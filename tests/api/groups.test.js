// Groups and their admins.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, toIso } from '../../domain/time.js';
import { assertRefused, checkIn, scene, storedRows } from '../support/scene.js';

const DRAFT = { name: ' Youth ', defaultStart: '18:30', timeZone: 'Asia/Taipei' };
const ANN = 'ann@example.org';

test("a create keeps its draft's id and code, and sent twice makes one group", async (t) => {
  const { server, leader, group } = await scene(t);
  assert.match(group.inviteCode, /^[A-HJ-NP-Z2-9]{6}$/);
  const draft = { ...DRAFT, id: randomUUID(), inviteCode: 'ABC234', meetingDay: 0 };
  const [first, second] = [await leader.post('/groups', draft), await leader.post('/groups', { ...draft, name: 'X' })];
  assert.deepEqual([first.status, second.status], [201, 200]);
  assert.deepEqual(second.body, {
    ...first.body,
    ...draft,
    name: 'Youth',
    role: 'owner',
    plan: 'trial',
    readOnly: false,
  });
  assert.deepEqual(await leader.ok.get('/groups'), [group, first.body]);
  assertRefused(await (await server.signIn(ANN)).post('/groups', draft), 404, 'not_found');
});

test('bad input is named field by field', async (t) => {
  const { leader } = await scene(t);
  assertRefused(
    await leader.post('/groups', { name: 'x'.repeat(61), timeZone: 'Mars/Base', meetingDay: 7 }),
    400,
    'invalid',
    {
      name: 'too_long:60',
      defaultStart: 'required',
      timeZone: 'time_zone',
      meetingDay: 'too_big:6',
    },
  );
});

test('an edit changes the fields that it names and no others', async (t) => {
  const { leader, group } = await scene(t);
  const changes = { meetingDay: 3, sharedWifi: true, reminderEnabled: true, reminderLeadMin: 15 };
  const edit = (body) => leader.ok.patch(`/groups/${group.id}`, body);
  assert.deepEqual(await edit({ ...changes, ownerId: randomUUID() }), { ...group, ...changes });
  assert.deepEqual(await edit({}), { ...group, ...changes });
  assert.equal((await edit({ meetingDay: null })).meetingDay, null);
});

test('a group shows its current members and its soonest session that is neither closed nor cancelled', async (t) => {
  const { server, leader, group } = await scene(t);
  await leader.addMember(group, 'Al');
  await leader.ok.delete(`/members/${(await leader.addMember(group, 'Bea')).id}`);
  const inDays = (days) => leader.addSession(group, { startsAt: toIso(server.clock.now() + days * DAY) });
  const [, , next] = [await inDays(-1), await inDays(20), await inDays(15)];
  for (let day = 1; day <= 10; day += 1)
    await leader.ok.patch(`/sessions/${(await inDays(day)).id}`, { cancelled: true });
  const [{ memberCount, nextSession }] = await leader.ok.get('/groups');
  assert.deepEqual([memberCount, nextSession], [1, next]);

  const camp = await leader.addSession(group, { startsAt: toIso(server.clock.now() - 7 * DAY), durationMin: 10_080 });
  assert.deepEqual((await leader.ok.get('/groups'))[0].nextSession, camp);
});

test('a deleted group is out of reach at once, and its rows go even if the server stops first', async (t) => {
  const { server, leader, group } = await scene(t, { onDisk: true });
  const session = await leader.addSession(group);
  await leader.mark(session, await leader.addMember(group, 'Al'));
  await server.app.sweeper.close();
  assert.equal((await leader.delete(`/groups/${group.id}`)).status, 204);
  assert.deepEqual(await leader.ok.get('/groups'), []);
  assertRefused(await leader.get(`/sessions/${session.id}/attendance`), 404, 'not_found');
  assertRefused(await checkIn(server, group, session, { name: 'Bea' }), 404, 'not_found');

  await server.restart();
  await server.app.sweeper.sweep();
  const { groups, members, sessions, attendance } = await storedRows(server);
  assert.deepEqual([groups, members, sessions, attendance].flat(), []);
});

test("an invitation is mailed once, as plain text, and turns active at that account's next request", async (t) => {
  const { server, leader } = await scene(t, { mail: true });
  const name = '<b>{{url}} $t(appName)</b>';
  const group = await leader.addGroup({ name });
  const ann = await server.signIn(ANN, { language: 'ja' });
  const admins = `/groups/${group.id}/admins`;
  server.mail.length = 0;

  const { status, body } = await leader.post(admins, { email: ' Ann@example.org' });
  assert.deepEqual(
    [status, body.inviteEmail, body.status, body.accountId, body.mailed],
    [201, ANN, 'invited', null, true],
  );
  assert.equal((await leader.post(admins, { email: ANN })).status, 200);
  const [{ to, subject, text, html }, ...more] = server.mail;
  assert.deepEqual([to, subject, html, more], [ANN, `「${name}」の管理者に招待されました`, undefined, []]);
  assert.ok(text.includes(`「${name}」`) && text.includes(`\n${server.url}\n`), text);

  assert.deepEqual(await ann.ok.get('/groups'), [{ ...group, role: 'admin' }]);
  const [listed] = await leader.ok.get(admins);
  assert.deepEqual([listed.status, listed.accountId], ['active', ann.account.id]);
  assertRefused(await ann.post(admins, { email: leader.account.email }), 400, 'invalid', { email: 'is_owner' });
});

test('an admin runs the group and may leave; only the owner removes another or deletes it', async (t) => {
  const { server, leader, group } = await scene(t);
  const admins = `/groups/${group.id}/admins`;
  const long = `${'é'.repeat(200)}+x/y@example.org`;
  for (const email of [ANN, long]) await leader.ok.post(admins, { email });
  const [ann, other] = [await server.signIn(ANN), await server.signIn(long)];
  const record = await ann.mark(await ann.addSession(group), await ann.addMember(group, 'Al'));
  assert.equal(record.editedBy, ann.account.id);

  assertRefused(await ann.delete(`/groups/${group.id}`), 403, 'owner_only');
  assertRefused(await other.delete(`${admins}/${ANN}`), 403, 'owner_only');
  assert.equal((await ann.delete(`${admins}/ANN@example.org`)).status, 204);
  assert.equal((await leader.delete(`${admins}/${encodeURIComponent(long)}`)).status, 204);
  for (const former of [ann, other]) assertRefused(await former.get(`/groups/${group.id}/members`), 404, 'not_found');
});

test('an account sends at most 60 invitations an hour', async (t) => {
  const { leader, group } = await scene(t);
  const invite = (number) => leader.post(`/groups/${group.id}/admins`, { email: `helper${number}@example.org` });
  for (let number = 0; number < 60; number += 1) assert.equal((await invite(number)).status, 201);
  assertRefused(await invite(60), 429, 'too_many');
});
