import type { LibraryDocument } from '@contracts/library';

import { createPhraseMatcher, type PhraseMatcher } from '@/lib/search/matchRanges';
import { parseQuery } from '@/lib/search/parseQuery';
import type { SqlDatabase } from '@/services/types';

import {
  buildSectionRows,
  listRowTexts,
  listSections,
  type ReaderRow,
  type RowAddress,
} from './readerRows';

export type RowMatch = RowAddress & {
  /** Indexes the result of `listRowTexts`. */
  textIndex: number;
  start: number;
  phraseIndex: number;
  /** How far through the row's text the match is, from 0 to 1. */
  offsetRatio: number;
};

const SCAN_SECTION_COUNT = 40;

/** Find matches the typed words in order, and the last of them as a prefix. */
export function createFindMatcher(query: string): PhraseMatcher {
  return createPhraseMatcher(parseQuery(`${query.trim()}*`, true));
}

export function listRowMatches(row: ReaderRow, matchPhrases: PhraseMatcher): RowMatch[] {
  const { position, rowIndex } = row;
  const texts = listRowTexts(row);
  const totalLength = texts.join('').length;
  const matches: RowMatch[] = [];
  let precedingLength = 0;
  texts.forEach((text, textIndex) => {
    for (const { start, phraseIndex } of matchPhrases(text)) {
      const offsetRatio = (precedingLength + start) / totalLength;
      matches.push({ position, rowIndex, textIndex, start, phraseIndex, offsetRatio });
    }
    precedingLength += text.length;
  });
  return matches;
}

/**
 * Scans in batches, which yields the JS thread between them, and stops when `signal` aborts. Only
 * a section that holds a match is split into rows.
 */
export async function findDocumentMatches(
  library: SqlDatabase,
  { id, sectionCount }: Pick<LibraryDocument, 'id' | 'sectionCount'>,
  query: string,
  signal?: AbortSignal,
): Promise<RowMatch[]> {
  const matchPhrases = createFindMatcher(query);
  const batches: RowMatch[][] = [];
  for (let start = 0; start < sectionCount && !signal?.aborted; start += SCAN_SECTION_COUNT) {
    const sections = await listSections(library, id, start, start + SCAN_SECTION_COUNT - 1);
    batches.push(
      sections
        .filter(({ heading, body }) => matchPhrases(`${heading}\n${body}`, 1).length > 0)
        .flatMap(buildSectionRows)
        .flatMap((row) => listRowMatches(row, matchPhrases)),
    );
  }
  return batches.flat();
}
