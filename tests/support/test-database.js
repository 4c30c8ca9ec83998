// A fresh database for one test server: a PostgreSQL schema when TEST_DATABASE_URL is set, else SQLite.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { IN_MEMORY } from '../../server/database/sqlite.js';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshSchema() {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  return { databaseUrl: url.href, remove: () => administer(`drop schema ${schema} cascade`) };
}

export function freshFolder() {
  const dataDir = mkdtempSync(join(tmpdir(), 'attendance-'));
  const remove = () => rmSync(dataDir, { recursive: true, force: true });
  return { dataDir, databaseFile: join(dataDir, 'attendance.sqlite'), remove };
}

export function freshDatabase({ onDisk }) {
  if (POSTGRES_URL) return freshSchema();
  return onDisk ? freshFolder() : { databaseFile: IN_MEMORY, remove() {} };
}
