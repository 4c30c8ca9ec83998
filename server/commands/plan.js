// Sets an account's plan, for someone who runs their own server.
import { fields } from '../../domain/fields.js';
import { findAccountByEmail, newTrial, updateAccount } from '../account/queries.js';
import { systemClock } from '../clock.js';
import { SetupError } from '../errors.js';
import { openOrExplain, requireExistingDatabase } from './database.js';

const PLANS = new Map([
  ['trial', (_account, now) => newTrial(now)],
  ['free', (account, now) => ({ plan: 'free', trialEndsAt: Math.min(account.trialEndsAt, now), purchasedAt: null })],
  ['standard', () => ({ plan: 'standard' })],
]);

export async function plan(settings, address, name) {
  const changesFor = PLANS.get(name.toLowerCase());
  if (!changesFor) throw new SetupError(`The plan must be trial, free or standard, not "${name}".`);
  const email = fields.email.safeParse(address).data;
  if (!email) throw new SetupError(`"${address}" is not an email address.`);

  requireExistingDatabase(settings);
  const { db, write, close } = await openOrExplain(settings);
  try {
    const account = await findAccountByEmail(db, email);
    if (!account) throw new SetupError(`${email} has no account here. It begins at their first sign-in.`);
    const changed = await write(account.id, (tx) =>
      updateAccount(tx, account.id, changesFor(account, systemClock.now())),
    );
    console.log(`${email} is now on the ${changed.plan} plan.`);
  } finally {
    await close();
  }
}
