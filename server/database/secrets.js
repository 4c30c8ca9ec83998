// Random secrets that outlive a restart and are the same for every process on one database.
import { randomBytes } from 'node:crypto';

export const storedSecret = (database, name) =>
  database.write(name, async (tx) => {
    const stored = await tx.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirst();
    if (stored) return stored.value;
    const value = randomBytes(32).toString('base64url');
    await tx.insertInto('secrets').values({ name, value }).execute();
    return value;
  });
