// A group as the API shows it to one of its leaders.
import { allowsReminders } from '../../domain/plans.js';
import { toIso } from '../../domain/time.js';
import { roleIn } from '../access/ownership.js';
import { countMembers } from '../members/queries.js';
import { sessionJson } from '../sessions/json.js';
import { findNextSession } from '../sessions/queries.js';

export async function groupJson({ server, account }, group) {
  const nextSession = await findNextSession(server.db, group.id, server.clock.now());
  return {
    id: group.id,
    ownerId: group.ownerId,
    name: group.name,
    meetingDay: group.meetingDay,
    defaultStart: group.defaultStart,
    timeZone: group.timeZone,
    inviteCode: group.inviteCode,
    // The choice is kept on Free, and comes back with Standard.
    reminderEnabled: Boolean(group.reminderEnabled) && allowsReminders(group.plan),
    reminderLeadMin: group.reminderLeadMin,
    sharedWifi: Boolean(group.sharedWifi),
    createdAt: toIso(group.createdAt),
    role: roleIn(group, account),
    plan: group.plan,
    readOnly: group.readOnly,
    memberCount: await countMembers(server.db, group.id),
    nextSession: nextSession ? sessionJson(server, group, nextSession) : null,
  };
}
