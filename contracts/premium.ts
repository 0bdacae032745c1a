/**
 *   POST /premium/verify  verifyPremiumRequestSchema -> 200 verifyPremiumResponseSchema
 *
 * Only a 200 is a verdict. Any other status, such as 503 `premium_unconfigured` when the server
 * has no keys for the token's store, leaves the app's last known status as it is.
 */
import { z } from 'zod';

/** An App Store transaction carries three certificates, and is about 6 KB long. */
const MAXIMUM_TOKEN_LENGTH = 16_384;

/** Google Play's `Purchase.getOriginalJson()` and `Purchase.getSignature()`, unaltered. */
export const googlePlayTokenSchema = z.object({ signedData: z.string(), signature: z.string() });

export const verifyPremiumRequestSchema = z.object({
  /**
   * App Store: the signed transaction (StoreKit's `jwsRepresentation`).
   * Google Play: the JSON text of googlePlayTokenSchema.
   */
  token: z.string().min(1).max(MAXIMUM_TOKEN_LENGTH),
});

export const verifyPremiumResponseSchema = z.object({ premium: z.boolean() });
export type VerifyPremiumResponse = z.infer<typeof verifyPremiumResponseSchema>;
