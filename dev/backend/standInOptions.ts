import type { ApiOptions } from '../../server/startApi';
import { createMemoryStore } from './createMemoryStore';
import { DEV_PURCHASE_TOKEN } from './devPurchaseToken';

/** What the stand-in hands to the server in place of PostgreSQL and the app stores' keys. */
export function createStandInOptions(): Pick<ApiOptions, 'store' | 'verifyPurchase'> {
  return {
    store: createMemoryStore(),
    verifyPurchase: async (token) => token === DEV_PURCHASE_TOKEN,
  };
}
