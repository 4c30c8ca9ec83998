// The one queue of edits. Each is stored before the screen changes, and sent in order.
import { create } from 'zustand';
import { DELAYS } from '../constants/delays';
import { toIso } from '../domain/time';
import { ApiError } from '../services/api';
import { now } from '../services/clock';
import { newId } from '../services/ids';
import { readFolder, removeStored, writeStored } from '../services/storage';
import { accountFolder, request, useAccount } from './account';
import { noteSavedEdit, reviseCache } from './cache';
import { applyEdit, buildsOn, EDIT_KINDS, mustFollow } from './edit-kinds';
import { showFailure } from './notices';

// An edit that the server refused has a `failure`.
export const useQueue = create(() => ({ edits: [] }));

let lastTurn = 0;
let sending = false;

const queued = () => useQueue.getState().edits;
const setEdits = (edits) => useQueue.setState({ edits });
const setFailure = (matches, failure) =>
  setEdits(queued().map((edit) => (matches(edit) ? { ...edit, failure } : edit)));

function drop(edits) {
  const keys = edits.map(({ key }) => key);
  setEdits(queued().filter(({ key }) => !keys.includes(key)));
  return Promise.all(keys.map(removeStored));
}

function nextToSend() {
  const stuck = [];
  for (const edit of queued()) {
    if (!edit.failure && !stuck.some((earlier) => mustFollow(edit, earlier))) return edit;
    stuck.push(edit);
  }
}

async function send(edit) {
  const [method, path, body] = EDIT_KINDS[edit.kind].call(edit);
  const saved = await request(method, path, body).catch((error) => {
    // Already gone: the first reply was lost, or another admin was quicker.
    if (method !== 'DELETE' || error.code !== 'not_found') throw error;
  });
  reviseCache((data, cachedPath) => applyEdit(data, cachedPath, edit, saved));
  await drop([edit]);
}

// Reconnecting sends the queue, but the signal may be back before the app has noticed that it went.
function resumeIfConnected() {
  const { online, token } = useAccount.getState();
  if (online && token) sendQueue();
}

export async function sendQueue() {
  if (sending) return;
  sending = true;
  let savedAny = false;
  for (let edit = nextToSend(); edit; edit = nextToSend()) {
    try {
      await send(edit);
      savedAny = true;
    } catch (error) {
      if (!error.isRefusal) {
        setTimeout(resumeIfConnected, DELAYS.reconnect);
        break;
      }
      setFailure(({ key }) => key === edit.key, error);
      showFailure(error, retryRefused);
    }
  }
  sending = false;
  if (savedAny) noteSavedEdit();
}

export async function enqueue(details) {
  const turn = (lastTurn = Math.max(Date.now(), lastTurn + 1));
  // A key for each edit, so that two browser tabs cannot overwrite each other's.
  const edit = { ...details, turn, madeAt: toIso(now()), key: `${accountFolder()}queue/${newId()}` };
  await writeStored(edit.key, edit).catch(() => Promise.reject(new ApiError('device_full')));
  setEdits([...queued(), edit].sort((a, b) => a.turn - b.turn));
  setFailure((earlier) => earlier.failure && mustFollow(edit, earlier), undefined);
  sendQueue();
}

export function retryRefused() {
  setFailure(({ failure }) => failure, undefined);
  return sendQueue();
}

export const editsBuiltOn = (edit) => queued().filter((other) => other.key !== edit.key && buildsOn(other, edit));

export async function discardEdit(edit) {
  await drop([edit, ...editsBuiltOn(edit)]);
  sendQueue();
}

export async function openQueue() {
  const edits = (await readFolder(`${accountFolder()}queue/`))
    .map(({ value }) => value)
    .sort((a, b) => a.turn - b.turn);
  lastTurn = edits.at(-1)?.turn ?? 0;
  setEdits(edits);
}

export const closeQueue = () => setEdits([]);
