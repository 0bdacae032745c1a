import { millisecondsInHour } from 'date-fns/constants';

import { findEntry } from '@/lib/diary/readEntries';
import { syncReminders } from '@/lib/diary/syncReminders';
import { adjournEntry, deleteEntry, saveEntry } from '@/lib/diary/writeEntries';
import { saveSettings } from '@/lib/settings/settings';
import { deleteUserData } from '@/lib/userData/deleteUserData';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import { buildEntryDetails, getRelativeEpochMs, seedDiary } from '../../support/seedDiary';
import { exportText, importText } from '../userData/storedDatabase';

async function openDiary(entries = [{}], calendar = createTestServices().calendar) {
  const services = createTestServices();
  const userDatabase = await openUserDatabase(services);
  await seedDiary(userDatabase, entries);
  return {
    userDatabase,
    calendar,
    connection: services.databases.getConnection('user.db'),
    runSync: (canRequestPermission = true) =>
      syncReminders({ userDatabase, calendar }, { canRequestPermission }),
    listEventStartTimes: () => calendar.state.events.map(({ startEpochMs }) => startEpochMs),
  };
}

const saveNewDate = (userDatabase, dayCount) =>
  saveEntry(
    userDatabase,
    'entry-0',
    buildEntryDetails({ startEpochMs: getRelativeEpochMs(dayCount) }),
  );

test('names the matter in a local calendar', async () => {
  const { calendar, runSync } = await openDiary();

  await runSync();

  expect(calendar.state.events).toMatchObject([
    {
      title: 'Bello v Harbour Foods Ltd (Hearing)',
      location: 'High Court, Ikeja',
      alarmOffsetMinutes: 1440,
    },
  ]);
});

test('writes nothing to a synced calendar without consent', async () => {
  const { calendar, runSync } = await openDiary();
  calendar.state.isLocal = false;

  expect(await runSync()).toMatchObject({ status: 'consentRequired' });
  expect(calendar.state.events).toEqual([]);
});

test('writes no client detail to a synced calendar', async () => {
  const { userDatabase, calendar, runSync } = await openDiary([{ notes: 'Bello will settle' }]);
  calendar.state.isLocal = false;
  await saveSettings(userDatabase, { isSyncedCalendarAllowed: true });

  await runSync();

  expect(calendar.state.events).toMatchObject([{ title: 'Court date' }]);
  expect(JSON.stringify(calendar.state.events)).not.toMatch(/Bello|Ikeja|ID\/2041|Hearing/);
});

test.each([
  ['a past date', { startEpochMs: getRelativeEpochMs(-1) }],
  ['no reminder offset', { reminderOffsetMinutes: null }],
])('requests no permission for %s', async (_name, details) => {
  const { calendar, runSync } = await openDiary([details]);

  await runSync();

  expect(calendar.requestPermission).not.toHaveBeenCalled();
  expect(calendar.state.events).toEqual([]);
});

test('uses a shorter offset when the chosen alarm time has passed', async () => {
  const { calendar, runSync } = await openDiary([
    { startEpochMs: Date.now() + 5 * millisecondsInHour },
  ]);

  await runSync();

  expect(calendar.state.events).toMatchObject([{ alarmOffsetMinutes: 60 }]);
});

test('creates one event for concurrent calls', async () => {
  const { calendar, runSync } = await openDiary();

  await Promise.all([runSync(), runSync(), runSync()]);

  expect(calendar.state.events).toHaveLength(1);
});

test('replaces the event of an entry moved by several years', async () => {
  const { userDatabase, runSync, listEventStartTimes } = await openDiary();
  await runSync();

  await saveNewDate(userDatabase, 2000);
  await runSync();

  expect(listEventStartTimes()).toEqual([getRelativeEpochMs(2000)]);
});

test('moves the reminder to the adjourned date', async () => {
  const { userDatabase, runSync, listEventStartTimes } = await openDiary();
  await runSync();
  const nextSchedule = buildEntryDetails({ startEpochMs: getRelativeEpochMs(40) });

  await adjournEntry(
    userDatabase,
    { entryId: 'entry-0', nextEntryId: 'next' },
    {
      outcome: 'didNotSit',
      disposition: 'adjourned',
      requestedBy: null,
      outcomeNotes: '',
      nextSchedule,
    },
  );
  await runSync();

  expect(listEventStartTimes()).toEqual([nextSchedule.startEpochMs]);
});

