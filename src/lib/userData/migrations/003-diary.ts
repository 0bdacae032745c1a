export const createDiaryTables: string[] = [
  `CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY,
    -- An adjournment creates an entry with the same matter_id and the next sequence_number.
    matter_id TEXT NOT NULL,
    sequence_number INTEGER NOT NULL CHECK (sequence_number >= 0),
    case_title TEXT NOT NULL CHECK (case_title <> ''),
    suit_number TEXT NOT NULL,
    court TEXT NOT NULL CHECK (court <> ''),
    -- From 1900 to 2199.
    starts_at INTEGER NOT NULL CHECK (starts_at BETWEEN -2208992400000 AND 7258114800000),
    purpose TEXT,
    reminder_offset_minutes INTEGER CHECK (reminder_offset_minutes IN (60, 1440, 4320)),
    notes TEXT NOT NULL,
    outcome TEXT,
    disposition TEXT CHECK (disposition IN ('adjourned', 'sineDie', 'ended')),
    requested_by TEXT,
    outcome_notes TEXT NOT NULL DEFAULT '',
    updated_at INTEGER NOT NULL,
    CHECK ((outcome IS NULL) = (disposition IS NULL))
  ) STRICT`,
  'CREATE INDEX diary_entries_by_start ON diary_entries (starts_at)',
  'CREATE INDEX diary_entries_by_matter ON diary_entries (matter_id, sequence_number)',
  // A row outlives its entry until the event has been removed, so entry_id is not a foreign key.
  `CREATE TABLE device_calendar_events (
    entry_id TEXT PRIMARY KEY,
    entry_updated_at INTEGER NOT NULL,
    starts_at INTEGER NOT NULL,
    alarm_offset_minutes INTEGER NOT NULL,
    -- Null until the calendar has confirmed the event.
    event_id TEXT,
    is_missing INTEGER NOT NULL DEFAULT 0 CHECK (is_missing IN (0, 1))
  ) STRICT`,
];
