// A session's status by the clock. `override` is the leader's last Open or Close, and `closedAt` when they closed.
import { MINUTE, toMillis } from './time.js';

const OPENS_EARLY = 30 * MINUTE;
const STAYS_OPEN = 120 * MINUTE;

export const opensAt = (session) => toMillis(session.startsAt) - OPENS_EARLY;
export const plannedEnd = (session) => toMillis(session.startsAt) + session.durationMin * MINUTE;
export const deadline = (session) => plannedEnd(session) + STAYS_OPEN;

export function sessionStatus(session, now) {
  if (!canOpen(session, now)) return 'closed';
  return session.override ?? (now >= opensAt(session) ? 'open' : 'scheduled');
}

export const canOpen = (session, now) => !session.cancelled && now < deadline(session);

// Opened ahead of its time, as a try-out, so that it can go back to being scheduled.
export const isTryOut = (session, now) => Boolean(session.override) && !session.cancelled && now < opensAt(session);

export const heldUntil = (session) =>
  session.override === 'closed' ? Math.min(plannedEnd(session), toMillis(session.closedAt)) : plannedEnd(session);

export const byStart = (a, b) => toMillis(a.startsAt) - toMillis(b.startsAt) || (a.id < b.id ? -1 : 1);
