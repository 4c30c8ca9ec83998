// What all four reports share: which sessions count, when a member joined, and their figures.
//
// A history is { members, sessions }. Each member has a `seat`, a small whole number of their own, and each
// session lists the `seats` that were present, so that a million records are counted in a few milliseconds.
import { byStart, heldUntil, sessionStatus } from '../sessions.js';
import { DAY, monthIn, toIso, toMillis } from '../time.js';

const utcMonth = (instant) => toIso(instant).slice(0, 7);

// Time zone arithmetic is slow, and only matters within a day of a month's edge.
export function sessionMonth(session, timeZone) {
  const start = toMillis(session.startsAt);
  const month = utcMonth(start - DAY);
  return month === utcMonth(start + DAY) ? month : monthIn(start, timeZone);
}

// Oldest first.
export const countedSessions = (sessions) => sessions.filter((session) => !session.cancelled).sort(byStart);

export const isClosed = (session, now) => sessionStatus(session, now) === 'closed';

export const isEligible = (joined, sessionHeldUntil) => joined <= sessionHeldUntil;

const seatCount = (members) => members.reduce((count, { seat }) => Math.max(count, seat + 1), 0);

// When each member joined, by seat. Whoever attended a session had joined by its end, so no rate passes 100%.
export function joinedBySeat({ members, sessions }) {
  const joined = new Float64Array(seatCount(members));
  for (const { seat, memberSince } of members) joined[seat] = toMillis(memberSince);
  for (const session of countedSessions(sessions)) {
    const { seats } = session;
    const until = heldUntil(session);
    for (let index = 0; index < seats.length; index += 1) {
      if (until < joined[seats[index]]) joined[seats[index]] = until;
    }
  }
  return joined;
}

// Gives a function from a member to their figures. A run of missed sessions may reach back before the period.
export function memberFigures(history, now, inPeriod = () => true) {
  const closed = countedSessions(history.sessions).filter((session) => isClosed(session, now));
  const ends = Float64Array.from(closed, heldUntil);
  const counts = Uint8Array.from(closed, inPeriod);
  const joined = joinedBySeat(history);
  const attended = new Int32Array(joined.length);
  const lastAttended = new Int32Array(joined.length).fill(-1);
  closed.forEach(({ seats }, position) => {
    for (let index = 0; index < seats.length; index += 1) {
      attended[seats[index]] += counts[position];
      lastAttended[seats[index]] = position;
    }
  });

  return ({ seat }) => {
    const joinedAt = joined[seat];
    let eligible = 0;
    let missedInARow = 0;
    for (let position = 0; position < ends.length; position += 1) {
      if (isEligible(joinedAt, ends[position])) eligible += counts[position];
    }
    for (let position = lastAttended[seat] + 1; position < ends.length; position += 1) {
      if (isEligible(joinedAt, ends[position])) missedInARow += 1;
    }
    return { attended: attended[seat], eligible, rate: eligible ? attended[seat] / eligible : null, missedInARow };
  };
}
