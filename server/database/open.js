// Opens the database that the settings name, as { db, read, write, close }.
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

// `db` reads what is committed, and `read(work)` gives `work(db)` one snapshot of it. `write(lock, work)` runs
// `work(tx)` as one transaction, alone among those with the same lock, and settles once it is on disk.
// In both, `work` may await queries on its argument and nothing else.
export const openDatabase = ({ databaseUrl, databaseFile }) =>
  databaseUrl ? openPostgres(databaseUrl) : openSqlite(databaseFile);
