import { getSection } from '@/lib/library/documents';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import { locatePinpoint } from '@/lib/references/provisionLookup';
import { getResumePoint } from '@/lib/saved/history';
import { createPhraseMatcher, type PhraseMatcher } from '@/lib/search/matchRanges';
import { parseQuery } from '@/lib/search/parseQuery';
import type { SqlDatabase } from '@/services/types';

import {
  buildSectionRows,
  listRowTexts,
  listSections,
  type ReaderRow,
  type RowAddress,
  TITLE_ADDRESS,
} from './readerRows';
import { listRowMatches } from './rowMatches';

/** The row that the Reader shows first. */
export type ReaderAnchor = RowAddress & {
  /** The point within a tall row that must be visible, from 0 to 1. */
  offsetRatio?: number;
  /** True when the row is a requested subsection, which the Reader marks. */
  isPinpoint?: boolean;
  /** Tells the user that the requested section or subsection does not exist. */
  warning?: string;
};

/** A match within this many characters of the heading is visible below it at any text size. */
const LEADING_CHARACTER_COUNT = 160;

export function createHighlightMatcher({ highlight = '', isExactPhrase = false }: ReaderLocation) {
  return createPhraseMatcher(parseQuery(highlight, isExactPhrase));
}

async function listRowsOfSection(library: SqlDatabase, documentId: string, sectionId: string) {
  const section = await getSection(library, sectionId);
  if (section?.documentId !== documentId) return [];
  const sections = await listSections(library, documentId, section.position, section.position);
  return sections.flatMap(buildSectionRows).filter(({ type }) => type !== 'title');
}

function findPinpointAnchor(rows: ReaderRow[], heading: ReaderRow, pinpoint: string): ReaderAnchor {
  const { position, section } = heading;
  const printedPinpoint = locatePinpoint(section.body, pinpoint.toLowerCase());
  const row = rows.find(
    (candidate) =>
      candidate.type === 'block' &&
      candidate.block.type === 'paragraph' &&
      candidate.block.pinpoint === printedPinpoint,
  );
  if (row) return { position, rowIndex: row.rowIndex, isPinpoint: true };
  const warning = `Our copy of ${section.label} has no ${pinpoint}. The whole of it is shown.`;
  return { position, rowIndex: 0, warning };
}

/** Selects the first row with the most distinct search words, unless it is near the heading. */
function findMatchAnchor(rows: ReaderRow[], matchPhrases: PhraseMatcher): ReaderAnchor | null {
  let anchor: ReaderAnchor | null = null;
  let highestPhraseCount = 0;
  let precedingLength = 0;
  for (const row of rows) {
    const matches = listRowMatches(row, matchPhrases);
    const phraseCount = new Set(matches.map(({ phraseIndex }) => phraseIndex)).size;
    const [firstMatch] = matches;
    if (firstMatch && phraseCount > highestPhraseCount) {
      highestPhraseCount = phraseCount;
      const isNearHeading = precedingLength + firstMatch.start < LEADING_CHARACTER_COUNT;
      anchor = isNearHeading && firstMatch.textIndex === 0 ? null : firstMatch;
    }
    precedingLength += listRowTexts(row).join('').length;
  }
  return anchor;
}

/** Resolves a location that names a section. A missing section is reported, never substituted. */
export async function findSectionAnchor(
  library: SqlDatabase,
  location: ReaderLocation,
): Promise<ReaderAnchor> {
  const rows = await listRowsOfSection(library, location.documentId, location.sectionId ?? '');
  const [heading] = rows;
  if (!heading) {
    const warning = 'That section is no longer available in our copy, so this is the beginning.';
    return { ...TITLE_ADDRESS, warning };
  }
  if (location.pinpoint) return findPinpointAnchor(rows, heading, location.pinpoint);
  const matchAnchor = findMatchAnchor(rows, createHighlightMatcher(location));
  return matchAnchor ?? { position: heading.position, rowIndex: 0 };
}

/** Opens at the requested section, or otherwise where the user stopped. */
export async function findOpeningAnchor(
  { library, userDatabase }: { library: SqlDatabase; userDatabase: SqlDatabase },
  location: ReaderLocation,
): Promise<ReaderAnchor> {
  if (location.sectionId) return findSectionAnchor(library, location);
  const resumePoint = await getResumePoint(userDatabase, location.documentId);
  if (!resumePoint?.sectionId) return TITLE_ADDRESS;
  const rows = await listRowsOfSection(library, location.documentId, resumePoint.sectionId);
  const storedRow = rows[resumePoint.rowIndex];
  const isTextRow = storedRow?.type === 'block';
  const { position, rowIndex } = (isTextRow ? storedRow : rows[0]) ?? TITLE_ADDRESS;
  return { position, rowIndex };
}
