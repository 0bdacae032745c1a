import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useListViewport, type ViewportOptions } from '@/hooks/reader/useListViewport';

const KEEP_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };

type Props<Row> = ViewportOptions<Row> & { renderRow: (row: Row) => ReactNode };

/**
 * Mounts with the anchor as its first row, so it opens there at any text size. The platform keeps
 * the visible row still while pages are added or dropped above it. FlashList is not used, because it
 * estimates the heights of prepended rows and ignores scroll events while it corrects them.
 */
export function AnchoredList<Row extends { key: string; type: string }>({
  renderRow,
  ...viewportOptions
}: Props<Row>) {
  const { rows, viewportHeight } = viewportOptions;
  const { scrollViewRef, recordRowHeight, recordScroll } = useListViewport(viewportOptions);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="reader-list"
      tabIndex={0}
      maintainVisibleContentPosition={KEEP_FIRST_VISIBLE_ROW}
      onScroll={recordScroll}
      scrollEventThrottle={16}
      // Both would refer to the loaded rows, not to the document.
      showsVerticalScrollIndicator={false}
      scrollsToTop={false}
      // On Android selectable text takes focus, which would scroll the list to that paragraph.
      scrollsChildToFocus={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {rows.map((row) => (
        <View
          key={row.key}
          testID="reader-row"
          onLayout={({ nativeEvent }) => recordRowHeight(row.key, nativeEvent.layout.height)}
          // The last section can then reach the top of the screen.
          style={row.type === 'documentEnd' && { minHeight: viewportHeight }}
        >
          {renderRow(row)}
        </View>
      ))}
    </ScrollView>
  );
}
