import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { spacing, useColors } from '@/theme';

const CHART_HEIGHT = 88;
const CHART_INSET = 8;
const GRID_PERCENTAGES = [100, 50, 0];

function calculateY(percentage: number): number {
  return CHART_INSET + (1 - percentage / 100) * (CHART_HEIGHT - 2 * CHART_INSET);
}

/** `percentages` is ordered oldest first. */
type Props = { percentages: number[] };

export function TrendChart({ percentages }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const points = percentages.map((percentage, index) => ({
    x: ((index + 0.5) / percentages.length) * width,
    y: calculateY(percentage),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Scores, oldest first: ${percentages.join('%, ')}%`}
      style={styles.chart}
    >
      <View style={styles.axis}>
        {GRID_PERCENTAGES.map((percentage) => (
          <Typography
            key={percentage}
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
          >
            {percentage}%
          </Typography>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          {GRID_PERCENTAGES.map(calculateY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4} fill={colors.primary} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, height: CHART_HEIGHT, marginTop: spacing.xs },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
});
