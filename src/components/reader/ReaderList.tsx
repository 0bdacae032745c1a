import { ScrollView, View } from 'react-native';

import type { LibraryDocument } from '@contracts/library';

import { useListViewport, type ViewportOptions } from '@/hooks/reader/useListViewport';
import type { ReaderAnchor } from '@/lib/reader/readerAnchor';
import { getRowKey } from '@/lib/reader/readerRows';

import { ReaderRowView } from './ReaderRowView';

const KEEP_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };

type Props = Omit<ViewportOptions, 'openingOffsetRatio'> & {
  document: LibraryDocument;
  anchor: ReaderAnchor;
};

/**
 * Mounts with the anchor as its first row, so it opens there at any text size. The platform keeps
 * the visible row still while pages are added or dropped above it. FlashList is not used, because it
 * estimates the heights of prepended rows and ignores scroll events while it corrects them.
 */
export function ReaderList({ document, anchor, ...viewportOptions }: Props) {
  const { rows, viewportHeight } = viewportOptions;
  const { scrollViewRef, recordRowHeight, recordScroll } = useListViewport({
    ...viewportOptions,
    openingOffsetRatio: anchor.offsetRatio ?? 0,
  });
  const pinpointKey = anchor.isPinpoint ? getRowKey(anchor) : null;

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
          <ReaderRowView document={document} row={row} isPinpoint={row.key === pinpointKey} />
        </View>
      ))}
    </ScrollView>
  );
}
