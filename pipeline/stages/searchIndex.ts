import type { Database } from 'better-sqlite3';

import {
  buildEntryId,
  buildIndexToken,
  buildKeywordKey,
  getIndexTableName,
  isLegislation,
  RESULT_TYPES,
  type ResultType,
  TOKEN_SEPARATOR,
} from '@/lib/search/indexLayout';
import { extractWords, singularizeWord } from '@/lib/search/words';

import type { BuildStage } from '../build/buildContext';
import { listCompleteWords } from '../search/listCompleteWords';
import { listSearchEntries, type SearchEntry } from '../search/listSearchEntries';
import { writeDirectoryKeys } from '../search/writeDirectoryKeys';
import { writeSpellingWords } from '../search/writeSpellingWords';

type NumberedEntry = SearchEntry & { id: number };

/** A token that no query contains. It stops a phrase from matching across two passages. */
const PASSAGE_SEPARATOR = '¦';

const joinTokens = (words: string[]) => words.map(buildIndexToken).join(' ');

const extractPassageWords = (passages: string[]) =>
  passages.flatMap((passage) => [PASSAGE_SEPARATOR].concat(extractWords(passage)));

function hasAllWords(words: string[], text: string): boolean {
  const singularWords = new Set(words.map(singularizeWord));
  return extractWords(text).every((word) => singularWords.has(singularizeWord(word)));
}

/**
 * The tables store no text, and their words are already normalized by `extractWords`. `context` holds the
 * enclosing document's names in a text table, and each `buildKeywordKey` in a keywords table.
 */
function createIndexTable(database: Database, tableName: string) {
  database.exec(
    `CREATE VIRTUAL TABLE ${tableName} USING fts5(words, context, content='',
       tokenize="ascii tokenchars '${TOKEN_SEPARATOR}'")`,
  );
  const insertRow = database.prepare(
    `INSERT INTO ${tableName} (rowid, words, context) VALUES (?, ?, ?)`,
  );
  return {
    addEntry(entryId: number, words: string[], contextWords: string[] = []) {
      if (words.length + contextWords.length === 0) return;
      insertRow.run(entryId, joinTokens(words), joinTokens(contextWords));
    },
    mergeSegments() {
      database.exec(`INSERT INTO ${tableName} (${tableName}) VALUES ('optimize')`);
    },
  };
}

function indexGroup(
  database: Database,
  type: ResultType,
  entries: NumberedEntry[],
  countsByWord: Map<string, number>,
) {
  const tables = {
    title: createIndexTable(database, getIndexTableName(type, 'title')),
    text: createIndexTable(database, getIndexTableName(type, 'text')),
    keywords: isLegislation(type)
      ? createIndexTable(database, getIndexTableName(type, 'keywords'))
      : null,
  };
  for (const { id, title, passages, context, keywords, terms } of entries) {
    const titleWords = extractWords(title);
    const words = titleWords.concat(extractPassageWords(passages));
    const keywordWords = extractPassageWords(keywords);
    // Matches are counted in the text table, so it must also hold every keyword.
    const addedWords = [...new Set(keywordWords)].filter((word) => !words.includes(word));
    tables.title.addEntry(id, titleWords);
    const contextWords = extractWords(context).concat(addedWords);
    // For the same reason, a term counts only where the text table holds its words.
    const heldTerms = terms.filter((term) => hasAllWords(words.concat(contextWords), term));
    const keywordKeys = [...keywords, ...heldTerms].map(extractWords).map(buildKeywordKey);
    tables.text.addEntry(id, words, contextWords);
    tables.keywords?.addEntry(id, keywordWords, keywordKeys);
    for (const word of new Set(words.map(singularizeWord))) {
      countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
    }
  }
  for (const table of Object.values(tables)) table?.mergeSegments();
}

/** Indexes whatever `documents` and `sections` hold. */
export function writeSearchIndex(database: Database): void {
  database.exec(`
    CREATE TABLE search_entries (
      id INTEGER PRIMARY KEY,
      -- Exactly one of these two is set.
      document_id TEXT,
      section_row_id INTEGER,
      -- The document's, so that a filter needs no further join.
      jurisdiction TEXT,
      year INTEGER
    );
    CREATE TABLE search_complete_words (word TEXT PRIMARY KEY) WITHOUT ROWID;
    CREATE INDEX sections_by_number ON sections (number, document_id) WHERE number IS NOT NULL;
  `);
  const entries = listSearchEntries(database)
    .map((entry, index) => ({ ...entry, id: buildEntryId(entry.weightPercent, index) }))
    .sort((first, second) => first.id - second.id);

  const insertEntry = database.prepare('INSERT INTO search_entries VALUES (?, ?, ?, ?, ?)');
  for (const { id, document, sectionRowId } of entries) {
    const documentId = sectionRowId === null ? document.id : null;
    insertEntry.run(id, documentId, sectionRowId, document.jurisdiction, document.year);
  }

  const countsByWord = new Map<string, number>();
  for (const type of RESULT_TYPES) {
    const groupEntries = entries.filter((entry) => entry.type === type);
    indexGroup(database, type, groupEntries, countsByWord);
  }

  const insertWord = database.prepare('INSERT INTO search_complete_words VALUES (?)');
  for (const word of listCompleteWords(countsByWord)) insertWord.run(word);

  writeSpellingWords(database, entries);
  writeDirectoryKeys(database);
}

/** Must run after the guides and after every stage that inserts documents. */
export const searchIndexStage: BuildStage = {
  name: 'search index',
  run: ({ database }) => database.transaction(writeSearchIndex)(database),
};
