// Who a check-in is for, what it records, and the order of its refusals.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY, MINUTE, toIso } from '../../domain/time.js';
import { doorOf, doorScene } from '../support/door-scene.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());
beforeEach(() => server.clock.freeze('2027-03-26T19:00Z'));

const refusal = ({ status, body }) => `${status} ${body.error}`;

for (const [onRoster, typed] of [
  ["Maya O'Neil", 'maya  o’neil '],
  ['山田 太郎', '山田\u3000太郎'],
  ['山田 太郎', '山田太郎'],
  ['José Ruiz', 'Jose\u0301 Ruiz'],
  ['ゴトウ', 'ｺﾞﾄｳ'],
  ['김민수', '김 민수'.normalize('NFD')],
  ['Ann Lee', '\u200bＡＮＮ ｌｅｅ'],
]) {
  test(`"${typed}" is the member ${onRoster}`, async () => {
    const door = await doorScene(server, { roster: [onRoster] });
    assert.deepEqual((await door.scan({ name: typed })).body, { name: onRoster, isNewVisitor: false });
    const [{ memberId, method }] = await door.attendees();
    assert.deepEqual([memberId, method], [door.members[0].id, 'qr']);
  });
}

for (const [onRoster, typed] of [
  ['ゴトウ', 'コトウ'],
  ['Lê', 'Lệ'],
  ['Al', '<b>Al</b>'],
]) {
  test(`"${typed}" is a new visitor beside ${onRoster}`, async () => {
    const door = await doorScene(server, { roster: [onRoster] });
    assert.deepEqual((await door.scan({ name: ` ${typed} ` })).body, { name: typed, isNewVisitor: true });
    assert.equal((await door.directory()).find(({ name }) => name === typed).source, 'web');
  });
}

test('phone and email are tidied and kept for a new visitor, and never change a member', async () => {
  const door = await doorScene(server, { roster: ['Ann'] });
  await door.scan({ name: 'Ann', phone: '213 555 0199', email: 'ann@example.org' });
  await door.scan({ name: 'Bo', phone: '(213) 555-0100', email: ' Bo@Example.org ' });
  await door.scan({ name: 'Cy', phone: '０９０-１２３４-５６７８', email: '' });
  assert.deepEqual((await door.directory()).map(({ name, phone, email }) => [name, phone, email]).sort(), [
    ['Ann', null, null],
    ['Bo', '213 555-0100', 'bo@example.org'],
    ['Cy', '090-1234-5678', null],
  ]);
});

test('namesakes are asked, and nobody is checked in until one is picked', async () => {
  const door = await doorScene(server, { roster: ['김민수', ['김민수', { label: 'choir', phone: '010-1234-5678' }]] });
  const [first, second] = door.members;
  const asked = await door.scan({ name: '김민수' });
  assert.equal(refusal(asked), '409 ambiguous');
  assert.deepEqual(asked.body.candidates, [
    { id: first.id, name: '김민수', label: null },
    { id: second.id, name: '김민수', label: 'choir' },
  ]);
  assert.deepEqual(await door.present(), []);
  await door.scan({ name: '김민수', memberId: second.id });
  assert.deepEqual(
    (await door.attendees()).map(({ memberId }) => memberId),
    [second.id],
  );
  assert.equal(refusal(await door.scan({ name: '김민수' })), '409 ambiguous');
});

test("a merged duplicate's spelling asks, and its id reaches the member", async () => {
  const door = await doorScene(server, { roster: ['Jonathan Lee', 'Jon Lee'] });
  const [jonathan, jon] = door.members;
  await door.leader.ok.post(`/members/${jon.id}/merge`, { intoId: jonathan.id });
  assert.deepEqual((await door.scan({ name: 'jon lee' })).body.candidates, [
    { id: jonathan.id, name: 'Jonathan Lee', label: null },
  ]);
  assert.equal((await door.scan({ memberId: jon.id })).body.name, 'Jonathan Lee');
  await door.leader.addMember(door.group, 'Jon Lee');
  assert.equal((await door.scan({ name: 'jon lee' })).body.name, 'Jon Lee');
});

test("a deleted member's name makes a visitor, and their id is refused like a stranger's", async () => {
  const door = await doorScene(server, { roster: ['Ann'] });
  const elsewhere = await doorScene(server, { roster: ['Bo'] });
  await door.leader.ok.delete(`/members/${door.members[0].id}`);
  for (const memberId of [door.members[0].id, elsewhere.members[0].id, randomUUID(), 'x']) {
    assert.deepEqual((await door.scan({ memberId })).body, { error: 'invalid', fields: { memberId: 'invalid' } });
  }
  assert.equal((await door.scan({ name: 'Ann' })).body.isNewVisitor, true);
});

