import type { SqlDatabase } from '@/services/types';

import { stemWord, type Token } from './terms';

/** A shorter word is one edit away from too many others. */
const MINIMUM_WORD_LENGTH = 7;
const MAXIMUM_WORD_LENGTH = 18;
const MAXIMUM_CORRECTION_COUNT = 3;
/** A term this rare in the library is usually a misprint itself. */
const MINIMUM_PASSAGE_COUNT = 3;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Lists the words one edit away from `word` that keep its first letter. */
function listEdits(word: string): string[] {
  return [...word].flatMap((_, index) => {
    const start = word.slice(0, index + 1);
    const end = word.slice(index + 1);
    return [
      start + end.slice(1),
      start + end.slice(1, 2) + end.slice(0, 1) + end.slice(2),
      ...LETTERS.flatMap((letter) => [start + letter + end, start + letter + end.slice(1)]),
    ];
  });
}

/** Returns, by misspelt term, the nearest term that headings and guides use. */
export async function findCorrections(library: SqlDatabase, unknownTokens: Token[]) {
  const corrections = new Map<string, string>();
  const tokens = unknownTokens.filter(
    ({ word }) => word.length >= MINIMUM_WORD_LENGTH && word.length <= MAXIMUM_WORD_LENGTH,
  );
  for (const { word, term } of tokens.slice(0, MAXIMUM_CORRECTION_COUNT)) {
    const row = await library.getFirst<{ term: string }>(
      `SELECT term FROM assistant_terms
       WHERE term IN (SELECT value FROM json_each(?)) AND topic_count > 2 AND passage_count >= ?
       ORDER BY topic_count DESC LIMIT 1`,
      [JSON.stringify(listEdits(word).map(stemWord)), MINIMUM_PASSAGE_COUNT],
    );
    if (row) corrections.set(term, row.term);
  }
  return corrections;
}
