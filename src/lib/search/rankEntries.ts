import type { SqlDatabase, SqlValue } from '@/services/types';

import { ENTRY_WEIGHT_SQL, getIndexTableName, isLegislation, type ResultType } from './indexLayout';
import { buildKeywordExpression, buildMatchExpression, type ParsedQuery } from './parseQuery';
import type { SearchFilters } from './types';

/** A title match scores twice as high as the same match in the text. */
const TITLE_WEIGHT = 2;
/** Of a match in the name of the enclosing document. */
const CONTEXT_WEIGHT = 0.3;
/** Of the query within one of an entry's keywords: "fair hearing" in "secretary's fair hearing". */
const KEYWORD_WEIGHT = 1;
/** Added when the query is a whole keyword, in BM25 units. It is about that of a heading match. */
const WHOLE_KEYWORD_SCORE = 15;
/** Added when the words occur side by side, in BM25 units. */
const ADJACENCY_SCORE = 3;
/**
 * How many matches of each kind are scored, most authoritative first. The rest follow unscored,
 * which bounds the cost of a word such as "shall".
 */
const SCORED_MATCH_LIMIT = 250;
/** Lower, because the text has the most matches and adds the least to a leading result's score. */
const SCORED_TEXT_MATCH_LIMIT = 100;

type SqlFragment = { sql: string; parameters: SqlValue[] };

export type IndexQuery = { parsedQuery: ParsedQuery; filters: SearchFilters };

/** Returns `FROM … WHERE …` for the rows of `table` that match `expression` and `filters`. */
function buildMatchClause(table: string, expression: string, filters: SearchFilters): SqlFragment {
  const conditions = (
    [
      ['search_entries.jurisdiction = ?', filters.jurisdiction],
      ['search_entries.year >= ?', filters.fromYear],
      ['search_entries.year <= ?', filters.toYear],
    ] as const
  ).filter(([, value]) => value !== null);
  if (conditions.length === 0) {
    return { sql: `FROM ${table} WHERE ${table} MATCH ?`, parameters: [expression] };
  }
  return {
    sql: `FROM ${table}
      CROSS JOIN search_entries ON search_entries.id = ${table}.rowid
      WHERE ${table} MATCH ? AND ${conditions.map(([condition]) => condition).join(' AND ')}`,
    parameters: [expression, ...conditions.map(([, value]) => value)],
  };
}

function joinWithUnion(fragments: SqlFragment[]): SqlFragment {
  return {
    sql: fragments.map((fragment) => fragment.sql).join(' UNION ALL '),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

/** Returns the number of matches for each of `types` that has any, in the same order. */
export async function countMatches(
  library: SqlDatabase,
  types: readonly ResultType[],
  { parsedQuery, filters }: IndexQuery,
): Promise<{ type: ResultType; totalCount: number }[]> {
  if (types.length === 0) return [];
  const expression = buildMatchExpression(parsedQuery);
  const { sql, parameters } = joinWithUnion(
    types.map((type) => {
      const table = getIndexTableName(type, 'text');
      const clause = buildMatchClause(table, expression, filters);
      return { ...clause, sql: `SELECT '${type}' AS type, count(*) AS totalCount ${clause.sql}` };
    }),
  );
  const counts = await library.getAll<{ type: ResultType; totalCount: number }>(sql, parameters);
  return counts.filter(({ totalCount }) => totalCount > 0);
}

/** Returns a query for one page of `(entry_id, score, is_title_match)`, best first. */
export function buildRankingQuery(
  type: ResultType,
  { parsedQuery, filters }: IndexQuery,
  page: { offset: number; limit: number },
): SqlFragment {
  const titleTable = getIndexTableName(type, 'title');
  const textTable = getIndexTableName(type, 'text');
  const allWords = buildMatchExpression(parsedQuery);
  const adjacentWords = buildMatchExpression({
    ...parsedQuery,
    phrases: [parsedQuery.phrases.flat()],
  });

  function selectScores(
    table: string,
    expression: string,
    scoreSql: string,
    limit = SCORED_MATCH_LIMIT,
  ) {
    const clause = buildMatchClause(table, expression, filters);
    const sql = `SELECT * FROM (
      SELECT ${table}.rowid AS entry_id, ${scoreSql} AS score,
        ${Number(table !== textTable)} AS is_title_match
      ${clause.sql} LIMIT ${limit})`;
    return { ...clause, sql };
  }

  const scores = [
    selectScores(titleTable, allWords, `-${TITLE_WEIGHT} * bm25(${titleTable})`),
    selectScores(
      textTable,
      allWords,
      `-bm25(${textTable}, 1, ${CONTEXT_WEIGHT})`,
      SCORED_TEXT_MATCH_LIMIT,
    ),
  ];
  if (parsedQuery.phrases.length > 1) {
    scores.push(selectScores(textTable, `words : (${adjacentWords})`, `${ADJACENCY_SCORE}`));
  }
  if (isLegislation(type) && !parsedQuery.isExact) {
    const keywordTable = getIndexTableName(type, 'keywords');
    scores.push(
      selectScores(
        keywordTable,
        `words : (${adjacentWords})`,
        `-${KEYWORD_WEIGHT} * bm25(${keywordTable})`,
      ),
      selectScores(keywordTable, buildKeywordExpression(parsedQuery), `${WHOLE_KEYWORD_SCORE}`),
    );
  }
  if (page.offset + page.limit > SCORED_TEXT_MATCH_LIMIT) {
    scores.push(selectScores(textTable, allWords, '0', -1));
  }

  const { sql, parameters } = joinWithUnion(scores);
  // The limit is a literal, because SQLite compiles the statement again when it is a parameter.
  return {
    sql: `SELECT entry_id, sum(score) * ${ENTRY_WEIGHT_SQL} AS score,
        max(is_title_match) AS is_title_match
      FROM (${sql}) GROUP BY entry_id ORDER BY 2 DESC, entry_id LIMIT ${page.limit} OFFSET ${page.offset}`,
    parameters,
  };
}
