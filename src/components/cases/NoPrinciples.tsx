import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoPrinciples() {
  return (
    <EmptyState
      icon="bulb-outline"
      title="No principles here"
      message="No case in this library states a principle under this heading."
      action={{ label: 'Search the library', onPress: () => router.push('/search') }}
    />
  );
}
