import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone, TONE_COLORS, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Notice({
  message,
  tone = 'warning',
  icon = 'information-circle-outline',
  action,
}: Props) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Typography variant="caption" color={foreground} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Typography variant="captionStrong" color={foreground}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%', alignItems: 'flex-end', justifyContent: 'center' },
});
