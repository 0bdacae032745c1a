import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { PhraseMeaning } from '@/lib/assistant/indexFormat';
import { extractTerms } from '@/lib/assistant/terms';

import { readContentFile } from '../build/contentFiles';

export type PhraseEntry = { phrase: string; meaning: PhraseMeaning };

const phraseListSchema = z
  .string()
  .transform((list) => list.split(',').map((phrase) => phrase.trim()));
const synonymListSchema = phraseListSchema.refine(
  (phrases) => phrases.every((phrase) => [1, 2].includes(extractTerms(phrase).length)),
  'expected one or two content words in each comma-separated term',
);

const thesaurusSchema = z.strictObject({
  /** Each term of a list stands for every other. */
  equivalents: z.array(synonymListSchema),
  /** The phrases of a key stand for the terms of its value. */
  everydayPhrases: z.record(z.string(), synonymListSchema),
  foreignJurisdictions: z.array(phraseListSchema),
  legalCues: z.array(phraseListSchema),
  otherFields: z.array(phraseListSchema),
  /** The phrases of a key name a subject whose governing law is absent, and its value says so. */
  absentSubjects: z.record(z.string(), z.string()),
});

const listEntries = (phrases: string[], meaning: PhraseMeaning): PhraseEntry[] =>
  phrases.map((phrase) => ({ phrase, meaning }));

const buildSynonymMeaning = (terms: string[]) => ({
  synonyms: terms.map((term) => extractTerms(term).join(' ')),
});

/** Reads content/thesaurus.json. An absent file has no entries. */
export function readThesaurus(contentDirectory: string): PhraseEntry[] {
  const filePath = path.join(contentDirectory, 'thesaurus.json');
  if (!existsSync(filePath)) return [];
  const thesaurus = readContentFile(filePath, thesaurusSchema);
  return [
    ...thesaurus.equivalents.flatMap((terms) => listEntries(terms, buildSynonymMeaning(terms))),
    ...Object.entries(thesaurus.everydayPhrases).flatMap(([list, terms]) =>
      listEntries(list.split(','), buildSynonymMeaning(terms)),
    ),
    ...listEntries(thesaurus.foreignJurisdictions.flat(), {
      isForeign: true,
      ...buildSynonymMeaning(['foreign', 'abroad']),
    }),
    ...listEntries(thesaurus.otherFields.flat(), { field: 'other' }),
    ...listEntries(thesaurus.legalCues.flat(), { field: 'law' }),
    ...Object.entries(thesaurus.absentSubjects).flatMap(([list, notice]) =>
      listEntries(list.split(','), { notice }),
    ),
  ];
}
