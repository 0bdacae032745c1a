import { format } from 'date-fns/format';
import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentTime } from '@/hooks/useCurrentTime';

export function HomeHeader() {
  const nowEpochMs = useCurrentTime();
  return (
    <TabHeader title="Coram" subtitle={format(nowEpochMs, 'EEEE, d MMMM')}>
      <IconButton
        icon="chatbubble-ellipses-outline"
        label="Assistant"
        onPress={() => router.push('/assistant')}
      />
      <IconButton icon="bookmark-outline" label="Saved" onPress={() => router.push('/saved')} />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </TabHeader>
  );
}
