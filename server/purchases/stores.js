// Sends a receipt to the store that can vouch for it.
import { appleStore } from './apple.js';
import { googleStore } from './google.js';
import { storeSettings } from './settings.js';
import { badReceipt, StoreFault } from './store-calls.js';

const LOCAL_RECEIPT = /^local:([!-~]{1,200})$/;

// The local store has no ledger but our own records, so only they can say that there is something to restore.
const localSale = (storeTransactionId, { restoring }) => ({
  platform: 'local',
  storeTransactionId,
  environment: 'test',
  onlyIfRecorded: restoring,
});

// The result gives a sale: { platform, storeTransactionId, environment, buyerId?, onlyIfRecorded?, afterGrant? }.
export function connectStores(settings, clock) {
  const { apple, google, timeoutMs } = storeSettings(settings.env);
  const stores = { ios: apple && appleStore(apple, clock), android: google && googleStore(google, clock) };

  return async function verify(purchase) {
    const localId = purchase.receipt.match(LOCAL_RECEIPT)?.[1];
    const isLocal = settings.store === 'local';
    if (localId && isLocal) return localSale(localId, purchase);
    const store = stores[purchase.platform];
    if (localId || (isLocal && !store)) throw badReceipt('not_verified');
    if (!store) throw new StoreFault(`no store is set up for ${purchase.platform}`);
    return store(purchase, AbortSignal.timeout(timeoutMs));
  };
}
