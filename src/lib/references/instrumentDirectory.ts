import type { InstrumentKind, LibraryDocument } from '@contracts/library';

import { cacheByContentVersion } from '@/lib/library/cacheByContentVersion';
import { DOCUMENT_COLUMNS } from '@/lib/library/documents';
import type { SqlDatabase } from '@/services/types';

import { parseInstrumentName } from './instrumentName';

/** An instrument with the names that it answers to. */
export type DirectoryEntry = {
  document: LibraryDocument;
  kind: InstrumentKind;
  chapter: string | null;
  isAmending: boolean;
  hasAlias: boolean;
  hasRomanOrders: boolean;
  /** The title, the short title and the aliases, each from `buildNameKey`. */
  nameKeys: string[];
  /** The title without its bracketed parts. */
  baseTitleKey: string;
  initials: string;
  /** The aliases that are no ordinary word, in lower case: "cfrn". */
  abbreviations: string[];
  /** The year of the title, and any other that an alias gives, such as the year of assent. */
  years: (number | null)[];
  titleWordCount: number;
  words: string[];
};

export type InstrumentRow = LibraryDocument &
  Pick<DirectoryEntry, 'kind' | 'chapter'> & { aliases: string; hasRomanOrders: number | null };

const AMENDING_TITLE_PATTERN = /\bamendment\b|\balteration\b/i;

/** Equal for names that differ only in word order. */
export function buildNameKey(words: string[]): string {
  return [...words].sort().join(' ');
}

export function buildDirectoryEntry(row: InstrumentRow): DirectoryEntry {
  const { kind, chapter, aliases: aliasesJson, hasRomanOrders, ...document } = row;
  const aliases = JSON.parse(aliasesJson) as string[];
  const hasShortTitle = !document.shortTitle.startsWith(document.title);
  const parsedNames = [
    document.title,
    ...(hasShortTitle ? [document.shortTitle] : []),
    ...aliases,
  ].map(parseInstrumentName);
  const names = parsedNames.map((name) => name.words);
  const aliasYears = parsedNames.slice(1).map((name) => name.year);
  const titleWords = names[0] ?? [];
  const baseTitle = document.title.replace(/\(.*?\)/g, ' ');
  const baseWords =
    baseTitle === document.title ? titleWords : parseInstrumentName(baseTitle).words;
  // Lawyers add "Civil Procedure" to the name of any court's rules.
  const impliedWords = kind === 'rules' ? ['civil', 'procedure'] : [];

  return {
    document,
    kind,
    chapter,
    isAmending: AMENDING_TITLE_PATTERN.test(document.title),
    hasAlias: aliases.length > 0,
    hasRomanOrders: hasRomanOrders === 1,
    nameKeys: names.map(buildNameKey),
    baseTitleKey: buildNameKey(baseWords),
    initials: (baseTitle.match(/(?<![\w'’])[A-Z]/g) ?? []).join('').toLowerCase(),
    abbreviations: aliases
      .filter((alias) => /^[A-Z]{4,}$/.test(alias))
      .map((alias) => alias.toLowerCase()),
    years: [document.year, ...aliasYears],
    titleWordCount: titleWords.length,
    words: [...new Set([...names.flat(), ...impliedWords])],
  };
}

/** Selects an `InstrumentRow` for every instrument. */
export const INSTRUMENT_ROWS_SQL = `SELECT ${DOCUMENT_COLUMNS}, instruments.kind, instruments.chapter, instruments.aliases,
    instruments.details ->> 'hasRomanOrders' AS hasRomanOrders
  FROM instruments JOIN documents ON documents.id = instruments.document_id`;

type StoredEntryRow = LibraryDocument & { keys: string };

/** The pipeline stores each entry, because parsing every name takes a phone too long. */
const STORED_ENTRIES_SQL = `SELECT ${DOCUMENT_COLUMNS}, keys FROM instruments
  CROSS JOIN documents ON documents.id = instruments.document_id
  CROSS JOIN search_directory_keys USING (document_id)`;

function parseStoredEntry({ keys, ...document }: StoredEntryRow): DirectoryEntry {
  return Object.assign(JSON.parse(keys), { document });
}

export const getInstrumentDirectory = cacheByContentVersion(async (library) =>
  (await library.getAll<StoredEntryRow>(STORED_ENTRIES_SQL)).map(parseStoredEntry),
);

/** Returns null for a document that is not an instrument. */
export async function getDirectoryEntry(library: SqlDatabase, documentId: string) {
  const row = await library.getFirst<StoredEntryRow>(
    `${STORED_ENTRIES_SQL} WHERE instruments.document_id = ?`,
    [documentId],
  );
  return row && parseStoredEntry(row);
}
