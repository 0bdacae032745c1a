import type { CourtType, Jurisdiction } from '@contracts/jurisdictions';
import type { LibraryDocument } from '@contracts/library';

import { joinDottedLetters } from '@/lib/references/instrumentName';
import { foldText } from '@/lib/search/foldText';
import { extractWords } from '@/lib/search/words';
import type { SqlDatabase } from '@/services/types';

import { DOCUMENT_COLUMNS } from './documents';

export const MAXIMUM_TITLE_FILTER_LENGTH = 200;

export type ListedAct = LibraryDocument & { letter: string };
export type CourtRuleFilter = { jurisdiction: Jurisdiction | null; courtType: CourtType | null };

/** A shorter word must start a word of the title, so that "EA" does not match "Research". */
const MINIMUM_INFIX_LENGTH = 4;

/** Returns the substrings that a title must contain. A leading space marks the start of a word. */
function parseTitleFilter(titleFilter: string): string[] {
  return extractWords(
    joinDottedLetters(foldText(titleFilter.slice(0, MAXIMUM_TITLE_FILTER_LENGTH))),
  )
    .filter((word) => word !== 'the')
    .map((word) => (word.length < MINIMUM_INFIX_LENGTH ? ` ${word}` : word));
}

/** Lists A–Z the Acts in whose title, short names, year or chapter every word of `titleFilter` occurs. */
export function listActs(library: SqlDatabase, titleFilter: string): Promise<ListedAct[]> {
  return library.getAll<ListedAct>(
    `SELECT ${DOCUMENT_COLUMNS}, upper(substr(sort_key, 1, 1)) AS letter
     FROM documents JOIN instruments ON instruments.document_id = documents.id
     WHERE type = 'act' AND NOT EXISTS (
       SELECT 1 FROM json_each(?) AS word
       WHERE instr(
         replace(replace(replace(' ' || sort_key || lower(aliases || ' ' || subtitle), '"', ' '), '(', ' '), '-', ' '),
         word.value) = 0
     )
     ORDER BY sort_key, year DESC`,
    [JSON.stringify(parseTitleFilter(titleFilter))],
  );
}

/** Lists Federal rules first, then each State's, with current rules before repealed ones. */
export function listCourtRules(
  library: SqlDatabase,
  { jurisdiction, courtType }: CourtRuleFilter,
): Promise<LibraryDocument[]> {
  return library.getAll<LibraryDocument>(
    `SELECT ${DOCUMENT_COLUMNS}
     FROM documents JOIN instruments ON instruments.document_id = documents.id
     WHERE type = 'rule' AND (? IS NULL OR jurisdiction = ?) AND (? IS NULL OR court_type = ?)
     ORDER BY jurisdiction <> 'Federal', jurisdiction, status = 'repealed', sort_key`,
    [jurisdiction, jurisdiction, courtType, courtType],
  );
}

/** Counts the sets of rules whose text the library holds. Jurisdictions with none are absent. */
export async function countRulesByJurisdiction(
  library: SqlDatabase,
): Promise<Partial<Record<Jurisdiction, number>>> {
  const rows = await library.getAll<{ jurisdiction: Jurisdiction; ruleCount: number }>(
    `SELECT jurisdiction, count(*) AS ruleCount
     FROM documents JOIN instruments ON instruments.document_id = documents.id
     WHERE kind = 'rules' AND section_count > 0 GROUP BY jurisdiction`,
  );
  return Object.fromEntries(rows.map((row) => [row.jurisdiction, row.ruleCount]));
}
