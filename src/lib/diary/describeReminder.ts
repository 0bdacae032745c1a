import { type DiaryEntry, selectAlarmOffset } from './entry';
import { REMINDER_LABELS } from './labels';
import type { SyncResult } from './syncReminders';

export const STALE_EVENT_MESSAGE = 'The old reminder remains.';

export function describeSyncFailure(status: SyncResult['status']): string {
  if (status === 'permissionDenied') return 'calendar access is off';
  if (status === 'consentRequired') return 'your synced calendar isn’t allowed';
  return 'your calendar couldn’t be updated';
}

/** Describes the state of the reminder of `entry` after a synchronization. Returns '' when none was expected. */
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
