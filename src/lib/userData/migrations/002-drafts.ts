/** A draft keeps a copy of its template, so that no content update can change or break it. */
export const createDraftTables = [
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    template TEXT NOT NULL,
    field_values TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE counsel_details (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
];
