// Starting up, signing in and signing out.
import { callApi } from '../services/api';
import { restoreClock } from '../services/clock';
import { readStored, removeFolder, removeStored, writeStored } from '../services/storage';
import { readToken, removeToken, writeToken } from '../services/token';
import { i18n } from '../services/translation';
import { ACCOUNT_KEY, accountFolder, useAccount } from './account';
import { closeCache, openCache } from './cache';
import { openDrafts } from './drafts';
import { hideToast } from './notices';
import { restorePreferences, setPreferences, usePreferences } from './preferences';
import { closeQueue, openQueue } from './queue';

const openAccountData = () => Promise.all([openCache(), openQueue(), openDrafts()]);

function closeAccountData() {
  closeCache();
  closeQueue();
  hideToast();
}

export async function restoreApp() {
  const [account, token] = await Promise.all([
    readStored(ACCOUNT_KEY),
    readToken(),
    restorePreferences(),
    restoreClock(),
  ]);
  useAccount.setState({ account });
  if (account) await openAccountData();
  // On iOS a token outlives a reinstall, though its account does not.
  useAccount.setState({ token: account && token, restored: true });
}

export const requestCode = (email) => callApi('POST', '/auth/email', { body: { email, language: i18n.language } });

export async function signIn(email, code) {
  const { token, account } = await callApi('POST', '/auth/email', { body: { email, code, language: i18n.language } });
  const sameAccount = account.id === useAccount.getState().account?.id;
  if (!sameAccount) closeAccountData();
  useAccount.setState({ account });
  if (!sameAccount) await openAccountData();
  if (!usePreferences.getState().language) await setPreferences({ language: account.language });
  await writeStored(ACCOUNT_KEY, account);
  await writeToken(token);
  // Last, so that nothing is sent until the queue is this account's own.
  useAccount.setState({ token, online: true });
}

// Forgets the account on this device, with its cache and whatever was waiting to sync.
export async function signOut() {
  const { token } = useAccount.getState();
  const folder = accountFolder();
  useAccount.setState({ account: null, token: null });
  closeAccountData();
  await Promise.all([removeToken(), removeStored(ACCOUNT_KEY), removeFolder(folder)]);
  // Offline, the server's copy of the token lapses unused.
  await Promise.allSettled([callApi('DELETE', '/auth/token', { token })]);
}
