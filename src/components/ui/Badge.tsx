import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, TONE_COLORS, useColors } from '@/theme';

import { Typography } from './Typography';

type Props = { label: string; tone?: Tone };

export function Badge({ label, tone = 'primary' }: Props) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Typography variant="small" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
  },
});
