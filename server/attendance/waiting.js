// Whether the check-in limit is keeping people waiting at a session's door.
import { MINUTE } from '../../domain/time.js';

const NOTE_EVERY = 1000;

const turnedAwayWithin = (span, { turnedAwayAt }, now) => turnedAwayAt !== null && now - turnedAwayAt < span;

export const isWaiting = (session, now) => turnedAwayWithin(MINUTE, session, now);

// A flood of refused submissions makes one write a second.
export async function noteTurnedAway(app, session) {
  const now = app.clock.now();
  if (turnedAwayWithin(NOTE_EVERY, session, now)) return;
  await app.write(session.groupId, (tx) =>
    tx.updateTable('sessions').set({ turnedAwayAt: now }).where('id', '=', session.id).execute(),
  );
}
