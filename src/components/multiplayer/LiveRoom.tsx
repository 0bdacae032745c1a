import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRoomConnection } from '@/hooks/multiplayer/useRoomConnection';
import { useRoomLeaveConfirmation } from '@/hooks/multiplayer/useRoomLeaveConfirmation';
import { CONNECTION_ERROR, describeRoomError } from '@/lib/multiplayer/describeRoomError';
import type { RoomIdentity } from '@/lib/multiplayer/liveSocket';
import { sizes, spacing } from '@/theme';

import { ClosedRoomState } from './ClosedRoomState';
import { GameResult } from './GameResult';
import { Leaderboard } from './Leaderboard';
import { LiveRound } from './LiveRound';
import { Lobby } from './Lobby';
import { OfflineState } from './OfflineState';

type Props = { identity: RoomIdentity };

export function LiveRoom({ identity }: Props) {
  const { connection, state } = useRoomConnection(identity);
  useRoomLeaveConfirmation(connection, state);
  const { status, room, localChoice, fatalError } = state;

  if (fatalError) return <ClosedRoomState {...describeRoomError(fatalError)} />;
  if (!room) {
    return (
      <>
        <StackHeader title="Multiplayer" />
        {status === 'disconnected' ? (
          <OfflineState onRetry={connection.openConnection} />
        ) : (
          <ListSkeleton rowCount={4} />
        )}
      </>
    );
  }
  if (room.state === 'finished') return <GameResult room={room} />;

  const { round } = room;
  const roundProps = { room, localChoice, connection };
  return (
    <>
      {!round && <Lobby room={room} connection={connection} />}
      {round && !round.result && <LiveRound key={round.index} round={round} {...roundProps} />}
      {round?.result && round.nextAt !== null && (
        <Leaderboard result={round.result} nextAt={round.nextAt} {...roundProps} />
      )}
      {/* Below the content, so that its appearance does not move an option under the player's finger. */}
      <View aria-live="polite" style={styles.connectionStatus}>
        {status === 'connecting' && (
          <Notice isPinned tone="neutral" icon="sync-outline" message="Reconnecting…" />
        )}
        {status === 'disconnected' && (
          <Notice
            isPinned
            icon="cloud-offline-outline"
            message={CONNECTION_ERROR.title}
            action={{ label: 'Retry', onPress: connection.openConnection }}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  connectionStatus: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
});