// A replacement writes three times: it deletes the old record, inserts one, and confirms it.
describe.each([0, 1, 2])(
  'after an interruption at writeIndex=%i of a replacement',
  (writeIndex) => {
    async function interruptReplacement() {
      const diary = await openDiary();
      await diary.runSync();
      await saveNewDate(diary.userDatabase, 20);
      const runStatement = diary.connection.run.getMockImplementation();
      for (let index = 0; index < writeIndex; index++)
        diary.connection.run.mockImplementationOnce(runStatement);
      diary.connection.run.mockRejectedValueOnce(new Error('Process terminated'));
      expect(await diary.runSync()).toMatchObject({ status: 'failed' });
      return diary;
    }

    test('the next call leaves exactly one event', async () => {
      const { runSync, listEventStartTimes } = await interruptReplacement();

      await runSync(false);

      expect(listEventStartTimes()).toEqual([getRelativeEpochMs(20)]);
    });

    test('deleting the entry leaves no event', async () => {
      const { userDatabase, runSync, listEventStartTimes } = await interruptReplacement();

      await deleteEntry(userDatabase, 'entry-0');
      await runSync(false);

      expect(listEventStartTimes()).toEqual([]);
    });
  },
);

test('removes a deleted entry’s event once permission is granted again', async () => {
  const { userDatabase, calendar, runSync } = await openDiary();
  await runSync();
  calendar.state.isPermissionGranted = false;
  await deleteEntry(userDatabase, 'entry-0');
  expect(await runSync()).toMatchObject({ status: 'permissionDenied', staleEntryIds: ['entry-0'] });

  calendar.state.isPermissionGranted = true;
  await runSync(false);

  expect(calendar.state.events).toEqual([]);
});

test('reports an event that the user removed, and does not recreate it', async () => {
  const { userDatabase, calendar, runSync } = await openDiary();
  await runSync();
  calendar.state.events = [];

  await runSync();
  await runSync();

  expect(calendar.state.events).toEqual([]);
  expect(await findEntry(userDatabase, 'entry-0')).toMatchObject({ alarmOffsetMinutes: null });
});

test('recognises an event by its id after the user has cleared its notes', async () => {
  const { userDatabase, calendar, runSync } = await openDiary();
  await runSync();
  calendar.state.events[0].notes = '';

  await deleteEntry(userDatabase, 'entry-0');
  await runSync();

  expect(calendar.state.events).toEqual([]);
});

test('removes only the app’s events when all user data is deleted', async () => {
  const { userDatabase, calendar, runSync } = await openDiary([{}, {}]);
  await runSync();
  calendar.state.events.push({ ...calendar.state.events[0], id: 'dentist', notes: 'Check-up' });

  await deleteUserData(userDatabase);
  await runSync();

  expect(calendar.state.events).toMatchObject([{ id: 'dentist' }]);
});

test('exports no calendar event id', async () => {
  const { userDatabase, calendar, runSync } = await openDiary();
  await runSync();

  const exportedText = await exportText(userDatabase);

  expect(exportedText).not.toContain(calendar.state.events[0].id);
});

test('creates no duplicate when an import follows a reinstall', async () => {
  const firstInstall = await openDiary();
  await firstInstall.runSync();
  const exportedText = await exportText(firstInstall.userDatabase);
  const { userDatabase, calendar, runSync } = await openDiary([], firstInstall.calendar);

  await importText(userDatabase, exportedText);
  await runSync();

  expect(calendar.state.events).toHaveLength(1);
  expect(await findEntry(userDatabase, 'entry-0')).toMatchObject({ alarmOffsetMinutes: 1440 });
});

test('sets the other reminders when one entry fails', async () => {
  const { calendar, runSync } = await openDiary([{}, {}]);
  calendar.openCalendar.mockRejectedValueOnce(new Error('Provider unavailable'));

  expect(await runSync()).toMatchObject({ status: 'failed' });
  expect(calendar.state.events).toHaveLength(1);
});
