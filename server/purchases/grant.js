// Gives an account Standard for a verified sale. A sale belongs to one account, until that account is deleted.
import { updateAccount } from '../account/queries.js';
import { Refusal } from '../errors.js';
import { badReceipt } from './store-calls.js';

const findAccount = (tx, id) => tx.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();

export async function grantStandard(tx, { accountId, productId }, sale, now) {
  const { platform, storeTransactionId, environment, buyerId = accountId } = sale;
  const account = await findAccount(tx, accountId);
  if (!account) throw new Refusal('unauthorized');
  if (buyerId !== accountId && (await findAccount(tx, buyerId))) throw badReceipt('other_account');

  const recorded = await tx
    .selectFrom('purchases')
    .select('accountId')
    .where((eb) => eb.and({ platform, storeTransactionId }))
    .executeTakeFirst();
  if (recorded && recorded.accountId !== accountId) throw badReceipt('other_account');
  if (!recorded) {
    if (sale.onlyIfRecorded) throw badReceipt('not_verified');
    await tx
      .insertInto('purchases')
      .values({ platform, storeTransactionId, accountId, productId, environment, verifiedAt: now })
      .execute();
  }
  return updateAccount(tx, accountId, { plan: 'standard', purchasedAt: account.purchasedAt ?? now });
}
