// Members. Every write here also moves the group's rosterRevision.
import { LIMITS } from '../../domain/fields.js';
import { nameKey, searchTerms } from '../../domain/names.js';
import { columnsFrom, compiled } from '../database/compiled.js';
import { timeOrderedId } from '../database/ids.js';
import { invalid } from '../errors.js';

const BLANK = { label: null, birthday: null, phone: null, email: null, notes: null, deletedAt: null, mergedInto: null };
const FILLED = ['id', 'groupId', 'position', 'isNewVisitor', 'source', 'memberSince', 'createdAt'];

const nameColumns = (name) => ({ name, nameKey: nameKey(name), searchTerms: searchTerms(name).join(' ') });

const selectMember = compiled((db, $) => db.selectFrom('members').selectAll().where('id', '=', $.id));

const insertRow = compiled((db, $) =>
  db.insertInto('members').values(columnsFrom($, [...FILLED, 'name', 'nameKey', 'searchTerms', ...Object.keys(BLANK)])),
);

const raising = (db, groupId, ...counters) =>
  db
    .updateTable('groups')
    .set((eb) => Object.fromEntries(counters.map((counter) => [counter, eb(counter, '+', eb.lit(1))])))
    .where('id', '=', groupId);

const reviseRoster = compiled((db, $) => raising(db, $.groupId, 'rosterRevision'));

const takePosition = compiled((db, $) =>
  raising(db, $.groupId, 'rosterRevision', 'membersEverAdded').returning('membersEverAdded as position'),
);

export const currentMembers = (db, groupId) =>
  db
    .selectFrom('members')
    .where('groupId', '=', groupId)
    .where('mergedInto', 'is', null)
    .where('deletedAt', 'is', null);

const selectCount = compiled((db, $) => currentMembers(db, $.groupId).select(db.fn.countAll().as('count')));

export const countMembers = async (db, groupId) => (await selectCount(db, { groupId }))[0].count;

export const findMember = async (db, id) => (await selectMember(db, { id }))[0];

// The group's member that an id stands for, following a merge. They may be deleted.
export async function reachMember(db, groupId, id) {
  const member = await findMember(db, id);
  if (member?.groupId !== groupId) return undefined;
  return member.mergedInto ? findMember(db, member.mergedInto) : member;
}

export function refuseOverfullGroup(memberCount) {
  if (memberCount > LIMITS.membersInGroup) throw invalid({ group: `most_members:${LIMITS.membersInGroup}` });
}

// `details` needs groupId, name and source.
export async function insertMember(tx, details, now) {
  const [{ position }] = await takePosition(tx, details);
  // Nobody needs counting until that many have ever been added.
  if (position > LIMITS.membersInGroup) refuseOverfullGroup((await countMembers(tx, details.groupId)) + 1);
  const member = Object.assign(nameColumns(details.name), BLANK, details, {
    id: details.id ?? timeOrderedId(now),
    position,
    isNewVisitor: details.isNewVisitor ? 1 : 0,
    memberSince: details.memberSince ?? now,
    createdAt: now,
  });
  await insertRow(tx, member);
  return member;
}

// Gives the members as they now stand.
export async function updateMembers(tx, members, changes) {
  if (members.length === 0 || Object.keys(changes).length === 0) return members;
  const columns = { ...changes, ...(changes.name && nameColumns(changes.name)) };
  const ids = members.map(({ id }) => id);
  await tx.updateTable('members').set(columns).where('id', 'in', ids).execute();
  await reviseRoster(tx, members[0]);
  return members.map((member) => ({ ...member, ...columns }));
}

export const updateMember = async (tx, member, changes) => (await updateMembers(tx, [member], changes))[0];
