import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useAd } from '@/hooks/premium/usePremium';
import type { AdPlacement } from '@/services/ads';

type Props = { placement: AdPlacement };

export function AdCard({ placement }: Props) {
  const ad = useAd(placement);
  if (!ad) return null;
  return (
    <ListRow
      isFirst
      isLast
      hasChevron
      icon="sparkles-outline"
      title={ad.headline}
      subtitle={ad.message}
      badge={<Badge label="Advert" tone="neutral" />}
      onPress={() => router.push(ad.route)}
    />
  );
}
