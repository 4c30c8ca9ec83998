// The tables. Instants are milliseconds and flags are 0 or 1, so that both databases hold the same values.
import { sql, SqliteAdapter } from 'kysely';

const key = (column) => column.primaryKey().notNull();
const required = (column) => column.notNull();
const unique = (column) => column.notNull().unique();
const counter = (column) => column.notNull().defaultTo(0);
const partOf = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');

const among = (name, values) => sql`${sql.ref(name)} in (${sql.join(values.map((value) => sql.lit(value)))})`;
const choice = (name, values) => [name, 'text', (column) => column.notNull().check(among(name, values))];
const flag = (name) => [name, 'smallint', (column) => counter(column).check(among(name, [0, 1]))];

const signIn = (schema) => [
  schema.createTable('secrets').addColumn('name', 'text', key).addColumn('value', 'text', required),
  schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', unique)
    .addColumn('language', 'text', required)
    .addColumn(...choice('plan', ['trial', 'free', 'standard']))
    .addColumn('trialEndsAt', 'bigint', required)
    .addColumn('purchasedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required),
  schema
    .createTable('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('accountId', 'text', partOf('accounts'))
    .addColumn('lastUsedAt', 'bigint', required),
  schema.createIndex('tokensByAccount').on('tokens').column('accountId'),
  schema
    .createTable('signInCodes')
    .addColumn('email', 'text', required)
    .addColumn('ip', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('signInCodesKey', ['email', 'ip']),
  schema
    .createTable('countedActs')
    .addColumn(...choice('kind', ['code', 'wrong', 'invitation']))
    .addColumn('email', 'text', required)
    .addColumn('ip', 'text', required)
    .addColumn('at', 'bigint', required),
  schema.createIndex('countedActsByEmail').on('countedActs').columns(['email', 'at']),
  schema.createIndex('countedActsByIp').on('countedActs').columns(['ip', 'at']),
  schema.createIndex('countedActsByTime').on('countedActs').column('at'),
  schema
    .createTable('purchases')
    .addColumn('platform', 'text', required)
    .addColumn('storeTransactionId', 'text', required)
    .addColumn('accountId', 'text', partOf('accounts'))
    .addColumn('productId', 'text', required)
    .addColumn('environment', 'text', required)
    .addColumn('verifiedAt', 'bigint', required)
    .addPrimaryKeyConstraint('purchasesKey', ['platform', 'storeTransactionId']),
  schema.createIndex('purchasesByAccount').on('purchases').column('accountId'),
];

// A `position` is the order of adding, which createdAt cannot give within one millisecond.
// A group with no owner is deleted: nothing can reach it, and its rows are being cleared away.
const groups = (schema) => [
  schema
    .createTable('groups')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', (column) => column.references('accounts.id').onDelete('set null'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('meetingDay', 'smallint', (column) => column.check(sql`"meetingDay" between 0 and 6`))
    .addColumn('defaultStart', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('inviteCode', 'text', required)
    .addColumn(...flag('reminderEnabled'))
    .addColumn('reminderLeadMin', 'integer', required)
    .addColumn(...flag('sharedWifi'))
    .addColumn('rosterRevision', 'integer', counter)
    .addColumn('membersEverAdded', 'integer', counter)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('groupsInOrder', ['ownerId', 'position']),
  schema
    .createTable('groupAdmins')
    .addColumn('groupId', 'text', partOf('groups'))
    .addColumn('inviteEmail', 'text', required)
    .addColumn('accountId', 'text', (column) => column.references('accounts.id').onDelete('cascade'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('groupAdminsKey', ['groupId', 'inviteEmail']),
  schema.createIndex('groupAdminsByAccount').on('groupAdmins').columns(['accountId', 'groupId']),
  schema.createIndex('groupAdminsByEmail').on('groupAdmins').columns(['inviteEmail', 'accountId']),
  schema
    .createTable('members')
    .addColumn('id', 'text', key)
    .addColumn('groupId', 'text', partOf('groups'))
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('nameKey', 'text', required)
    .addColumn('searchTerms', 'text', required)
    .addColumn('label', 'text')
    .addColumn(...flag('isNewVisitor'))
    .addColumn(...choice('source', ['manual', 'web']))
    .addColumn('memberSince', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .addColumn('mergedInto', 'text', (column) => column.references('members.id').check(sql`"mergedInto" <> id`))
    .addColumn('birthday', 'text')
    .addColumn('phone', 'text')
    .addColumn('email', 'text')
    .addColumn('notes', 'text'),
  // It serves for counting too: each further index is one more page for a visitor's check-in to write.
  schema.createIndex('membersByName').on('members').columns(['groupId', 'nameKey', 'mergedInto', 'deletedAt']),
  schema.createIndex('membersMerged').on('members').column('mergedInto').where('mergedInto', 'is not', null),
];

const sessions = (schema, clustered) => [
  schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('groupId', 'text', partOf('groups'))
    .addColumn('seriesId', 'text')
    .addColumn('title', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('durationMin', 'integer', (column) => column.notNull().check(sql`"durationMin" > 0`))
    .addColumn('checkInToken', 'text', unique)
    .addColumn('override', 'text', (column) => column.check(among('override', ['open', 'closed'])))
    .addColumn('closedAt', 'bigint')
    .addColumn(...flag('cancelled'))
    .addColumn('presentCount', 'integer', (column) => counter(column).check(sql`"presentCount" >= 0`))
    .addColumn('revision', 'integer', counter)
    .addColumn('turnedAwayAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addCheckConstraint('closeHasItsTime', sql`(coalesce(override, '') = 'closed') = ("closedAt" is not null)`),
  schema.createIndex('sessionsByStart').on('sessions').columns(['groupId', 'startsAt']),
  schema
    .createTable('attendance')
    .addColumn('sessionId', 'text', partOf('sessions'))
    .addColumn('memberId', 'text', required)
    .addColumn(...flag('removed'))
    .addColumn(...choice('method', ['qr', 'manual']))
    .addColumn('checkedInAt', 'bigint', required)
    .addColumn('changedAt', 'bigint', required)
    .addColumn('editedBy', 'text')
    .addColumn('attemptId', 'text')
    .addPrimaryKeyConstraint('attendanceKey', ['sessionId', 'memberId'])
    .modifyEnd(clustered),
];

const POSTGRES_MEMBER_KEY = [
  sql`alter table attendance add foreign key ("memberId") references members on delete cascade`,
  sql`create index "attendanceByMember" on attendance ("memberId")`,
];

// The same promise without a foreign key's index, which would nearly double the pages that a check-in writes.
const SQLITE_MEMBER_KEY = [
  ...['insert', 'update of memberId'].map(
    (event) => sql`create trigger ${sql.id(`member exists on ${event}`)} before ${sql.raw(event)} on attendance
      when not exists (select 1 from members where id = new.memberId)
      begin select raise(abort, 'FOREIGN KEY constraint failed'); end`,
  ),
  sql`create trigger "member outlives records" before delete on members
    when exists (
      select 1 from sessions join attendance on sessionId = id where groupId = old.groupId and memberId = old.id
    )
    begin select raise(abort, 'FOREIGN KEY constraint failed'); end`,
];

export async function up(db) {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  const clustered = isSqlite ? sql`without rowid` : sql``;
  for (const step of [...signIn(db.schema), ...groups(db.schema), ...sessions(db.schema, clustered)]) {
    await step.execute();
  }
  for (const statement of isSqlite ? SQLITE_MEMBER_KEY : POSTGRES_MEMBER_KEY) await statement.execute(db);
}
