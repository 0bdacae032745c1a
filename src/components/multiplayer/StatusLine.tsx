import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { sizes, spacing } from '@/theme';

type Props = { icon: IconName; message: string };

/** One line, fixed below a screen's scrolling content. */
export function StatusLine({ icon, message }: Props) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Typography
        maxFontSizeMultiplier={1.2}
        variant="captionStrong"
        color="textSecondary"
        style={styles.message}
      >
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  message: { flexShrink: 1 },
});
