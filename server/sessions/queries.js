// Sessions.
import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '../../domain/fields.js';
import { deadline, sessionStatus } from '../../domain/sessions.js';
import { compiled } from '../database/compiled.js';
import { invalid } from '../errors.js';

// No punctuation: a chat app may cut a link short at it, or read it as formatting.
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 22;
const LONGEST_OPEN = deadline({ startsAt: 0, durationMin: LIMITS.longestMin });
const PAGE = 8;

export const newCheckInToken = () =>
  Array.from({ length: TOKEN_LENGTH }, () => TOKEN_ALPHABET[randomInt(TOKEN_ALPHABET.length)]).join('');

export const sessionsOf = (db, groupId) =>
  db.selectFrom('sessions').selectAll().where('groupId', '=', groupId).orderBy('startsAt').orderBy('id');

const selectSession = compiled((db, $) => db.selectFrom('sessions').selectAll().where('id', '=', $.id));

const selectPage = compiled((db, $) =>
  sessionsOf(db, $.groupId).where('startsAt', '>', $.after).limit(PAGE).offset($.offset),
);

export const findSession = async (db, id) => (await selectSession(db, { id }))[0];

export async function findNextSession(db, groupId, now) {
  for (let offset = 0; ; offset += PAGE) {
    const page = await selectPage(db, { groupId, after: now - LONGEST_OPEN, offset });
    const next = page.find((session) => sessionStatus(session, now) !== 'closed');
    if (next || page.length < PAGE) return next;
  }
}

export async function insertSession(tx, details, now) {
  const { count } = await tx
    .selectFrom('sessions')
    .select(tx.fn.countAll().as('count'))
    .where('groupId', '=', details.groupId)
    .executeTakeFirst();
  if (count >= LIMITS.sessionsInGroup) throw invalid({ group: `most_sessions:${LIMITS.sessionsInGroup}` });
  return tx
    .insertInto('sessions')
    .values({ id: randomUUID(), ...details, checkInToken: newCheckInToken(), createdAt: now })
    .returningAll()
    .executeTakeFirst();
}
