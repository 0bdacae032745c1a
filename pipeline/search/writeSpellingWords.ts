import type { Database } from 'better-sqlite3';

import { MINIMUM_SPELLING_LENGTH } from '@/lib/search/indexLayout';
import { normalizeWord } from '@/lib/search/words';

import type { SearchEntry } from './listSearchEntries';

/** A rarer word is often a misprint. */
const MINIMUM_ENTRY_COUNT = 3;
/** A name is never printed in lower case, so no party's name is suggested. */
const LOWER_CASE_WORD_PATTERN = new RegExp(
  `(?<![\\p{L}-])[a-z]{${MINIMUM_SPELLING_LENGTH},}(?!\\p{L})`,
  'gu',
);

/** Stores the words that "Did you mean" may suggest, with the number of entries that hold each. */
export function writeSpellingWords(database: Database, entries: SearchEntry[]): void {
  const countsByWord = new Map<string, number>();
  for (const { title, passages, keywords } of entries) {
    const text = [title, ...passages, ...keywords].join(' ');
    for (const word of new Set(text.match(LOWER_CASE_WORD_PATTERN)?.map(normalizeWord))) {
      countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
    }
  }
  database.exec(`CREATE TABLE search_spelling_words (
    word TEXT PRIMARY KEY,
    entry_count INTEGER NOT NULL
  ) WITHOUT ROWID`);
  const insertWord = database.prepare('INSERT INTO search_spelling_words VALUES (?, ?)');
  for (const [word, entryCount] of countsByWord) {
    if (entryCount >= MINIMUM_ENTRY_COUNT) insertWord.run(word, entryCount);
  }
}
