import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import {
  DISPOSITION_LABELS,
  listKeys,
  OUTCOME_LABELS,
  PURPOSE_LABELS,
  REQUESTER_LABELS,
} from './labels';

/** In ascending order. */
export const REMINDER_OFFSETS_MINUTES = [60, 1440, 4320] as const;

export const reminderOffsetSchema = z.literal(REMINDER_OFFSETS_MINUTES);
export const purposeSchema = z.enum(listKeys(PURPOSE_LABELS));
export const outcomeSchema = z.enum(listKeys(OUTCOME_LABELS));
export const dispositionSchema = z.enum(listKeys(DISPOSITION_LABELS));
export const requesterSchema = z.enum(listKeys(REQUESTER_LABELS));

/** An unknown `purpose`, `outcome` or `requestedBy` parses as null, so that the entry is still listed. */
export const entrySchema = z.object({
  id: z.string(),
  matterId: z.string(),
  caseTitle: z.string(),
  suitNumber: z.string(),
  court: z.string(),
  startEpochMs: z.number(),
  purpose: purposeSchema.nullable().catch(null),
  reminderOffsetMinutes: reminderOffsetSchema.nullable(),
  notes: z.string(),
  outcome: outcomeSchema.nullable().catch(null),
  /** Null until an outcome is recorded. */
  disposition: dispositionSchema.nullable(),
  requestedBy: requesterSchema.nullable().catch(null),
  outcomeNotes: z.string(),
  updatedEpochMs: z.number(),
  /** The matter's following entry. Null for its last entry. */
  nextStartEpochMs: z.number().nullable(),
  /** The alarm that the device calendar holds. Null when it holds none for this revision. */
  alarmOffsetMinutes: reminderOffsetSchema.nullable(),
  hasClash: z.coerce.boolean(),
});

export type DiaryEntry = z.infer<typeof entrySchema>;
export type ReminderOffset = z.infer<typeof reminderOffsetSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Schedule = Pick<DiaryEntry, 'startEpochMs' | 'purpose' | 'reminderOffsetMinutes'>;
export type EntryDetails = Schedule &
  Pick<DiaryEntry, 'caseTitle' | 'suitNumber' | 'court' | 'notes'>;
export type Adjournment = Pick<DiaryEntry, 'requestedBy' | 'outcomeNotes'> & {
  outcome: Outcome;
  disposition: z.infer<typeof dispositionSchema>;
  /** Null when no entry is to be created. */
  nextSchedule: Schedule | null;
};

/** True for the last entry of a matter that continues and has no next date. */
export function isAwaitingDate({ disposition, nextStartEpochMs }: DiaryEntry): boolean {
  return disposition !== null && disposition !== 'ended' && nextStartEpochMs === null;
}

/** Returns the longest offset, up to the chosen one, whose alarm is still in the future. */
export function selectAlarmOffset(
  { startEpochMs, reminderOffsetMinutes }: Omit<Schedule, 'purpose'>,
  nowEpochMs: number,
): ReminderOffset | null {
  const offsets = REMINDER_OFFSETS_MINUTES.filter(
    (offset) =>
      offset <= (reminderOffsetMinutes ?? 0) &&
      startEpochMs - offset * millisecondsInMinute > nowEpochMs,
  );
  return offsets[offsets.length - 1] ?? null;
}

/** True when the entry could have a reminder and the calendar holds none. */
export function isReminderMissing(entry: DiaryEntry, nowEpochMs: number): boolean {
  return (
    entry.disposition === null &&
    entry.alarmOffsetMinutes === null &&
    selectAlarmOffset(entry, nowEpochMs) !== null
  );
}
