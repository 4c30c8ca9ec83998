// What the server last said, by API path.
import { create } from 'zustand';
import { DELAYS } from '../constants/delays';
import { accountFolder, request } from './account';
import { closeStoredCache, openStoredCache, storeSoon } from './stored-cache';

// `revision` counts saved edits, so that what is worked out from them can be fetched again.
export const useCache = create(() => ({ answers: {}, revision: 0 }));

const loads = new Set();

export const cached = (path) => useCache.getState().answers[path];

function put(changes) {
  useCache.setState(({ answers }) => ({ answers: { ...answers, ...changes } }));
  Object.entries(changes).forEach(([path, data]) => storeSoon(path, data));
}

// `revise(data, path)` returns what to keep for each path, or undefined to drop it.
export function reviseCache(revise) {
  const changes = {};
  for (const [path, data] of Object.entries(useCache.getState().answers)) {
    const revised = data && revise(data, path);
    if (revised !== data) changes[path] = revised;
  }
  put(changes);
  // An answer that is on its way may be older than this change, and must not undo it.
  loads.forEach((pending) => pending.missed.push(revise));
}

export const reviseAnswer = (wanted, revise) => reviseCache((data, path) => (path === wanted ? revise(data) : data));

export const noteSavedEdit = () => useCache.setState(({ revision }) => ({ revision: revision + 1 }));

async function fetchInto(pending) {
  try {
    const answer = await request('GET', pending.url, undefined, {
      timeout: pending.url === pending.path ? DELAYS.wholeList : DELAYS.request,
    });
    if (answer === undefined || pending.overtaken) return;
    for (const earlier of loads) {
      if (earlier === pending) break;
      earlier.overtaken ||= earlier.path === pending.path;
    }
    put({ [pending.path]: pending.missed.reduce((data, revise) => data && revise(data, pending.path), answer) });
  } finally {
    loads.delete(pending);
  }
}

// Fetches a path into the cache and resolves to what the cache then holds. `query` is not part of the key.
export async function load(path, query = '') {
  const url = path + query;
  const { revision } = useCache.getState();
  let pending = [...loads].find((other) => other.url === url && other.revision === revision);
  if (!pending) {
    pending = { path, url, revision, missed: [] };
    loads.add(pending);
    pending.done = fetchInto(pending);
  }
  await pending.done;
  return cached(path);
}

export async function openCache() {
  useCache.setState({ answers: await openStoredCache(accountFolder()) });
}

export function closeCache() {
  closeStoredCache();
  loads.clear();
  useCache.setState({ answers: {} });
}
