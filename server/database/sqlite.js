// The SQLite database: one connection, whose statements are prepared once.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { runDirectly } from './compiled.js';
import { migrate, refuseNewerSchema } from './migrate.js';
import { SharedCommits } from './shared-commits.js';

export const IN_MEMORY = ':memory:';

// Rows come out of the driver much faster as arrays, even counting the time to name their values here.
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function keepingStatements(sqlite) {
  const statements = new LRUCache({ max: 500, memoMethod: (sql) => withQuickRows(sqlite.prepare(sql)) });
  return {
    prepare: (sql) => statements.memo(sql),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

// Reads share the connection with writes, so they wait out an open transaction and see only what is committed.
function committedReads(database, commits) {
  class Driver extends SqliteDriver {
    async acquireConnection() {
      while (commits.open) await commits.open;
      return super.acquireConnection();
    }
  }
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new Driver({ database }) });
}

// People's details are for this system user alone.
function createPrivately(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

export async function openSqlite(file) {
  if (file !== IN_MEMORY) createPrivately(file);
  const sqlite = new Sqlite(file);
  const database = keepingStatements(sqlite);
  const commits = new SharedCommits(database);
  const writer = new Kysely({ dialect: new SqliteDialect({ database }) });
  const db = new Kysely({ dialect: committedReads(database, commits) });

  function run(sql, parameters) {
    const statement = database.prepare(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }
  runDirectly(writer, run);
  runDirectly(db, async (sql, parameters) => {
    while (commits.open) await commits.open;
    return run(sql, parameters);
  });

  try {
    await refuseNewerSchema(writer);
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    // A rush rewrites the same pages, so fewer checkpoints copy much less.
    sqlite.pragma('wal_autocheckpoint = 4000');
    sqlite.pragma('foreign_keys = ON');
    // A deleted account's details must not linger in the file's free pages.
    sqlite.pragma('secure_delete = ON');
    // A savepoint's undo log needs no file.
    sqlite.pragma('temp_store = MEMORY');
    await commits.add(() => migrate(writer));
  } catch (error) {
    sqlite.close();
    throw error;
  }

  return {
    db,
    // A commit starts on a turn of the event loop of its own, so none falls between queries that follow each other.
    read: (work) => work(db),
    // SQLite has one writer at a time, so there is nothing more to lock.
    write: (_locks, work) => commits.add(() => work(writer)),
    async close() {
      await commits.flush();
      sqlite.close();
    },
  };
}
