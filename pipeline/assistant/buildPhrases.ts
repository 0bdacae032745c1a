import { type Jurisdiction, STATES } from '@contracts/jurisdictions';
import type { Database } from 'better-sqlite3';

import type { PhraseMeaning, RowRange } from '@/lib/assistant/indexFormat';
import { buildPhraseKey, listTokens } from '@/lib/assistant/terms';

import { listDictionaryEntries } from './listDictionaryEntries';
import { type PhraseEntry, readThesaurus } from './readThesaurus';

type DocumentRow = {
  title: string;
  shortTitle: string;
  /** A JSON array, or null for a case. */
  aliases: string | null;
  jurisdiction: Jurisdiction;
  firstRowId: number | null;
  lastRowId: number | null;
};

/** These are also ordinary words or other places, so they name a State only before "State". */
const AMBIGUOUS_STATES = ['Delta', 'Niger', 'Plateau', 'Rivers'];

const STATE_NAMES: [string, Jurisdiction][] = [
  ['FCT', 'FCT'],
  ['Abuja', 'FCT'],
  ...STATES.map((state): [string, Jurisdiction] => [`${state} State`, state]),
  ...STATES.filter((state) => !AMBIGUOUS_STATES.includes(state)).map(
    (state): [string, Jurisdiction] => [state, state],
  ),
];

const buildKey = (phrase: string) => buildPhraseKey(listTokens(phrase));

const listRowRanges = (rows: DocumentRow[]) =>
  rows.flatMap(({ firstRowId, lastRowId }): RowRange[] =>
    firstRowId === null || lastRowId === null ? [] : [[firstRowId, lastRowId]],
  );

function listNames({ title, shortTitle, aliases }: DocumentRow): string[] {
  if (aliases === null) return [title.replace(/& (\d+ )?(Ors|Anor)\b|\(.*?\)/g, '')];
  return [title, title.replace(/\(.*?\)/g, ''), shortTitle, ...(JSON.parse(aliases) as string[])]
    .map((name) => name.replace(/\b\d{4}\b/g, '').trim())
    .filter((name) => name.length > 2);
}

function listNameEntries(database: Database): PhraseEntry[] {
  const documents = database
    .prepare<[], DocumentRow>(
      `SELECT title, short_title AS shortTitle, aliases, jurisdiction,
         min(row_id) AS firstRowId, max(row_id) AS lastRowId
       FROM documents
       LEFT JOIN instruments ON instruments.document_id = documents.id
       LEFT JOIN sections ON sections.document_id = documents.id
       WHERE type IN ('act', 'rule', 'case') GROUP BY documents.id`,
    )
    .all();
  const groupsByKey = new Map<string, { phrase: string; rows: DocumentRow[] }>();
  for (const document of documents) {
    for (const phrase of listNames(document)) {
      const rows = groupsByKey.get(buildKey(phrase))?.rows ?? [];
      groupsByKey.set(buildKey(phrase), { phrase, rows: [...new Set([...rows, document])] });
    }
  }
  return [
    ...[...groupsByKey.values()].map(({ phrase, rows }) => {
      const instrumentRanges = listRowRanges(rows);
      const notice = `We don’t hold the text of the ${rows[0]?.title}.`;
      return { phrase, meaning: instrumentRanges.length > 0 ? { instrumentRanges } : { notice } };
    }),
    ...STATE_NAMES.map(([phrase, state]) => {
      const rows = documents.filter(({ jurisdiction }) => jurisdiction === state);
      return { phrase, meaning: { state, stateRanges: listRowRanges(rows) } };
    }),
  ];
}

/**
 * Returns the meaning of every headword, thesaurus phrase, document name and State name, by phrase
 * key. A later entry's `field` replaces an earlier one's.
 */
export function buildPhrases(database: Database, contentDirectory: string) {
  const meanings = new Map<string, PhraseMeaning>();
  for (const { phrase, meaning } of [
    ...listDictionaryEntries(database),
    ...readThesaurus(contentDirectory),
    ...listNameEntries(database),
  ]) {
    const key = buildKey(phrase);
    const previousMeaning = meanings.get(key);
    const synonyms = new Set([...(previousMeaning?.synonyms ?? []), ...(meaning.synonyms ?? [])]);
    synonyms.delete(key);
    meanings.set(key, {
      ...previousMeaning,
      ...meaning,
      synonyms: synonyms.size > 0 ? [...synonyms] : undefined,
    });
  }
  return meanings;
}
