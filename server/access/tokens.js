// Sign-in tokens: random, stored hashed, and ended by sign-out or long disuse.
import { hash, randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '../../domain/time.js';
import { compiled } from '../database/compiled.js';
import { Refusal } from '../errors.js';

const LIFE_UNUSED = 90 * DAY;
const NOTE_USE_EVERY = MINUTE;

export const digest = (secret) => hash('sha256', secret, 'base64url');

export const tokenHashOf = (request) => digest(/^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '');

const selectBearer = compiled((db, $) =>
  db
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .selectAll('accounts')
    .select('lastUsedAt')
    .select((eb) =>
      eb
        .selectFrom('groupAdmins')
        .select(eb.fn.countAll().as('count'))
        .whereRef('inviteEmail', '=', 'accounts.email')
        .where('groupAdmins.accountId', 'is', null)
        .as('invitations'),
    )
    .where('hash', '=', $.tokenHash)
    .where('lastUsedAt', '>', $.usedSince),
);

export async function issueToken(tx, accountId, now) {
  const token = randomBytes(32).toString('base64url');
  await tx
    .deleteFrom('tokens')
    .where('accountId', '=', accountId)
    .where('lastUsedAt', '<=', now - LIFE_UNUSED)
    .execute();
  await tx
    .insertInto('tokens')
    .values({ hash: digest(token), accountId, lastUsedAt: now })
    .execute();
  return token;
}

// The caller's account. Any request keeps its token alive and accepts the invitations that wait for it.
export async function authenticate(request) {
  const { db, write, clock, output } = request.server;
  const [tokenHash, now] = [tokenHashOf(request), clock.now()];
  const [account] = await selectBearer(db, { tokenHash, usedSince: now - LIFE_UNUSED });
  if (!account) throw new Refusal('unauthorized');
  if (account.invitations > 0 || now - account.lastUsedAt >= NOTE_USE_EVERY) {
    const noteUse = async (tx) => {
      await tx.updateTable('tokens').set({ lastUsedAt: now }).where('hash', '=', tokenHash).execute();
      await tx
        .updateTable('groupAdmins')
        .set('accountId', account.id)
        .where('inviteEmail', '=', account.email)
        .execute();
    };
    // With a full disk, leaders can still read.
    await write(account.id, noteUse).catch((error) => output.error(`The database cannot be written: ${error.message}`));
  }
  return account;
}
