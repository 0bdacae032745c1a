import type { RoomSnapshot } from '@contracts/rooms';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { describeOutcome } from '@/lib/multiplayer/standings';
import { createThemedStyles, radius, spacing } from '@/theme';

import { FeaturePanel } from './FeaturePanel';
import { PlayerAvatar } from './PlayerAvatar';

/** Indexes into the ranked players, from left to right. */
const COLUMN_ORDER = [1, 0, 2];
const FIRST_STEP_HEIGHT = 112;
const STEP_HEIGHT_DIFFERENCE = 22;

type Props = { room: RoomSnapshot };

/** The steps are hidden from screen readers, because the standings below repeat them. */
export function Podium({ room }: Props) {
  const styles = useStyles();
  const players = COLUMN_ORDER.flatMap((index) => room.players[index] ?? []);
  return (
    <FeaturePanel style={styles.panel}>
      <Typography
        variant="screenTitle"
        role="heading"
        color="onDigest"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {describeOutcome(room)}
      </Typography>
      <View aria-hidden style={styles.columns}>
        {players.map((player) => {
          const isWinner = player.rank === 1 && player.score > 0;
          const height = FIRST_STEP_HEIGHT - (player.rank - 1) * STEP_HEIGHT_DIFFERENCE;
          return (
            <View key={player.id} style={styles.column}>
              {isWinner && <Icon name="trophy" size={26} color="digestAccent" />}
              <View style={[styles.avatarRing, isWinner && styles.winnerRing]}>
                <PlayerAvatar player={player} diameter={isWinner ? 52 : 42} />
              </View>
              <Typography
                variant="captionStrong"
                color="onDigest"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                style={styles.text}
              >
                {player.name}
              </Typography>
              <View style={[styles.step, isWinner && styles.winnerStep, { height }]}>
                <Typography variant="screenTitle" color="digestBackground" allowFontScaling={false}>
                  {player.rank}
                </Typography>
                <Typography
                  variant="captionStrong"
                  color="digestBackground"
                  maxFontSizeMultiplier={1.2}
                >
                  {player.score.toLocaleString('en-GB')}
                </Typography>
              </View>
            </View>
          );
        })}
      </View>
    </FeaturePanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingTop: spacing.xxl, paddingBottom: 0 },
  text: { maxWidth: '100%', textAlign: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 6 },
  column: { flex: 1, maxWidth: 112, alignItems: 'center', gap: 6 },
  avatarRing: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.onDigestSecondary,
  },
  winnerRing: { borderColor: colors.digestAccent },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 10,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: colors.onDigestSecondary,
  },
  winnerStep: { backgroundColor: colors.digestAccent },
}));
