// The cache's copy on the device, kept small enough that the edit queue always has room.
import { DELAYS } from '../constants/delays';
import { readFolder, removeStored, writeStoredText } from '../services/storage';
import { isEssential } from './paths';

// In characters. Safari gives an origin 2.6 million, and Android cannot read back an entry over 2 MB.
const MOST_IN_ALL = 2_000_000;
const MOST_IN_ONE = 1_500_000;

// Oldest first.
const lengths = new Map();
const unwritten = new Map();
let folder = null;
let timer = null;

function remove(path) {
  lengths.delete(path);
  removeStored(folder + path);
}

function makeRoom(needed, forPath) {
  const stored = [...lengths.keys()];
  const spare = [
    ...stored.filter((path) => !isEssential(path)),
    ...(isEssential(forPath) ? stored.filter(isEssential) : []),
  ];
  let free = [...lengths.values()].reduce((left, length) => left - length, MOST_IN_ALL);
  for (const path of spare) {
    if (free >= needed) break;
    free += lengths.get(path);
    remove(path);
  }
  return free >= needed;
}

function write(data, path) {
  const json = JSON.stringify({ savedAt: Date.now(), data });
  lengths.delete(path);
  if (data === undefined || json.length > MOST_IN_ONE || !makeRoom(json.length, path)) return remove(path);
  lengths.set(path, json.length);
  // A full device costs only the offline copy: the server has it all.
  writeStoredText(folder + path, json).catch(() => remove(path));
}

export function storeSoon(path, data) {
  unwritten.set(path, data);
  timer ??= setTimeout(() => {
    timer = null;
    unwritten.forEach(write);
    unwritten.clear();
  }, DELAYS.cacheWrite);
}

export function closeStoredCache() {
  unwritten.clear();
  lengths.clear();
}

export async function openStoredCache(accountFolder) {
  closeStoredCache();
  folder = `${accountFolder}cache`;
  // A cache that cannot be read is fetched again; it must not keep the app from starting.
  const entries = await readFolder(folder).catch(() => []);
  entries.sort((a, b) => a.value.savedAt - b.value.savedAt).forEach(({ name, length }) => lengths.set(name, length));
  return Object.fromEntries(entries.map(({ name, value }) => [name, value.data]));
}
