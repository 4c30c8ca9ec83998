// The Session Detail report: who attended each session of one month.
import { sessionStatus } from '../sessions.js';
import { toIso } from '../time.js';
import { countedSessions, sessionMonth } from './history.js';
import { memberOrder, memberRow } from './members.js';

export const sessionsOfMonth = (sessions, month, timeZone) =>
  countedSessions(sessions.filter((session) => sessionMonth(session, timeZone) === month));

// Oldest first.
export const monthsWithSessions = (sessions, timeZone) => [
  ...new Set(countedSessions(sessions).map((session) => sessionMonth(session, timeZone))),
];

// The report opens on the latest of `months` that has begun, so that a summer break does not greet with a blank.
export const openingMonth = (months, thisMonth) =>
  months.filter((month) => month <= thisMonth).pop() ?? months[0] ?? thisMonth;

export const grandTotal = (columns) => columns.reduce((sum, { total }) => sum + total, 0);

export function detailReport({ members, sessions }, { now, timeZone, language, month }) {
  const columns = sessionsOfMonth(sessions, month, timeZone);
  const presentSeats = columns.map(({ seats }) => new Set(seats));
  const rows = members.map((member) => {
    const present = presentSeats.map((seats) => seats.has(member.seat));
    return memberRow(member, { deleted: Boolean(member.deletedAt), present, total: present.filter(Boolean).length });
  });
  return {
    sessions: columns.map((session) => ({
      id: session.id,
      title: session.title,
      startsAt: toIso(session.startsAt),
      status: sessionStatus(session, now),
      total: session.seats.length,
    })),
    rows: rows.filter((row) => !row.deleted || row.total > 0).sort(memberOrder(language)),
  };
}
