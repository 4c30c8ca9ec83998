// Sign-in codes: eight digits, good once, for ten minutes.
import { randomInt } from 'node:crypto';
import { MINUTE } from '../../domain/time.js';
import { countTowardLimit, refuseAtLimit } from '../access/hourly-limits.js';
import { digest } from '../access/tokens.js';

const DIGITS = 8;
export const CODE_LIFE_MIN = 10;

// A new code replaces the last one asked for from the same IP, so a stranger cannot cancel someone's code.
export async function issueCode(tx, caller, now) {
  await refuseAtLimit(tx, 'code', caller, now);
  await countTowardLimit(tx, 'code', caller, now);
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  await tx
    .deleteFrom('signInCodes')
    .where((eb) => eb.or([eb.and(caller), eb('expiresAt', '<=', now)]))
    .execute();
  await tx
    .insertInto('signInCodes')
    .values({ ...caller, hash: digest(code), expiresAt: now + CODE_LIFE_MIN * MINUTE })
    .execute();
  return code;
}

// Whether the code was right. A wrong one is counted, which throwing would undo.
export async function redeemCode(tx, caller, code, now) {
  await refuseAtLimit(tx, 'wrong', caller, now);
  const match = await tx
    .selectFrom('signInCodes')
    .select('email')
    .where('email', '=', caller.email)
    .where('hash', '=', digest(code))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (match) await tx.deleteFrom('signInCodes').where('email', '=', caller.email).execute();
  else await countTowardLimit(tx, 'wrong', caller, now);
  return Boolean(match);
}
