import { WRITTEN_DEFINITION_SLUG } from '@contracts/terms';
import type { Database } from 'better-sqlite3';

import { extractTerms } from '@/lib/assistant/terms';

import type { PhraseEntry } from './readThesaurus';

/**
 * Marks the dictionary's written headwords as legal wording. A headword of one content word, such
 * as "charge", usually has an everyday sense too. Statutory headwords are mostly everyday words.
 */
export function listDictionaryEntries(database: Database): PhraseEntry[] {
  const headwords = database
    .prepare<[string], string>(
      `SELECT title FROM documents JOIN sections ON sections.id = documents.id || '/' || ?
       WHERE type = 'term'`,
    )
    .pluck()
    .all(WRITTEN_DEFINITION_SLUG);
  return headwords.map((phrase) => ({
    phrase,
    meaning: { field: extractTerms(phrase).length > 1 ? 'law' : 'ambiguous' },
  }));
}
