import type { BillingService } from '@/services/billing';

import { DEV_PURCHASE_TOKEN } from '../../../dev/backend/devPurchaseToken';
import { spyOnMethods } from './spyOnMethods';

/** A store in which every purchase succeeds and there is nothing to restore. */
export function createFakeBilling() {
  return spyOnMethods<BillingService>({
    getPrice: async () => '₦5,000',
    purchase: async () => ({ status: 'purchased', token: DEV_PURCHASE_TOKEN }),
    restore: async () => null,
  });
}
