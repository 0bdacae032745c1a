import { SUBJECTS } from '@contracts/questions';
import { MAXIMUM_PLAYER_COUNT, MINIMUM_PLAYER_COUNT, type RoomSnapshot } from '@contracts/rooms';
import { useMutation } from '@tanstack/react-query';
import { useWindowDimensions, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Icon } from '@/components/ui/Icon';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { Typography } from '@/components/ui/Typography';
import type { RoomConnection } from '@/lib/multiplayer/roomConnection';
import { findViewer } from '@/lib/multiplayer/standings';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { PlayerAvatar } from './PlayerAvatar';
import { RoomCodePanel } from './RoomCodePanel';
import { RoomErrorCard } from './RoomErrorCard';
import { StatusLine } from './StatusLine';

/** The narrowest screen, at normal text size, on which two names fit side by side. */
const TWO_COLUMN_WIDTH = 350;

type Props = { room: RoomSnapshot; connection: RoomConnection };

export function Lobby({ room, connection }: Props) {
  const styles = useStyles();
  const {
    mutate: startGame,
    error,
    isPending,
  } = useMutation({ mutationFn: connection.startGame, meta: { hasOwnErrorMessage: true } });
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, width / fontScale >= TWO_COLUMN_WIDTH && styles.halfCell];
  const { players } = room;
  const viewer = findViewer(room);
  const canStart = players.length >= MINIMUM_PLAYER_COUNT;

  return (
    <>
      <StackHeader title="Lobby" subtitle={SUBJECTS[room.subject].title} />
      <ScrollContent>
        {error && <RoomErrorCard error={error} onRetry={() => startGame()} />}
        <RoomCodePanel room={room} />
        <GroupTitle title={`Players: ${players.length} of ${MAXIMUM_PLAYER_COUNT}`} />
        <View style={styles.grid}>
          {players.map((player) => (
            <View key={player.id} accessible style={[cellStyle, styles.playerCell]}>
              <PlayerAvatar player={player} />
              <View style={styles.texts}>
                <Typography variant="captionStrong">{player.name}</Typography>
                {(player.isHost || player === viewer) && (
                  <Typography variant="caption" color="textSecondary">
                    {[player.isHost && 'Host', player === viewer && 'You']
                      .filter(Boolean)
                      .join(' · ')}
                  </Typography>
                )}
              </View>
            </View>
          ))}
          {Array.from({ length: MAXIMUM_PLAYER_COUNT - players.length }, (_, index) => (
            <View key={index} aria-hidden style={[cellStyle, styles.emptyCell]}>
              <Icon name="person-outline" size={18} color="textSecondary" />
            </View>
          ))}
        </View>
      </ScrollContent>
      {!viewer?.isHost && (
        <StatusLine icon="hourglass-outline" message="Waiting for the host to start" />
      )}
      {viewer?.isHost && !canStart && (
        <StatusLine icon="hourglass-outline" message="Waiting for another player" />
      )}
      {viewer?.isHost && (
        <ActionBar>
          <Button
            label="Start game"
            icon="play"
            isDisabled={!canStart}
            isBusy={isPending}
            onPress={() => startGame()}
          />
        </ActionBar>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    marginTop: -spacing.sm,
  },
  cell: {
    width: '100%',
    minHeight: sizes.button + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  halfCell: { width: '48.8%' },
  playerCell: { backgroundColor: colors.surface },
  emptyCell: { justifyContent: 'center', borderStyle: 'dashed' },
  texts: { flex: 1 },
}));
