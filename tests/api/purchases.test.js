// The local store, whose sale is whose, and a server with no store.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { storeSettings } from '../../server/purchases/settings.js';
import { GRANTED, newBuyer, UNAVAILABLE } from '../support/buyer.js';
import { startServer } from '../support/server.js';

const server = await startServer({ env: { STORE: 'local' } });
after(() => server.close());

test('a local receipt buys Standard, and only then restores it, on any platform', async () => {
  const buyer = await newBuyer(server, 'web');
  const receipt = `local:${buyer.account.id}`;
  assert.equal((await buyer.verify(receipt, { restoring: true })).body.error, 'bad_receipt');
  const bought = await buyer.verify(receipt);
  assert.deepEqual([bought.status, bought.body.plan], [200, 'standard']);
  server.clock.advance(40 * DAY);
  assert.deepEqual((await buyer.verify(receipt, { platform: 'ios', restoring: true })).body, bought.body);
  assert.deepEqual(await buyer.purchases(), [
    { platform: 'local', storeTransactionId: buyer.account.id, environment: 'test' },
  ]);
});

test('a sale claimed by two accounts at once belongs to one, until that account is deleted', async () => {
  const buyers = [await newBuyer(server, 'ios'), await newBuyer(server, 'android')];
  const answers = await Promise.all(buyers.map((buyer) => buyer.redeem('local:shared')));
  assert.deepEqual(answers.toSorted(), [GRANTED, '403 other_account, trial']);
  const [winner, loser] = answers[0] === GRANTED ? buyers : buyers.toReversed();
  await winner.ok.delete('/account');
  assert.equal(await loser.redeem('local:shared'), GRANTED);
});

test('another product, an unknown platform and a malformed receipt buy nothing', async () => {
  const buyer = await newBuyer(server, 'ios');
  const { body } = await buyer.verify('', { productId: 'gold', platform: 'palm' });
  assert.deepEqual(body.fields, { platform: 'invalid', productId: 'invalid', receipt: 'required' });
  for (const receipt of ['local:', 'local:\0', 'nonsense'])
    assert.equal(await buyer.redeem(receipt), '403 not_verified, trial');
});

test('with no settings, local receipts do not count and the real stores are unavailable', async (t) => {
  const plain = await startServer();
  t.after(() => plain.close());
  for (const platform of ['ios', 'android', 'web']) {
    const buyer = await newBuyer(plain, platform);
    assert.equal(await buyer.redeem(`local:${buyer.account.id}`), '403 not_verified, trial');
    assert.equal(await buyer.redeem('a.b.c'), UNAVAILABLE);
  }
});

test('a store that is half set up is named', () => {
  assert.throws(() => storeSettings({ GOOGLE_PACKAGE_NAME: 'org.example' }), /GOOGLE_KEY_FILE must be set/);
  assert.throws(
    () => storeSettings({ GOOGLE_PACKAGE_NAME: 'org.example', GOOGLE_KEY_FILE: import.meta.filename }),
    /GOOGLE_KEY_FILE must be the path/,
  );
  assert.throws(() => storeSettings({ STORE_TIMEOUT_MS: 'soon' }), /STORE_TIMEOUT_MS must be a number/);
});
