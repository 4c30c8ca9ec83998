// Nobody who saw "Checked in" is lost, whatever happens to the process or its disk.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { copyFileSync, readFileSync, statSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openSqlite } from '../../server/database/sqlite.js';
import { apiClient } from '../support/api-client.js';
import { dataFolder, openMeeting, runCommand, rush, serveForTest } from '../support/command.js';

// Every visitor is whole (a member, present, and counted) and the confirmed ones are among them.
async function assertKept(server, { leader, group, session }, confirmed) {
  const { ok } = apiClient(server.url, leader.token);
  const list = await ok.get(`/sessions/${session.id}/attendance`);
  const present = new Set(list.attendees.map(({ name }) => name));
  assert.deepEqual(
    confirmed.filter((name) => !present.has(name)),
    [],
  );
  assert.deepEqual(new Set((await ok.get(`/groups/${group.id}/members`)).map(({ name }) => name)), present);
  assert.equal(list.session.presentCount, present.size);
  return present;
}

test('killed twenty times in mid-rush, it loses no confirmed check-in and half writes none', async (t) => {
  const { env, databaseFile } = dataFolder(t);
  let server = await serveForTest(t, env);
  const meeting = await openMeeting(server);
  const everConfirmed = [];
  for (let round = 0; round < 20; round += 1) {
    const onConfirmed = (count) => count === 15 + round && setTimeout(server.stop, round % 4, 'SIGKILL');
    const { confirmed, failed } = await rush(server, meeting.door, { most: 2000, onConfirmed });
    assert.ok(confirmed.length >= 15 && failed.length > 0);
    everConfirmed.push(...confirmed);
    server = await serveForTest(t, env);
    await assertKept(server, meeting, everConfirmed);
  }
  await server.stop();
  const sqlite = new Sqlite(databaseFile);
  assert.deepEqual(
    [sqlite.pragma('integrity_check', { simple: true }), sqlite.pragma('foreign_key_check')],
    ['ok', []],
  );
  sqlite.close();
});

test('SIGTERM answers all that it stored, lets a held list go, and exits cleanly', async (t) => {
  const { env } = dataFolder(t);
  const server = await serveForTest(t, env);
  const meeting = await openMeeting(server);
  const { leader, group, session } = meeting;
  const quiet = await leader.ok.post('/groups', { ...group, id: undefined });
  const { id } = await leader.ok.post(`/groups/${quiet.id}/sessions`, { ...session, id: undefined });
  const { version } = await leader.ok.get(`/sessions/${id}/attendance`);
  const held = leader.get(`/sessions/${id}/attendance?after=${version}`);
  const unused = once(connect(new URL(server.url).port, '127.0.0.1'), 'close');

  const { confirmed } = await rush(server, meeting.door, {
    most: 2000,
    onConfirmed: (count) => count === 40 && server.stop(),
  });
  assert.deepEqual([await server.stop(), (await held).status, await unused, server.errors], [0, 204, [false], []]);
  assert.equal((await assertKept(await serveForTest(t, env), meeting, confirmed)).size, confirmed.length);
});

test('a database that cannot be written gives errors, never a tick, and can still be read', async (t) => {
  const { env } = dataFolder(t);
  const smallDisk = ['sh', '-c', 'ulimit -f 2000 && exec "$0" "$@"', process.execPath];
  const server = await serveForTest(t, env, { command: smallDisk });
  const meeting = await openMeeting(server);
  const { confirmed, failed } = await rush(server, meeting.door, { most: 2000 });
  assert.ok(confirmed.length > 0);
  assert.deepEqual(new Set(failed.map(({ status }) => status)), new Set([500]));
  assert.equal((await assertKept(server, meeting, confirmed)).size, confirmed.length);
  await server.stop('SIGKILL');
  assert.equal((await assertKept(await serveForTest(t, env), meeting, confirmed)).size, confirmed.length);
});

test('writes that arrive together share one synced commit, and survive one that undoes the transaction', async (t) => {
  const { databaseFile } = dataFolder(t);
  const { db, write, close } = await openSqlite(databaseFile);
  const outside = new Sqlite(databaseFile);
  const onDisk = () => outside.prepare('select name from secrets order by name').pluck().all();
  const put = (name) =>
    write(name, (tx) => sql`insert or rollback into secrets values (${name}, '')`.execute(tx).then(onDisk));

  const results = await Promise.allSettled([put('a'), put('b'), put('b'), put('c')]);
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.code),
    [[], [], 'SQLITE_CONSTRAINT_PRIMARYKEY', []],
  );
  assert.deepEqual(onDisk(), ['a', 'b', 'c']);
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: 2 }]);
  outside.close();
  await close();
});

test('a backup taken during check-ins restores to a working server, and replaces no file', async (t) => {
  const [live, restored] = [dataFolder(t), dataFolder(t)];
  const server = await serveForTest(t, live.env);
  const meeting = await openMeeting(server);
  const { confirmed } = await rush(server, meeting.door, { most: 30 });
  const file = join(live.dataDir, "Sunday's copy.sqlite");
  const [backup, meanwhile] = await Promise.all([
    runCommand(['backup', file], live.env),
    rush(server, meeting.door, { most: 400 }),
  ]);
  assert.deepEqual([backup.code, backup.errors, meanwhile.failed], [0, '', []]);
  for (const kept of [file, live.databaseFile]) {
    assert.equal(statSync(kept).mode & 0o077, 0);
    assert.match((await runCommand(['backup', kept], live.env)).errors, /exists already/);
  }

  copyFileSync(file, restored.databaseFile);
  const second = await serveForTest(t, restored.env);
  await assertKept(second, meeting, confirmed);
  assert.equal((await rush(second, meeting.door, { most: 1 })).confirmed.length, 1);
});

test('a database from a newer release is refused, and not a byte of it changes', async (t) => {
  const { env, databaseFile } = dataFolder(t);
  await (await openSqlite(databaseFile)).close();
  new Sqlite(databaseFile).exec("insert into migrations values ('999-later'); pragma journal_mode = delete").close();
  const before = readFileSync(databaseFile);
  const { code, errors } = await runCommand([], env);
  assert.equal(code, 1);
  assert.match(errors, /^The database is from a newer release.*\n$/);
  assert.ok(readFileSync(databaseFile).equals(before));
});
