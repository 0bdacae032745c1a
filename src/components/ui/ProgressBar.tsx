import { View } from 'react-native';

import { createThemedStyles, radius, type Tone, TONE_COLORS, useColors } from '@/theme';

type Props = {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  tone?: Tone;
};

export function ProgressBar({ label, ratio, tone = 'primary' }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percentage}%`, backgroundColor: colors[TONE_COLORS[tone].foreground] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
