import type { RoomPlayer, RoomSnapshot } from '@contracts/rooms';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { formatCount } from '@/lib/format/numbers';
import { formatRank } from '@/lib/multiplayer/standings';
import { createThemedStyles, radius, spacing } from '@/theme';

import { PlayerAvatar } from './PlayerAvatar';

type Props = { room: RoomSnapshot };

export function Standings({ room }: Props) {
  const styles = useStyles();
  const isFinal = room.state === 'finished';

  function renderRow(player: RoomPlayer) {
    const isViewer = player.id === room.viewer?.playerId;
    const name = `${player.name}${isViewer ? ' (you)' : ''}`;
    const details = [
      isFinal && `${player.correctCount} of ${room.review.length} correct`,
      player.hasLeft && 'Left the game',
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      <View
        key={player.id}
        accessible
        role="listitem"
        aria-label={[formatRank(player.rank), name, formatCount(player.score, 'point'), details]
          .filter(Boolean)
          .join(', ')}
        style={[styles.row, isViewer && styles.viewerRow]}
      >
        <Typography
          maxFontSizeMultiplier={1.25}
          variant="bodyStrong"
          color="textSecondary"
          style={styles.digits}
        >
          {player.rank}
        </Typography>
        <PlayerAvatar player={player} />
        <View style={styles.texts}>
          <Typography maxFontSizeMultiplier={1.25} variant="bodyStrong">
            {name}
          </Typography>
          {details ? (
            <Typography maxFontSizeMultiplier={1.25} variant="caption" color="textSecondary">
              {details}
            </Typography>
          ) : null}
        </View>
        <View style={styles.points}>
          <Typography maxFontSizeMultiplier={1.25} variant="title" style={styles.digits}>
            {player.score.toLocaleString('en-GB')}
          </Typography>
          {!isFinal && player.lastPoints > 0 && (
            <Typography maxFontSizeMultiplier={1.25} variant="small" color="success">
              +{player.lastPoints.toLocaleString('en-GB')}
            </Typography>
          )}
        </View>
      </View>
    );
  }

  return (
    <View role="list" style={styles.list}>
      {room.players.map(renderRow)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 6 },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  viewerRow: { borderColor: colors.primary },
  texts: { flex: 1 },
  points: { alignItems: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
}));
