import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

import { Touchable } from './Touchable';

type Props = { children: ReactNode; onPress?: () => void; style?: StyleProp<ViewStyle> };

export function Card({ children, onPress, style }: Props) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
