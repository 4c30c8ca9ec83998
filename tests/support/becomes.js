// Waits for `read()` to give `expected`: the screen and the server each follow the other a moment later.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

export async function becomes(read, expected) {
  const giveUpAt = Date.now() + 20_000;
  while (Date.now() < giveUpAt && !isDeepStrictEqual(await read(), expected)) await sleep(50);
  assert.deepEqual(await read(), expected);
}
