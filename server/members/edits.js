// Adding, editing and deleting members by hand. Each runs inside its group's write.
import { birthdayError } from '../../domain/fields.js';
import { dateIn } from '../../domain/time.js';
import { requirePlan, requireWritable } from '../access/ownership.js';
import { toColumns } from '../database/values.js';
import { found, invalid } from '../errors.js';
import { readOnlyRule, requireRoomToAdd, requireRoomToRestore } from './plan.js';
import { findMember, insertMember, reachMember, updateMember, updateMembers } from './queries.js';

export function checkBirthdays(entries, group, now, fieldAt = () => 'birthday') {
  const today = dateIn(now, group.timeZone);
  entries.forEach(({ birthday }, index) => {
    const error = birthdayError(birthday, today);
    if (error) throw invalid({ [fieldAt(index)]: error });
  });
}

// An id that the group already has is answered with its member, and not made again.
export async function addMembers(tx, group, entries, now) {
  const known = new Map();
  for (const { id } of entries) {
    if (id && (await findMember(tx, id))) known.set(id, found(await reachMember(tx, group.id, id)));
  }
  const added = new Set(entries.map((entry) => entry.id ?? entry)).size - known.size;
  if (added > 0) await requireRoomToAdd(tx, group, added);

  const members = [];
  for (const entry of entries) {
    const details = { ...toColumns(entry), groupId: group.id, source: 'manual' };
    const member = known.get(entry.id) ?? (await insertMember(tx, details, now));
    known.set(member.id, member);
    members.push(member);
  }
  return { members, added };
}

// An edit that still names a merged duplicate changes nothing, and is answered with the member who remains.
export async function editMember(tx, group, id, { deletedAt, ...profile }) {
  const member = await reachMember(tx, group.id, id);
  if (member.id !== id) return member;
  if (Object.keys(profile).length > 0) requirePlan(!(await readOnlyRule(tx, group))(member));
  const restores = deletedAt === null && member.deletedAt !== null;
  if (restores) await requireRoomToRestore(tx, group, member);
  return updateMember(tx, member, { ...toColumns(profile), ...(restores && { deletedAt }) });
}

export async function editMembers(tx, group, { ids, ...changes }) {
  requireWritable(group);
  const isReadOnly = await readOnlyRule(tx, group);
  const editable = [];
  for (const id of new Set(ids)) {
    const member = await findMember(tx, id);
    found(member?.groupId === group.id);
    if (!member.mergedInto && member.deletedAt === null && !isReadOnly(member)) editable.push(member);
  }
  return updateMembers(tx, editable, toColumns(changes));
}

export async function deleteMember(tx, id, now) {
  const member = await findMember(tx, id);
  if (!member.mergedInto && member.deletedAt === null) await updateMember(tx, member, { deletedAt: now });
}
