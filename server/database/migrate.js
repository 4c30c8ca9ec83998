// Brings a database up to this release's schema, and refuses one from a later release.
import { Migrator } from 'kysely';
import { SetupError } from '../errors.js';
import * as firstSchema from './migrations/001-first-schema.js';

const MIGRATIONS = { '001-first-schema': firstSchema };

const isMissingTable = (error) => error.code === '42P01' || error.message.startsWith('no such table');

export async function refuseNewerSchema(db) {
  const applied = await db
    .selectFrom('kysely_migration')
    .select('name')
    .execute()
    .catch((error) => (isMissingTable(error) ? [] : Promise.reject(error)));
  if (applied.some(({ name }) => !(name in MIGRATIONS))) {
    throw new SetupError('The database is from a newer release and was left untouched. Install that release again.');
  }
}

export async function migrate(db, migrationTableSchema) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider, migrationTableSchema }).migrateToLatest();
  if (error) throw error;
}
