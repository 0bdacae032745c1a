import type { LegalStatus } from '@contracts/library';

import type { SqlDatabase } from '@/services/types';

import { buildSnippet } from './buildSnippet';
import type { ResultType } from './indexLayout';
import { createPhraseMatcher, type PhraseMatcher } from './matchRanges';
import { buildRankingQuery, type IndexQuery } from './rankEntries';
import type { SearchResult } from './types';

type ResultRow = {
  entryId: number;
  documentId: string;
  title: string;
  shortTitle: string;
  subtitle: string;
  year: number | null;
  status: LegalStatus | null;
} & (
  | { sectionId: string; number: string | null; label: string; heading: string; body: string }
  | { sectionId: null }
);

/** A case or a term is indexed whole, so all of its sections are read and the best one is shown. */
function getSectionJoin(type: ResultType): string {
  return type === 'case' || type === 'term'
    ? `sections.document_id = documents.id AND sections.kind <> 'principle'`
    : 'sections.row_id = search_entries.section_row_id';
}

function buildResult(type: ResultType, row: ResultRow, matchPhrases: PhraseMatcher) {
  const { entryId, documentId, title, shortTitle, subtitle, year, status } = row;
  const { snippet, score } = buildSnippet(
    row.sectionId === null ? subtitle : row.body,
    matchPhrases,
  );
  const result: SearchResult = {
    entryId,
    type,
    document: { id: documentId, title, shortTitle, subtitle, year, status },
    section:
      row.sectionId === null
        ? null
        : { id: row.sectionId, number: row.number, label: row.label, heading: row.heading },
    snippet,
  };
  return { result, score };
}

/** Returns one page of one group, best first. */
export async function listResults(
  library: SqlDatabase,
  type: ResultType,
  indexQuery: IndexQuery,
  page: { offset: number; limit: number },
): Promise<SearchResult[]> {
  const ranking = buildRankingQuery(type, indexQuery, page);
  const rows = await library.getAll<ResultRow>(
    `SELECT ranking.entry_id AS entryId, documents.id AS documentId, documents.title,
       documents.short_title AS shortTitle, documents.subtitle, documents.year, documents.status,
       sections.id AS sectionId, sections.number, sections.label, sections.heading, sections.body
     FROM (${ranking.sql}) AS ranking
     CROSS JOIN search_entries ON search_entries.id = ranking.entry_id
     CROSS JOIN documents ON documents.id = search_entries.document_id
     LEFT JOIN sections ON ${getSectionJoin(type)}
     ORDER BY ranking.score DESC, ranking.entry_id, sections.position`,
    ranking.parameters,
  );

  const matchPhrases = createPhraseMatcher(indexQuery.parsedQuery);
  const bestByEntryId = new Map<number, ReturnType<typeof buildResult>>();
  for (const row of rows) {
    const candidate = buildResult(type, row, matchPhrases);
    const best = bestByEntryId.get(row.entryId);
    if (!best || candidate.score > best.score) bestByEntryId.set(row.entryId, candidate);
  }
  return [...bestByEntryId.values()].map(({ result }) => result);
}
