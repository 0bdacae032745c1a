/** Every saved record keeps its item's title, so that it can be named after the item is removed. */
export const createSettingsAndSavedTables = [
  'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT',
  `CREATE TABLE favourites (
    id TEXT PRIMARY KEY NOT NULL,
    document_type TEXT NOT NULL,
    document_id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY NOT NULL,
    document_type TEXT NOT NULL,
    document_id TEXT NOT NULL,
    title TEXT NOT NULL,
    section_id TEXT NOT NULL,
    section_label TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    UNIQUE (document_id, section_id)
  ) STRICT`,
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    document_type TEXT NOT NULL,
    document_id TEXT NOT NULL,
    title TEXT NOT NULL,
    section_id TEXT,
    section_label TEXT,
    body TEXT NOT NULL CHECK (length(body) <= 5000),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX notes_by_document ON notes (document_id)',
  `CREATE TABLE history (
    id TEXT PRIMARY KEY NOT NULL,
    document_type TEXT NOT NULL,
    document_id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    section_id TEXT,
    section_label TEXT,
    row_index INTEGER NOT NULL DEFAULT 0 CHECK (row_index >= 0),
    opened_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX history_by_time ON history (opened_at)',
  'CREATE TABLE recent_searches (query TEXT PRIMARY KEY NOT NULL COLLATE NOCASE, searched_at INTEGER NOT NULL) STRICT',
];
