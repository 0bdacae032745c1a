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
  /** Limits the text size of a notice that stays above scrolling content, so that the content has room. */
  isPinned?: boolean;
};

export function Notice({
  message,
  tone = 'warning',
  icon = 'information-circle-outline',
  action,
  isPinned,
}: Props) {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const scalingProps = isPinned && { maxFontSizeMultiplier: 1.2 };
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Typography variant="caption" color={foreground} {...scalingProps} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Typography variant="captionStrong" color={foreground} {...scalingProps}>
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
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  message: { flexGrow: 1, flexBasis: 130, paddingVertical: 10 },
  action: { marginLeft: 'auto', alignItems: 'flex-end', justifyContent: 'center' },
});
