import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LibraryDocument } from '@contracts/library';

import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useLibrary } from '@/context/LibraryContext';
import { useFind } from '@/hooks/reader/useFind';
import { useHistoryRecording } from '@/hooks/reader/useHistoryRecording';
import { useReaderPosition } from '@/hooks/reader/useReaderPosition';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import { createHighlightMatcher, type ReaderAnchor } from '@/lib/reader/readerAnchor';
import { compareAddresses, type ReaderRow, TITLE_ADDRESS } from '@/lib/reader/readerRows';
import { createFindMatcher, findDocumentMatches } from '@/lib/reader/rowMatches';
import { sizes, spacing } from '@/theme';

import { DOCUMENT_PARTS } from './documentParts';
import { FindBar } from './FindBar';
import { ReaderHeader } from './ReaderHeader';
import { ReaderList } from './ReaderList';
import { ReaderSkeleton } from './ReaderSkeleton';
import { ReaderTextContext } from './ReaderTextContext';
import { ReaderToolbar } from './ReaderToolbar';
import { ReferencePreviewSheet } from './ReferencePreviewSheet';

/** Returns the requested subsection's pinpoint while that subsection is the current row. */
function getRequestedPinpoint(anchor: ReaderAnchor, row: ReaderRow | undefined): string {
  if (!anchor.isPinpoint || row?.type !== 'block' || row.block.type !== 'paragraph') return '';
  return compareAddresses(anchor, row) === 0 ? row.block.pinpoint : '';
}

type Props = { document: LibraryDocument; location: ReaderLocation; openingAnchor: ReaderAnchor };

export function DocumentReader({ document, location, openingAnchor }: Props) {
  const library = useLibrary();
  const { height: windowHeight } = useWindowDimensions();
  const { windowQuery, rows, displayedJump, currentRow, jumpToAnchor, reportTopRow, loadPage } =
    useReaderPosition(document.id, openingAnchor);
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  const [previewLocation, setPreviewLocation] = useState<ReaderLocation | null>(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [dismissedAnchor, setDismissedAnchor] = useState<ReaderAnchor | null>(null);
  const { anchor } = displayedJump;
  const pinpoint = getRequestedPinpoint(anchor, currentRow);
  const { DocumentNotice } = DOCUMENT_PARTS[document.type];

  useHistoryRecording(document, currentRow);

  const find = useFind({
    queryKey: ['library', 'reader', 'find', document.id],
    findMatches: (query, signal) => findDocumentMatches(library, document, query, signal),
    isAtOrAfterViewport: (match) => compareAddresses(match, currentRow ?? TITLE_ADDRESS) >= 0,
    onShowMatch: jumpToAnchor,
  });

  const textValue = {
    matchPhrases: find.isOpen ? createFindMatcher(find.query) : createHighlightMatcher(location),
    activeMatch: find.activeMatch,
    previewReference(reference: ReaderLocation) {
      setPreviewLocation(reference);
      setIsPreviewOpen(true);
    },
  };

  return (
    <ScreenFrame hasBottomBar={!find.isOpen}>
      {find.isOpen ? (
        <FindBar find={find} context={currentRow?.section.label} />
      ) : (
        <ReaderHeader
          document={document}
          currentRow={currentRow}
          pinpoint={pinpoint}
          onOpenFind={find.openFind}
          onJump={jumpToAnchor}
        />
      )}
      <View style={styles.notices}>
        <DocumentNotice document={document} />
        {anchor.warning && anchor !== dismissedAnchor ? (
          <Notice
            isPinned
            tone="error"
            icon="alert-circle-outline"
            message={anchor.warning}
            action={{ label: 'Dismiss', onPress: () => setDismissedAnchor(anchor) }}
          />
        ) : null}
      </View>
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        {windowQuery.isPending && <ReaderSkeleton />}
        {windowQuery.isError && (
          <ErrorState
            error={windowQuery.error}
            onRetry={() => jumpToAnchor(currentRow ?? anchor)}
          />
        )}
        {windowQuery.isSuccess && (
          <ReaderTextContext value={textValue}>
            <ReaderList
              key={displayedJump.id}
              document={document}
              anchor={anchor}
              rows={rows}
              viewportHeight={viewportHeight}
              onTopRowChange={reportTopRow}
              onEdgeReached={loadPage}
            />
          </ReaderTextContext>
        )}
      </View>
      {!find.isOpen && (
        <ReaderToolbar document={document} currentRow={currentRow} pinpoint={pinpoint} />
      )}
      {previewLocation && (
        <ReferencePreviewSheet
          isOpen={isPreviewOpen}
          onClose={() => setIsPreviewOpen(false)}
          location={previewLocation}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  body: { flex: 1 },
});
