// What a leader's edit, Open, Close or "Back to scheduled" does to a session.
import { canOpen, opensAt, sessionStatus } from './sessions.js';
import { toMillis } from './time.js';

const FORGOTTEN = { override: null, closedAt: null };

function changeStatus(session, wanted, now) {
  if (wanted === 'closed') {
    const status = sessionStatus(session, now);
    if (status === 'scheduled') return { refusal: 'not_open' };
    return status === 'open' ? { override: 'closed', closedAt: now } : {};
  }
  if (wanted === 'open' && canOpen(session, now)) return { override: 'open', closedAt: null };
  return sessionStatus({ ...session, ...FORGOTTEN }, now) === 'scheduled' ? FORGOTTEN : { refusal: 'past_deadline' };
}

// The fields that change, or a `refusal` with its code. The status is judged after the other edits.
export function changeSession(session, { status, ...edits }, now) {
  const moved = 'startsAt' in edits && toMillis(edits.startsAt) !== toMillis(session.startsAt);
  const changes = { ...edits, ...(moved && now < opensAt(edits) && FORGOTTEN) };
  return { ...changes, ...(status && changeStatus({ ...session, ...changes }, status, now)) };
}
