import { z } from 'zod';

import { getNigerianDate, getNigerianTime, parseNigerianDateTime } from '@/lib/format/wallClock';

import {
  type Adjournment,
  type DiaryEntry,
  dispositionSchema,
  type EntryDetails,
  type Outcome,
  outcomeSchema,
  purposeSchema,
  reminderOffsetSchema,
  requesterSchema,
  type Schedule,
} from './entry';

const DEFAULT_TIME = '09:00';
const DEFAULT_REMINDER_OFFSET_MINUTES = 1440;
const MAXIMUM_LINE_LENGTH = 300;
const MAXIMUM_NOTES_LENGTH = 10_000;
const ENDING_OUTCOMES: Outcome[] = ['judgmentDelivered', 'struckOut', 'settled'];

export const dateSchema = z.iso
  .date('Choose the date.')
  .refine((date) => date >= '1900' && date < '2200', 'Choose a date between 1900 and 2199.');

const lineSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\0-\x1f]+/g, ' ').trim())
  .max(MAXIMUM_LINE_LENGTH, `Use at most ${MAXIMUM_LINE_LENGTH} characters.`);

const notesSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n').replace(/\0/g, '').trim())
  .max(MAXIMUM_NOTES_LENGTH, 'Use at most 10,000 characters.');

const scheduleValuesSchema = z.object({
  date: dateSchema,
  time: z.iso.time({ precision: -1, error: 'Choose the time.' }),
  purpose: purposeSchema.nullable(),
  reminderOffsetMinutes: reminderOffsetSchema.nullable(),
});

export type ScheduleValues = z.infer<typeof scheduleValuesSchema>;

function buildSchedule({ date, time, purpose, reminderOffsetMinutes }: ScheduleValues): Schedule {
  return { startEpochMs: parseNigerianDateTime(date, time), purpose, reminderOffsetMinutes };
}

export const entryFormSchema = z
  .object({
    caseTitle: lineSchema.min(1, 'Enter the case title.'),
    suitNumber: lineSchema,
    court: lineSchema.min(1, 'Enter the court.'),
    notes: notesSchema,
    ...scheduleValuesSchema.shape,
  })
  .transform(({ caseTitle, suitNumber, court, notes, ...scheduleValues }): EntryDetails => ({
    caseTitle,
    suitNumber,
    court,
    notes,
    ...buildSchedule(scheduleValues),
  }));

export type EntryFormValues = z.input<typeof entryFormSchema>;

export function buildEntryFormValues(entry: DiaryEntry | null, date = ''): EntryFormValues {
  return {
    caseTitle: entry?.caseTitle ?? '',
    suitNumber: entry?.suitNumber ?? '',
    court: entry?.court ?? '',
    notes: entry?.notes ?? '',
    date: entry ? getNigerianDate(entry.startEpochMs) : date,
    time: entry ? getNigerianTime(entry.startEpochMs) : DEFAULT_TIME,
    purpose: entry?.purpose ?? null,
    reminderOffsetMinutes: entry ? entry.reminderOffsetMinutes : DEFAULT_REMINDER_OFFSET_MINUTES,
  };
}

const adjournmentValuesSchema = scheduleValuesSchema.extend({
  date: z.string(),
  outcome: outcomeSchema.nullable(),
  disposition: dispositionSchema,
  requestedBy: requesterSchema.nullable(),
  outcomeNotes: notesSchema,
});

export type AdjournmentFormValues = z.input<typeof adjournmentValuesSchema>;

function findNextDateError(entry: DiaryEntry, values: ScheduleValues): string | undefined {
  const dateError = dateSchema.safeParse(values.date).error;
  if (dateError) return dateError.issues[0]?.message;
  if (buildSchedule(values).startEpochMs <= entry.startEpochMs)
    return 'Choose a date and time after the one being adjourned.';
}

export function createAdjournmentFormSchema(entry: DiaryEntry) {
  return adjournmentValuesSchema.transform((values, context): Adjournment => {
    const { outcome, disposition, outcomeNotes } = values;
    const hasNextSchedule = disposition === 'adjourned' && entry.nextStartEpochMs === null;
    const dateError = hasNextSchedule && findNextDateError(entry, values);
    if (dateError) context.addIssue({ code: 'custom', path: ['date'], message: dateError });
    if (outcome === null)
      context.addIssue({ code: 'custom', path: ['outcome'], message: 'Choose what happened.' });
    if (dateError || outcome === null) return z.NEVER;

    // Fixing a new date does not change the record that the matter was sine die or had ended.
    const recordedDisposition = hasNextSchedule ? (entry.disposition ?? disposition) : disposition;
    return {
      outcome,
      outcomeNotes,
      disposition: recordedDisposition,
      requestedBy: recordedDisposition === 'ended' ? null : values.requestedBy,
      nextSchedule: hasNextSchedule ? buildSchedule(values) : null,
    };
  });
}

export function suggestDisposition(outcome: Outcome | null): 'ended' | 'adjourned' {
  return outcome !== null && ENDING_OUTCOMES.includes(outcome) ? 'ended' : 'adjourned';
}

export function buildAdjournmentFormValues(entry: DiaryEntry): AdjournmentFormValues {
  const keepsDisposition = entry.nextStartEpochMs !== null || entry.disposition === 'ended';
  return {
    outcome: entry.outcome,
    disposition: keepsDisposition ? (entry.disposition ?? 'adjourned') : 'adjourned',
    requestedBy: entry.requestedBy,
    outcomeNotes: entry.outcomeNotes,
    date: '',
    time: DEFAULT_TIME,
    purpose: null,
    reminderOffsetMinutes: entry.reminderOffsetMinutes,
  };
}
