import type { RoomPlayer } from '@contracts/rooms';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { radius, TONE_COLORS, useColors } from '@/theme';

const TONES = ['success', 'primary', 'warning', 'error'] as const;
const DEFAULT_DIAMETER = 36;

type Props = { player: RoomPlayer; diameter?: number };

/** Decorative. The colour derives from the player's id, so it is the same on every phone. */
export function PlayerAvatar({ player, diameter = DEFAULT_DIAMETER }: Props) {
  const colors = useColors();
  const tone = TONES[player.id.charCodeAt(player.id.length - 1) % TONES.length] ?? 'primary';
  const { foreground, background } = TONE_COLORS[tone];
  const [initial] = player.name;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Typography
        variant="bodyStrong"
        color={foreground}
        scale={diameter / DEFAULT_DIAMETER}
        allowFontScaling={false}
      >
        {initial?.toUpperCase()}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
