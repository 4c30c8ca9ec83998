// Checks a purchase with Google Play, and acknowledges it.
import { SignJWT } from 'jose';
import { MINUTE } from '../../domain/time.js';
import { badReceipt, callStore, StoreFault } from './store-calls.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFE_SECONDS = 3600;
const BAD_TOKEN_STATUSES = [400, 404, 410];
const PURCHASE_STATES = ['purchased', 'refunded', 'pending'];
const PURCHASE_TYPES = ['test', 'promo', 'rewarded'];

export function googleStore({ packageName, clientEmail, key, apiUrl, tokenUrl }, clock) {
  let access;

  async function signIn(signal) {
    const iat = Math.floor(clock.now() / 1000);
    const claims = { iss: clientEmail, aud: tokenUrl, scope: SCOPE, iat, exp: iat + ASSERTION_LIFE_SECONDS };
    const assertion = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256', typ: 'JWT' }).sign(key);
    const form = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
    const { status, body } = await callStore(tokenUrl, { method: 'POST', body: form, signal });
    if (!body.access_token) throw new StoreFault(`Google answered ${status} to the service account's sign-in`);
    return { token: body.access_token, renewAt: (iat + body.expires_in) * 1000 - MINUTE };
  }

  async function call(method, url, signal) {
    if (!access || clock.now() >= access.renewAt) access = await signIn(signal);
    const answer = await callStore(url, { method, headers: { authorization: `Bearer ${access.token}` }, signal });
    if (answer.status === 401) access = undefined;
    return answer;
  }

  async function acknowledge(url, signal) {
    const { ok, status } = await call('POST', `${url}:acknowledge`, signal);
    if (!ok) throw new StoreFault(`Google Play answered ${status} to an acknowledgement`);
  }

  return async function verify({ productId, receipt }, signal) {
    // The token becomes a path segment, where "." or ".." would name another call.
    if (!/^\w[\w.-]{0,999}$/.test(receipt)) throw badReceipt('not_verified');
    const url = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/products/${productId}/tokens/${receipt}`;
    const { status, body: purchase } = await call('GET', url, signal);
    if (BAD_TOKEN_STATUSES.includes(status)) throw badReceipt('not_verified');
    const state = PURCHASE_STATES[purchase.purchaseState];
    if (!state) throw new StoreFault(`Google Play answered ${status} with no purchase`);
    if (state !== 'purchased') throw badReceipt(state);
    return {
      platform: 'android',
      storeTransactionId: receipt,
      environment: PURCHASE_TYPES[purchase.purchaseType] ?? 'production',
      buyerId: purchase.obfuscatedExternalAccountId,
      afterGrant: purchase.acknowledgementState ? undefined : () => acknowledge(url, signal),
    };
  };
}
