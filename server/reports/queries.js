// What the reports read. A member's position in the group serves as their seat.
import { sql } from 'kysely';
import { compiled } from '../database/compiled.js';
import { currentMembers } from '../members/queries.js';

const groupSessions = (db, groupId) =>
  db
    .selectFrom('sessions')
    .select(['id', 'title', 'startsAt', 'durationMin', 'override', 'closedAt', 'cancelled'])
    .where('groupId', '=', groupId);

export const selectSessions = compiled((db, $) =>
  groupSessions(db, $.groupId).select(['checkInToken', 'revision', 'presentCount']),
);

// Deleted members are among them, since their past attendance stays in the totals.
export const selectMembers = compiled((db, $) =>
  db
    .selectFrom('members')
    .select(['id', 'position as seat', 'name', 'label', 'isNewVisitor', 'memberSince', 'deletedAt'])
    .where('groupId', '=', $.groupId)
    .where('mergedInto', 'is', null),
);

// One string is several times quicker to fetch than a row for each. There is no row once the revision has moved on.
export const selectAttendeeIds = compiled((db, $) =>
  db
    .selectFrom('sessions')
    .select((eb) =>
      eb
        .selectFrom('attendance')
        .select(sql`string_agg("memberId", ',')`.as('ids'))
        .whereRef('sessionId', '=', 'sessions.id')
        .where('removed', '=', eb.lit(0))
        .as('ids'),
    )
    .where('checkInToken', '=', $.checkInToken)
    .where('revision', '=', $.revision),
);

export const selectCurrentMember = compiled((db, $) =>
  currentMembers(db, $.groupId).select('memberSince').where('id', '=', $.memberId),
);

export const selectSessionsWithMethod = compiled((db, $) =>
  groupSessions(db, $.groupId)
    .leftJoin('attendance', (join) =>
      join.onRef('sessionId', '=', 'id').on('memberId', '=', $.memberId).on('removed', '=', sql.lit(0)),
    )
    .select('method'),
);
