// The session that a check-in link stands for, with its group, and whether it lets anyone in.
import { LRUCache } from 'lru-cache';
import { tidyInviteCode } from '../../domain/invite-codes.js';
import { opensAt, sessionStatus } from '../../domain/sessions.js';
import { toIso } from '../../domain/time.js';
import { compiled } from '../database/compiled.js';
import { found, Refusal } from '../errors.js';
import { selectingPlan, withPlan } from '../groups/queries.js';

const selectDoor = compiled((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('groups', 'groups.id', 'sessions.groupId')
    .select(['sessions.id', 'groupId', 'title', 'startsAt', 'durationMin', 'override', 'cancelled', 'turnedAwayAt'])
    .select(['groups.name as groupName', 'timeZone', 'inviteCode', 'sharedWifi'])
    .$call(selectingPlan)
    .where('checkInToken', '=', $.token),
);

export async function findDoor(db, token, now) {
  const [row] = await selectDoor(db, { token });
  return row && withPlan(row, now);
}

const selectGroupId = compiled((db, $) =>
  db.selectFrom('sessions').select('groupId').where('checkInToken', '=', $.token),
);

// A link never moves to another group, so nothing here goes stale.
const groupIds = new LRUCache({ max: 10_000 });

export async function groupIdOf(db, token) {
  if (!groupIds.has(token)) groupIds.set(token, (await selectGroupId(db, { token }))[0]?.groupId);
  return groupIds.get(token);
}

export const doorStatus = (door, now) => (door.readOnly ? 'closed' : sessionStatus(door, now));

export const isRightCode = (door, code) => tidyInviteCode(code) === door.inviteCode;

// Whoever passes can check in and see names.
export function admit(door, code, now) {
  const status = doorStatus(found(door), now);
  if (status === 'scheduled') throw new Refusal('closed', { opensAt: toIso(opensAt(door)) });
  if (status === 'closed') throw new Refusal('closed');
  if (!isRightCode(door, code)) throw new Refusal('wrong_code');
}
