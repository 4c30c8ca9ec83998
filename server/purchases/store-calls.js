// Calling an app store, and the two ways in which a purchase goes unverified.
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../errors.js';

const PAUSES_MS = [200, 800];

// `reason` is not_verified, other_app, refunded, pending or other_account.
export const badReceipt = (reason) => new Refusal('bad_receipt', { reason });

// The store said nothing about the purchase. The message is for the server's log, so it holds no receipt.
export class StoreFault extends Error {}

async function callOnce(url, options) {
  try {
    const response = await fetch(url, { ...options, redirect: 'error' });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { ok: response.ok, status: response.status, body: (isJson && JSON.parse(text)) || {} };
  } catch (error) {
    throw new StoreFault(`${new URL(url).host} did not answer (${error.cause?.code ?? error.name})`);
  }
}

// Gives { ok, status, body }, after trying again if the store is busy or failing.
export async function callStore(url, options) {
  for (const pause of PAUSES_MS) {
    const answer = await callOnce(url, options);
    if (answer.status !== 429 && answer.status < 500) return answer;
    await sleep(pause);
  }
  return callOnce(url, options);
}
