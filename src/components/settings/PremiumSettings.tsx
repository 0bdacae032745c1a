import { router } from 'expo-router';
import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListRow } from '@/components/ui/ListRow';
import { usePremiumStatusQuery } from '@/hooks/premium/usePremium';
import { usePremiumActions } from '@/hooks/premium/usePremiumActions';

const STATUS_TEXTS = {
  free: { title: 'Upgrade to Premium', subtitle: 'You are on the free version.' },
  pending: { title: 'Premium is pending', subtitle: 'Your purchase is waiting to be confirmed.' },
  premium: { title: 'Premium is on', subtitle: 'You have the assistant, and no adverts.' },
};

export function PremiumSettings() {
  const status = usePremiumStatusQuery().data;
  const { restorePurchase, runningAction } = usePremiumActions();
  return (
    <View>
      <GroupTitle title="Premium" />
      <ListRow
        isFirst
        hasChevron
        icon="sparkles-outline"
        title="Premium"
        {...(status && STATUS_TEXTS[status])}
        onPress={() => router.push('/premium')}
      />
      <ListRow
        isLast
        icon="refresh-outline"
        title="Restore purchase"
        subtitle={runningAction ? 'Checking…' : undefined}
        onPress={runningAction ? undefined : restorePurchase}
      />
    </View>
  );
}
