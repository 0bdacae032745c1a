import { useState } from 'react';

import { useSettings } from '@/context/SettingsContext';
import type { ReaderAnchor } from '@/lib/reader/readerAnchor';
import { compareAddresses, type ReaderRow } from '@/lib/reader/readerRows';

import { type ReaderJump, useRowWindow } from './useRowWindow';

/** Owns the loaded rows, the row at the top of the screen, and jumps to another row. */
export function useReaderPosition(documentId: string, openingAnchor: ReaderAnchor) {
  const { fontScale } = useSettings().settings;
  const [jump, setJump] = useState<ReaderJump>({ id: 0, anchor: openingAnchor });
  const [scrollState, setScrollState] = useState<{ jumpId: number; row: ReaderRow } | null>(null);
  const [anchoredFontScale, setAnchoredFontScale] = useState(fontScale);
  const windowQuery = useRowWindow(documentId, jump);

  const pages = windowQuery.data?.pages;
  const rows = pages?.flatMap((page) => page.rows) ?? [];
  /** Lags behind `jump` until the rows of that jump have loaded. */
  const displayedJump = pages?.[0]?.jump ?? jump;
  const currentRow =
    scrollState?.jumpId === displayedJump.id
      ? scrollState.row
      : rows.find((row) => compareAddresses(row, displayedJump.anchor) === 0);

  function jumpToAnchor(anchor: ReaderAnchor) {
    setJump(({ id }) => ({ id: id + 1, anchor }));
  }

  // A new text size changes every row height, so the list restarts at the current row.
  if (fontScale !== anchoredFontScale) {
    setAnchoredFontScale(fontScale);
    if (currentRow && displayedJump === jump) {
      const { position, rowIndex } = currentRow;
      const isAtAnchor = compareAddresses(currentRow, jump.anchor) === 0;
      jumpToAnchor(isAtAnchor ? jump.anchor : { position, rowIndex });
    }
  }

  function reportTopRow(row: ReaderRow) {
    if (row !== currentRow) setScrollState({ jumpId: displayedJump.id, row });
  }

  function loadPage(edge: 'start' | 'end') {
    if (windowQuery.isFetching || windowQuery.isPlaceholderData) return;
    const options = { cancelRefetch: false };
    if (edge === 'start' && windowQuery.hasPreviousPage)
      void windowQuery.fetchPreviousPage(options);
    if (edge === 'end' && windowQuery.hasNextPage) void windowQuery.fetchNextPage(options);
  }

  return { windowQuery, rows, displayedJump, currentRow, jumpToAnchor, reportTopRow, loadPage };
}
