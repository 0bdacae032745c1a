import { KeyObject, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate({ name, issuer, isAuthority, markerOid, notAfter = '2100-01-01' }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const markers = markerOid ? [new Extension(markerOid, false, ASN1_NULL)] : [];
  const parameters = {
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isAuthority, undefined, true), ...markers],
  };
  return { keys, certificate: await X509CertificateGenerator.create(parameters, webcrypto) };
}

export const createRoot = () => issueCertificate({ name: 'Test Root', isAuthority: true });

/** Returns a function that signs transactions under a new chain shaped like the App Store's. */
export async function createAppStoreSigner(root, overrides = {}) {
  const intermediate = await issueCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isAuthority: true,
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    isAuthority: false,
    markerOid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return (transaction) =>
    new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(KeyObject.from(leaf.keys.privateKey));
}
