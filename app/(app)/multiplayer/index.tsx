import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { MultiplayerMenu } from '@/components/multiplayer/MultiplayerMenu';
import { OfflineState } from '@/components/multiplayer/OfflineState';
import { UnavailableState } from '@/components/multiplayer/UnavailableState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { useConnectionCheckMutation } from '@/hooks/multiplayer/useRoomQueries';

export default function MultiplayerRoute() {
  const { backend } = useServices();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const { mutate: checkConnection, isPending } = useConnectionCheckMutation();

  function renderContent() {
    if (!backend) return <UnavailableState />;
    if (isOnline) return <MultiplayerMenu />;
    return isPending ? (
      <ListSkeleton rowCount={3} />
    ) : (
      <OfflineState onRetry={() => checkConnection()} />
    );
  }

  return (
    <ScreenFrame>
      <StackHeader title="Multiplayer" />
      {renderContent()}
    </ScreenFrame>
  );
}
