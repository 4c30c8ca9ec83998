// Clears away the rows of deleted groups a slice at a time: years of records at once would hold up every check-in.
import { setTimeout as sleep } from 'node:timers/promises';

const ROWS_IN_A_SLICE = 100;
const REST_MS = 5;

// Whether any were there to delete.
async function deleteSome(tx, table, key, where) {
  const some = tx.selectFrom(table).select(key).where(where).limit(ROWS_IN_A_SLICE);
  return (await tx.deleteFrom(table).where(where).where(key, 'in', some).executeTakeFirst()).numDeletedRows > 0;
}

// Whether more is left. Rows go before those that they refer to, so that no delete cascades.
async function clearSlice(tx, groupId) {
  // Another process may have finished, and the id may be in use again.
  const group = await tx.selectFrom('groups').select('ownerId').where('id', '=', groupId).executeTakeFirst();
  if (group?.ownerId !== null) return false;
  const inGroup = (eb) => eb('groupId', '=', groupId);
  const session = await tx.selectFrom('sessions').select('id').where(inGroup).limit(1).executeTakeFirst();
  if (session) {
    return (
      (await deleteSome(tx, 'attendance', 'memberId', (eb) => eb('sessionId', '=', session.id))) ||
      deleteSome(tx, 'sessions', 'id', (eb) => eb('id', '=', session.id))
    );
  }
  return (
    (await deleteSome(tx, 'members', 'id', (eb) => inGroup(eb).and('mergedInto', 'is not', null))) ||
    (await deleteSome(tx, 'members', 'id', inGroup)) ||
    deleteSome(tx, 'groups', 'id', (eb) => eb('id', '=', groupId))
  );
}

export class Sweeper {
  #database;
  #output;
  #latest = Promise.resolve();
  #closing = false;

  constructor(database, output) {
    this.#database = database;
    this.#output = output;
  }

  // Resolves when nothing is left. What a fault or a stop leaves behind goes in the next sweep.
  sweep() {
    this.#latest = this.#latest
      .then(() => this.#clearAll())
      .catch((error) => this.#output.error(`A deleted group could not be cleared away yet: ${error.message}`));
    return this.#latest;
  }

  close() {
    this.#closing = true;
    return this.#latest;
  }

  async #clearAll() {
    const { db, write } = this.#database;
    for (const { id } of await db.selectFrom('groups').select('id').where('ownerId', 'is', null).execute()) {
      while (!this.#closing && (await write(id, (tx) => clearSlice(tx, id)))) await sleep(REST_MS);
    }
  }
}
