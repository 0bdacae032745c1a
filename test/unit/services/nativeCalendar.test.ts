import * as expoCalendar from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from '@/services/native/calendar';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(),
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const native = jest.mocked(expoCalendar);

function createNativeCalendar(title, source, isVisible = true) {
  const createEvent = jest.fn(async () => ({ id: '41' }));
  return { title, source, isVisible, createEvent, update: jest.fn() };
}

function prepareDevice(platform, calendars) {
  jest.clearAllMocks();
  Platform.OS = platform;
  native.getCalendars.mockResolvedValue(calendars);
  native.listEvents.mockResolvedValue([]);
}

test('requests full access, since write-only access cannot delete an event', async () => {
  native.requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await calendar.requestPermission()).toBe(false);
  expect(native.requestCalendarPermissions).toHaveBeenCalledWith();
});

test('reads the permission without a prompt', async () => {
  prepareDevice('android', []);
  native.getCalendarPermissions.mockResolvedValue({ granted: true });

  expect(await calendar.hasPermission()).toBe(true);
  expect(native.requestCalendarPermissions).not.toHaveBeenCalled();
});

describe('on Android', () => {
  const APP_SOURCE = { name: 'Coram', type: 'LOCAL', isLocalAccount: true };
  const syncedCalendar = createNativeCalendar('Coram', { name: 'Coram', isLocalAccount: false });

  test('creates a local calendar instead of using a synced one with the same name', async () => {
    prepareDevice('android', [syncedCalendar, createNativeCalendar('No account', null)]);
    native.createCalendar.mockResolvedValue(createNativeCalendar('Coram', APP_SOURCE));

    expect(await calendar.openCalendar()).toMatchObject({ isLocal: true });
    expect(native.createCalendar.mock.calls).toMatchObject([
      [{ ownerAccount: 'Coram', accessLevel: 'owner', source: { isLocalAccount: true } }],
    ]);
  });

  test('creates an event with a time zone and a negative alarm offset', async () => {
    const appCalendar = createNativeCalendar('Renamed by the user', APP_SOURCE);
    prepareDevice('android', [appCalendar]);
    const texts = { title: 'A v B', location: 'FHC', notes: 'Reference' };

    const { createEvent } = await calendar.openCalendar();
    const eventId = await createEvent({
      ...texts,
      startEpochMs: 1000,
      endEpochMs: 2000,
      alarmOffsetMinutes: 60,
    });

    expect(eventId).toBe('41');
    expect(appCalendar.createEvent).toHaveBeenCalledWith({
      ...texts,
      startDate: new Date(1000),
      endDate: new Date(2000),
      timeZone: 'Africa/Lagos',
      alarms: [{ relativeOffset: -60, method: 'alert' }],
    });
  });

  test('lists nothing when the app’s calendar is absent', async () => {
    prepareDevice('android', [syncedCalendar]);

    expect(await calendar.listEvents(0, 1000)).toEqual([]);
    expect(native.listEvents).not.toHaveBeenCalled();
  });

  test('makes a hidden calendar visible before listing it', async () => {
    const appCalendar = createNativeCalendar('Coram', APP_SOURCE, false);
    prepareDevice('android', [appCalendar]);

    await calendar.listEvents(0, 1000);

    expect(appCalendar.update).toHaveBeenCalledWith({ title: 'Coram', isVisible: true });
  });
});

describe('on iOS', () => {
  const cloudCalendar = createNativeCalendar('Home', { id: 'cloud', type: 'caldav' });
  const localCalendar = createNativeCalendar('Calendar', { id: 'device', type: 'local' });

  test('creates its calendar in the local source', async () => {
    prepareDevice('ios', [cloudCalendar, localCalendar]);
    native.createCalendar.mockResolvedValue(createNativeCalendar('Coram', localCalendar.source));

    expect(await calendar.openCalendar()).toMatchObject({ isLocal: true });
    expect(native.createCalendar.mock.calls).toMatchObject([
      [{ entityType: 'event', sourceId: 'device' }],
    ]);
  });

  test('uses the default calendar, as not local, when every calendar is synced', async () => {
    prepareDevice('ios', [cloudCalendar]);
    native.getDefaultCalendarSync.mockReturnValue(cloudCalendar);

    expect(await calendar.openCalendar()).toMatchObject({ isLocal: false });
    expect(native.createCalendar).not.toHaveBeenCalled();
  });

  test('lists every event calendar, without needing the Reminders permission', async () => {
    prepareDevice('ios', [cloudCalendar, localCalendar]);

    await calendar.listEvents(0, 1000);

    expect(native.getCalendars).toHaveBeenCalledWith('event');
    expect(native.listEvents).toHaveBeenCalledWith(
      [cloudCalendar, localCalendar],
      new Date(0),
      new Date(1000),
    );
  });

  test('deletes a listed event through its native object', async () => {
    prepareDevice('ios', [cloudCalendar]);
    const nativeEvent = { id: 'item', notes: null, delete: jest.fn() };
    native.listEvents.mockResolvedValue([nativeEvent]);

    const [event] = await calendar.listEvents(0, 1000);
    await event.delete();

    expect(nativeEvent.delete.mock.contexts).toEqual([nativeEvent]);
  });
});
