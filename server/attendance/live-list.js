// A session's live list, held until it differs from the version that the caller has.
import { callersGroup } from '../access/ownership.js';
import { digest } from '../access/tokens.js';
import { found } from '../errors.js';
import { sessionJson } from '../sessions/json.js';
import { findSession } from '../sessions/queries.js';
import { attendeeJson } from './json.js';
import { attendeesOf } from './queries.js';
import { isWaiting } from './waiting.js';

const HOLD_MS = 3000;
// The clock and other processes change a list without telling this process.
const LOOK_AGAIN_MS = 1000;

// The revisions stand in for the attendees, so an unchanged list costs two small reads however long it is.
async function listIfChanged(db, request) {
  const { server, params, query } = request;
  const group = await callersGroup(db, request);
  const stored = found(await findSession(db, params.id));
  const session = sessionJson(server, group, stored);
  const waiting = isWaiting(stored, server.clock.now());
  const version = digest(JSON.stringify([session, waiting, stored.revision, group.rosterRevision]));
  if (version === query.after) return null;
  return { version, session, waiting, attendees: (await attendeesOf(db, stored.id)).map(attendeeJson) };
}

// Null when nothing changed in time.
export async function heldLiveList(request) {
  const { live, read } = request.server;
  const holdUntil = performance.now() + HOLD_MS;
  const watch = live.watch(request.group.id);
  try {
    for (;;) {
      const list = await read((db) => listIfChanged(db, request));
      const timeLeft = Math.floor(holdUntil - performance.now());
      if (list || timeLeft <= 0 || live.closing) return list;
      await watch.nextChange(Math.min(timeLeft, LOOK_AGAIN_MS));
    }
  } finally {
    watch.stop();
  }
}
