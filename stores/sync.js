// Catches up with the server, and fetches what a leader needs at the door before its screens are opened.
import { DELAYS } from '../constants/delays';
import { sessionStatus } from '../domain/sessions';
import { now } from '../services/clock';
import { i18n } from '../services/translation';
import { request, setAccount, useAccount } from './account';
import { load, noteSavedEdit } from './cache';
import { loadGroups } from './groups';
import { paths } from './paths';
import { sendQueue } from './queue';

// Also gives the account this device's language, which its mail and its reports' order follow.
export async function refreshAccount() {
  const account = await request('GET', '/account');
  await setAccount(account);
  if (account.language === i18n.language) return;
  await setAccount(await request('PATCH', '/account', { language: i18n.language }));
  noteSavedEdit();
}

async function prefetch(group) {
  const [sessions] = await Promise.all([load(paths.sessions(group.id)), load(paths.members(group.id))]);
  const underWay = sessions.filter((session) => session.presentCount > 0 && sessionStatus(session, now()) !== 'closed');
  await Promise.all(underWay.map((session) => load(paths.liveList(session.id))));
}

let lastPrefetch = {};

async function prefetchAll() {
  const { token } = useAccount.getState();
  // A signal that comes and goes must not be spent on fetching everything each time.
  if (lastPrefetch.token === token && Date.now() - lastPrefetch.at < DELAYS.betweenPrefetches) return;
  // One group at a time leaves the line free for the screen in hand.
  for (const group of await loadGroups()) await prefetch(group);
  lastPrefetch = { token, at: Date.now() };
}

// Failures are left to the screens, which ask for their own data and say what went wrong.
export const catchUp = () => Promise.allSettled([sendQueue(), refreshAccount(), prefetchAll()]);
