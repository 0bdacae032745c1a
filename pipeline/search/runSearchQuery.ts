import { getStanding } from '@/lib/cases/caseRecords';
import { listStandingLabels } from '@/lib/cases/labels';
import { convertBodyToPlainText } from '@/lib/reader/sectionBody';
import { describeGap } from '@/lib/references/describeGap';
import type { ReferenceTarget } from '@/lib/references/referenceAnswer';
import { MAXIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';
import { searchLibrary } from '@/lib/search/searchLibrary';
import { suggestSpelling } from '@/lib/search/suggestSpelling';
import { NO_FILTERS, type SearchResult } from '@/lib/search/types';
import type { SqlDatabase } from '@/services/types';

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

/** Appends the badges that the screen shows on a case or a principle. */
async function formatMatch(library: SqlDatabase, result: SearchResult): Promise<QueryResult> {
  const standing = await getStanding(library, result.document.id, result.section?.id ?? null);
  const labels = standing ? listStandingLabels(standing).map(({ label }) => `[${label}]`) : [];
  return formatResult(result, result.type, [result.snippet.text, ...labels].join(' '));
}

/** Lists what the Search screen shows, in its order. */
export const runSearchQuery: QueryMode = async (library, query, options) => {
  if (query.trim().length > MAXIMUM_QUERY_LENGTH) {
    return {
      results: [],
      notices: [`A search can have at most ${MAXIMUM_QUERY_LENGTH} characters.`],
    };
  }
  const request = { query, filters: NO_FILTERS, ...options };
  const response = await searchLibrary(library, request);
  const { reference, groups } = response;
  const results = [
    ...(reference?.targets.map(formatTarget) ?? []),
    ...(await Promise.all(
      groups.flatMap((group) => group.results.map((result) => formatMatch(library, result))),
    )),
  ];
  const notices = (reference?.gaps ?? [])
    .map(describeGap)
    .map(({ title, message }) => `${title}. ${message}`);
  const suggestedQuery = await suggestSpelling(library, request, response);
  if (suggestedQuery !== null) notices.push(`Did you mean “${suggestedQuery}”?`);
  return notices.length > 0 ? { results, notices } : { results };
};
