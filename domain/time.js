// Instants, and their dates and clock times in a group's time zone.
import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { knownZoneName } from './zones.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// The server holds instants as milliseconds and the app as ISO text; the rules take either.
export const toMillis = (instant) => (typeof instant === 'number' ? instant : new Date(instant).getTime());
export const toIso = (instant) => new Date(instant).toISOString();

const inZone = (instant, timeZone) => new TZDate(toMillis(instant), knownZoneName(timeZone));

export const dateIn = (instant, timeZone) => lightFormat(inZone(instant, timeZone), 'yyyy-MM-dd');
export const monthIn = (instant, timeZone) => lightFormat(inZone(instant, timeZone), 'yyyy-MM');
export const clockTimeIn = (instant, timeZone) => lightFormat(inZone(instant, timeZone), 'HH:mm');

// The instant, in milliseconds, at which the zone's clocks show this date and time.
export function instantAt(date, clockTime, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = clockTime.split(':').map(Number);
  return new TZDate(year, month - 1, day, hour, minute, knownZoneName(timeZone)).getTime();
}

export const shiftDate = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);
export const weekdayOf = (date) => new Date(date).getUTCDay();

export function shiftMonth(month, months) {
  const [year, number] = month.split('-').map(Number);
  return toIso(Date.UTC(year, number - 1 + months)).slice(0, 7);
}
