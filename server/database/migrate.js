// Brings a database up to this release's schema, and refuses one from a later release.
import { SetupError } from '../errors.js';
import * as firstSchema from './migrations/001-first-schema.js';

const MIGRATIONS = new Map([['001-first-schema', firstSchema]]);

const isMissingTable = (error) => error.code === '42P01' || error.message.startsWith('no such table');

const appliedNames = async (db) => (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);

export async function refuseNewerSchema(db) {
  const applied = await appliedNames(db).catch((error) => (isMissingTable(error) ? [] : Promise.reject(error)));
  if (applied.some((name) => !MIGRATIONS.has(name))) {
    throw new SetupError('The database is from a newer release and was left untouched. Install that release again.');
  }
}

// Not Kysely's Migrator: that inspects every schema of a PostgreSQL database, and fails if another is being dropped.
export async function migrate(tx) {
  await tx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = await appliedNames(tx);
  for (const [name, { up }] of MIGRATIONS) {
    if (applied.includes(name)) continue;
    await up(tx);
    await tx.insertInto('migrations').values({ name }).execute();
  }
}
