// Copies the SQLite database into one file, also while the server is running.
import { closeSync, fsyncSync, openSync, renameSync, rmSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../errors.js';
import { requireExistingDatabase } from './database.js';

// VACUUM INTO reads one snapshot, where SQLite's page-by-page backup would start over at every check-in.
function copySnapshot(source, target) {
  const descriptor = openSync(target, 'w', 0o600);
  const sqlite = new Sqlite(source, { readonly: true });
  try {
    sqlite.prepare('vacuum into ?').run(target);
    fsyncSync(descriptor);
  } finally {
    sqlite.close();
    closeSync(descriptor);
  }
}

export function backup(settings, file) {
  if (settings.databaseUrl) throw new SetupError('"backup" copies a SQLite database. For PostgreSQL, use pg_dump.');
  requireExistingDatabase(settings);
  const target = resolve(file);
  if (statSync(target, { throwIfNoEntry: false })) {
    throw new SetupError(`${target} exists already and was left as it is. Name a new file.`);
  }

  // A copy that is cut short never has the backup's name.
  const partial = `${target}.partial`;
  try {
    copySnapshot(settings.databaseFile, partial);
    renameSync(partial, target);
  } catch (error) {
    rmSync(partial, { force: true });
    throw new SetupError(`Cannot write the backup to ${target} (${error.code}).`);
  }
  console.log(`Copied ${settings.databaseFile} to ${target}`);
}
