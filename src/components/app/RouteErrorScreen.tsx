import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState } from '@/components/ui/ErrorState';

import { CentredScreen } from './CentredScreen';

export function RouteErrorScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <CentredScreen>
      <ErrorState title="This screen stopped working" error={error} onRetry={() => void retry()} />
    </CentredScreen>
  );
}
