import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

type Props = { children: ReactNode; ref?: Ref<ScrollView> };

/** One row of pills that scrolls from edge to edge of the screen. */
export function PillRow(props: Props) {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
