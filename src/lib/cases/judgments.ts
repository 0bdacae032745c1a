import type { JudgmentParagraph } from '@contracts/cases';
import { inflateSync, strFromU8 } from 'fflate';

import { createFindMatcher } from '@/lib/reader/rowMatches';
import type { SqlDatabase } from '@/services/types';

/** Both are line numbers of the judgment file, and inclusive. */
export type LineRange = { firstLine: number; lastLine: number };

export type JudgmentRow = { key: string; index: number } & (
  { type: 'title' | 'documentEnd' } | { type: 'paragraph'; text: string; isInPassage: boolean }
);

export type JudgmentMatch = { rowIndex: number; start: number; offsetRatio: number };

/** "I. F. OGBUAGU, J.S.C" at the start of a line. */
export const OPINION_HEADING_PATTERN = /^[A-Z][A-Z .,'’-]+\b[JC]\.? ?[SCJ]\.? ?[CAN]\b/;

/** Returns null when the library holds no text for the case. */
export async function readJudgment(
  library: SqlDatabase,
  caseId: string,
): Promise<JudgmentParagraph[] | null> {
  const row = await library.getFirst<{ bytes: Uint8Array }>(
    'SELECT compressed_text AS bytes FROM judgments WHERE case_id = ?',
    [caseId],
  );
  // The JSON is ASCII, so the Latin-1 decoder suffices.
  return row && (JSON.parse(strFromU8(inflateSync(row.bytes), true)) as JudgmentParagraph[]);
}

export function buildJudgmentRows(
  paragraphs: JudgmentParagraph[],
  passage: LineRange | null,
): JudgmentRow[] {
  const contents = paragraphs.map(([firstLine, lastLine, text]) => ({
    type: 'paragraph' as const,
    text,
    isInPassage: passage !== null && firstLine <= passage.lastLine && lastLine >= passage.firstLine,
  }));
  return [{ type: 'title' as const }, ...contents, { type: 'documentEnd' as const }].map(
    (content, index) => ({
      ...content,
      index,
      key: String(index),
    }),
  );
}

export function findJudgmentMatches(rows: JudgmentRow[], query: string): JudgmentMatch[] {
  const matchPhrases = createFindMatcher(query);
  return rows.flatMap((row) =>
    row.type === 'paragraph'
      ? matchPhrases(row.text).map(({ start }) => ({
          rowIndex: row.index,
          start,
          offsetRatio: start / row.text.length,
        }))
      : [],
  );
}
