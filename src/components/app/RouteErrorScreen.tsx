import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState } from '@/components/ui/ErrorState';

import { CenteredScreen } from './CenteredScreen';

export function RouteErrorScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <CenteredScreen>
      <ErrorState title="This screen stopped working" error={error} onRetry={() => void retry()} />
    </CenteredScreen>
  );
}
