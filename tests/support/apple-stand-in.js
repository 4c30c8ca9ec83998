// A loopback App Store: its own certificate chain, signed transactions and the call that looks one up.
import { generateKeyPairSync } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign, compactVerify, decodeJwt } from 'jose';
import { startStandIn } from './store-stand-in.js';

const BUNDLE_ID = 'org.example.attendance';
const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const marker = (oid) => new Extension(oid, false, new Uint8Array([5, 0]));

export const CHAIN_PARTS = {
  authority: new BasicConstraintsExtension(true),
  intermediateMarker: marker('1.2.840.113635.100.6.2.1'),
  leafMarker: marker('1.2.840.113635.100.6.11.1'),
};

export async function certify(name, issuer, extensions) {
  const keys = await crypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2022-01-01'),
    signingAlgorithm: ECDSA,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { keys, certificate };
}

// Leaf first, as in a receipt.
export async function makeChain() {
  const root = await certify('Root', null, [CHAIN_PARTS.authority]);
  const intermediate = await certify('Intermediate', root, [CHAIN_PARTS.authority, CHAIN_PARTS.intermediateMarker]);
  return [await certify('Leaf', intermediate, [CHAIN_PARTS.leafMarker]), intermediate, root];
}

export const signTransaction = (transaction, chain) =>
  new CompactSign(Buffer.from(JSON.stringify(transaction)))
    .setProtectedHeader({ alg: 'ES256', x5c: chain.map(({ certificate }) => certificate.toString('base64')) })
    .sign(chain[0].keys.privateKey);

export async function startApple() {
  const chain = await makeChain();
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const transactions = new Map();

  async function isOurServer({ authorization }) {
    const token = authorization.replace('Bearer ', '');
    const { protectedHeader } = await compactVerify(token, publicKey, { algorithms: ['ES256'] });
    const { iss, aud, bid, iat, exp } = decodeJwt(token);
    const named = protectedHeader.kid === 'KEY1' && iss === 'issuer-1' && bid === BUNDLE_ID;
    return named && aud === 'appstoreconnect-v1' && exp > iat && exp - iat <= 3600;
  }

  const standIn = await startStandIn(privateKey.export({ type: 'pkcs8', format: 'pem' }), (server) =>
    server.get('/:environment/inApps/v1/transactions/:id', async ({ headers, params }, reply) => {
      if (!(await isOurServer(headers).catch(() => false))) return reply.code(401).send();
      const transaction = transactions.get(params.id);
      if (transaction?.environment !== params.environment) {
        return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      }
      return { signedTransactionInfo: await signTransaction(transaction, chain) };
    }),
  );

  async function sell(details) {
    const id = String(2_000_000_000 + transactions.size);
    const transaction = {
      transactionId: id,
      originalTransactionId: id,
      bundleId: BUNDLE_ID,
      productId: 'standard',
      type: 'Non-Consumable',
      environment: 'Production',
      signedDate: Date.parse('2021-06-01'),
      ...details,
    };
    transactions.set(id, transaction);
    return { transaction, receipt: await signTransaction(transaction, chain) };
  }

  const env = {
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_ISSUER_ID: 'issuer-1',
    APPLE_KEY_ID: 'KEY1',
    APPLE_KEY_FILE: standIn.keyFile,
    APPLE_API_URL: `${standIn.url}/Production`,
    APPLE_SANDBOX_API_URL: `${standIn.url}/Sandbox`,
    APPLE_ROOT_SHA256: Buffer.from(await chain[2].certificate.getThumbprint('SHA-256')).toString('hex'),
  };
  return Object.assign(standIn, { chain, sell, env });
}
