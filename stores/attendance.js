// Marks by hand, and the live list.
import { markStamp } from '../domain/attendance';
import { withChanges } from '../domain/records';
import { toIso } from '../domain/time';
import { now } from '../services/clock';
import { cached, load, reviseAnswer } from './cache';
import { paths } from './paths';
import { enqueue } from './queue';

let lastStamp = 0;

export function markAttendance({ groupId, id: sessionId }, { id, name, label, isNewVisitor }, present) {
  const shown = cached(paths.liveList(sessionId))?.attendees.find(({ memberId }) => memberId === id);
  // A correction to the clock between two taps must not turn their order round.
  lastStamp = markStamp(Math.max(now(), lastStamp), shown?.changedAt);
  const member = { id, name, label, isNewVisitor };
  return enqueue({
    kind: 'mark',
    groupId,
    sessionId,
    member,
    removed: !present,
    changedAt: toIso(lastStamp),
    subject: name,
  });
}

// The server holds this for up to three seconds, until something changes.
export async function pollLiveList(sessionId) {
  const path = paths.liveList(sessionId);
  const known = cached(path)?.version;
  const { version, session } = await load(path, known ? `?after=${encodeURIComponent(known)}` : '');
  if (!version || version === known) return;
  reviseAnswer(paths.sessions(session.groupId), (sessions) => withChanges(sessions, [sessionId], session));
}
