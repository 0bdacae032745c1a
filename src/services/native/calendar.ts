import {
  AlarmMethod,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  type ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';

import { NIGERIA_TIME_ZONE } from '@/lib/format/wallClock';
import { COLORS_BY_SCHEME } from '@/theme/colors';

import type { CalendarService } from '../calendar';

const CALENDAR_NAME = 'Coram';
const CALENDAR_APPEARANCE = { title: CALENDAR_NAME, color: COLORS_BY_SCHEME.light.primary };

function isLocalCalendar({ source }: ExpoCalendar): boolean {
  return Platform.OS === 'ios' ? source.type === SourceType.LOCAL : !!source?.isLocalAccount;
}

function isAppCalendar(candidate: ExpoCalendar): boolean {
  const name = Platform.OS === 'ios' ? candidate.title : candidate.source?.name;
  return name === CALENDAR_NAME && isLocalCalendar(candidate);
}

/** Without an entity type, iOS also requires the Reminders permission. */
function getEventCalendars(): Promise<ExpoCalendar[]> {
  return getCalendars(EntityTypes.EVENT);
}

async function findOrCreateCalendar(): Promise<ExpoCalendar> {
  const calendars = await getEventCalendars();
  const appCalendar = calendars.find(isAppCalendar);
  if (appCalendar) return appCalendar;

  if (Platform.OS === 'ios') {
    // Beside a synced account, iOS hides a local source that has no calendar of its own yet.
    const sourceId = calendars.find(isLocalCalendar)?.source.id;
    if (sourceId === undefined) return getDefaultCalendarSync();
    return createCalendar({ ...CALENDAR_APPEARANCE, entityType: EntityTypes.EVENT, sourceId });
  }
  return createCalendar({
    ...CALENDAR_APPEARANCE,
    name: CALENDAR_NAME,
    ownerAccount: CALENDAR_NAME,
    source: { name: CALENDAR_NAME, type: SourceType.LOCAL, isLocalAccount: true },
    accessLevel: CalendarAccessLevel.OWNER,
    timeZone: NIGERIA_TIME_ZONE,
  });
}

/** Returns the calendars that may hold the app's events. On iOS the default calendar can change. */
async function prepareSearchedCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getEventCalendars();
  if (Platform.OS === 'ios') return calendars;

  const appCalendars = calendars.filter(isAppCalendar);
  // Android neither lists a hidden calendar's events nor raises their alarms.
  for (const appCalendar of appCalendars.filter(({ isVisible }) => !isVisible)) {
    // The Android module accepts `isVisible`, which the cross-platform parameter type omits.
    const changes = { title: appCalendar.title, isVisible: true };
    await appCalendar.update(changes);
  }
  return appCalendars;
}

export const calendar: CalendarService = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  requestPermission: async () => (await requestCalendarPermissions()).granted,
  openPermissionSettings: () => Linking.openSettings(),

  async openCalendar() {
    const targetCalendar = await findOrCreateCalendar();
    return {
      isLocal: isLocalCalendar(targetCalendar),
      async createEvent({ startEpochMs, endEpochMs, alarmOffsetMinutes, ...texts }) {
        const event = await targetCalendar.createEvent({
          ...texts,
          startDate: new Date(startEpochMs),
          endDate: new Date(endEpochMs),
          timeZone: NIGERIA_TIME_ZONE,
          alarms: [{ relativeOffset: -alarmOffsetMinutes, method: AlarmMethod.ALERT }],
        });
        return event.id;
      },
    };
  },

  // ExpoCalendarEvent.get is unusable: on iOS it looks up `eventIdentifier`, whereas an event's `id`
  // is its `calendarItemIdentifier`.
  async listEvents(startEpochMs, endEpochMs) {
    const calendars = await prepareSearchedCalendars();
    // An empty list selects every calendar.
    if (calendars.length === 0) return [];
    const events = await listEvents(calendars, new Date(startEpochMs), new Date(endEpochMs));
    return events.map((event) => ({
      id: event.id,
      notes: event.notes ?? '',
      delete: () => event.delete(),
    }));
  },
};
