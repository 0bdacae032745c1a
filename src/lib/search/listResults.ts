import type { LegalStatus } from '@contracts/library';

import type { SqlDatabase } from '@/services/types';

import {
  buildSnippet,
  findBestWindow,
  getHighestWindowScore,
  type SnippetWindow,
} from './buildSnippet';
import { isLegislation, type ResultType } from './indexLayout';
import type { PhraseMatcher } from './matchRanges';
import { buildRankingQuery, type IndexQuery } from './rankEntries';
import type { HighlightedText, SearchResult } from './types';

type ResultRow = {
  entryId: number;
  isTitleMatch: number;
  documentId: string;
  title: string;
  shortTitle: string;
  subtitle: string;
  year: number | null;
  status: LegalStatus | null;
  /** Of the provision's guide, one a line. */
  keywords: string | null;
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

function getKeywordsColumn(type: ResultType): string {
  return isLegislation(type)
    ? '(SELECT keywords FROM guides WHERE section_id = sections.id)'
    : 'NULL';
}

/** Returns the shortest keyword with the most query phrases, if it has one that `shownText` lacks. */
function findMatchedKeyword(
  keywords: string,
  shownText: string,
  matchPhrases: PhraseMatcher,
): HighlightedText | null {
  const shownIndexes = new Set(matchPhrases(shownText).map(({ phraseIndex }) => phraseIndex));
  const [keyword = null] = keywords
    .split('\n')
    .map((text) => ({ text, ranges: matchPhrases(text) }))
    .filter(({ ranges }) => ranges.some(({ phraseIndex }) => !shownIndexes.has(phraseIndex)))
    .sort(
      (first, second) =>
        second.ranges.length - first.ranges.length || first.text.length - second.text.length,
    );
  return keyword;
}

function buildResult(
  type: ResultType,
  row: ResultRow,
  snippet: HighlightedText,
  matchPhrases: PhraseMatcher,
): SearchResult {
  const { entryId, documentId, title, shortTitle, subtitle, year, status } = row;
  return {
    entryId,
    type,
    document: { id: documentId, title, shortTitle, subtitle, year, status },
    section:
      row.sectionId === null
        ? null
        : { id: row.sectionId, number: row.number, label: row.label, heading: row.heading },
    snippet,
    keyword:
      row.sectionId === null || row.keywords === null
        ? null
        : findMatchedKeyword(
            row.keywords,
            `${shortTitle} ${row.heading} ${snippet.text}`,
            matchPhrases,
          ),
    isTitleMatch: row.isTitleMatch === 1,
  };
}

/** Returns one page of one group, best first. */
export async function listResults(
  library: SqlDatabase,
  type: ResultType,
  indexQuery: IndexQuery & { matchPhrases: PhraseMatcher },
  page: { offset: number; limit: number },
): Promise<SearchResult[]> {
  const ranking = buildRankingQuery(type, indexQuery, page);
  const rows = await library.getAll<ResultRow>(
    `SELECT ranking.entry_id AS entryId, ranking.is_title_match AS isTitleMatch,
       documents.id AS documentId, documents.title,
       documents.short_title AS shortTitle, documents.subtitle, documents.year, documents.status,
       sections.id AS sectionId, sections.number, sections.label, sections.heading, sections.body,
       ${getKeywordsColumn(type)} AS keywords
     FROM (${ranking.sql}) AS ranking
     CROSS JOIN search_entries ON search_entries.id = ranking.entry_id
     CROSS JOIN documents ON documents.id = coalesce(search_entries.document_id,
       (SELECT document_id FROM sections WHERE row_id = section_row_id))
     LEFT JOIN sections ON ${getSectionJoin(type)}
     ORDER BY ranking.score DESC, ranking.entry_id, sections.position`,
    ranking.parameters,
  );

  const { matchPhrases } = indexQuery;
  const phraseCount = indexQuery.parsedQuery.phrases.length;
  const highestScore = getHighestWindowScore(phraseCount);
  const bestByEntryId = new Map<number, { row: ResultRow; text: string; window: SnippetWindow }>();
  for (const row of rows) {
    const best = bestByEntryId.get(row.entryId);
    if (best?.window.score === highestScore) continue;
    const text = row.sectionId === null ? row.subtitle : row.body;
    // With one phrase, every window is as good as the first.
    const window = findBestWindow(matchPhrases(text, phraseCount === 1 ? 1 : Infinity));
    if (!best || window.score > best.window.score)
      bestByEntryId.set(row.entryId, { row, text, window });
  }
  return [...bestByEntryId.values()].map(({ row, text, window }) =>
    buildResult(type, row, buildSnippet(text, window, matchPhrases), matchPhrases),
  );
}
