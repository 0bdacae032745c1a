import type { KeyObject, X509Certificate } from 'node:crypto';

import { googlePlayTokenSchema } from '@contracts/premium';

import { ApiError } from '../apiError';
import { parseJson } from '../parseJson';
import { verifyAppStoreTransaction } from './appStore';
import { verifyGooglePlayPurchase } from './googlePlay';

/** Resolves to a definite verdict, or rejects when none can be given. */
export type VerifyPurchase = (token: string) => Promise<boolean>;

export type PremiumSettings = {
  appId: string;
  productId: string;
  appStoreRoot?: X509Certificate;
  /** "Production", and "Sandbox" where test purchases count. */
  appStoreEnvironments: string[];
  googlePlayKey?: KeyObject;
};

export function createPurchaseVerifier(settings: PremiumSettings | undefined): VerifyPurchase {
  return async (token) => {
    const googlePlayToken = googlePlayTokenSchema.safeParse(parseJson(token)).data;
    if (googlePlayToken && settings?.googlePlayKey) {
      return verifyGooglePlayPurchase(googlePlayToken, settings.googlePlayKey, settings);
    }
    if (!googlePlayToken && settings?.appStoreRoot) {
      return verifyAppStoreTransaction(token, settings.appStoreRoot, settings);
    }
    throw new ApiError('premium_unconfigured', "No key is configured for the token's store");
  };
}
