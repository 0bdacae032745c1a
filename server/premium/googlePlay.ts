import { type KeyObject, verify } from 'node:crypto';

import { z } from 'zod';

import type { googlePlayTokenSchema } from '@contracts/premium';

import { parseJson } from '../parseJson';

/** In the signed JSON, 0 is purchased. Cancelled, refunded and pending purchases have others. */
const PURCHASED_STATE = 0;

const purchaseSchema = z.object({
  packageName: z.string(),
  /** A purchase of several products has `productIds` instead. */
  productId: z.string().optional(),
  productIds: z.array(z.string()).default([]),
  purchaseState: z.int(),
});

/** Google Play signs a purchase's JSON with SHA1withRSA, under the app's licence key. */
export function verifyGooglePlayPurchase(
  { signedData, signature }: z.infer<typeof googlePlayTokenSchema>,
  publicKey: KeyObject,
  expected: { appId: string; productId: string },
): boolean {
  if (!verify('sha1', Buffer.from(signedData), publicKey, Buffer.from(signature, 'base64'))) {
    return false;
  }
  const purchase = purchaseSchema.safeParse(parseJson(signedData)).data;
  return (
    purchase?.packageName === expected.appId &&
    [purchase.productId, ...purchase.productIds].includes(expected.productId) &&
    purchase.purchaseState === PURCHASED_STATE
  );
}
