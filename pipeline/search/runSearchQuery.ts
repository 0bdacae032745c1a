import { convertBodyToPlainText } from '@/lib/reader/sectionBody';
import { describeGap } from '@/lib/references/describeGap';
import type { ReferenceTarget } from '@/lib/references/resolveTypedReference';
import { MAXIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';
import { searchLibrary } from '@/lib/search/searchLibrary';
import { NO_FILTERS, type SearchResult } from '@/lib/search/types';

import type { QueryMode, QueryResult } from './queryOutput';

function formatResult(
  { document, section }: Pick<SearchResult, 'document' | 'section'>,
  type: QueryResult['type'],
  text: string,
): QueryResult {
  return {
    type,
    documentTitle: document.title,
    year: document.year,
    status: document.status,
    sectionNumber: section?.number ?? null,
    heading: section?.heading ?? '',
    text,
  };
}

function formatTarget(target: ReferenceTarget): QueryResult {
  const { document, section } = target;
  return formatResult(
    target,
    document.type,
    section ? convertBodyToPlainText(section.body) : document.subtitle,
  );
}

/** Lists what the Search screen shows, in its order. */
export const runSearchQuery: QueryMode = async (library, query, options) => {
  if (query.trim().length > MAXIMUM_QUERY_LENGTH) {
    return {
      results: [],
      notices: [`A search can have at most ${MAXIMUM_QUERY_LENGTH} characters.`],
    };
  }
  const { reference, groups } = await searchLibrary(library, {
    query,
    filters: NO_FILTERS,
    ...options,
  });
  const results = [
    ...(reference?.targets.map(formatTarget) ?? []),
    ...groups.flatMap((group) =>
      group.results.map((result) => formatResult(result, result.type, result.snippet.text)),
    ),
  ];
  const notices = reference?.gaps
    .map(describeGap)
    .map(({ title, message }) => `${title}. ${message}`);
  return notices?.length ? { results, notices } : { results };
};
