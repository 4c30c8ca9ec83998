// Which sessions get a reminder, and when.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { comingReminders, leadTimeParts, MOST_REMINDERS } from '../../domain/reminders.js';
import { DAY, MINUTE, toIso } from '../../domain/time.js';

const NOW = Date.parse('2027-03-18T12:00:00Z');
const GROUP = { role: 'owner', plan: 'standard', reminderEnabled: true, reminderLeadMin: 60 };

const startingIn = (minutes, rest) => ({ startsAt: toIso(NOW + minutes * MINUTE), durationMin: 90, ...rest });
const minutesUntil = (groups, account = { plan: 'standard' }) =>
  comingReminders(
    { account, groups: groups.map((group) => ({ ...GROUP, ...group })), sessionsOf: ({ sessions }) => sessions },
    NOW,
  ).map(({ at }) => (at - NOW) / MINUTE);

test('a reminder comes the lead time before the start, unless that is past', () => {
  assert.deepEqual(minutesUntil([{ sessions: [200, 61, 60, 10, -500].map((start) => startingIn(start)) }]), [1, 140]);
});

test('a short lead time still reminds of a session whose check-in has opened', () => {
  assert.deepEqual(minutesUntil([{ reminderLeadMin: 15, sessions: [startingIn(20)] }]), [5]);
});

test('cancelled and closed sessions get none, and neither does a group that has them off', () => {
  const sessions = [startingIn(200, { cancelled: true }), startingIn(200, { override: 'closed' })];
  assert.deepEqual(minutesUntil([{ sessions }, { reminderEnabled: false, sessions: [startingIn(200)] }]), []);
});

test('the owner’s plan decides, and reminders stop where their trial does', () => {
  const sessions = [startingIn(120), startingIn(3000)];
  assert.deepEqual(minutesUntil([{ sessions }], { plan: 'trial', trialEndsAt: toIso(NOW + DAY) }), [60]);
  assert.deepEqual(minutesUntil([{ sessions }], { plan: 'free' }), []);
  assert.deepEqual(minutesUntil([{ role: 'admin', sessions }], { plan: 'free' }), [60, 2940]);
  assert.deepEqual(minutesUntil([{ role: 'admin', plan: 'free', sessions }]), []);
});

test('of any number of groups and sessions, the nearest are kept', () => {
  const starts = fc.array(fc.integer({ min: -5000, max: 50_000 }), { maxLength: 50, size: 'max' });
  const groups = fc.array(fc.record({ reminderLeadMin: fc.nat(1440), starts }), { maxLength: 5 });
  const keepsNearest = (drawn) => {
    const all = drawn.flatMap((group) => group.starts.map((start) => start - group.reminderLeadMin));
    const nearest = all.filter((minutes) => minutes > 0).sort((a, b) => a - b);
    const withSessions = drawn.map((group) => ({ ...group, sessions: group.starts.map((start) => startingIn(start)) }));
    assert.deepEqual(minutesUntil(withSessions), nearest.slice(0, MOST_REMINDERS));
  };
  fc.assert(fc.property(groups, keepsNearest), { seed: 1 });
});

test('a lead time is put in its largest whole unit', () => {
  const inWords = [0, 15, 60, 90, 1440, 1500].map(leadTimeParts).map(({ count, unit }) => `${count} ${unit}`);
  assert.deepEqual(inWords, ['0 minutes', '15 minutes', '1 hours', '90 minutes', '1 days', '25 hours']);
});
