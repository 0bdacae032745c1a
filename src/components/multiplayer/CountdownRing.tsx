import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { formatCount } from '@/lib/format/numbers';
import { sizes, useColors } from '@/theme';

const DIAMETER = sizes.touchTarget;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: DIAMETER / 2 - 2,
  strokeWidth: 4,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const WARNING_DURATION_MS = 5000;

type Props = { remainingMs: number; durationMs: number };

export function CountdownRing({ remainingMs, durationMs }: Props) {
  const colors = useColors();
  const secondCount = Math.ceil(remainingMs / 1000);
  const color = remainingMs <= WARNING_DURATION_MS ? 'error' : 'primary';
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(secondCount, 'second')} left`}
      style={styles.ring}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.border} />
        <Circle
          {...CIRCLE}
          stroke={colors[color]}
          strokeDasharray={[(CIRCUMFERENCE * remainingMs) / durationMs, CIRCUMFERENCE]}
        />
      </Svg>
      <Typography
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={1.2}
        style={styles.digits}
      >
        {secondCount}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
