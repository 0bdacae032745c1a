import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { PagesDrawing } from '@/svgs/PagesDrawing';
import { radius, spacing, type Tone, TONE_COLORS, useColors } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, tone = 'primary', action }: Props) {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    // It scrolls only where its parent is too short for it, as at large text on a small phone.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.container, isShortWindow && styles.compactContainer]}
    >
      <View aria-hidden style={isShortWindow && styles.compactDrawing}>
        <PagesDrawing backdropColor={colors[background]} />
        <View style={[styles.emblem, { backgroundColor: colors[foreground] }]}>
          <Icon name={icon} size={22} color="background" />
        </View>
      </View>
      <Typography variant="title" role="heading" style={styles.text}>
        {title}
      </Typography>
      <Typography color="textSecondary" style={styles.text}>
        {message}
      </Typography>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  compactContainer: { paddingVertical: spacing.md },
  // The negative margin gives back the height that the scale frees.
  compactDrawing: { marginVertical: -26, transform: [{ scale: 0.6 }] },
  emblem: {
    position: 'absolute',
    right: 18,
    bottom: 14,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
