// What writes promise on either database, and that a restart loses nothing.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { assertRefused, checkIn, scene } from '../support/scene.js';

const put = (tx, name) => tx.insertInto('secrets').values({ name, value: 'test' }).execute();
const names = async (db) =>
  (await db.selectFrom('secrets').select('name').where('value', '=', 'test').orderBy('name').execute()).map(
    ({ name }) => name,
  );

test('of writes that arrive together, one that fails is undone whole and the others stand', async (t) => {
  const { app } = (await scene(t)).server;
  const results = await Promise.allSettled([
    app.write('one', (tx) => put(tx, 'a')),
    app.write('one', (tx) => put(tx, 'b').then(() => put(tx, 'b'))),
    app.write('two', (tx) => put(tx, 'c').then(() => Promise.reject(new Error('Changed my mind')))),
    app.write('two', (tx) => put(tx, 'd')),
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ['fulfilled', 'rejected', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await names(app.db), ['a', 'd']);
});

test('a read never sees a write that is not committed', async (t) => {
  const { app } = (await scene(t)).server;
  let seen;
  const write = app.write('one', async (tx) => {
    await put(tx, 'a');
    seen = names(app.db);
    await sleep(30);
    throw new Error('Undone');
  });
  await assert.rejects(write, /Undone/);
  assert.deepEqual(await seen, []);
});

test('the database itself refuses a second record, an orphan and a value out of range', async (t) => {
  const { server, leader, group } = await scene(t);
  await leader.mark(await leader.addSession(group), await leader.addMember(group, 'Al'));
  const record = await server.app.db.selectFrom('attendance').selectAll().executeTakeFirst();
  const attempt = (build) => server.app.write(group.id, (tx) => build(tx).execute());
  await assert.rejects(
    attempt((tx) => tx.insertInto('attendance').values(record)),
    /unique/i,
  );
  await assert.rejects(
    attempt((tx) => tx.insertInto('attendance').values({ ...record, memberId: 'nobody' })),
    /foreign key/i,
  );
  await assert.rejects(
    attempt((tx) => tx.updateTable('attendance').set({ method: 'post' })),
    /check/i,
  );
  await assert.rejects(
    attempt((tx) => tx.updateTable('sessions').set({ override: 'closed' })),
    /check/i,
  );
});

test('a restart loses nothing, signs nobody out and still knows a remembered phone', async (t) => {
  const { server, leader, group } = await scene(t, { onDisk: true });
  const [session, next] = [await leader.addSession(group), await leader.addSession(group)];
  const form = new URLSearchParams({ code: group.inviteCode, name: 'Beatrice' });
  const [cookie] = (await fetch(session.checkInUrl, { method: 'POST', body: form })).headers
    .get('set-cookie')
    .split(';');
  const everything = () =>
    Promise.all([leader.ok.get('/groups'), leader.ok.get(`/groups/${group.id}/members`), leader.liveList(session)]);
  const before = await everything();
  await server.restart();
  assert.deepEqual(await everything(), before);
  assert.match(await (await fetch(next.checkInUrl, { headers: { cookie } })).text(), /Beatrice/);
});

test("a fault is logged without tokens, links or members' details", async (t) => {
  const { server, leader, group } = await scene(t);
  const session = await leader.addSession(group);
  await server.app.write('break', (tx) => sql`alter table members rename column phone to broken`.execute(tx));
  const details = { name: 'Beatrice', phone: '555 0100', email: 'bea@example.org' };
  assertRefused(await leader.post(`/groups/${group.id}/members`, details), 500, 'server_error');
  assertRefused(await checkIn(server, group, session, details), 500, 'server_error');
  const page = await fetch(session.checkInUrl, {
    method: 'POST',
    body: new URLSearchParams({ ...details, code: group.inviteCode }),
  });
  assert.equal(page.status, 500);

  assert.equal(server.errors.length, 3);
  const log = [...server.lines, ...server.errors].join('\n');
  for (const secret of [leader.token, session.checkInToken, group.inviteCode, ...Object.values(details)]) {
    assert.ok(!log.includes(secret), `The log holds ${secret}`);
  }
});

test('a database from a newer release is refused', async (t) => {
  const { server } = await scene(t, { onDisk: true });
  await server.app.write('newer', (tx) => tx.insertInto('migrations').values({ name: '999-later' }).execute());
  await assert.rejects(server.restart(), /from a newer release/);
});
