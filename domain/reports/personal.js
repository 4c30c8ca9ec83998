// The Personal report: one member's figures and every session that they could have attended.
import { heldUntil, sessionStatus } from '../sessions.js';
import { toIso } from '../time.js';
import { countedSessions, isClosed, isEligible, joinedBySeat, memberFigures } from './history.js';

// Each session has the `method` by which this member was marked present, or null.
export function personalReport({ member, sessions }, { now }) {
  const seated = { ...member, seat: 0 };
  const history = {
    members: [seated],
    sessions: sessions.map((session) => ({ ...session, seats: Uint32Array.from(session.method ? [0] : []) })),
  };
  const [joined] = joinedBySeat(history);
  const newestFirst = countedSessions(sessions).reverse();
  const lastSeen = newestFirst.find((session) => session.method && sessionStatus(session, now) !== 'scheduled');
  return {
    ...memberFigures(history, now)(seated),
    lastSeenAt: lastSeen ? toIso(lastSeen.startsAt) : null,
    sessions: newestFirst
      .filter((session) => isClosed(session, now) && isEligible(joined, heldUntil(session)))
      .map(({ id, title, startsAt, method }) => ({
        id,
        title,
        startsAt: toIso(startsAt),
        present: Boolean(method),
        method,
      })),
  };
}
