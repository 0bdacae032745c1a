import type { RoomSnapshot } from '@contracts/rooms';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from '@/context/ConfirmContext';
import type { RoomConnection, RoomState } from '@/lib/multiplayer/roomConnection';
import { findViewer } from '@/lib/multiplayer/standings';

function buildLeavePrompt(room: RoomSnapshot) {
  if (findViewer(room)?.isHost) {
    return {
      title: 'End the game?',
      message: 'You are the host, so leaving ends the game for everyone.',
      confirmLabel: 'End game',
    };
  }
  const message =
    room.state === 'lobby'
      ? 'You can join again with the code until the game starts.'
      : 'The game goes on without you. You keep your points and can return with the code.';
  return { title: 'Leave the room?', message, confirmLabel: 'Leave' };
}

/** Intercepts the back button and gesture while the player is in an unfinished room. */
export function useRoomLeaveConfirmation(connection: RoomConnection, { room, status }: RoomState) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(room !== null && status !== 'closed', async ({ data }) => {
    if (!room) return;
    const isConfirmed = await requestConfirmation({
      ...buildLeavePrompt(room),
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    void connection.leaveRoom();
    navigation.dispatch(data.action);
  });
}
