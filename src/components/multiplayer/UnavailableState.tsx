import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';

/** Shown in a build that has no backend address. */
export function UnavailableState() {
  return (
    <ScrollContent>
      <EmptyState
        icon="people-outline"
        title="Multiplayer isn’t available"
        message="This version of Coram has no live games. You can practise the same questions on your own."
        action={{ label: 'Practise instead', onPress: () => router.replace('/study/setup') }}
      />
    </ScrollContent>
  );
}
