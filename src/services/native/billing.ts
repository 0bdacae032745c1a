import { UserFacingError } from '@/lib/errors/UserFacingError';

import type { BillingService } from '../billing';

/** The app has no StoreKit or Play Billing module. docs/release.md says what a release must add. */
export const billing: BillingService = {
  getPrice: async () => null,
  async purchase() {
    throw new UserFacingError(
      'No store billing module is installed',
      'Purchases aren’t available in this version of Coram.',
    );
  },
  restore: async () => null,
};
