import { X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/**
 * Apple's root also certifies developers' keys. These extensions mark the App Store's own signing
 * certificate, and the intermediate that issues it.
 */
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';

/** Leaf, intermediate and root. The root is ignored in favour of the configured one. */
const chainSchema = z.tuple([z.string(), z.string(), z.string()]);

/** Dates are epoch milliseconds. */
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/** Returns null when the chain is untrusted. Throws when the token is malformed or altered. */
async function readSignedTransaction(token: string, root: X509Certificate) {
  const [leafBase64, intermediateBase64] = chainSchema.parse(decodeProtectedHeader(token).x5c);
  const leaf = new X509Certificate(Buffer.from(leafBase64, 'base64'));
  const intermediate = new X509Certificate(Buffer.from(intermediateBase64, 'base64'));
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_MARKER_OID) &&
    hasExtension(leaf, LEAF_MARKER_OID);
  if (!isTrusted) return null;

  const { payload } = await compactVerify(token, leaf.publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  // Judged at signing, because a stored purchase outlives the certificate that signed it.
  const wasValidAtSigning = [leaf, intermediate, root].every((certificate) =>
    isValidAt(certificate, transaction.signedDate),
  );
  return wasValidAtSigning ? transaction : null;
}

/** `token` is a StoreKit signed transaction: a JWS with its certificate chain in `x5c`. */
export async function verifyAppStoreTransaction(
  token: string,
  root: X509Certificate,
  expected: { appId: string; productId: string; appStoreEnvironments: string[] },
): Promise<boolean> {
  const transaction = await readSignedTransaction(token, root).catch(() => null);
  return (
    transaction?.bundleId === expected.appId &&
    transaction.productId === expected.productId &&
    expected.appStoreEnvironments.includes(transaction.environment) &&
    transaction.revocationDate === undefined &&
    (transaction.expiresDate ?? Infinity) > Date.now()
  );
}
