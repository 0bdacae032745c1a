import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The dark panel at the top of a multiplayer screen. Its text uses the `onDigest` colours. */
export function FeaturePanel({ children, style }: Props) {
  const styles = useStyles();
  return <View style={[styles.panel, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.digestBackground,
  },
}));
