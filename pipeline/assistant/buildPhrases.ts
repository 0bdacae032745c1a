import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Jurisdiction, STATES } from '@contracts/jurisdictions';
import type { Database } from 'better-sqlite3';
import { z } from 'zod';

import type { PhraseMeaning, RowRange } from '@/lib/assistant/indexFormat';
import { buildPhraseKey, extractTerms, listTokens } from '@/lib/assistant/terms';

import { readContentFile } from '../build/contentFiles';

const phraseListSchema = z
  .string()
  .transform((list) => list.split(',').map((phrase) => phrase.trim()));
const synonymListSchema = phraseListSchema.refine(
  (phrases) => phrases.every((phrase) => [1, 2].includes(extractTerms(phrase).length)),
  'expected one or two content words in each comma-separated term',
);

const vocabularySchema = z.strictObject({
  /** Each term of a list stands for every other. */
  equivalents: z.array(synonymListSchema),
  /** The phrases of a key stand for the terms of its value. */
  everydayPhrases: z.record(z.string(), synonymListSchema),
  foreignJurisdictions: z.array(phraseListSchema),
});

type InstrumentRow = {
  title: string;
  shortTitle: string;
  aliases: string;
  jurisdiction: Jurisdiction;
  firstRowId: number | null;
  lastRowId: number | null;
};

const STATE_NAMES: [string, Jurisdiction][] = [
  ['FCT', 'FCT'],
  ['Abuja', 'FCT'],
  // "Delta", "Niger", "Plateau" and "Rivers" are also ordinary words or other places.
  ...STATES.flatMap((state): [string, Jurisdiction][] => [
    [`${state} State`, state],
    [/^(Delta|Niger|Plateau|Rivers)$/.test(state) ? `${state} State` : state, state],
  ]),
];

const listRanges = (rows: InstrumentRow[]) =>
  rows.flatMap(({ firstRowId, lastRowId }): RowRange[] =>
    firstRowId === null || lastRowId === null ? [] : [[firstRowId, lastRowId]],
  );

function listInstrumentNames({ title, shortTitle, aliases }: InstrumentRow): string[] {
  const names = [
    title,
    title.replace(/\(.*?\)/g, ''),
    shortTitle,
    ...(JSON.parse(aliases) as string[]),
  ];
  return names
    .map((name) => name.replace(/\b\d{4}\b/g, '').trim())
    .filter((name) => name.length > 2);
}

const getKey = (phrase: string) => buildPhraseKey(listTokens(phrase));

/** Returns the meaning of every thesaurus phrase, instrument name and place name, by phrase key. */
export function buildPhrases(database: Database, contentDirectory: string) {
  const meanings = new Map<string, PhraseMeaning>();
  const addMeaning = (key: string, meaning: PhraseMeaning) =>
    meanings.set(key, { ...meanings.get(key), ...meaning });

  const filePath = path.join(contentDirectory, 'thesaurus.json');
  if (existsSync(filePath)) {
    const { equivalents, everydayPhrases, foreignJurisdictions } = readContentFile(
      filePath,
      vocabularySchema,
    );
    const entries = [
      ...equivalents.map((terms) => ({ phrases: terms, terms })),
      ...Object.entries(everydayPhrases).map(([list, terms]) => ({
        phrases: list.split(','),
        terms,
      })),
    ];
    for (const { phrases, terms } of entries) {
      for (const key of phrases.map(getKey)) {
        const synonyms = terms.map((term) => extractTerms(term).join(' '));
        const merged = new Set([...(meanings.get(key)?.synonyms ?? []), ...synonyms]);
        merged.delete(key);
        addMeaning(key, { synonyms: [...merged] });
      }
    }
    for (const name of foreignJurisdictions.flat()) {
      addMeaning(getKey(name), { isForeign: true, synonyms: extractTerms('foreign abroad') });
    }
  }

  const instruments = database
    .prepare<[], InstrumentRow>(
      `SELECT title, short_title AS shortTitle, aliases, jurisdiction,
         min(row_id) AS firstRowId, max(row_id) AS lastRowId
       FROM instruments JOIN documents ON documents.id = instruments.document_id
       LEFT JOIN sections ON sections.document_id = documents.id GROUP BY documents.id`,
    )
    .all();
  const instrumentsByKey = new Map<string, InstrumentRow[]>();
  for (const instrument of instruments) {
    for (const key of new Set(listInstrumentNames(instrument).map(getKey))) {
      instrumentsByKey.set(key, [...(instrumentsByKey.get(key) ?? []), instrument]);
    }
  }
  for (const [key, rows] of instrumentsByKey) {
    const instrumentRanges = listRanges(rows);
    addMeaning(
      key,
      instrumentRanges.length > 0 ? { instrumentRanges } : { absentTitle: rows[0]?.title },
    );
  }
  for (const [name, state] of STATE_NAMES) {
    const stateRanges = listRanges(
      instruments.filter(({ jurisdiction }) => jurisdiction === state),
    );
    addMeaning(getKey(name), { state, stateRanges });
  }
  return meanings;
}
