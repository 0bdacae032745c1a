import type { BillingService } from '@/services/billing';
import type { SecureStorageService } from '@/services/types';

import { DEV_PURCHASE_TOKEN } from '../backend/devPurchaseToken';

export const PURCHASE_OUTCOMES = ['Succeed', 'Cancel', 'Fail'] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];
export const STORE_DIALOG_TITLE = 'Test store: choose the outcome';

/** With any value stored under this key, the store has no price, as in a release without billing. */
export const STORE_UNAVAILABLE_KEY = 'dev.storeUnavailable';
const RECEIPT_KEY = 'dev.storeReceipt';

/** A store whose purchase has the outcome that the developer chooses. */
export function createBillingStandIn(
  storage: SecureStorageService,
  chooseOutcome: () => Promise<PurchaseOutcome>,
): BillingService {
  return {
    getPrice: async () =>
      (await storage.getItem(STORE_UNAVAILABLE_KEY)) === null ? '₦5,000' : null,
    async purchase() {
      const outcome = await chooseOutcome();
      if (outcome === 'Cancel') return { status: 'cancelled' };
      if (outcome === 'Fail') throw new Error('Test store declined the purchase');
      await storage.setItem(RECEIPT_KEY, DEV_PURCHASE_TOKEN);
      return { status: 'purchased', token: DEV_PURCHASE_TOKEN };
    },
    restore: () => storage.getItem(RECEIPT_KEY),
  };
}
