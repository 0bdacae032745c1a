import { type DiaryEntry, selectAlarmOffset } from './entry';
import { REMINDER_LABELS } from './labels';
import type { SyncResult } from './syncReminders';

export const STALE_EVENT_MESSAGE = 'The old reminder is still in your calendar.';

export function describeSyncFailure(status: SyncResult['status']): string {
  return status === 'permissionDenied'
    ? 'Coram isn’t allowed to use your calendar'
    : 'your calendar couldn’t be updated';
}

/** Says what became of the reminder of a saved entry. Returns '' when none was expected. */
export function describeReminder(
  entry: DiaryEntry,
  status: SyncResult['status'],
  nowEpochMs: number,
): string {
  const { reminderOffsetMinutes, alarmOffsetMinutes } = entry;
  if (reminderOffsetMinutes === null || entry.disposition !== null) return '';
  if (alarmOffsetMinutes !== null) {
    const confirmation = `Reminder set for ${REMINDER_LABELS[alarmOffsetMinutes]}`;
    return alarmOffsetMinutes === reminderOffsetMinutes
      ? `${confirmation}.`
      : `${confirmation}, as ${REMINDER_LABELS[reminderOffsetMinutes]} has passed.`;
  }
  if (entry.startEpochMs <= nowEpochMs) return 'No reminder was set, because the date has passed.';
  if (selectAlarmOffset(entry, nowEpochMs) === null)
    return 'No reminder was set, because it is less than an hour away.';
  return `No reminder was set, because ${describeSyncFailure(status)}.`;
}
