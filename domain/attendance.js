// One record for each session and member, and which of two writes to it stands.
import { toMillis } from './time.js';

export const attendanceId = (sessionId, memberId) => `${sessionId}_${memberId}`;

// The record that stands after `mark`, which is { removed, changedAt, method }. `record` may be missing.
export function applyMark(record, { removed, changedAt, method }) {
  if (record && toMillis(changedAt) < toMillis(record.changedAt)) return record;
  const arrives = !record || (record.removed && !removed);
  return { ...record, ...(arrives && { method, checkedInAt: changedAt }), removed, changedAt };
}

// A slow clock must not lose to the very record that its user is correcting.
export const markStamp = (now, shownChangedAt) => Math.max(now, shownChangedAt ? toMillis(shownChangedAt) : 0);
