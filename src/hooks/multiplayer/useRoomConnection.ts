import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { RoomIdentity } from '@/lib/multiplayer/liveSocket';
import { createRoomConnection } from '@/lib/multiplayer/roomConnection';

import { useClearActiveRoomMutation } from './useRoomQueries';

/** Keeps one connection open while the caller is mounted. `identity` is read on mount only. */
export function useRoomConnection(identity: RoomIdentity) {
  const [connection] = useState(() => createRoomConnection(identity));
  const state = useSyncExternalStore(connection.subscribe, connection.getState);
  const { mutate: clearActiveRoom } = useClearActiveRoomMutation();
  const { code } = identity;

  useEffect(() => {
    const unsubscribeFromState = connection.subscribe(() => {
      if (connection.getState().status === 'closed') clearActiveRoom(code);
    });
    // Losing the network also reconnects, which reveals the dead socket before its pong timeout.
    const unsubscribeFromNetwork = onlineManager.subscribe(connection.openConnection);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') connection.openConnection();
    });
    connection.openConnection();
    return () => {
      unsubscribeFromState();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      connection.suspendConnection();
    };
  }, [connection, clearActiveRoom, code]);

  return { connection, state };
}
