import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList with the screen's margins and keyboard behaviour. */
export function VirtualList<Item>({ contentContainerStyle, ...listProps }: Props<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList otherwise keeps the first visible row still, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
