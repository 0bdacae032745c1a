import { describeError } from '@/lib/errors/describeError';

import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void; title?: string };

export function ErrorState({ error, onRetry, title = 'That didn’t load' }: Props) {
  return (
    <EmptyState
      icon="alert-outline"
      tone="error"
      title={title}
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
