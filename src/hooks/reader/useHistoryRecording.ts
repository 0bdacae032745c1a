import { useEffect, useEffectEvent } from 'react';

import type { LibraryDocument } from '@contracts/library';

import { useSavedMutation } from '@/hooks/saved/useSavedItems';
import type { ReaderRow } from '@/lib/reader/readerRows';
import { recordHistory } from '@/lib/saved/history';

const DEBOUNCE_MS = 600;

/** Writes the history entry on opening, after scrolling stops, and on leaving. */
export function useHistoryRecording(document: LibraryDocument, currentRow: ReaderRow | undefined) {
  const { mutate: writeHistory } = useSavedMutation('history', recordHistory);
  const isLoaded = currentRow !== undefined || document.sectionCount === 0;

  const savePosition = useEffectEvent(() => {
    const row = currentRow?.type === 'title' ? undefined : currentRow;
    writeHistory({ document, section: row?.section ?? null, rowIndex: row?.rowIndex ?? 0 });
  });

  useEffect(() => {
    if (!isLoaded) return;
    savePosition();
    return () => savePosition();
  }, [isLoaded]);

  useEffect(() => {
    if (currentRow === undefined) return;
    const timeout = setTimeout(() => savePosition(), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [currentRow]);
}