test('one unknown name from twenty phones at once is one visitor and one record', async () => {
  const door = await doorScene(server);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => door.scan({ name: 'Noor', attemptId: randomUUID() })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
  assert.deepEqual(await door.present(), ['Noor']);
  assert.equal((await door.directory()).length, 1);
});

test('only the attempt that checked someone in succeeds again', async () => {
  const door = await doorScene(server);
  const statuses = [];
  for (const attemptId of ['first', 'first', 'second', 'second', undefined, 'first']) {
    statuses.push((await door.scan({ name: 'Ann', attemptId })).status);
  }
  assert.deepEqual(statuses, [200, 200, 409, 409, 409, 200]);
  await door.scan({ name: 'Bo' });
  assert.equal(refusal(await door.scan({ name: 'Bo' })), '409 already');
  assert.equal(refusal(await door.scan({ name: 'Bo', attemptId: 'first' })), '409 already');
});

test('someone whom the leader unticked can scan, and is then present by QR', async () => {
  const door = await doorScene(server, { roster: ['Ann'] });
  await door.leader.mark(door.session, door.members[0]);
  await door.leader.mark(door.session, door.members[0], { removed: true });
  server.clock.advance(MINUTE);
  assert.equal((await door.scan({ name: 'Ann' })).status, 200);
  const [{ method, checkedInAt }] = await door.attendees();
  assert.deepEqual([method, checkedInAt], ['qr', '2027-03-26T19:01:00.000Z']);
});

test('"already checked in" outranks an older untick that syncs later', async () => {
  const door = await doorScene(server, { roster: ['Ann'] });
  await door.leader.mark(door.session, door.members[0]);
  server.clock.advance(10 * MINUTE);
  assert.equal(refusal(await door.scan({ name: 'Ann' })), '409 already');
  await door.leader.mark(door.session, door.members[0], { removed: true, changedAt: '2027-03-26T19:05:00Z' });
  const [{ method, checkedInAt }] = await door.attendees();
  assert.deepEqual([method, checkedInAt], ['manual', '2027-03-26T19:00:00.000Z']);
});

test('refusals come in order, and store nothing', async () => {
  const door = await doorScene(server, { roster: ['Kim', 'Kim'] });
  const early = await door.anotherDoor({ startsAt: toIso(server.clock.now() + 45 * MINUTE) });
  const faulty = { code: 'WRONG2', name: 'Kim', phone: '12' };
  assert.equal(refusal(await door.scan({ ...faulty, token: 'x'.repeat(22) })), '404 not_found');
  assert.equal(refusal(await door.scan({ ...faulty, token: '\0' })), '404 not_found');
  assert.deepEqual((await early.scan(faulty)).body, { error: 'closed', opensAt: '2027-03-26T19:15:00.000Z' });
  assert.equal(refusal(await door.scan(faulty)), '403 wrong_code');
  assert.deepEqual((await door.scan({ name: 'Kim', phone: '12' })).body.fields, { phone: 'phone' });
  for (const [name, code] of [
    [undefined, 'required'],
    ['  ', 'required'],
    ['?!', 'no_letters'],
    ['a'.repeat(81), 'too_long:80'],
    ['a\0', 'invalid'],
    [7, 'invalid'],
  ]) {
    assert.deepEqual((await door.scan({ name })).body.fields, { name: code });
  }
  await door.leader.ok.patch(`/sessions/${door.session.id}`, { status: 'closed' });
  assert.deepEqual((await door.scan({ name: 'Ann' })).body, { error: 'closed' });
  assert.deepEqual([await door.present(), (await door.directory()).length], [[], 2]);
});

test('the invite code may be typed in lower case, full width or with spaces round it', async () => {
  const door = await doorScene(server, { group: { inviteCode: 'K7M2QX' } });
  assert.equal((await door.scan({ name: 'Ann', code: ' ｋ７m2qx ' })).status, 200);
});

test('on Free the oldest group turns nobody away, and the others say closed', async () => {
  const { leader, group } = await doorScene(server, { roster: Array.from({ length: 30 }, (_, n) => `Member ${n}`) });
  const younger = await leader.addGroup();
  server.clock.advance(31 * DAY);
  const writable = doorOf(server, leader, await leader.addSession(group));
  server.clock.advance(-2 * DAY);
  const readOnly = doorOf(server, leader, await leader.addSession(younger, { startsAt: writable.session.startsAt }));
  server.clock.advance(2 * DAY);
  assert.equal((await writable.scan({ name: 'The thirty-first' })).status, 200);
  assert.deepEqual((await readOnly.scan({ name: 'Ann' })).body, { error: 'closed' });
  assert.match((await readOnly.open()).body, /Check-in is closed/);
});
