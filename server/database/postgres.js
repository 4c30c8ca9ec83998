// The PostgreSQL database, which several server processes can share.
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate, refuseNewerSchema } from './migrate.js';

export async function openPostgres(connectionString) {
  // Instants and counts fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const read = (work) => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
  const write = (locks, work) =>
    db.transaction().execute(async (tx) => {
      for (const lock of [locks].flat().sort()) {
        await sql`select pg_advisory_xact_lock(hashtextextended(${lock}, 0))`.execute(tx);
      }
      return work(tx);
    });

  try {
    await refuseNewerSchema(db);
    await write('migrations', migrate);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, read, write, close: () => db.destroy() };
}
