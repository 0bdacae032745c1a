CREATE TABLE case_topics (
  -- `<subject id>/<topic id>`.
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  subject_title TEXT NOT NULL,
  position INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE cases (
  document_id TEXT PRIMARY KEY REFERENCES documents (id),
  court TEXT NOT NULL,
  decision_date TEXT,
  appeal_number TEXT,
  -- JSON arrays of report citations and of subject ids.
  citations TEXT NOT NULL,
  subject_ids TEXT NOT NULL,
  -- A LaterTreatment. Null means that none is recorded, not that the case is good law.
  later_treatment TEXT,
  later_case_id TEXT,
  later_note TEXT,
  judgment_availability TEXT NOT NULL,
  -- CaseDetails as JSON.
  details TEXT NOT NULL
);

CREATE TABLE principles (
  section_id TEXT PRIMARY KEY REFERENCES sections (id),
  case_id TEXT NOT NULL REFERENCES cases (document_id),
  topic_id TEXT NOT NULL REFERENCES case_topics (id),
  first_line INTEGER NOT NULL,
  last_line INTEGER NOT NULL,
  former_law TEXT,
  is_obiter INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX principles_by_topic ON principles (topic_id);

CREATE TABLE judgments (
  case_id TEXT PRIMARY KEY REFERENCES cases (document_id),
  -- JudgmentParagraph[] as ASCII JSON, compressed with raw DEFLATE.
  compressed_text BLOB NOT NULL
);

-- In both citation tables, `line_number` is the citing line of the judgment file and `excerpt` holds
-- the words around the citation. `excerpt` is null when the judgment is withheld.
CREATE TABLE case_citations (
  case_id TEXT NOT NULL REFERENCES cases (document_id),
  cited_case_id TEXT NOT NULL REFERENCES cases (document_id),
  line_number INTEGER NOT NULL,
  excerpt TEXT,
  PRIMARY KEY (case_id, cited_case_id)
);
CREATE INDEX case_citations_by_cited_case ON case_citations (cited_case_id);

CREATE TABLE section_citations (
  section_id TEXT NOT NULL REFERENCES sections (id),
  case_id TEXT NOT NULL REFERENCES cases (document_id),
  line_number INTEGER NOT NULL,
  excerpt TEXT,
  PRIMARY KEY (section_id, case_id)
);

-- Principles that failed a check against their judgment. It exists only during the build.
CREATE TEMP TABLE flagged_principles (section_id TEXT PRIMARY KEY);
