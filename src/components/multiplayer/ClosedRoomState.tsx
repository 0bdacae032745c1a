import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';

type Props = { title: string; message: string };

export function ClosedRoomState({ title, message }: Props) {
  return (
    <>
      <StackHeader title="Multiplayer" />
      <ScrollContent>
        <EmptyState
          icon="exit-outline"
          title={title}
          message={message}
          action={{
            label: 'Create or join a room',
            onPress: () => router.dismissTo('/multiplayer'),
          }}
        />
      </ScrollContent>
    </>
  );
}
