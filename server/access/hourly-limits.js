// How many sign-in codes, wrong tries and invitations an hour allows, counted in the database for all processes.
import { HOUR } from '../../domain/time.js';
import { Refusal } from '../errors.js';

const LIMITS = {
  code: [
    { per: ['email', 'ip'], most: 5 },
    { per: ['email'], most: 50 },
    { per: ['ip'], most: 30 },
  ],
  wrong: [
    { per: ['email', 'ip'], most: 10 },
    { per: ['email'], most: 100 },
  ],
  invitation: [{ per: ['email'], most: 60 }],
};

// `caller` is { email, ip }.
export async function refuseAtLimit(tx, kind, caller, now) {
  let freeAt = now;
  for (const { per, most } of LIMITS[kind]) {
    const oldestCounted = await tx
      .selectFrom('countedActs')
      .select('at')
      .where('kind', '=', kind)
      .where((eb) => eb.and(per.map((column) => eb(column, '=', caller[column]))))
      .orderBy('at', 'desc')
      .limit(1)
      .offset(most - 1)
      .executeTakeFirst();
    if (oldestCounted) freeAt = Math.max(freeAt, oldestCounted.at + HOUR);
  }
  if (freeAt > now) throw new Refusal('too_many', { retryAfter: Math.ceil((freeAt - now) / 1000) });
}

export async function countTowardLimit(tx, kind, caller, now) {
  await tx
    .deleteFrom('countedActs')
    .where('at', '<=', now - HOUR)
    .execute();
  await tx
    .insertInto('countedActs')
    .values({ kind, ...caller, at: now })
    .execute();
}
