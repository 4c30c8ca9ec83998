// Clears away the rows of deleted groups a slice at a time: years of records at once would hold up every check-in.

const RECORDS_IN_A_SLICE = 500;

// Whether the group is gone.
async function clearSlice(tx, groupId) {
  const sessions = await tx
    .selectFrom('sessions')
    .select(['id', 'presentCount'])
    .where('groupId', '=', groupId)
    .limit(RECORDS_IN_A_SLICE)
    .execute();
  let cleared = 0;
  for (const { id, presentCount } of sessions) {
    await tx.deleteFrom('sessions').where('id', '=', id).execute();
    cleared += presentCount + 1;
    if (cleared >= RECORDS_IN_A_SLICE) return false;
  }
  await tx.deleteFrom('groups').where('id', '=', groupId).execute();
  return true;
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
      let gone = false;
      while (!gone && !this.#closing) gone = await write(id, (tx) => clearSlice(tx, id));
    }
  }
}
