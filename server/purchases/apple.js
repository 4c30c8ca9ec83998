// Checks a purchase with the App Store.
import { SignJWT } from 'jose';
import { signedTransaction } from './apple-signature.js';
import { badReceipt, callStore, StoreFault } from './store-calls.js';

const TOKEN_LIFE_SECONDS = 300;
const INVALID_TRANSACTION_ID = 4000006;

export function appleStore({ bundleId, issuerId, keyId, key, rootSha256, apiUrls }, clock) {
  function bearerToken() {
    const iat = Math.floor(clock.now() / 1000);
    return new SignJWT({ iss: issuerId, aud: 'appstoreconnect-v1', bid: bundleId, iat, exp: iat + TOKEN_LIFE_SECONDS })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .sign(key);
  }

  function requireOurSale(transaction, productId) {
    if (!apiUrls.has(transaction?.environment)) throw badReceipt('not_verified');
    const isOurs = transaction.bundleId === bundleId && transaction.productId === productId;
    if (!isOurs || transaction.type !== 'Non-Consumable') throw badReceipt('other_app');
    if (transaction.revocationDate) throw badReceipt('refunded');
  }

  async function lookUp({ environment, transactionId }, signal) {
    const url = `${apiUrls.get(environment)}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`;
    const { status, body } = await callStore(url, {
      headers: { authorization: `Bearer ${await bearerToken()}` },
      signal,
    });
    if (body.errorCode === INVALID_TRANSACTION_ID) throw badReceipt('not_verified');
    // "Not found" lands here too: Apple says so just after a sale, and a retry then works.
    const transaction = await signedTransaction(body.signedTransactionInfo, rootSha256);
    if (!transaction)
      throw new StoreFault(`the App Store answered ${body.errorCode ?? status} with no signed transaction`);
    return transaction;
  }

  return async function verify({ productId, receipt }, signal) {
    const presented = await signedTransaction(receipt, rootSha256);
    requireOurSale(presented, productId);
    // A receipt from before a refund still has a good signature.
    const current = await lookUp(presented, signal);
    requireOurSale(current, productId);
    return {
      platform: 'ios',
      storeTransactionId: current.originalTransactionId,
      environment: current.environment.toLowerCase(),
      buyerId: current.appAccountToken?.toLowerCase(),
    };
  };
}
