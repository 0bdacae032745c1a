import { searchLibrary } from '@/lib/search/searchLibrary';
import { NO_FILTERS } from '@/lib/search/types';
import type { SqlDatabase } from '@/services/types';

import { analyzeQuestion } from './analyzeQuestion';

const SUGGESTION_COUNT = 4;
const GENERAL_TERMS = ['fundamental rights', 'fair hearing', 'bail', 'tenancy'];

/** Returns the question's most specific words, then general topics, that Search has results for. */
export async function suggestSearchTerms(library: SqlDatabase, text: string): Promise<string[]> {
  const { concepts } = await analyzeQuestion(library, text);
  const words = concepts
    .filter(({ word, alternatives }) => /^[a-z]{4,}$/.test(word) && alternatives.length > 0)
    .sort((first, second) => second.weight - first.weight)
    .filter(({ weight }, _, [heaviest]) => weight >= (heaviest?.weight ?? 0) / 2)
    .slice(0, SUGGESTION_COUNT)
    .map(({ word }) => word);

  const suggestions: string[] = [];
  for (const query of new Set([...words, ...GENERAL_TERMS])) {
    if (suggestions.length === SUGGESTION_COUNT) break;
    const request = { query, filters: NO_FILTERS, isExactPhrase: false, homeState: null };
    if ((await searchLibrary(library, request)).groups.length > 0) suggestions.push(query);
  }
  return suggestions;
}
