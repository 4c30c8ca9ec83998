// When a group's sessions fall: the next one to offer, weekly repeats, and the parts of the list.
import { byStart, plannedEnd, sessionStatus } from './sessions.js';
import { dateIn, instantAt, shiftDate, toIso, toMillis, weekdayOf } from './time.js';

const USUAL_DURATION_MIN = 90;

// By the calendar, so that the clock time stays when daylight saving changes.
export const weeklyStarts = (date, clockTime, timeZone, weeks) =>
  Array.from({ length: weeks }, (_, week) => toIso(instantAt(shiftDate(date, 7 * week), clockTime, timeZone)));

const dayBounds = (date, timeZone) => [date, shiftDate(date, 1)].map((day) => instantAt(day, '00:00', timeZone));
const startsWithin =
  ([from, until]) =>
  (session) =>
    toMillis(session.startsAt) >= from && toMillis(session.startsAt) < until;

// The first meeting that is not over and has no session yet. With no fixed day, that is today until it is over.
export function nextSessionDraft({ name, meetingDay, defaultStart, timeZone }, sessions, now) {
  const { title = name, durationMin = USUAL_DURATION_MIN } = [...sessions].sort(byStart).at(-1) ?? {};
  const weekly = meetingDay !== null;
  const isOver = (date) => plannedEnd({ startsAt: instantAt(date, defaultStart, timeZone), durationMin }) <= now;
  const isTaken = (date) => weekly && sessions.some(startsWithin(dayBounds(date, timeZone)));

  const today = dateIn(now, timeZone);
  let date = weekly ? shiftDate(today, (meetingDay - weekdayOf(today) + 7) % 7) : today;
  while (isOver(date) || isTaken(date)) date = shiftDate(date, weekly ? 7 : 1);
  return { title, date, time: defaultStart, durationMin };
}

// Today's includes any that is open, whatever its date. The past runs newest first.
export function arrangeSessions(sessions, timeZone, now) {
  const isToday = startsWithin(dayBounds(dateIn(now, timeZone), timeZone));
  const parts = { today: [], upcoming: [], past: [] };
  for (const session of [...sessions].sort(byStart)) {
    if (isToday(session) || sessionStatus(session, now) === 'open') parts.today.push(session);
    else if (toMillis(session.startsAt) > now) parts.upcoming.push(session);
    else parts.past.unshift(session);
  }
  return parts;
}

export const laterEmptyRepeats = (session, sessions) =>
  sessions.filter(
    (other) =>
      session.seriesId &&
      other.seriesId === session.seriesId &&
      toMillis(other.startsAt) > toMillis(session.startsAt) &&
      other.presentCount === 0,
  );

// For an old paper sheet: those who, as things stand, were not members yet.
export const membersAddedSince = (session, group, members) =>
  toMillis(session.startsAt) < toMillis(group.createdAt)
    ? members.filter(({ memberSince }) => toMillis(memberSince) > plannedEnd(session))
    : [];
