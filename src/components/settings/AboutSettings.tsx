import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';

import { DisclaimerList } from './DisclaimerList';

export function AboutSettings() {
  const { device } = useServices();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  return (
    <View>
      <GroupTitle title="About" />
      <ListRow
        isFirst
        hasChevron
        icon="library-outline"
        title="What’s in this library"
        subtitle="Counts, gaps, sources and credits"
        onPress={() => router.push('/coverage')}
      />
      <ListRow
        hasChevron
        icon="shield-checkmark-outline"
        title="Disclaimer"
        onPress={() => setIsDisclaimerOpen(true)}
      />
      <ListRow
        isLast
        icon="phone-portrait-outline"
        title="App version"
        subtitle={device.appVersion}
      />
      <Sheet
        title="Disclaimer"
        isOpen={isDisclaimerOpen}
        onClose={() => setIsDisclaimerOpen(false)}
      >
        <DisclaimerList />
      </Sheet>
    </View>
  );
}
