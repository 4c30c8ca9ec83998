// Lets the SQLite writes that arrive together share one commit, and so one wait for the disk.
import { setImmediate as nextTurn } from 'node:timers/promises';

const MOST_TURNS = 5;

export class SharedCommits {
  #sqlite;
  #queue = [];
  #open = null;

  constructor(sqlite) {
    this.#sqlite = sqlite;
  }

  // Settles as `work` did, but only once the commit is on disk.
  add(work) {
    return new Promise((resolve, reject) => {
      if (this.#queue.push({ work, resolve, reject }) === 1) this.#gather();
    });
  }

  // A promise while a transaction is open, else null.
  get open() {
    return this.#open;
  }

  async flush() {
    while (this.#open) await this.#open;
    if (this.#queue.length === 0) return;
    this.#open = this.#commit(this.#queue.splice(0));
    const answers = await this.#open;
    this.#open = null;
    for (const answer of answers) answer();
  }

  // Waits for as long as each turn of the event loop brings more writes, so a lone write is not kept waiting.
  async #gather() {
    let gathered = 0;
    for (let turn = 0; turn < MOST_TURNS && gathered < this.#queue.length; turn += 1) {
      gathered = this.#queue.length;
      await nextTurn();
    }
    await this.flush();
  }

  async #commit(writes) {
    const answers = [];
    try {
      this.#run('begin immediate');
      for (const write of writes) {
        answers.push(await this.#attempt(write));
        // Some faults, a full disk for one, undo the whole transaction. The others then get a new one.
        if (!this.#sqlite.inTransaction) {
          return [answers.at(-1), ...(await this.#commit(writes.filter((other) => other !== write)))];
        }
      }
      this.#run('commit');
      return answers;
    } catch (error) {
      if (this.#sqlite.inTransaction) this.#run('rollback');
      return writes.map((write) => () => write.reject(error));
    }
  }

  async #attempt({ work, resolve, reject }) {
    this.#run('savepoint one_write');
    try {
      const result = await work();
      return () => resolve(result);
    } catch (error) {
      if (this.#sqlite.inTransaction) this.#run('rollback to one_write');
      return () => reject(error);
    } finally {
      if (this.#sqlite.inTransaction) this.#run('release one_write');
    }
  }

  #run(sql) {
    this.#sqlite.prepare(sql).run();
  }
}
