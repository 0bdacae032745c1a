import { listEdits } from '@/lib/search/listEdits';
import type { SqlDatabase } from '@/services/types';

import { stemWord, type Token } from './terms';

/** A shorter word is one edit away from too many others. */
const MINIMUM_WORD_LENGTH = 5;
const MAXIMUM_WORD_LENGTH = 18;
const MAXIMUM_CORRECTION_COUNT = 3;

/** Returns, by misspelt term, the nearest term that headings and guides use. */
export async function findCorrections(library: SqlDatabase, unknownTokens: Token[]) {
  const corrections = new Map<string, string>();
  const tokens = unknownTokens.filter(
    ({ word }) => word.length >= MINIMUM_WORD_LENGTH && word.length <= MAXIMUM_WORD_LENGTH,
  );
  for (const { word, term } of tokens.slice(0, MAXIMUM_CORRECTION_COUNT)) {
    const row = await library.getFirst<{ term: string }>(
      `SELECT term FROM assistant_terms
       WHERE term IN (SELECT value FROM json_each(?)) AND topic_count > 0
       ORDER BY topic_count DESC LIMIT 1`,
      [JSON.stringify(listEdits(word).map(stemWord))],
    );
    if (row) corrections.set(term, row.term);
  }
  return corrections;
}
