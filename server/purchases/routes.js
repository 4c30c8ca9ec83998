// Buying and restoring Standard.
import { z } from 'zod';
import { STANDARD_PRODUCT } from '../../domain/plans.js';
import { accountJson } from '../account/json.js';
import { Refusal } from '../errors.js';
import { grantStandard } from './grant.js';
import { StoreFault } from './store-calls.js';
import { connectStores } from './stores.js';

const LONGEST_RECEIPT = 20_000;

const body = z.object({
  platform: z.enum(['ios', 'android', 'web', 'local']),
  productId: z.literal(STANDARD_PRODUCT),
  receipt: z.string().trim().min(1, 'required').max(LONGEST_RECEIPT, `too_long:${LONGEST_RECEIPT}`),
  restoring: z.boolean().optional(),
});

export default async function purchaseRoutes(app) {
  const verify = connectStores(app.settings, app.clock);

  async function redeem(accountId, purchase) {
    const sale = await verify(purchase);
    const claim = { accountId, productId: purchase.productId };
    const locks = [accountId, sale.storeTransactionId];
    const account = await app.write(locks, (tx) => grantStandard(tx, claim, sale, app.clock.now()));
    await sale.afterGrant?.();
    return accountJson(app, account);
  }

  app.post('/purchases/verify', { schema: { body } }, (request) =>
    redeem(request.account.id, request.body).catch((error) => {
      if (!(error instanceof StoreFault)) throw error;
      app.output.error(`A purchase could not be completed: ${error.message}.`);
      throw new Refusal('store_unavailable');
    }),
  );
}
