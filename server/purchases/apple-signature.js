// Reads a StoreKit 2 transaction, if the App Store signed it.
import { createHash, X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';

// Apple's root vouches for developers' certificates too. Only these extensions mark the App Store's own.
const LEAF_EXTENSION = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION = '1.2.840.113635.100.6.2.1';

const hasExtension = (certificate, oid) => Boolean(new ParsedCertificate(certificate.raw).getExtension(oid));

const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }, instant) =>
  Date.parse(validFrom) <= instant && instant <= Date.parse(validTo);

const isAppStoreChain = ([leaf, intermediate, root], rootSha256) =>
  createHash('sha256').update(root.raw).digest('hex') === rootSha256 &&
  isIssuedBy(intermediate, root) &&
  isIssuedBy(leaf, intermediate) &&
  hasExtension(intermediate, INTERMEDIATE_EXTENSION) &&
  hasExtension(leaf, LEAF_EXTENSION);

// Undefined for anything malformed or signed by someone else.
export async function signedTransaction(jws, rootSha256) {
  try {
    const { x5c } = decodeProtectedHeader(jws);
    if (x5c.length !== 3) return undefined;
    const chain = x5c.map((der) => new X509Certificate(Buffer.from(String(der), 'base64')));
    if (!isAppStoreChain(chain, rootSha256)) return undefined;
    const { payload } = await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    const transaction = JSON.parse(Buffer.from(payload));
    return chain.every((certificate) => isValidAt(certificate, transaction.signedDate)) ? transaction : undefined;
  } catch {
    return undefined;
  }
}
