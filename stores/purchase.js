// Buying and restoring Standard. The plan changes only by the server's word.
import { create } from 'zustand';
import { STANDARD_PRODUCT } from '../domain/plans';
import { storeFor } from '../services/billing';
import { t } from '../services/translation';
import { request, setAccount, useAccount } from './account';
import { load, noteSavedEdit } from './cache';
import { attempt, showToast } from './notices';
import { paths } from './paths';

// `underWay` is buy, restore or null.
export const usePurchase = create(() => ({ underWay: null }));

async function reloadWhatWasLocked() {
  noteSavedEdit();
  for (const { id } of await load(paths.groups)) await load(paths.members(id));
}

async function verify(store, { restoring }) {
  const claim = { platform: store.platform, productId: STANDARD_PRODUCT, receipt: await store.receipt(), restoring };
  await setAccount(await request('POST', '/purchases/verify', claim));
  Promise.allSettled([reloadWhatWasLocked()]);
}

const withStore = (underWay, deal) => () =>
  attempt(async () => {
    const store = storeFor(useAccount.getState().account);
    if (!store) return showToast(t('purchase.noStore'), { failed: true });
    if (usePurchase.getState().underWay) return;
    usePurchase.setState({ underWay });
    await deal(store).finally(() => usePurchase.setState({ underWay: null }));
  });

export const buyStandard = withStore('buy', async (store) => {
  if (await store.purchase(STANDARD_PRODUCT)) await verify(store, { restoring: false });
});

export const restoreStandard = withStore('restore', async (store) => {
  const sayNoneFound = () => showToast(t('purchase.nothingToRestore'), { failed: true });
  if (!(await store.restore())) return sayNoneFound();
  await verify(store, { restoring: true }).then(
    () => showToast(t('purchase.restored')),
    (error) => (error.code === 'bad_receipt' ? sayNoneFound() : Promise.reject(error)),
  );
});
