// What the owner's plan allows of a group's roster.
import { allowsMemberCount, FREE_MEMBERS } from '../../domain/plans.js';
import { requirePlan, requireWritable } from '../access/ownership.js';
import { countMembers, currentMembers, refuseOverfullGroup } from './queries.js';

// Gives the function that says whether a member's profile is read-only.
export async function readOnlyRule(db, group) {
  if (group.readOnly || allowsMemberCount(group.plan, Infinity)) return () => group.readOnly;
  const lastEditable = await currentMembers(db, group.id)
    .select('position')
    .orderBy('position')
    .limit(1)
    .offset(FREE_MEMBERS - 1)
    .executeTakeFirst();
  return (member) => member.position > (lastEditable?.position ?? Infinity);
}

export async function requireRoomToAdd(tx, group, added) {
  requireWritable(group);
  const count = (await countMembers(tx, group.id)) + added;
  requirePlan(allowsMemberCount(group.plan, count));
  refuseOverfullGroup(count);
}

// A delete can be undone on every plan, unless its place has since been filled by hand.
export async function requireRoomToRestore(tx, group, member) {
  const count = (await countMembers(tx, group.id)) + 1;
  refuseOverfullGroup(count);
  if (allowsMemberCount(group.plan, count)) return;
  const replacement = await currentMembers(tx, group.id)
    .select('id')
    .where('source', '=', 'manual')
    .where('createdAt', '>', member.deletedAt)
    .executeTakeFirst();
  requirePlan(!replacement);
}
