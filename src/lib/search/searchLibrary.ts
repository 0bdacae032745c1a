import { resolveTypedCase } from '@/lib/cases/findCases';
import { resolveTypedReference } from '@/lib/references/resolveTypedReference';
import type { SqlDatabase } from '@/services/types';

import { filterReferenceAnswer } from './filters';
import { isLegislation, RESULT_TYPES, type ResultType } from './indexLayout';
import { listResults } from './listResults';
import { createPhraseMatcher } from './matchRanges';
import { orderGroups } from './orderGroups';
import { MAXIMUM_QUERY_LENGTH, MINIMUM_QUERY_LENGTH, parseQuery } from './parseQuery';
import { countMatches } from './rankEntries';
import type { SearchRequest, SearchResponse, SearchResult } from './types';
import { singularizeWord } from './words';

const GROUP_PREVIEW_COUNT = 3;
const UNFINISHED_WORD_PATTERN = /[a-z]{2}$/i;

export function isSearchable(query: string): boolean {
  const { length } = query.trim();
  return length >= MINIMUM_QUERY_LENGTH && length <= MAXIMUM_QUERY_LENGTH;
}

/** Marks the last word as a prefix when the user appears to be still typing it. */
async function markUnfinishedWord(library: SqlDatabase, { query, isExactPhrase }: SearchRequest) {
  const lastWord = parseQuery(query, isExactPhrase).phrases.at(-1)?.at(-1);
  if (isExactPhrase || !lastWord || !UNFINISHED_WORD_PATTERN.test(query)) return query.trim();
  const completeWord = await library.getFirst(
    'SELECT 1 FROM search_complete_words WHERE word = ?',
    [singularizeWord(lastWord)],
  );
  return completeWord ? query.trim() : `${query.trim()}*`;
}

async function prepareIndexQuery(library: SqlDatabase, request: SearchRequest) {
  const highlightQuery = await markUnfinishedWord(library, request);
  const parsedQuery = parseQuery(highlightQuery, request.isExactPhrase);
  const matchPhrases = createPhraseMatcher(parsedQuery);
  return { highlightQuery, parsedQuery, matchPhrases, filters: request.filters };
}

/** Answers `request.query` as a reference if it is one, and returns the best matches of each group. */
export async function searchLibrary(
  library: SqlDatabase,
  request: SearchRequest,
): Promise<SearchResponse> {
  if (!isSearchable(request.query)) return { reference: null, groups: [], highlightQuery: '' };
  const typedCase = await resolveTypedCase(library, request.query);
  const answer =
    typedCase?.answer ?? (await resolveTypedReference(library, request.query, request.homeState));
  const indexQuery = await prepareIndexQuery(library, request);
  const { highlightQuery, parsedQuery, filters } = indexQuery;
  const reference = answer && filterReferenceAnswer(answer, filters);
  if (parsedQuery.phrases.length === 0) return { reference, groups: [], highlightQuery };

  // Under a reference, another provision that shares its words would read as the answer.
  const hidesLegislation = answer !== null;
  const types = RESULT_TYPES.filter(
    (type) =>
      (filters.type === null || filters.type === type) &&
      !(hidesLegislation && isLegislation(type)) &&
      !(typedCase?.hidesCases && (type === 'case' || type === 'principle')),
  );
  const page = { offset: 0, limit: GROUP_PREVIEW_COUNT };
  const counts = await countMatches(library, types, indexQuery);
  const groups = await Promise.all(
    counts.map(async ({ type, totalCount }) => ({
      type,
      totalCount,
      results: await listResults(library, type, indexQuery, page),
    })),
  );
  return { reference, groups: orderGroups(groups, parsedQuery), highlightQuery };
}

/** Returns one page of one group, in the order that `searchLibrary` previews. */
export async function searchGroup(
  library: SqlDatabase,
  request: SearchRequest,
  type: ResultType,
  page: { offset: number; limit: number },
): Promise<SearchResult[]> {
  if (!isSearchable(request.query)) return [];
  const indexQuery = await prepareIndexQuery(library, request);
  return indexQuery.parsedQuery.phrases.length > 0
    ? listResults(library, type, indexQuery, page)
    : [];
}
