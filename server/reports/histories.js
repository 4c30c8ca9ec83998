// Reads a group's history as of one moment, without keeping anyone at another group's door waiting.
//
// Who was present at a session is kept in memory under the session's revision, which the database moves at every
// change. An edit thus costs one session's reading, and an edit made through another server process is never missed.
import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { selectAttendeeIds, selectMembers, selectSessions } from './queries.js';
import { seatFinder } from './seats.js';

const KEPT_BYTES = 32 * 1024 * 1024;
const ENTRY_BYTES = 400;

// Work is reckoned in attendance records. A slice takes a few milliseconds.
const SLICE = 10_000;
const QUERY_COST = 50;
const costOf = (session) => QUERY_COST + session.presentCount;

export class Histories {
  #app;
  #kept = new LRUCache({ maxSize: KEPT_BYTES, sizeCalculation: ({ seats }) => ENTRY_BYTES + seats.byteLength });
  #lastTurn = Promise.resolve();

  constructor(app) {
    this.#app = app;
  }

  // Gives { members, sessions }, with the sessions that `choose` keeps.
  async read(groupId, choose) {
    await this.#takeTurn();
    let history = await this.#snapshot(groupId, choose, SLICE);
    if (!history.sessions.every(({ seats }) => seats)) {
      await this.#readAhead(history);
      history = await this.#snapshot(groupId, choose, Infinity);
    }
    await this.#takeTurn();
    return history;
  }

  // However many reports are being read, their steps run one at a time, with a whole free turn of the event loop
  // between them in which a check-in can arrive and commit.
  #takeTurn() {
    return (this.#lastTurn = this.#lastTurn.then(setImmediate).then(setImmediate));
  }

  // Sessions that are not in memory are read too, unless that would cost more than `budget`.
  #snapshot(groupId, choose, budget) {
    return this.#app.read(async (db) => {
      const members = await selectMembers(db, { groupId });
      const sessions = choose(await selectSessions(db, { groupId }));
      for (const session of sessions) session.seats = this.#keptSeats(session);
      const unread = sessions.filter(({ seats }) => !seats);
      if (unread.reduce((cost, session) => cost + costOf(session), 0) <= budget) {
        const seatsOf = seatFinder(members);
        for (const session of unread) session.seats = await this.#readSeats(db, session, seatsOf);
      }
      return { members, sessions };
    });
  }

  async #readAhead({ members, sessions }) {
    const seatsOf = seatFinder(members);
    let budget = 0;
    for (const session of sessions) {
      if (budget <= 0) {
        await this.#takeTurn();
        budget = SLICE;
      }
      if (this.#keptSeats(session)) continue;
      await this.#readSeats(this.#app.db, session, seatsOf);
      budget -= costOf(session);
    }
    await this.#takeTurn();
  }

  // By token, because a deleted session's id can be used again, with its revisions starting over.
  #keptSeats({ checkInToken, revision }) {
    const kept = this.#kept.get(checkInToken);
    return kept?.revision === revision ? kept.seats : undefined;
  }

  async #readSeats(db, { checkInToken, revision }, seatsOf) {
    const [row] = await selectAttendeeIds(db, { checkInToken, revision });
    if (!row) return undefined;
    const seats = seatsOf(row.ids ?? '');
    this.#kept.set(checkInToken, { revision, seats });
    return seats;
  }
}
