import { millisecondsInHour } from 'date-fns/constants';

import { parseReadableRows } from '@/lib/userData/storedRows';
import type { SqlDatabase, SqlValue } from '@/services/types';

import type { TimeRange } from './dates';
import { type DiaryEntry, entrySchema } from './entry';

/** Two entries without an outcome clash when their starts are less than this far apart. */
export const CLASH_WINDOW_MS = 2 * millisecondsInHour;

const SELECT_ENTRIES = `
  SELECT entry.id, matter_id AS matterId, case_title AS caseTitle, suit_number AS suitNumber, court,
    entry.starts_at AS startEpochMs, purpose, reminder_offset_minutes AS reminderOffsetMinutes,
    notes, outcome, disposition, requested_by AS requestedBy, outcome_notes AS outcomeNotes,
    updated_at AS updatedEpochMs, event.alarm_offset_minutes AS alarmOffsetMinutes,
    (SELECT later.starts_at FROM diary_entries AS later
      WHERE later.matter_id = entry.matter_id AND later.sequence_number > entry.sequence_number
      ORDER BY later.sequence_number LIMIT 1) AS nextStartEpochMs,
    entry.disposition IS NULL AND EXISTS (SELECT 1 FROM diary_entries AS other
      WHERE other.starts_at > entry.starts_at - ${CLASH_WINDOW_MS}
        AND other.starts_at < entry.starts_at + ${CLASH_WINDOW_MS}
        AND other.id <> entry.id AND other.disposition IS NULL) AS hasClash
  FROM diary_entries AS entry
  LEFT JOIN device_calendar_events AS event ON event.entry_id = entry.id
    AND event.entry_updated_at = entry.updated_at AND event.event_id IS NOT NULL
    AND NOT event.is_missing`;

const CHRONOLOGICAL_ORDER = 'ORDER BY entry.starts_at, entry.rowid';

async function selectEntries(userDatabase: SqlDatabase, clauses: string, parameters?: SqlValue[]) {
  const rows = await userDatabase.getAll(`${SELECT_ENTRIES} ${clauses}`, parameters);
  return parseReadableRows(entrySchema, rows);
}

export function listAllEntries(userDatabase: SqlDatabase): Promise<DiaryEntry[]> {
  return selectEntries(userDatabase, CHRONOLOGICAL_ORDER);
}

export function listEntriesFrom(userDatabase: SqlDatabase, startEpochMs: number) {
  return selectEntries(userDatabase, `WHERE entry.starts_at >= ? ${CHRONOLOGICAL_ORDER}`, [
    startEpochMs,
  ]);
}

export async function hasEntries(userDatabase: SqlDatabase): Promise<boolean> {
  return (await userDatabase.getFirst('SELECT 1 FROM diary_entries LIMIT 1')) !== null;
}

export function listEntriesInRange(userDatabase: SqlDatabase, range: TimeRange) {
  return selectEntries(
    userDatabase,
    `WHERE entry.starts_at >= ? AND entry.starts_at < ? ${CHRONOLOGICAL_ORDER}`,
    [range.startEpochMs, range.endEpochMs],
  );
}

/** Lists the entries without an outcome from `startEpochMs`. A negative `limit` lists them all. */
export function listUpcomingEntries(userDatabase: SqlDatabase, startEpochMs: number, limit = -1) {
  return selectEntries(
    userDatabase,
    `WHERE entry.starts_at >= ? AND disposition IS NULL ${CHRONOLOGICAL_ORDER} LIMIT ?`,
    [startEpochMs, limit],
  );
}

/** The matter's last entry comes first. */
export function listMatterEntries(userDatabase: SqlDatabase, matterId: string) {
  return selectEntries(
    userDatabase,
    'WHERE matter_id = ? ORDER BY sequence_number DESC, entry.starts_at DESC',
    [matterId],
  );
}

export async function findEntry(userDatabase: SqlDatabase, entryId: string) {
  const [entry] = await selectEntries(userDatabase, 'WHERE entry.id = ?', [entryId]);
  return entry ?? null;
}

export async function listRecentCourts(userDatabase: SqlDatabase, limit: number) {
  const rows = await userDatabase.getAll<{ court: string }>(
    `SELECT court FROM diary_entries GROUP BY court COLLATE NOCASE
     ORDER BY max(updated_at) DESC LIMIT ?`,
    [limit],
  );
  return rows.map(({ court }) => court);
}
