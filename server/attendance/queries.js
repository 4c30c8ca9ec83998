// Attendance records. Every write here also keeps the session's presentCount and revision true.
import { applyMark } from '../../domain/attendance.js';
import { mergedRecord } from '../../domain/merge.js';
import { columnsFrom, compiled } from '../database/compiled.js';

const MARK_COLUMNS = ['removed', 'method', 'checkedInAt', 'changedAt', 'editedBy', 'attemptId'];

const selectRecord = compiled((db, $) =>
  db.selectFrom('attendance').selectAll().where('sessionId', '=', $.sessionId).where('memberId', '=', $.memberId),
);

const upsertRecord = compiled((db, $) =>
  db
    .insertInto('attendance')
    .values(columnsFrom($, ['sessionId', 'memberId', ...MARK_COLUMNS]))
    .onConflict((conflict) =>
      conflict
        .columns(['sessionId', 'memberId'])
        .doUpdateSet(({ ref }) => Object.fromEntries(MARK_COLUMNS.map((name) => [name, ref(`excluded.${name}`)]))),
    ),
);

const countChange = compiled((db, $) =>
  db
    .updateTable('sessions')
    .set((eb) => ({ presentCount: eb('presentCount', '+', $.gained), revision: eb('revision', '+', eb.lit(1)) }))
    .where('id', '=', $.sessionId),
);

const selectAttendees = compiled((db, $) =>
  db
    .selectFrom('attendance')
    .innerJoin('members', 'members.id', 'attendance.memberId')
    .select(['sessionId', 'memberId', 'removed', 'method', 'checkedInAt', 'changedAt', 'editedBy'])
    .select(['name', 'label', 'isNewVisitor'])
    .where('sessionId', '=', $.sessionId)
    .where('removed', '=', 0)
    .orderBy('checkedInAt', 'desc')
    .orderBy('position', 'desc'),
);

const headcount = (record) => (record && !record.removed ? 1 : 0);

export const findRecord = async (db, sessionId, memberId) => (await selectRecord(db, { sessionId, memberId }))[0];

// Lays a mark over `stored`, the result of findRecord in this transaction, and gives the record that stands.
export async function saveMark(tx, stored, mark) {
  const marked = applyMark(stored, mark);
  if (marked === stored) return stored;
  const { sessionId, memberId, editedBy = stored?.editedBy ?? null, attemptId = stored?.attemptId ?? null } = mark;
  const { removed, method, checkedInAt, changedAt } = marked;
  const record = { sessionId, memberId, removed: Number(removed), method, checkedInAt, changedAt, editedBy, attemptId };
  await upsertRecord(tx, record);
  await countChange(tx, { sessionId, gained: headcount(record) - headcount(stored) });
  return record;
}

// Newest first.
export const attendeesOf = (db, sessionId) => selectAttendees(db, { sessionId });

export async function moveRecords(tx, duplicate, memberId) {
  const moving = await tx
    .deleteFrom('attendance')
    .where('sessionId', 'in', tx.selectFrom('sessions').select('id').where('groupId', '=', duplicate.groupId))
    .where('memberId', '=', duplicate.id)
    .returningAll()
    .execute();
  for (const moved of moving) {
    const own = await findRecord(tx, moved.sessionId, memberId);
    const record = { ...mergedRecord(own, moved), memberId };
    await upsertRecord(tx, record);
    await countChange(tx, {
      sessionId: moved.sessionId,
      gained: headcount(record) - headcount(own) - headcount(moved),
    });
  }
}
