// A session's status, and when sessions fall.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { arrangeSessions, laterEmptyRepeats, nextSessionDraft, weeklyStarts } from '../../domain/scheduling.js';
import { heldUntil, sessionStatus } from '../../domain/sessions.js';
import { clockTimeIn, dateIn, DAY, MINUTE, shiftDate } from '../../domain/time.js';

const START = Date.parse('2027-03-05T19:00:00Z');
const session = { id: 'a', title: 'Supper', startsAt: START, durationMin: 60 };
const fridays = { name: 'Fellowship', meetingDay: 5, defaultStart: '19:00', timeZone: 'UTC' };

test('status follows the clock, then the leader, until the deadline', () => {
  const at = (minutes, changes) => sessionStatus({ ...session, ...changes }, START + minutes * MINUTE);
  assert.deepEqual(
    [-31, -30, 179, 180].map((minutes) => at(minutes)),
    ['scheduled', 'open', 'open', 'closed'],
  );
  assert.deepEqual(
    [-600, 180].map((minutes) => at(minutes, { override: 'open' })),
    ['open', 'closed'],
  );
  assert.equal(at(0, { override: 'closed' }), 'closed');
  assert.equal(at(0, { override: 'open', cancelled: true }), 'closed');
});

test('a session is held until its planned end, or an earlier Close', () => {
  const closedAfter = (minutes) => heldUntil({ ...session, override: 'closed', closedAt: START + minutes * MINUTE });
  assert.deepEqual([20, 90].map(closedAfter), [START + 20 * MINUTE, START + 60 * MINUTE]);
});

test('weekly at 19:00 in Berlin stays at 19:00 when daylight saving begins', () => {
  assert.deepEqual(weeklyStarts('2027-03-18', '19:00', 'Europe/Berlin', 3), [
    '2027-03-18T18:00:00.000Z',
    '2027-03-25T18:00:00.000Z',
    '2027-04-01T17:00:00.000Z',
  ]);
});

test('repeats keep their weekday and clock time in any zone', () => {
  const zones = fc.constantFrom(
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Asia/Kolkata',
    'Pacific/Auckland',
    'America/Santiago',
  );
  fc.assert(
    fc.property(zones, fc.nat(730), fc.constantFrom('06:30', '12:00', '19:45'), (zone, days, time) => {
      const first = shiftDate('2027-01-01', days);
      weeklyStarts(first, time, zone, 26).forEach((start, week) => {
        assert.deepEqual([dateIn(start, zone), clockTimeIn(start, zone)], [shiftDate(first, 7 * week), time]);
      });
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('New session offers the next meeting that is not over or taken, like the last one', () => {
  assert.deepEqual(nextSessionDraft(fridays, [], START - 3 * DAY), {
    title: 'Fellowship',
    date: '2027-03-05',
    time: '19:00',
    durationMin: 90,
  });
  assert.equal(nextSessionDraft(fridays, [], START + 20 * MINUTE).date, '2027-03-05');
  assert.equal(nextSessionDraft(fridays, [], START + 120 * MINUTE).date, '2027-03-12');
  assert.deepEqual(nextSessionDraft(fridays, [session], START - DAY), {
    title: 'Supper',
    date: '2027-03-12',
    time: '19:00',
    durationMin: 60,
  });
  assert.equal(
    nextSessionDraft({ ...fridays, meetingDay: null, timeZone: 'Asia/Tokyo' }, [], START).date,
    '2027-03-06',
  );
});

test('the list has today, the coming and the past, by the group’s calendar', () => {
  const sessions = [7, -14, 0, -7, 14].map((days) => ({ ...session, id: String(days), startsAt: START + days * DAY }));
  const idsIn = (zone) =>
    Object.values(arrangeSessions(sessions, zone, START - 600 * MINUTE)).map((part) => part.map(({ id }) => id).join());
  assert.deepEqual(idsIn('UTC'), ['0', '7,14', '-7,-14']);
  assert.deepEqual(idsIn('Asia/Tokyo'), ['', '0,7,14', '-7,-14']);
});

test('later repeats leave out earlier ones, other series and any with someone present', () => {
  const week = (number, changes) => ({
    id: number,
    startsAt: START + number * 7 * DAY,
    seriesId: 's',
    presentCount: 0,
    ...changes,
  });
  const sessions = [
    week(0),
    week(1),
    week(2),
    week(3, { presentCount: 1 }),
    week(4, { seriesId: null }),
    week(5, { seriesId: null }),
  ];
  assert.deepEqual(laterEmptyRepeats(sessions[1], sessions), [sessions[2]]);
  assert.deepEqual(laterEmptyRepeats(sessions[4], sessions), []);
});
