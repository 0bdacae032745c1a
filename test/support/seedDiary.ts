import { shiftDays } from '../../src/lib/diary/dates';
import type { EntryDetails } from '../../src/lib/diary/entry';
import { saveEntry } from '../../src/lib/diary/writeEntries';
import { getNigerianDate, parseNigerianDateTime } from '../../src/lib/format/wallClock';
import type { SqlDatabase } from '../../src/services/types';

/** Returns the Nigerian date that is `dayCount` days from now. */
export function getRelativeDate(dayCount: number): string {
  return shiftDays(getNigerianDate(Date.now()), dayCount);
}

export function getRelativeEpochMs(dayCount: number, time = '09:00'): number {
  return parseNigerianDateTime(getRelativeDate(dayCount), time);
}

export function buildEntryDetails(details: Partial<EntryDetails> = {}): EntryDetails {
  return {
    caseTitle: 'Bello v Harbour Foods Ltd',
    suitNumber: 'ID/2041/2026',
    court: 'High Court, Ikeja',
    startEpochMs: getRelativeEpochMs(10),
    purpose: 'hearing',
    reminderOffsetMinutes: 1440,
    notes: '',
    ...details,
  };
}

/** The entries and their matters get the ids entry-0, entry-1 and so on. */
export async function seedDiary(userDatabase: SqlDatabase, entries: Partial<EntryDetails>[]) {
  for (const [index, details] of entries.entries())
    await saveEntry(userDatabase, `entry-${index}`, buildEntryDetails(details));
}
