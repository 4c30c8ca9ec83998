// The edges of the report formulas. Whole histories are tested through the API.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { monthsWithSessions, openingMonth } from '../../domain/reports/detail.js';
import { sessionMonth } from '../../domain/reports/history.js';
import { personalReport } from '../../domain/reports/personal.js';
import { periodStart, rateReport } from '../../domain/reports/rate.js';
import { trendReport } from '../../domain/reports/trend.js';
import { MINUTE, monthIn } from '../../domain/time.js';

const view = { now: Date.parse('2027-03-20T12:00Z'), timeZone: 'UTC', language: 'en' };
const member = (seat, name, more) => ({ id: name, seat, name, memberSince: '2026-01-01T00:00Z', ...more });
const session = (start, seats, more) => ({ id: start, startsAt: `${start}Z`, durationMin: 60, seats, ...more });
const rateRows = (members, sessions, more) => rateReport({ members, sessions }, { ...view, ...more }).rows;

test("a session's month is its month in the group's zone, also within hours of the edge", () => {
  const zone = fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'America/Havana', 'Asia/Kathmandu');
  const agrees = (timeZone, month, minutes) => {
    const startsAt = Date.UTC(2026, month) + minutes * MINUTE;
    assert.equal(sessionMonth({ startsAt }, timeZone), monthIn(startsAt, timeZone));
  };
  fc.assert(fc.property(zone, fc.nat(23), fc.integer({ min: -2000, max: 2000 }), agrees), { seed: 4, numRuns: 1000 });
});

test("a period is whole calendar months, this one included, in the group's zone", () => {
  const now = Date.parse('2027-02-01T03:00Z');
  assert.equal(periodStart(3, now, 'Asia/Tokyo'), '2026-12');
  assert.equal(periodStart(12, now, 'America/Los_Angeles'), '2026-02');
});

test('a member who joined at the very end of a session is eligible; a Close brings that end forward', () => {
  const members = [
    member(0, 'At the end', { memberSince: '2027-03-01T11:00:00.000Z' }),
    member(1, 'Just after', { memberSince: '2027-03-01T11:00:00.001Z' }),
  ];
  const eligible = (more) => rateRows(members, [session('2027-03-01T10:00', [], more)]).map((row) => row.eligible);
  assert.deepEqual(eligible(), [1, 0]);
  assert.deepEqual(eligible({ override: 'closed', closedAt: '2027-03-01T10:30Z' }), [0, 0]);
  assert.deepEqual(eligible({ override: 'closed', closedAt: '2027-03-01T12:30Z' }), [1, 0]);
});

test('an evening within a week-long retreat counts for someone who attended both', () => {
  const sessions = [session('2027-03-01T10:00', [0], { durationMin: 10_080 }), session('2027-03-02T19:00', [0])];
  const [row] = rateRows([member(0, 'Ann', { memberSince: '2027-03-15T00:00Z' })], sessions);
  assert.deepEqual([row.attended, row.eligible], [2, 2]);
});

test('a run of missed sessions is not cut short by the period', () => {
  const sessions = [
    session('2027-01-04T10:00', [0]),
    ...['01-11', '02-01', '03-01'].map((day) => session(`2027-${day}T10:00`, [])),
  ];
  const [row] = rateRows([member(0, 'Ann')], sessions, { from: '2027-03' });
  assert.deepEqual([row.attended, row.eligible, row.missedInARow], [0, 1, 3]);
});

test('an empty session is 0% in the trend, but a gap when nobody existed yet', () => {
  const members = [member(0, 'Ann', { memberSince: '2027-02-20T00:00Z' })];
  const sessions = [session('2027-02-01T10:00', []), session('2027-03-01T10:00', [])];
  const { months } = trendReport({ members, sessions }, view);
  assert.deepEqual(
    months.slice(-2).map((month) => month.averageRate),
    [null, 0],
  );
});

test('the trend counts a month’s sessions so far, without those that are only scheduled', () => {
  const sessions = [session('2027-03-13T11:30', [0]), session('2027-03-20T11:30', []), session('2027-03-27T11:30', [])];
  assert.equal(trendReport({ members: [member(0, 'Ann')], sessions }, view).months.at(-1).sessionCount, 2);
});

test('last seen takes in a session that is still open, but not a tick made ahead of time', () => {
  const sessions = ['03-13', '03-20', '03-27'].map((day) => session(`2027-${day}T11:30`, [], { method: 'manual' }));
  const report = personalReport({ member: member(0, 'Ann'), sessions }, view);
  assert.deepEqual([report.lastSeenAt, report.attended, report.eligible], ['2027-03-20T11:30:00.000Z', 1, 1]);
});

test('Session Detail opens on the latest month with a session that has begun', () => {
  const opensOn = (...sessions) => openingMonth(monthsWithSessions(sessions, 'UTC'), '2027-03');
  const [january, may] = [session('2027-01-04T10:00', []), session('2027-05-03T10:00', [])];
  assert.equal(opensOn(may, january, session('2027-03-01T10:00', [], { cancelled: true })), '2027-01');
  assert.equal(opensOn(may), '2027-05');
  assert.equal(opensOn(), '2027-03');
});
