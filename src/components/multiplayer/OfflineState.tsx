import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { CONNECTION_ERROR } from '@/lib/multiplayer/describeRoomError';

type Props = { onRetry: () => void };

export function OfflineState({ onRetry }: Props) {
  return (
    <ScrollContent>
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={CONNECTION_ERROR.title}
        message={CONNECTION_ERROR.message}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </ScrollContent>
  );
}
