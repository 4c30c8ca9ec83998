// A new account that hands in receipts.
import { randomUUID } from 'node:crypto';

// `redeem` gives the answer and the plan afterwards in one line, such as "403 refunded, trial".
export async function newBuyer(server, platform) {
  const leader = await server.signIn(`${randomUUID()}@example.org`);
  const verify = (receipt, fields) =>
    leader.post('/purchases/verify', { platform, productId: 'standard', receipt, ...fields });

  async function redeem(receipt) {
    const { status, body } = await verify(receipt);
    return `${status} ${body.reason ?? body.error ?? body.plan}, ${(await leader.ok.get('/account')).plan}`;
  }

  const purchases = () =>
    server.app.db
      .selectFrom('purchases')
      .select(['platform', 'storeTransactionId', 'environment'])
      .where('accountId', '=', leader.account.id)
      .execute();

  return { ...leader, verify, redeem, purchases };
}

export const GRANTED = '200 standard, standard';
export const UNAVAILABLE = '503 store_unavailable, trial';
