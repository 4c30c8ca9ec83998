// Who is signed in, and calls made in their name. After a sign-in expires the account stays, without a token.
import { create } from 'zustand';
import { ApiError, callApi } from '../services/api';
import { writeStored } from '../services/storage';
import { readToken, removeToken } from '../services/token';

export const ACCOUNT_KEY = 'account';

// `wakes` counts returns to the foreground, when screens look again.
export const useAccount = create(() => ({ restored: false, account: null, token: null, online: true, wakes: 0 }));

export const accountFolder = () => `accounts/${useAccount.getState().account.id}/`;

// Another tab may have signed in since, and what it stored must stay together.
const isStoredSignIn = async (token) => (await readToken()) === token;

export async function setAccount(account) {
  useAccount.setState({ account });
  if (await isStoredSignIn(useAccount.getState().token)) await writeStored(ACCOUNT_KEY, account);
}

export const setOnline = (online) => useAccount.getState().online !== online && useAccount.setState({ online });

async function expire(token) {
  useAccount.setState({ token: null });
  if (await isStoredSignIn(token)) await removeToken();
}

export async function request(method, path, body, { timeout } = {}) {
  const { token } = useAccount.getState();
  if (!token) throw new ApiError('unauthorized');
  const [{ value, reason }] = await Promise.allSettled([callApi(method, path, { body, token, timeout })]);
  // An answer to an earlier sign-in must not reach whoever is signed in now.
  if (useAccount.getState().token !== token) throw new ApiError('unauthorized');
  setOnline(reason?.code !== 'unreachable');
  if (reason?.code === 'unauthorized') await expire(token);
  if (reason) throw reason;
  return value;
}
