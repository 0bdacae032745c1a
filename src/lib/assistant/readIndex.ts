import { cacheByContentVersion } from '@/lib/library/cacheByContentVersion';
import type { SqlDatabase } from '@/services/types';

import type { PhraseMeaning } from './indexFormat';

export type IndexedTerm = {
  term: string;
  passageCount: number;
  /** How many passages have the term in their heading or guide. */
  topicCount: number;
  postings: Uint8Array;
};

export async function readTerms(library: SqlDatabase, terms: string[]) {
  const rows = await library.getAll<IndexedTerm>(
    `SELECT term, passage_count AS passageCount, topic_count AS topicCount, postings
     FROM assistant_terms WHERE term IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(terms)],
  );
  return new Map(rows.map((row) => [row.term, row]));
}

export async function readPhraseMeanings(library: SqlDatabase, phraseKeys: string[]) {
  const rows = await library.getAll<{ phrase: string; meaning: string }>(
    'SELECT phrase, meaning FROM assistant_phrases WHERE phrase IN (SELECT value FROM json_each(?))',
    [JSON.stringify(phraseKeys)],
  );
  return new Map(rows.map((row) => [row.phrase, JSON.parse(row.meaning) as PhraseMeaning]));
}

export const getPriors = cacheByContentVersion(async (library) => {
  const row = await library.getFirst<{ priors: Uint8Array }>('SELECT priors FROM assistant_priors');
  return row?.priors ?? new Uint8Array();
});
