// The device's clock, corrected by the server's time as last heard.
import { readStored, writeStored } from './storage';

const KEY = 'clock';
const WORTH_STORING = 1000;

let offset = 0;
let storedOffset = 0;

export const now = () => Date.now() + offset;

export function hearServerTime(serverTime) {
  offset = serverTime - Date.now();
  if (Math.abs(offset - storedOffset) < WORTH_STORING) return;
  storedOffset = offset;
  writeStored(KEY, offset);
}

export async function restoreClock() {
  offset = storedOffset = (await readStored(KEY)) ?? 0;
}
