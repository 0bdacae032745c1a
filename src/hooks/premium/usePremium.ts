import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { useServices } from '@/context/ServicesContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import {
  getPremiumStatus,
  type PremiumDependencies,
  purchasePremium,
  restorePremium,
  verifyStoredToken,
} from '@/lib/premium/premium';
import type { AdPlacement } from '@/services/ads';

const premiumQueryKeys = {
  status: ['premium', 'status'] as const,
  verification: ['premium', 'verification'] as const,
  price: ['premium', 'price'] as const,
  ad: (placement: AdPlacement) => ['premium', 'ad', placement] as const,
};

function usePremiumDependencies(): PremiumDependencies {
  const { backend, billing, secureStorage } = useServices();
  return { backend, billing, secureStorage, userDatabase: useUserDatabase() };
}

export function usePremiumStatusQuery() {
  const dependencies = usePremiumDependencies();
  return useQuery({
    queryKey: premiumQueryKeys.status,
    queryFn: () => getPremiumStatus(dependencies),
  });
}

/** Checks a stored token at launch, then daily, or every minute while a purchase is pending. */
export function usePremiumVerification() {
  const dependencies = usePremiumDependencies();
  const queryClient = useQueryClient();
  const status = usePremiumStatusQuery().data;
  useQuery({
    queryKey: premiumQueryKeys.verification,
    enabled: status === 'pending' || status === 'premium',
    networkMode: 'online',
    refetchOnReconnect: status === 'pending' && 'always',
    refetchInterval: status === 'pending' ? millisecondsInMinute : millisecondsInDay,
    async queryFn() {
      const outcome = await verifyStoredToken(dependencies);
      await queryClient.invalidateQueries({ queryKey: premiumQueryKeys.status });
      return outcome;
    },
  });
}

export function usePriceQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: premiumQueryKeys.price, queryFn: () => billing.getPrice() });
}

export function usePremiumMutation() {
  const dependencies = usePremiumDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      action === 'purchase' ? purchasePremium(dependencies) : restorePremium(dependencies),
    onSettled: () => queryClient.invalidateQueries({ queryKey: premiumQueryKeys.status }),
  });
}

/** Returns no ad for a Premium user, or before the status is known. */
export function useAd(placement: AdPlacement) {
  const { ads } = useServices();
  const status = usePremiumStatusQuery().data;
  const isAllowed = status === 'free' || status === 'pending';
  const adQuery = useQuery({
    queryKey: premiumQueryKeys.ad(placement),
    queryFn: () => ads.loadAd(placement),
    enabled: isAllowed,
  });
  return isAllowed ? adQuery.data : null;
}
