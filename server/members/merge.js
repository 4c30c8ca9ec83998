// Folds a duplicate into a member. The duplicate's row stays, so that its id and its spelling still lead to them.
import { mergedDetails } from '../../domain/merge.js';
import { moveRecords } from '../attendance/queries.js';
import { found, invalid } from '../errors.js';
import { reachMember, updateMember } from './queries.js';

export async function mergeMember(tx, group, id, intoId) {
  if (id === intoId) throw invalid({ intoId: 'invalid' });
  const duplicate = await reachMember(tx, group.id, id);
  const member = found(await reachMember(tx, group.id, intoId));
  if (duplicate.id === member.id) return member;
  found(member.deletedAt === null);

  await moveRecords(tx, duplicate, member.id);
  // Earlier duplicates follow, so that no id is more than one step from its member.
  await tx.updateTable('members').set({ mergedInto: member.id }).where('mergedInto', '=', duplicate.id).execute();
  await updateMember(tx, duplicate, { mergedInto: member.id, deletedAt: null });
  return updateMember(tx, member, mergedDetails(member, duplicate));
}
