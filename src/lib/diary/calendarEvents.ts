import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { CalendarEvent, CalendarEventDetails, CalendarService } from '@/services/calendar';

import type { DiaryEntry } from './entry';
import type { EventRecord } from './eventRecords';
import { PURPOSE_LABELS } from './labels';

const EVENT_DURATION_MS = millisecondsInHour;
const SEARCH_PERIOD_MS = 365 * millisecondsInDay;
/** Extends each query's range, to find an event that the user has moved in the calendar. */
const SEARCH_MARGIN_MS = 90 * millisecondsInDay;
const REFERENCE_PREFIX = 'Coram reference: ';
const REFERENCE_PATTERN = new RegExp(`${REFERENCE_PREFIX}([\\w-]+)`);

/** When `isLocal` is false, the event omits the case title, purpose and court. */
export function buildEventDetails(
  entry: DiaryEntry,
  { alarmOffsetMinutes, isLocal }: { alarmOffsetMinutes: number; isLocal: boolean },
): CalendarEventDetails {
  const purposeSuffix = entry.purpose ? ` (${PURPOSE_LABELS[entry.purpose]})` : '';
  return {
    title: isLocal ? `${entry.caseTitle}${purposeSuffix}` : 'Court date',
    location: isLocal ? entry.court : '',
    notes: `Open Coram to see or change this date.\n${REFERENCE_PREFIX}${entry.id}`,
    startEpochMs: entry.startEpochMs,
    endEpochMs: entry.startEpochMs + EVENT_DURATION_MS,
    alarmOffsetMinutes,
  };
}

/**
 * Returns the app's events by entry id, with one calendar query for each year in use. An event is
 * recognised by its recorded id, or by the reference in its notes when no id was recorded.
 */
export async function findEventsByEntryId(
  calendar: CalendarService,
  records: EventRecord[],
  entries: DiaryEntry[],
): Promise<Map<string, CalendarEvent[]>> {
  const periodIndexes = new Set(
    [...records, ...entries].map(({ startEpochMs }) => Math.floor(startEpochMs / SEARCH_PERIOD_MS)),
  );
  const eventsById = new Map<string, CalendarEvent>();
  for (const periodIndex of periodIndexes) {
    const events = await calendar.listEvents(
      periodIndex * SEARCH_PERIOD_MS - SEARCH_MARGIN_MS,
      (periodIndex + 1) * SEARCH_PERIOD_MS + SEARCH_MARGIN_MS,
    );
    for (const event of events) eventsById.set(event.id, event);
  }

  const entryIdsByEventId = new Map(records.map(({ eventId, entryId }) => [eventId, entryId]));
  const eventsByEntryId = new Map<string, CalendarEvent[]>();
  for (const event of eventsById.values()) {
    const entryId = REFERENCE_PATTERN.exec(event.notes)?.[1] ?? entryIdsByEventId.get(event.id);
    if (entryId) eventsByEntryId.set(entryId, [...(eventsByEntryId.get(entryId) ?? []), event]);
  }
  return eventsByEntryId;
}
