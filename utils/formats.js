// Dates and numbers in words.
import { wholePercent } from '../domain/reports/percent';
import { HOUR, instantAt, monthIn, toMillis } from '../domain/time';
import { knownZoneName } from '../domain/zones';

// Making a formatter costs far more than using one.
const formatters = new Map();

function once(key, make) {
  if (!formatters.has(key)) formatters.set(key, make());
  return formatters.get(key);
}

function formatter(language, timeZone, options) {
  const key = JSON.stringify([language, timeZone, options]);
  return (instant) =>
    once(key, () => new Intl.DateTimeFormat(language, { ...options, timeZone })).format(toMillis(instant));
}

const DAY = { weekday: 'short', month: 'short', day: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };

const isNear = (instant, reference) => Math.abs(toMillis(instant) - toMillis(reference)) < 12 * HOUR;

export function formatsFor(language, timeZone, now) {
  const ofInstant = (options) => formatter(language, knownZoneName(timeZone), options);
  // `YYYY-MM-DD` and `YYYY-MM` parse as UTC, so they are shown in UTC wherever the device is.
  const ofCalendar = (options) => formatter(language, 'UTC', options);

  const year = Number(monthIn(now, timeZone).slice(0, 4));
  const [yearStart, yearEnd] = [year, year + 1].map((each) => instantAt(`${each}-01-01`, '00:00', timeZone));
  const withYearIfOther = (options) => {
    const [short, long] = [ofInstant(options), ofInstant({ ...options, year: 'numeric' })];
    return (instant) => (toMillis(instant) >= yearStart && toMillis(instant) < yearEnd ? short : long)(instant);
  };

  const time = ofInstant(TIME);
  const shortDay = withYearIfOther({ month: 'short', day: 'numeric' });
  const dayAndTime = ofInstant({ month: 'short', day: 'numeric', ...TIME });

  return {
    ofInstant,
    ofCalendar,
    time,
    // With its date too, unless it is close enough to `reference` to need none.
    timeNear: (instant, reference) => (isNear(instant, reference) ? time : dayAndTime)(instant),
    timeOrDay: (instant, reference) => (isNear(instant, reference) ? time : shortDay)(instant),
    day: withYearIfOther(DAY),
    shortDay,
    weekday: ofInstant({ weekday: 'short' }),
    shortMonth: ofInstant({ month: 'short' }),
    calendarDay: ofCalendar({ ...DAY, year: 'numeric' }),
    calendarDate: ofCalendar({ year: 'numeric', month: 'long', day: 'numeric' }),
    calendarMonth: ofCalendar({ year: 'numeric', month: 'long' }),
    clockTime: (clockTime) => ofCalendar(TIME)(`2000-01-01T${clockTime}:00Z`),
    // 2023 began on a Sunday.
    weekdayName: (weekday, width = 'short') => ofCalendar({ weekday: width })(`2023-01-0${weekday + 1}`),
    percent: (rate) => (typeof rate === 'number' ? `${wholePercent(rate)}%` : '—'),
    number: (value) => once(language, () => new Intl.NumberFormat(language)).format(value),
  };
}
