import { loadSettings } from '@/lib/settings/settings';
import type { CalendarService, WritableCalendar } from '@/services/calendar';
import { createCallQueue } from '@/services/createCallQueue';
import type { SqlDatabase } from '@/services/types';

import { buildEventDetails, findEventsByEntryId } from './calendarEvents';
import { type DiaryEntry, isReminderMissing, selectAlarmOffset } from './entry';
import {
  deleteRecord,
  insertUnconfirmedRecord,
  listActiveRecords,
  setRecordEventId,
  setRecordMissing,
} from './eventRecords';
import { listUpcomingEntries } from './readEntries';

type Dependencies = { userDatabase: SqlDatabase; calendar: CalendarService };
type Options = { canRequestPermission: boolean };

export type SyncResult = {
  /** `consentRequired`: the only calendar is synced, and `isSyncedCalendarAllowed` is false. */
  status: 'complete' | 'permissionDenied' | 'consentRequired' | 'failed';
  /** Entries whose outdated event could not be removed. */
  staleEntryIds: string[];
  hasChanges: boolean;
};

const enqueueSync = createCallQueue();

/**
 * Makes the device calendar agree with the stored entries, and never rejects. A record is written
 * before its event is created and deleted after its event is removed, so a later call completes
 * any call that was interrupted.
 */
export function syncReminders(dependencies: Dependencies, options: Options): Promise<SyncResult> {
  return enqueueSync(async () => {
    const result: SyncResult = { status: 'complete', staleEntryIds: [], hasChanges: false };
    try {
      await applyChanges(dependencies, options, result);
    } catch {
      result.status = 'failed';
    }
    return result;
  });
}

/** Updates `result` after each step, so that it is accurate when a later step throws. */
async function applyChanges(
  { userDatabase, calendar }: Dependencies,
  { canRequestPermission }: Options,
  result: SyncResult,
) {
  const nowEpochMs = Date.now();
  const records = await listActiveRecords(userDatabase, nowEpochMs);
  const staleRecords = records.filter((record) => record.isStale);
  const currentRecords = records.filter((record) => !record.isStale);
  const currentEntryIds = new Set(currentRecords.map(({ entryId }) => entryId));
  const pendingEntries = (await listUpcomingEntries(userDatabase, nowEpochMs)).filter(
    (entry) => isReminderMissing(entry, nowEpochMs) && !currentEntryIds.has(entry.id),
  );
  if (records.length === 0 && pendingEntries.length === 0) return;

  result.staleEntryIds = staleRecords
    .filter(({ eventId, isMissing }) => eventId !== null && !isMissing)
    .map(({ entryId }) => entryId);
  const changedEntries = new Map<string, DiaryEntry | null>([
    ...staleRecords.map(({ entryId }) => [entryId, null] as const),
    ...pendingEntries.map((entry) => [entry.id, entry] as const),
  ]);
  const shouldRequest = canRequestPermission && changedEntries.size > 0;
  if (!(await (shouldRequest ? calendar.requestPermission() : calendar.hasPermission()))) {
    if (changedEntries.size > 0) result.status = 'permissionDenied';
    return;
  }

  const eventsByEntryId = await findEventsByEntryId(calendar, records, pendingEntries);
  for (const { entryId, isMissing } of currentRecords) {
    const isMissingNow = !eventsByEntryId.has(entryId);
    if (isMissingNow === Boolean(isMissing)) continue;
    await setRecordMissing(userDatabase, entryId, isMissingNow);
    result.hasChanges = true;
  }

  const { isSyncedCalendarAllowed } = (await loadSettings(userDatabase)).settings;
  let targetCalendar: WritableCalendar | undefined;
  const removedEntryIds = new Set<string>();
  for (const [entryId, entry] of changedEntries) {
    try {
      for (const event of eventsByEntryId.get(entryId) ?? []) await event.delete();
      await deleteRecord(userDatabase, entryId);
      removedEntryIds.add(entryId);
      if (entry === null) continue;
      targetCalendar ??= await calendar.openCalendar();
      if (targetCalendar.isLocal || isSyncedCalendarAllowed) {
        await createReminder(userDatabase, targetCalendar, entry);
        result.hasChanges = true;
      } else if (result.status === 'complete') {
        result.status = 'consentRequired';
      }
    } catch {
      // The loop continues, so that the other entries still get their reminders.
      result.status = 'failed';
    }
  }
  result.staleEntryIds = result.staleEntryIds.filter((entryId) => !removedEntryIds.has(entryId));
}

async function createReminder(
  userDatabase: SqlDatabase,
  { isLocal, createEvent }: WritableCalendar,
  entry: DiaryEntry,
) {
  const alarmOffsetMinutes = selectAlarmOffset(entry, Date.now());
  if (alarmOffsetMinutes === null) return;
  await insertUnconfirmedRecord(userDatabase, entry, alarmOffsetMinutes);
  const eventId = await createEvent(buildEventDetails(entry, { alarmOffsetMinutes, isLocal }));
  await setRecordEventId(userDatabase, entry.id, eventId);
}
