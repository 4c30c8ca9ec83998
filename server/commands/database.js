// Opens the database for a command, or says in one line why it cannot.
import { existsSync } from 'node:fs';
import { openDatabase } from '../database/open.js';
import { SetupError } from '../errors.js';

// Without the password and options that DATABASE_URL may hold.
export const databasePlace = ({ databaseUrl, databaseFile }) =>
  databaseUrl ? `PostgreSQL at ${databaseUrl.replace(/^[^/]*\/\/(.*@)?/, '').replace(/\?.*/, '')}` : databaseFile;

export function requireExistingDatabase({ databaseUrl, databaseFile }) {
  if (databaseUrl || existsSync(databaseFile)) return;
  throw new SetupError(`There is no database at ${databaseFile}. Set DATA_DIR as it is set for the server.`);
}

export const openOrExplain = (settings) =>
  openDatabase(settings).catch((error) => {
    if (error instanceof SetupError) throw error;
    const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SetupError(`Cannot open ${databasePlace(settings)} (${error.message || error.code}). Check ${setting}.`);
  });
