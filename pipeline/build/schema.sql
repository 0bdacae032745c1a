-- The tables that every content type shares. A stage creates any further table of its own.

CREATE TABLE content_meta (
  version INTEGER NOT NULL,
  built_at TEXT NOT NULL
);

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  short_title TEXT NOT NULL,
  subtitle TEXT NOT NULL,
  -- The folded title, for ordering and for filtering by title.
  sort_key TEXT NOT NULL,
  year INTEGER,
  jurisdiction TEXT,
  status TEXT,
  section_count INTEGER NOT NULL
);
CREATE INDEX documents_by_type ON documents (type, sort_key);

CREATE TABLE sections (
  -- Valid within one build only. Stored references use `id`.
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  document_id TEXT NOT NULL REFERENCES documents (id),
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  number TEXT,
  label TEXT NOT NULL,
  heading TEXT NOT NULL,
  division TEXT NOT NULL,
  body TEXT NOT NULL
);
CREATE UNIQUE INDEX sections_by_document ON sections (document_id, position);

CREATE TABLE instruments (
  document_id TEXT PRIMARY KEY REFERENCES documents (id),
  kind TEXT NOT NULL,
  chapter TEXT,
  court_type TEXT,
  -- A JSON array of the short names that lawyers type, the usual one first.
  aliases TEXT NOT NULL,
  -- InstrumentDetails as JSON.
  details TEXT NOT NULL
);

-- Instruments built from a fallback copy or from none. It exists only during the build.
CREATE TEMP TABLE absent_preferred_copies (document_id TEXT PRIMARY KEY);
