// Groups, each read with what its owner's plan allows.
import { allowsGroupCount, currentPlan } from '../../domain/plans.js';
import { compiled } from '../database/compiled.js';
import { updateRow } from '../database/rows.js';

// Adds what `withPlan` needs to any query that has the groups table in it, and leaves out deleted groups.
export const selectingPlan = (query) =>
  query
    .innerJoin('accounts as owner', 'owner.id', 'groups.ownerId')
    .select(['owner.plan', 'owner.trialEndsAt'])
    .select((eb) =>
      eb
        .selectFrom('groups as older')
        .select(eb.fn.countAll().as('count'))
        .whereRef('older.ownerId', '=', 'groups.ownerId')
        .whereRef('older.position', '<', 'groups.position')
        .as('olderGroups'),
    );

// Fills in the row itself, sparing each check-in a copy.
export function withPlan(row, now) {
  const plan = currentPlan(row, now);
  return Object.assign(row, { plan, readOnly: !allowsGroupCount(plan, row.olderGroups + 1) });
}

const allGroups = (db) => db.selectFrom('groups').selectAll('groups').$call(selectingPlan);

const selectGroup = compiled((db, $) => allGroups(db).where('groups.id', '=', $.id));

const selectGroupsOf = compiled((db, $) => {
  const owned = db.selectFrom('groups').select('id').where('ownerId', '=', $.accountId);
  const helpedWith = db.selectFrom('groupAdmins').select('groupId as id').where('accountId', '=', $.accountId);
  return allGroups(db)
    .where('groups.id', 'in', owned.unionAll(helpedWith))
    .orderBy('groups.createdAt')
    .orderBy('groups.position');
});

export async function findGroup(db, id, now) {
  const [row] = await selectGroup(db, { id });
  return row && withPlan(row, now);
}

export const groupsOf = async (db, accountId, now) =>
  (await selectGroupsOf(db, { accountId })).map((row) => withPlan(row, now));

export async function insertGroup(tx, group) {
  const { last } = await tx
    .selectFrom('groups')
    .select(tx.fn.max('position').as('last'))
    .where('ownerId', '=', group.ownerId)
    .executeTakeFirst();
  const position = (last ?? 0) + 1;
  await tx
    .insertInto('groups')
    .values({ ...group, position })
    .execute();
}

export const updateGroup = (tx, group, changes) => updateRow(tx, 'groups', group, changes);
