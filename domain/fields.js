// Each input's rule, once, for forms and routes alike. A refusal is a code, or `code:limit`.
import { z } from 'zod';
import { LANGUAGES } from './languages.js';
import { hasLetterOrDigit } from './names.js';
import { knownZoneName } from './zones.js';

export const LIMITS = {
  groupName: 60,
  memberName: 80,
  title: 80,
  label: 20,
  notes: 2000,
  email: 254,
  shortestMin: 5,
  longestMin: 7 * 24 * 60,
  weeklyRepeats: 26,
  membersInGroup: 10_000,
  sessionsInGroup: 10_000,
};

const missingOr = (code) => ({ error: ({ input }) => (input === undefined || input === '' ? 'required' : code) });

// No database stores a NUL or half of a surrogate pair faithfully.
const string = z.string(missingOr('invalid')).refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'invalid');

const text = (most) => string.trim().refine((value) => [...value].length <= most, `too_long:${most}`);
const requiredText = (most) => text(most).min(1, 'required');
const plainWidth = (value) =>
  value
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

const wholeNumber = (least, most) =>
  z.number(missingOr('number')).int('number').min(least, `too_small:${least}`).max(most, `too_big:${most}`);

// Blank text clears an optional field; a missing one stays as it is.
export const optional = (field) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), field.nullable()).optional();

// A number as a form holds it: text, perhaps from a full-width keyboard.
export const typedNumber = (field) => z.preprocess((value) => plainWidth(value) && Number(plainWidth(value)), field);

const tidyPhone = (typed) =>
  plainWidth(typed)
    .replace(/[\p{Pd}−ー]/gu, '-')
    .replace(/[\s()[\].]+/g, ' ')
    .trim();

const inOurEra = (date) => date >= '1900' && date < '2200';

export const fields = {
  id: z.guid(missingOr('invalid')),
  flag: z.boolean(missingOr('invalid')),
  language: z.enum(LANGUAGES, missingOr('invalid')),
  instant: z.iso.datetime({ offset: true, ...missingOr('date') }).refine(inOurEra, 'date'),
  date: z.iso.date(missingOr('date')).refine(inOurEra, 'date'),
  month: string.regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'date').refine(inOurEra, 'date'),
  clockTime: string.min(1, 'required').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time'),
  timeZone: string.refine((zone) => /^[A-Za-z][\w+/-]{0,63}$/.test(zone) && knownZoneName(zone), 'time_zone'),
  email: string
    .overwrite((value) => plainWidth(value).toLowerCase())
    .min(1, 'required')
    .max(LIMITS.email, { error: `too_long:${LIMITS.email}`, abort: true })
    .regex(/^(?!.*[\s\p{Cc}<>,;:"()])[^@]+@[^@.]+(\.[^@.]+)+$/u, 'email'),
  phone: string.overwrite(tidyPhone).regex(/^(?=.*\d)[\d+ -]{6,20}$/, 'phone'),
  signInCode: string
    .overwrite((value) => plainWidth(value).replace(/[\s-]/g, ''))
    .min(1, 'required')
    .regex(/^\d{8}$/, 'sign_in_code'),
  inviteCode: string.regex(/^[A-Z2-9]{6}$/, 'invalid'),
  groupName: requiredText(LIMITS.groupName),
  meetingDay: wholeNumber(0, 6),
  reminderLeadMin: wholeNumber(0, LIMITS.longestMin),
  memberName: requiredText(LIMITS.memberName).refine(hasLetterOrDigit, 'no_letters'),
  label: text(LIMITS.label),
  notes: text(LIMITS.notes),
  title: requiredText(LIMITS.title),
  durationMin: wholeNumber(LIMITS.shortestMin, LIMITS.longestMin),
  weeks: wholeNumber(1, LIMITS.weeklyRepeats),
};

// `today` is the date in the group's time zone.
export const birthdayError = (birthday, today) => (birthday && birthday > today ? 'future' : undefined);

// Zod's issues as { field: code }, with the first issue of each field.
export function fieldErrors(issues) {
  const entries = issues.map(({ path, message }) => [
    path.join('.') || 'body',
    /^[a-z_]+(:\d+)?$/.test(message) ? message : 'invalid',
  ]);
  return Object.fromEntries(entries.reverse());
}

// The arguments that make i18next's `t` put a refusal into words.
export function fieldMessage(code) {
  const [kind, limit] = code.split(':');
  return [`fieldErrors.${kind}`, { limit: Number(limit) }];
}
