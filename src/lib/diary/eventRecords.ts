import type { SqlDatabase } from '@/services/types';

import type { DiaryEntry } from './entry';

/** The calendar event that this device has created for one entry. */
export type EventRecord = {
  entryId: string;
  eventId: string | null;
  startEpochMs: number;
  /** 1 when the entry has been changed or deleted, or the event's creation was not confirmed. */
  isStale: 0 | 1;
  /** 1 when the user has removed the event from the calendar. */
  isMissing: 0 | 1;
};

/** Lists the stale records and the records of future events. */
export function listActiveRecords(userDatabase: SqlDatabase, nowEpochMs: number) {
  return userDatabase.getAll<EventRecord>(
    `SELECT entry_id AS entryId, event_id AS eventId, record.starts_at AS startEpochMs,
       event_id IS NULL OR entry.updated_at IS NOT record.entry_updated_at AS isStale,
       is_missing AS isMissing
     FROM device_calendar_events AS record
     LEFT JOIN diary_entries AS entry ON entry.id = record.entry_id
     WHERE isStale OR record.starts_at > ?`,
    [nowEpochMs],
  );
}

export async function insertUnconfirmedRecord(
  userDatabase: SqlDatabase,
  entry: DiaryEntry,
  alarmOffsetMinutes: number,
) {
  await userDatabase.run(
    `INSERT INTO device_calendar_events (entry_id, entry_updated_at, starts_at, alarm_offset_minutes)
     VALUES (?, ?, ?, ?)`,
    [entry.id, entry.updatedEpochMs, entry.startEpochMs, alarmOffsetMinutes],
  );
}

/** A null `eventId` makes the record stale, so that the next synchronization replaces the event. */
export async function setRecordEventId(
  userDatabase: SqlDatabase,
  entryId: string,
  eventId: string | null,
) {
  await userDatabase.run('UPDATE device_calendar_events SET event_id = ? WHERE entry_id = ?', [
    eventId,
    entryId,
  ]);
}

export async function setRecordMissing(
  userDatabase: SqlDatabase,
  entryId: string,
  isMissing: boolean,
) {
  await userDatabase.run('UPDATE device_calendar_events SET is_missing = ? WHERE entry_id = ?', [
    Number(isMissing),
    entryId,
  ]);
}

export async function deleteRecord(userDatabase: SqlDatabase, entryId: string) {
  await userDatabase.run('DELETE FROM device_calendar_events WHERE entry_id = ?', [entryId]);
}

/** Makes the records of future events stale: -1 matches no entry's `updated_at`. */
export async function invalidateFutureRecords(userDatabase: SqlDatabase, nowEpochMs: number) {
  await userDatabase.run(
    'UPDATE device_calendar_events SET entry_updated_at = -1 WHERE starts_at > ? AND NOT is_missing',
    [nowEpochMs],
  );
}
