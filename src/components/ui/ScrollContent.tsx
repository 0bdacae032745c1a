import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scrolling column with the screen's margins. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
