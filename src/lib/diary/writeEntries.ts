import type { SqlDatabase, SqlStatement } from '@/services/types';

import type { Adjournment, EntryDetails } from './entry';

/** `updated_at` also identifies the revision of a calendar event, so every write increases it. */
const SET_UPDATED_AT = 'updated_at = max(?, updated_at + 1)';

/** Creates the first entry of a new matter, or changes the details of the entry with `entryId`. */
export async function saveEntry(userDatabase: SqlDatabase, entryId: string, details: EntryDetails) {
  const nowEpochMs = Date.now();
  await userDatabase.run(
    `INSERT INTO diary_entries (id, matter_id, sequence_number, case_title, suit_number, court,
       starts_at, purpose, reminder_offset_minutes, notes, updated_at)
     VALUES (?, ?, 0, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET case_title = excluded.case_title,
       suit_number = excluded.suit_number, court = excluded.court, starts_at = excluded.starts_at,
       purpose = excluded.purpose, reminder_offset_minutes = excluded.reminder_offset_minutes,
       notes = excluded.notes, ${SET_UPDATED_AT}`,
    [
      entryId,
      entryId,
      details.caseTitle,
      details.suitNumber,
      details.court,
      details.startEpochMs,
      details.purpose,
      details.reminderOffsetMinutes,
      details.notes,
      nowEpochMs,
      nowEpochMs,
    ],
  );
}

/** Records the outcome and creates the next entry, unless one exists, in one transaction. */
export async function adjournEntry(
  userDatabase: SqlDatabase,
  { entryId, nextEntryId }: { entryId: string; nextEntryId: string },
  { outcome, disposition, requestedBy, outcomeNotes, nextSchedule }: Adjournment,
) {
  const nowEpochMs = Date.now();
  const statements: SqlStatement[] = [
    {
      sql: `UPDATE diary_entries SET outcome = ?, disposition = ?, requested_by = ?,
              outcome_notes = ?, ${SET_UPDATED_AT} WHERE id = ?`,
      parameters: [outcome, disposition, requestedBy, outcomeNotes, nowEpochMs, entryId],
    },
  ];
  if (nextSchedule) {
    const { startEpochMs, purpose, reminderOffsetMinutes } = nextSchedule;
    statements.push({
      sql: `INSERT INTO diary_entries (id, matter_id, sequence_number, case_title, suit_number,
              court, starts_at, purpose, reminder_offset_minutes, notes, updated_at)
            SELECT ?, matter_id, sequence_number + 1, case_title, suit_number, court, ?, ?, ?, notes, ?
            FROM diary_entries AS entry WHERE id = ? AND NOT EXISTS (
              SELECT 1 FROM diary_entries AS later
              WHERE later.matter_id = entry.matter_id AND later.sequence_number > entry.sequence_number)`,
      parameters: [nextEntryId, startEpochMs, purpose, reminderOffsetMinutes, nowEpochMs, entryId],
    });
  }
  await userDatabase.runTransaction(statements);
}

export async function clearOutcome(userDatabase: SqlDatabase, entryId: string) {
  await userDatabase.run(
    `UPDATE diary_entries SET outcome = NULL, disposition = NULL, requested_by = NULL,
       outcome_notes = '', ${SET_UPDATED_AT} WHERE id = ?`,
    [Date.now(), entryId],
  );
}

export async function deleteEntry(userDatabase: SqlDatabase, entryId: string) {
  await userDatabase.run('DELETE FROM diary_entries WHERE id = ?', [entryId]);
}
