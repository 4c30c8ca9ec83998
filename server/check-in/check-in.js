// The one function that checks someone in, for the JSON call and the plain form alike.
import { markStamp } from '../../domain/attendance.js';
import { toIso } from '../../domain/time.js';
import { findRecord, saveMark } from '../attendance/queries.js';
import { noteTurnedAway } from '../attendance/waiting.js';
import { invalid, Refusal } from '../errors.js';
import { insertMember, reachMember } from '../members/queries.js';
import { admit, findDoor, groupIdOf } from './door.js';
import { readPerson } from './inputs.js';
import { asChoices, membersCalled } from './roster.js';

async function pickedMember(tx, groupId, memberId) {
  const member = await reachMember(tx, groupId, memberId);
  if (!member || member.deletedAt) throw invalid({ memberId: 'invalid' });
  return member;
}

async function memberOrVisitor(tx, groupId, { name, phone = null, email = null }, now) {
  const { named, formerly } = await membersCalled(tx, groupId, name);
  if (named.length === 1) return named[0];
  const candidates = asChoices(named.length > 0 ? named : formerly);
  if (candidates.length > 0) throw new Refusal('ambiguous', { candidates });
  return insertMember(tx, { groupId, name, phone, email, source: 'web', isNewVisitor: true }, now);
}

async function recordArrival(tx, door, submission, now) {
  const { memberId, attemptId = null, ...typed } = readPerson(submission);
  const member = await (memberId
    ? pickedMember(tx, door.groupId, memberId)
    : memberOrVisitor(tx, door.groupId, typed, now));

  const stored = await findRecord(tx, door.id, member.id);
  const isResend = attemptId !== null && attemptId === stored?.attemptId;
  const isRepeat = Boolean(stored) && !stored.removed && !isResend;
  const { checkedInAt } = await saveMark(tx, stored, {
    sessionId: door.id,
    memberId: member.id,
    removed: false,
    method: 'qr',
    changedAt: markStamp(now, stored?.changedAt),
    attemptId: isRepeat ? stored.attemptId : attemptId,
  });
  return { groupId: door.groupId, member, checkedInAt, isRepeat };
}

async function tellLeader(app, token) {
  const door = await findDoor(app.db, token, app.clock.now());
  if (door) await noteTurnedAway(app, door);
}

// Gives { groupId, member, checkedInAt } once that is on disk, or throws a Refusal.
export async function checkIn(app, ip, submission) {
  const { token, code } = submission;
  const lock = (await groupIdOf(app.db, token)) ?? token;
  const arrival = await app
    .write(lock, async (tx) => {
      const now = app.clock.now();
      const door = await findDoor(tx, token, now);
      app.doorLimits.submission({ ip, token }, door, now);
      admit(door, code, now);
      return recordArrival(tx, door, submission, now);
    })
    .catch(async (error) => {
      if (error.code === 'too_many') await tellLeader(app, token);
      throw error;
    });
  if (!arrival.isRepeat) return arrival;
  // Thrown out here, so that the repeat's new stamp is kept.
  throw new Refusal('already', { name: arrival.member.name, checkedInAt: toIso(arrival.checkedInAt) });
}
