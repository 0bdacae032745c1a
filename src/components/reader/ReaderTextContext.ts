import { createContext } from 'react';

import type { ReaderLocation } from '@/lib/library/readerLocation';
import type { RowMatch } from '@/lib/reader/rowMatches';
import type { PhraseMatcher } from '@/lib/search/matchRanges';

export type ReaderTextValue = {
  matchPhrases: PhraseMatcher;
  activeMatch: RowMatch | undefined;
  previewReference: (location: ReaderLocation) => void;
};

/** What the Reader's rows need in order to draw highlights and links. */
export const ReaderTextContext = createContext<ReaderTextValue | null>(null);
