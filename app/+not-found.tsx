import { router } from 'expo-router';

import { CenteredScreen } from '@/components/app/CenteredScreen';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFoundRoute() {
  return (
    <CenteredScreen>
      <EmptyState
        icon="help-outline"
        tone="neutral"
        title="That link leads nowhere"
        message="It may be incomplete, or made for another version of Coram."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </CenteredScreen>
  );
}
