import { encodePostings } from '@/lib/assistant/indexFormat';

import { buildPhrases } from '../assistant/buildPhrases';
import { buildPostings } from '../assistant/buildPostings';
import { calculatePriors } from '../assistant/calculatePriors';
import { listCitingTexts } from '../assistant/listCitingTexts';
import { listPassages } from '../assistant/listPassages';
import type { BuildStage } from '../build/buildContext';

/** Must run after the guides and after every stage that inserts documents or questions. */
export const assistantIndexStage: BuildStage = {
  name: 'assistant index',
  run({ database, contentDirectory }) {
    database.exec(`
      CREATE TABLE assistant_terms (
        term TEXT PRIMARY KEY,
        passage_count INTEGER NOT NULL,
        topic_count INTEGER NOT NULL,
        -- In the format that decodePostings reads.
        postings BLOB NOT NULL
      );
      -- "meaning" is a PhraseMeaning as JSON.
      CREATE TABLE assistant_phrases (phrase TEXT PRIMARY KEY, meaning TEXT NOT NULL) WITHOUT ROWID;
      CREATE TABLE assistant_priors (priors BLOB NOT NULL);
    `);

    const meanings = buildPhrases(database, contentDirectory);
    const insertPhrase = database.prepare('INSERT INTO assistant_phrases VALUES (?, ?)');
    for (const [phrase, meaning] of meanings) insertPhrase.run(phrase, JSON.stringify(meaning));

    const passages = listPassages(database);
    const citingTexts = listCitingTexts(database);
    const synonyms = new Set([...meanings.values()].flatMap((meaning) => meaning.synonyms ?? []));
    const insertTerm = database.prepare('INSERT INTO assistant_terms VALUES (?, ?, ?, ?)');
    for (const [term, { postings, topicCount }] of buildPostings(passages, citingTexts, synonyms)) {
      insertTerm.run(term, postings.length / 2, topicCount, encodePostings(postings));
    }
    database
      .prepare('INSERT INTO assistant_priors VALUES (?)')
      .run(calculatePriors(passages, citingTexts));
  },
};
