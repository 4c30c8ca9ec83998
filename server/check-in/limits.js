// How many requests one address may make to one session in any minute. Each server process counts its own.
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../domain/time.js';
import { Refusal } from '../errors.js';

const MOST_CALLERS = 50_000;

function minuteLimit({ usually, onSharedWifi }) {
  const turnsByCaller = new LRUCache({ max: MOST_CALLERS, memoMethod: () => [] });

  // A request that is turned away takes no turn.
  return function takeTurn({ ip, token }, door, now) {
    const turns = turnsByCaller.memo(`${token} ${ip}`);
    while (Math.abs(now - turns[0]) >= MINUTE) turns.shift();
    const most = door?.sharedWifi ? onSharedWifi : usually;
    if (turns.length >= most) {
      throw new Refusal('too_many', { retryAfter: Math.max(1, Math.ceil((turns.at(-most) + MINUTE - now) / 1000)) });
    }
    turns.push(now);
  };
}

export const doorLimits = () => ({
  submission: minuteLimit({ usually: 10, onSharedWifi: 300 }),
  suggestion: minuteLimit({ usually: 300, onSharedWifi: 3000 }),
});
