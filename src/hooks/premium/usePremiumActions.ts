import { type Toast, useToast } from '@/context/ToastContext';
import type { PremiumOutcome } from '@/lib/premium/premium';

import { usePremiumMutation } from './usePremium';

const OUTCOME_TOASTS: Record<PremiumOutcome, Toast | null> = {
  confirmed: { message: 'Premium is on. Thank you.' },
  refused: { message: 'That purchase isn’t valid, so Premium is off.', isError: true },
  unchecked: {
    message: 'We couldn’t check your purchase just now. It is safe, and we’ll try again.',
  },
  no_purchase: { message: 'We found no purchase to restore.' },
  cancelled: null,
};

export function usePremiumActions() {
  const showToast = useToast();
  const { mutate, isPending, variables } = usePremiumMutation();

  function reportOutcome(outcome: PremiumOutcome) {
    const toast = OUTCOME_TOASTS[outcome];
    if (toast) showToast({ ...toast });
  }

  return {
    startPurchase: () => mutate('purchase', { onSuccess: reportOutcome }),
    restorePurchase: () => mutate('restore', { onSuccess: reportOutcome }),
    runningAction: isPending ? variables : null,
  };
}
