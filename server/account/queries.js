// Accounts.
import { randomUUID } from 'node:crypto';
import { TRIAL_DAYS } from '../../domain/plans.js';
import { DAY } from '../../domain/time.js';

export const newTrial = (now) => ({ plan: 'trial', trialEndsAt: now + TRIAL_DAYS * DAY, purchasedAt: null });

export const findAccountByEmail = (db, email) =>
  db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();

export const createAccount = (tx, { email, language = 'en' }, now) =>
  tx
    .insertInto('accounts')
    .values({ id: randomUUID(), email, language, ...newTrial(now), createdAt: now })
    .returningAll()
    .executeTakeFirst();

export const updateAccount = (tx, id, changes) =>
  tx.updateTable('accounts').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
