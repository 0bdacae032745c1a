import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';

export function MissingEntry() {
  return (
    <EmptyState
      icon="calendar-outline"
      title="That date is not in your diary"
      message="It may have been deleted."
      action={{ label: 'Open the diary', onPress: () => router.dismissTo('/diary') }}
    />
  );
}
