import { VERSUS_PATTERN } from '@/lib/cases/caseNames';
import type { SqlDatabase } from '@/services/types';

import { MINIMUM_SPELLING_LENGTH, RESULT_TYPES } from './indexLayout';
import { listEdits } from './listEdits';
import { parseQuery } from './parseQuery';
import { countMatches } from './rankEntries';
import { searchLibrary } from './searchLibrary';
import { NO_FILTERS, type SearchRequest, type SearchResponse } from './types';
import { normalizeWord, WORD_SOURCE } from './words';

const MAXIMUM_SPELLING_LENGTH = 20;
const CORRECTABLE_WORD_PATTERN = new RegExp(
  `^[a-z]{${MINIMUM_SPELLING_LENGTH},${MAXIMUM_SPELLING_LENGTH}}$`,
  'i',
);
const WORD_PATTERN = new RegExp(WORD_SOURCE, 'g');
/** The copies have misprints of their own, so a misspelt word can have a few matches. */
const MAXIMUM_MISPRINT_COUNT = 2;
const MAXIMUM_CHECKED_WORD_COUNT = 12;

function hasResults({ reference, groups }: SearchResponse): boolean {
  return groups.length > 0 || (reference?.targets.length ?? 0) > 0;
}

/** Returns the most frequent word one edit from `word`, or null when `word` is itself in use. */
async function findCorrection(library: SqlDatabase, word: string): Promise<string | null> {
  const indexQuery = { parsedQuery: parseQuery(word, false), filters: NO_FILTERS };
  const counts = await countMatches(library, RESULT_TYPES, indexQuery);
  const matchCount = counts.reduce((sum, { totalCount }) => sum + totalCount, 0);
  if (matchCount > MAXIMUM_MISPRINT_COUNT) return null;
  const row = await library.getFirst<{ word: string }>(
    `SELECT word FROM search_spelling_words WHERE word IN (SELECT value FROM json_each(?))
     ORDER BY entry_count DESC LIMIT 1`,
    [JSON.stringify(listEdits(normalizeWord(word)))],
  );
  return row?.word ?? null;
}

/**
 * Returns a respelt `request.query` that has results, when `response` has none. It returns null for
 * the name of a case, where a near spelling is a different case.
 */
export async function suggestSpelling(
  library: SqlDatabase,
  request: SearchRequest,
  response: SearchResponse,
): Promise<string | null> {
  const query = request.query.trim();
  if (hasResults(response) || VERSUS_PATTERN.test(query)) return null;

  const words = [...new Set(query.match(WORD_PATTERN))]
    .filter((word) => CORRECTABLE_WORD_PATTERN.test(word))
    .slice(0, MAXIMUM_CHECKED_WORD_COUNT);
  const corrections = new Map<string, string | null>();
  for (const word of words) corrections.set(word, await findCorrection(library, word));

  const suggestedQuery = query.replace(WORD_PATTERN, (word) => corrections.get(word) ?? word);
  if (suggestedQuery === query) return null;
  const suggestedResponse = await searchLibrary(library, { ...request, query: suggestedQuery });
  return hasResults(suggestedResponse) ? suggestedQuery : null;
}
