/** An attempt keeps its own copy of each question, so a content update cannot change its result. */
export const createStudyTables = [
  `CREATE TABLE quiz_attempts (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('practice', 'exam', 'mock', 'review', 'retry')),
    title TEXT NOT NULL,
    current_index INTEGER NOT NULL DEFAULT 0 CHECK (current_index >= 0),
    started_at INTEGER NOT NULL,
    deadline_at INTEGER CHECK ((deadline_at IS NOT NULL) = (mode IN ('exam', 'mock'))),
    finished_at INTEGER,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE quiz_items (
    attempt_id TEXT NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 0),
    question_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    selected_index INTEGER CHECK (selected_index BETWEEN 0 AND 3),
    is_correct INTEGER NOT NULL DEFAULT 0 CHECK (is_correct IN (0, 1)),
    is_flagged INTEGER NOT NULL DEFAULT 0 CHECK (is_flagged IN (0, 1)),
    updated_at INTEGER NOT NULL,
    question TEXT NOT NULL CHECK (json_valid(question)),
    PRIMARY KEY (attempt_id, position)
  ) STRICT`,
  `CREATE TABLE review_cards (
    question_id TEXT PRIMARY KEY NOT NULL,
    card TEXT NOT NULL CHECK (json_valid(card)),
    due_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
];
