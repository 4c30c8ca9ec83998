// Google Play purchase tokens, against a loopback stand-in.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR } from '../../domain/time.js';
import { GRANTED, newBuyer, UNAVAILABLE } from '../support/buyer.js';
import { startGoogle } from '../support/google-stand-in.js';
import { startServer } from '../support/server.js';

const google = await startGoogle();
const server = await startServer({ env: google.env });
after(() => Promise.all([server.close(), google.stop()]));

const callsTo = (ending) => google.calls.filter((url) => url.endsWith(ending)).length;

test('a sale is granted and acknowledged once, with one sign-in an hour', async () => {
  const buyer = await newBuyer(server, 'android');
  const { receipt, purchase } = google.sell();
  assert.equal(await buyer.redeem(receipt), GRANTED);
  assert.equal(await buyer.redeem(receipt), GRANTED);
  assert.deepEqual([purchase.acknowledgementState, callsTo(`${receipt}:acknowledge`), callsTo('/token')], [1, 1, 1]);
  server.clock.advance(HOUR);
  assert.equal(await (await newBuyer(server, 'android')).redeem(receipt), '403 other_account, trial');
  assert.equal(callsTo('/token'), 2);
});

test("a tester's sale and a promo code are recorded as such", async () => {
  for (const [purchaseType, environment] of [
    [undefined, 'production'],
    [0, 'test'],
    [1, 'promo'],
  ]) {
    const buyer = await newBuyer(server, 'android');
    const { receipt } = google.sell({ purchaseType });
    await buyer.redeem(receipt);
    assert.deepEqual(await buyer.purchases(), [{ platform: 'android', storeTransactionId: receipt, environment }]);
  }
});

test('a pending sale is neither granted nor acknowledged until it is paid', async () => {
  const buyer = await newBuyer(server, 'android');
  const { receipt, purchase } = google.sell({ purchaseState: 2 });
  assert.deepEqual([await buyer.redeem(receipt), purchase.acknowledgementState], ['403 pending, trial', 0]);
  purchase.purchaseState = 0;
  assert.equal(await buyer.redeem(receipt), GRANTED);
});

test("refunded, forged, another app's and another account's tokens are refused", async () => {
  const [buyer, other] = [await newBuyer(server, 'android'), await newBuyer(server, 'android')];
  assert.equal(await buyer.redeem(google.sell({ purchaseState: 1 }).receipt), '403 refunded, trial');
  assert.equal(
    await buyer.redeem(google.sell({ obfuscatedExternalAccountId: other.account.id }).receipt),
    '403 other_account, trial',
  );
  const notOurs = [
    google.sell({ packageName: 'org.example.other' }).receipt,
    google.sell({ productId: 'coins' }).receipt,
  ];
  for (const receipt of [...notOurs, 'made-up', '..', `${google.sell().receipt}?again`]) {
    assert.equal(await buyer.redeem(receipt), '403 not_verified, trial');
  }
});

test('a fault in our access says nothing about the sale, and the log holds no token', async (t) => {
  const buyer = await newBuyer(server, 'android');
  const { receipt } = google.sell();
  const fault = t.mock.method(google, 'fault');
  for (const status of [403, 503, 401, 400]) {
    fault.mock.mockImplementation(() => status);
    assert.equal(await buyer.redeem(receipt), UNAVAILABLE);
  }
  assert.match(server.errors.at(-1), /answered 400 to the service account's sign-in/);
  assert.ok(!server.errors.join().includes(receipt));
  fault.mock.restore();
  assert.equal(await buyer.redeem(receipt), GRANTED);
});

test('a failed acknowledgement asks for a retry, which completes it', async (t) => {
  const buyer = await newBuyer(server, 'android');
  const { receipt, purchase } = google.sell();
  const fault = t.mock.method(google, 'fault', (url) => url.endsWith(':acknowledge') && 409);
  assert.equal(await buyer.redeem(receipt), '503 store_unavailable, standard');
  fault.mock.restore();
  assert.deepEqual([await buyer.redeem(receipt), purchase.acknowledgementState], [GRANTED, 1]);
});

test('a slow store, and one that is down, leave the plan unchanged', async (t) => {
  const failing = await startGoogle();
  const impatient = await startServer({ env: { ...failing.env, STORE_TIMEOUT_MS: '100' } });
  t.after(() => Promise.all([impatient.close(), failing.stop()]));
  const buyer = await newBuyer(impatient, 'android');
  const { receipt } = failing.sell();
  failing.fault = () => 'silence';
  assert.equal(await buyer.redeem(receipt), UNAVAILABLE);
  await failing.stop();
  assert.equal(await buyer.redeem(receipt), UNAVAILABLE);
});
