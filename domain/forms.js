// The app's forms, made of the same field rules as the server's routes.
import { z } from 'zod';
import { birthdayError, fields, optional, typedNumber } from './fields.js';
import { needsLabel } from './lookalikes.js';
import { readPastedRoster } from './pasted-roster.js';

export const emailForm = z.object({ email: fields.email });
export const codeForm = z.object({ code: fields.signInCode });

export const groupForm = z.object({
  name: fields.groupName,
  meetingDay: fields.meetingDay.nullable(),
  defaultStart: fields.clockTime,
  timeZone: fields.timeZone,
});

export const sessionForm = z.preprocess(
  (values) => (values.repeats ? values : { ...values, weeks: '1' }),
  z.object({
    title: fields.title,
    date: fields.date,
    time: fields.clockTime,
    durationMin: typedNumber(fields.durationMin),
    weeks: typedNumber(fields.weeks),
  }),
);

// A birthday is typed as three numbers.
export function birthdayParts(birthday) {
  const [year = '', month = '', day = ''] = birthday?.split('-').map((part) => String(Number(part))) ?? [];
  return { year, month, day };
}

function joinBirthday({ year, month, day }) {
  const parts = [year, month, day].map((part) => part.normalize('NFKC').trim());
  return parts.some(Boolean) ? parts.map((part) => part.padStart(2, '0')).join('-') : null;
}

// `member` is the one being edited, if any. Namesakes who were already alike may stay so.
export const memberForm = ({ member, members, today }) =>
  z
    .object({
      name: fields.memberName,
      label: optional(fields.label),
      birthday: z.preprocess(
        joinBirthday,
        fields.date.refine((date) => !birthdayError(date, today), 'future').nullable(),
      ),
      phone: optional(fields.phone),
      email: optional(fields.email),
      notes: optional(fields.notes),
      memberSince: fields.date,
      isNewVisitor: fields.flag,
    })
    .refine((person) => !needsLabel(person, members) || (member && needsLabel(person, [member])), {
      path: ['label'],
      error: 'namesake',
    });

export const pasteForm = (members) =>
  z.object({
    names: z.string().transform((text, { issues }) => {
      const { columnsAt, rows } = readPastedRoster(text, members);
      if (!rows?.length)
        issues.push({ code: 'custom', input: text, message: columnsAt ? `columns:${columnsAt}` : 'no_names' });
      return rows;
    }),
  });
