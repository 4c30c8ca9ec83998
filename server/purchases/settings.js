// The app stores' addresses and keys, from the environment. A store with none of its settings is not connected.
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SetupError } from '../errors.js';

const APPLE_ROOT_CA_G3 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

function hasAll(env, names) {
  const missing = names.filter((name) => !env[name]);
  const given = names.find((name) => env[name]);
  if (given && missing.length > 0) throw new SetupError(`${given} is set, so ${missing.join(', ')} must be set too.`);
  return Boolean(given);
}

function address(env, name, usual) {
  const url = env[name] || usual;
  if (!/^https?:\/\//.test(url) || !URL.canParse(url))
    throw new SetupError(`${name} must be an address such as ${usual}.`);
  return url.replace(/\/$/, '');
}

function fromFile(env, name, read) {
  try {
    return read(readFileSync(env[name], 'utf8'));
  } catch (cause) {
    throw new SetupError(`${name} must be the path of the key file that the store issued.`, { cause });
  }
}

function timeout({ STORE_TIMEOUT_MS: given }) {
  if (given && !/^[1-9]\d{0,5}$/.test(given)) throw new SetupError('STORE_TIMEOUT_MS must be a number such as 8000.');
  return Number(given || 8000);
}

const appleSettings = (env) => ({
  bundleId: env.APPLE_BUNDLE_ID,
  issuerId: env.APPLE_ISSUER_ID,
  keyId: env.APPLE_KEY_ID,
  key: fromFile(env, 'APPLE_KEY_FILE', createPrivateKey),
  rootSha256: (env.APPLE_ROOT_SHA256 || APPLE_ROOT_CA_G3).replaceAll(':', '').toLowerCase(),
  apiUrls: new Map([
    ['Production', address(env, 'APPLE_API_URL', 'https://api.storekit.apple.com')],
    ['Sandbox', address(env, 'APPLE_SANDBOX_API_URL', 'https://api.storekit-sandbox.apple.com')],
  ]),
});

function serviceAccount(json) {
  const account = JSON.parse(json);
  return { clientEmail: account.client_email, key: createPrivateKey(account.private_key) };
}

const googleSettings = (env) => ({
  packageName: env.GOOGLE_PACKAGE_NAME,
  ...fromFile(env, 'GOOGLE_KEY_FILE', serviceAccount),
  apiUrl: address(env, 'GOOGLE_API_URL', 'https://androidpublisher.googleapis.com'),
  tokenUrl: address(env, 'GOOGLE_TOKEN_URL', 'https://oauth2.googleapis.com/token'),
});

export const storeSettings = (env) => ({
  apple: hasAll(env, ['APPLE_BUNDLE_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE']) && appleSettings(env),
  google: hasAll(env, ['GOOGLE_PACKAGE_NAME', 'GOOGLE_KEY_FILE']) && googleSettings(env),
  timeoutMs: timeout(env),
});
