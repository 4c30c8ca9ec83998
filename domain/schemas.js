// What each call of the leader's API takes, composed from the rules for single fields.
import { z } from 'zod';
import { fields, LIMITS, optional } from './fields.js';

const ownId = { id: fields.id.optional() };

// The length is checked first, so that an overlong list is refused without being read.
const upToAGroupOf = (entry) =>
  z
    .array(z.unknown(), { error: ({ input }) => (input === undefined ? 'required' : 'invalid') })
    .max(LIMITS.membersInGroup, `most_members:${LIMITS.membersInGroup}`)
    .pipe(z.array(entry));

export const signInRequest = z.object({
  email: fields.email,
  code: fields.signInCode.optional(),
  language: fields.language.optional(),
});

export const accountChanges = z.object({ language: fields.language.optional() });

export const groupChanges = z
  .object({
    name: fields.groupName,
    meetingDay: optional(fields.meetingDay),
    defaultStart: fields.clockTime,
    timeZone: fields.timeZone,
    inviteCode: fields.inviteCode,
    reminderEnabled: fields.flag,
    reminderLeadMin: fields.reminderLeadMin,
    sharedWifi: fields.flag,
  })
  .partial();

export const newGroup = groupChanges.extend({
  ...ownId,
  name: fields.groupName,
  defaultStart: fields.clockTime,
  timeZone: fields.timeZone,
});

export const adminAddress = z.object({ email: fields.email });

const member = z.object({
  name: fields.memberName,
  label: optional(fields.label),
  birthday: optional(fields.date),
  phone: optional(fields.phone),
  email: optional(fields.email),
  notes: optional(fields.notes),
  isNewVisitor: fields.flag.optional(),
  memberSince: fields.instant.optional(),
});

export const newMember = member.extend(ownId);
export const newMembers = z.object({ members: upToAGroupOf(newMember) });
export const memberChanges = member.extend({ deletedAt: z.null() }).partial();
export const membersChanges = member
  .pick({ isNewVisitor: true, memberSince: true })
  .extend({ ids: upToAGroupOf(fields.id) });
export const mergeRequest = z.object({ intoId: fields.id });

const session = z.object({ title: fields.title, startsAt: fields.instant, durationMin: fields.durationMin });

export const newSession = session.extend({ ...ownId, seriesId: optional(fields.id) });
export const sessionChanges = session
  .extend({ status: z.enum(['scheduled', 'open', 'closed']), cancelled: fields.flag })
  .partial();

export const attendanceMark = z.object({ removed: fields.flag, changedAt: fields.instant.optional() });
export const liveListQuery = z.object({ after: z.string().optional() });
