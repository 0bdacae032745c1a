import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

type Props = { children: ReactNode };

/** Buttons of equal width, fixed below a screen's scrolling content. */
export function ActionBar({ children }: Props) {
  return (
    <View style={styles.bar}>
      {Children.map(children, (child) => child && <View style={styles.slot}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  slot: { flex: 1 },
});
