// App Store receipts, against a loopback stand-in.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { certify, CHAIN_PARTS, makeChain, signTransaction, startApple } from '../support/apple-stand-in.js';
import { GRANTED, newBuyer, UNAVAILABLE } from '../support/buyer.js';
import { startServer } from '../support/server.js';

const apple = await startApple();
const server = await startServer({ env: apple.env });
after(() => Promise.all([server.close(), apple.stop()]));

for (const environment of ['Production', 'Sandbox']) {
  test(`a ${environment} sale is looked up there, granted and recorded once`, async () => {
    const buyer = await newBuyer(server, 'ios');
    const { receipt, transaction } = await apple.sell({ environment });
    const restored = await apple.sell({ environment, originalTransactionId: transaction.transactionId });
    assert.equal(await buyer.redeem(receipt), GRANTED);
    assert.equal(apple.calls.at(-1), `/${environment}/inApps/v1/transactions/${transaction.transactionId}`);
    assert.equal(await buyer.redeem(restored.receipt), GRANTED);
    assert.deepEqual(await buyer.purchases(), [
      { platform: 'ios', storeTransactionId: transaction.transactionId, environment: environment.toLowerCase() },
    ]);
    assert.equal(await (await newBuyer(server, 'ios')).redeem(restored.receipt), '403 other_account, trial');
  });
}

test('a receipt signed before its refund is refused', async () => {
  const { receipt, transaction } = await apple.sell();
  transaction.revocationDate = transaction.signedDate + 1;
  assert.equal(await (await newBuyer(server, 'ios')).redeem(receipt), '403 refunded, trial');
});

test("another app's sale, another product and a subscription are refused", async () => {
  const buyer = await newBuyer(server, 'ios');
  for (const details of [
    { bundleId: 'org.example.other' },
    { productId: 'coins' },
    { type: 'Auto-Renewable Subscription' },
  ]) {
    assert.equal(await buyer.redeem((await apple.sell(details)).receipt), '403 other_app, trial');
  }
});

test('a sale made for one account cannot be claimed by another', async () => {
  const [buyer, other] = [await newBuyer(server, 'ios'), await newBuyer(server, 'ios')];
  const { receipt } = await apple.sell({ appAccountToken: buyer.account.id.toUpperCase() });
  assert.equal(await other.redeem(receipt), '403 other_account, trial');
  assert.equal(await buyer.redeem(receipt), GRANTED);
});

test('forged receipts are refused without asking the store', async () => {
  const buyer = await newBuyer(server, 'ios');
  const { transaction, receipt } = await apple.sell();
  const { authority, intermediateMarker, leafMarker } = CHAIN_PARTS;
  const [leaf, intermediate, root] = apple.chain;
  const homeMade = await makeChain();
  const under = async (issuer) => [await certify('Leaf', issuer, [leafMarker]), issuer, root];
  const [header, payload, signature] = receipt.split('.');
  const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const forgeries = {
    'another root': signTransaction(transaction, homeMade),
    'an intermediate that the root never signed': signTransaction(transaction, [homeMade[0], homeMade[1], root]),
    'a leaf that the intermediate never signed': signTransaction(transaction, [homeMade[0], intermediate, root]),
    "a developer's leaf": signTransaction(transaction, [await certify('Leaf', intermediate, []), intermediate, root]),
    'an unmarked intermediate': signTransaction(transaction, await under(await certify('Other', root, [authority]))),
    'an intermediate that is no authority': signTransaction(
      transaction,
      await under(await certify('Other', root, [intermediateMarker])),
    ),
    'a short chain': signTransaction(transaction, [leaf, intermediate]),
    'expired certificates': signTransaction({ ...transaction, signedDate: Date.parse('2023-01-01') }, apple.chain),
    'an Xcode sale': signTransaction({ ...transaction, environment: 'Xcode' }, apple.chain),
    'a changed payload': `${header}.${encoded({ ...transaction, transactionId: '1' })}.${signature}`,
    'no signature': `${encoded({ ...JSON.parse(Buffer.from(header, 'base64url')), alg: 'none' })}.${payload}.`,
    nonsense: 'nonsense',
  };
  const callsBefore = apple.calls.length;
  for (const [what, forgery] of Object.entries(forgeries))
    assert.equal(await buyer.redeem(await forgery), '403 not_verified, trial', what);
  assert.equal(apple.calls.length, callsBefore);
});

test('a sale that the store does not know yet, a refused key and an outage can all be retried', async (t) => {
  const buyer = await newBuyer(server, 'ios');
  const { receipt } = await apple.sell();
  const fault = t.mock.method(apple, 'fault');
  for (const status of [404, 401, 500]) {
    fault.mock.mockImplementation(() => status);
    assert.equal(await buyer.redeem(receipt), UNAVAILABLE);
    assert.match(server.errors.at(-1), new RegExp(`App Store answered ${status}`));
  }
  const busyOnce = [429];
  fault.mock.mockImplementation(() => busyOnce.pop());
  assert.equal(await buyer.redeem(receipt), GRANTED);
});

test('a slow store, and one that is down, leave the plan unchanged', async (t) => {
  const failing = await startApple();
  const impatient = await startServer({ env: { ...failing.env, STORE_TIMEOUT_MS: '100' } });
  t.after(() => Promise.all([impatient.close(), failing.stop()]));
  const buyer = await newBuyer(impatient, 'ios');
  const { receipt } = await failing.sell();
  failing.fault = () => 'silence';
  assert.equal(await buyer.redeem(receipt), UNAVAILABLE);
  await failing.stop();
  assert.equal(await buyer.redeem(receipt), UNAVAILABLE);
});
