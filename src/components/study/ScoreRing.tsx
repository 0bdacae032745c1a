import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { calculatePercentage, type Score } from '@/lib/study/attempt';
import { TONE_COLORS, useColors } from '@/theme';

import { getScoreTone } from './scoreTone';

const DIAMETER = 108;
const STROKE_WIDTH = 10;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

type Props = { score: Score };

export function ScoreRing({ score }: Props) {
  const colors = useColors();
  const percentage = calculatePercentage(score);
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} stroke={colors.neutralContainer} />
          {percentage > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors[TONE_COLORS[getScoreTone(score)].foreground]}
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Typography variant="title" scale={1.5} maxFontSizeMultiplier={1.1}>
        {percentage}%
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
