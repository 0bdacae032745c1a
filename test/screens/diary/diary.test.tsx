import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { formatFullDate } from '@/lib/diary/dates';

import { advanceTime, renderApp } from '../../support/renderApp';
import { getRelativeDate, getRelativeEpochMs, seedDiary } from '../../support/seedDiary';

const CASE_TITLE = 'Bello v Harbour Foods Ltd';

function openDiary(entries = [], initialUrl = '/diary') {
  return renderApp({ initialUrl, seed: (userDatabase) => seedDiary(userDatabase, entries) });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(10);
}

async function chooseOption(fieldLabel, name) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function chooseDate({ services }, dayCount) {
  services.datePicker.openDialog.mockResolvedValueOnce(getRelativeDate(dayCount));
  await pressButton(/^Date:/);
}

async function fillNewEntry(app, dayCount = 10) {
  await pressButton('Add date');
  fireEvent.changeText(await screen.findByLabelText('Case title'), CASE_TITLE);
  fireEvent.changeText(screen.getByLabelText('Court'), 'High Court, Ikeja');
  await chooseDate(app, dayCount);
}

async function openEditForm() {
  fireEvent.press(await screen.findByText(CASE_TITLE));
  await pressButton('Edit');
}

async function deleteAllData() {
  fireEvent.press(await screen.findByText('Delete my data'));
  await pressButton('Delete everything');
  await screen.findByText('Your data has been deleted.');
}

test('acceptance check 8: a reminder is a calendar event until its entry is deleted', async () => {
  const app = await openDiary();
  await fillNewEntry(app, 1);
  await chooseOption('Reminder', '1 hour before');
  await pressButton('Save');
  await screen.findByText('Saved. Reminder set for 1 hour before.');
  expect(app.services.calendar.state.events).toMatchObject([
    { startEpochMs: getRelativeEpochMs(1), alarmOffsetMinutes: 60 },
  ]);

  await openEditForm();
  await pressButton('Delete date');
  await pressButton('Delete');

  expect(await screen.findByText('No court dates yet')).toBeOnTheScreen();
  expect(app.services.calendar.state.events).toEqual([]);
});

test('acceptance check 9: an entry saves with a notice when permission is denied', async () => {
  const app = await openDiary();
  app.services.calendar.state.isPermissionGranted = false;
  await fillNewEntry(app);

  await pressButton('Save');

  expect(await screen.findByText(/^Saved\. No reminder was set.*access is off/)).toBeOnTheScreen();
  await app.restartApp('/diary');
  expect(await screen.findByText(CASE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Reminder not set')).toBeOnTheScreen();
});

describe('on a phone whose calendars are all synced', () => {
  async function saveNewEntry() {
    const app = await openDiary();
    app.services.calendar.state.isLocal = false;
    await fillNewEntry(app);
    await pressButton('Save');
    await screen.findByText('Use your synced calendar?');
    return app.services.calendar.state;
  }

  test('saves the entry without an event when consent is refused', async () => {
    const calendarState = await saveNewEntry();

    await pressButton('No reminder');

    await screen.findByText(/^Saved\. No reminder was set.*synced calendar/);
    expect(calendarState.events).toEqual([]);
  });

  test('creates an anonymous event when consent is given', async () => {
    const calendarState = await saveNewEntry();

    await pressButton('Use it for reminders');

    await screen.findByText('Saved. Reminder set for 1 day before.');
    expect(calendarState.events).toMatchObject([{ title: 'Court date', location: '' }]);
  });

  test('removes the events when consent is withdrawn', async () => {
    const calendarState = await saveNewEntry();
    await pressButton('Use it for reminders');
    await screen.findByText(/^Saved/);
    await openEditForm();

    await pressButton('Stop');
    await pressButton('Remove reminders');

    await screen.findByText(/now holds no reminders/);
    expect(calendarState.events).toEqual([]);
  });
});

test('saves a past date and says that it has no reminder', async () => {
  const app = await openDiary();
  await fillNewEntry(app, -3);

  await pressButton('Save');

  expect(
    await screen.findByText(/No reminder was set, because the date has passed/),
  ).toBeOnTheScreen();
});

test('sets the reminder at the next start after a calendar error', async () => {
  const app = await openDiary();
  await fillNewEntry(app);
  app.services.calendar.openCalendar.mockRejectedValueOnce(new Error('Provider unavailable'));
  await pressButton('Save');
  await screen.findByText(/your calendar couldn’t be updated/);

  await app.restartApp('/diary');

  expect(await screen.findByText('1 day before')).toBeOnTheScreen();
});

test('keeps the form and creates no event when the write fails', async () => {
  const app = await openDiary();
  await fillNewEntry(app);
  app.services.databases
    .getConnection('user.db')
    .run.mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(CASE_TITLE)).toBeOnTheScreen();
  expect(app.services.calendar.state.events).toEqual([]);
});

test('names each missing required field', async () => {
  await openDiary([], '/diary/entry');

  await pressButton('Save');

  for (const message of ['Enter the case title.', 'Enter the court.', 'Choose the date.'])
    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await fillNewEntry(await openDiary());

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('replaces the event when an entry is edited', async () => {
  const app = await openDiary([{}]);
  await openEditForm();
  await chooseDate(app, 20);

  await pressButton('Save');

  await screen.findByText(/^Saved/);
  expect(app.services.calendar.state.events).toMatchObject([
    { startEpochMs: getRelativeEpochMs(20) },
  ]);
});

test('offers to set a reminder that the user removed from the calendar', async () => {
  const app = await openDiary([{}]);
  app.services.calendar.state.events = [];
  await app.restartApp('/diary/matter?matterId=entry-0');

  await pressButton('Set it');

  expect(await screen.findByText('1 day before')).toBeOnTheScreen();
  expect(app.services.calendar.state.events).toHaveLength(1);
});

test('warns of a clash while a date is being entered', async () => {
  await fillNewEntry(await openDiary([{ caseTitle: 'State v Okon' }]));

  expect(await screen.findByText(/^Clashes with State v Okon at 09:00/)).toBeOnTheScreen();
});

test('shows both dates in the history after an adjournment', async () => {
  const app = await openDiary(
    [{ startEpochMs: getRelativeEpochMs(-1) }],
    '/diary/matter?matterId=entry-0',
  );
  await pressButton('Adjourn');
  await chooseOption('What happened', 'Part-heard');
  await chooseDate(app, 30);
  await chooseOption('Fixed for', 'Adoption');

  await pressButton('Save');

  expect(await screen.findByText(/^Part-heard · Adjourned to/)).toBeOnTheScreen();
  expect(screen.getByText('Adoption')).toBeOnTheScreen();
});

test('lists a matter adjourned sine die until a date is fixed', async () => {
  await openDiary([{}]);
  await pressButton(`Adjourn: ${CASE_TITLE}`);
  await chooseOption('What happened', 'Court did not sit');
  fireEvent.press(screen.getByRole('radio', { name: 'Sine die' }));
  await pressButton('Save');

  fireEvent.press(await screen.findByRole('radio', { name: 'Sine die' }));

  expect(
    await screen.findByRole('button', { name: `Fix a date: ${CASE_TITLE}` }),
  ).toBeOnTheScreen();
});

test('starts a new entry on the day selected in the month view', async () => {
  const app = await openDiary();
  fireEvent.press(await screen.findByRole('radio', { name: 'Month' }));
  const date = `${getRelativeDate(0).slice(0, 7)}-15`;
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(formatFullDate(date)) }));

  await pressButton('Add date');

  expect(app.getSearchParams()).toEqual({ date });
});

test('shows the next three entries on Home, in order', async () => {
  const entries = [4, -1, 2, 1, 3].map((dayCount) => ({
    caseTitle: `Matter ${dayCount}`,
    startEpochMs: getRelativeEpochMs(dayCount),
  }));
  await openDiary(entries, '/');

  const titles = await screen.findAllByText(/^Matter /);

  expect(titles.map(({ props }) => props.children)).toEqual(['Matter 1', 'Matter 2', 'Matter 3']);
});

test('removes the events when the user’s data is deleted', async () => {
  const { services } = await openDiary([{}], '/settings');
  await waitFor(() => expect(services.calendar.state.events).toHaveLength(1));

  await deleteAllData();

  expect(services.calendar.state.events).toEqual([]);
});

test('sets the reminders again on import', async () => {
  const { services } = await openDiary([{}], '/settings');
  fireEvent.press(await screen.findByText('Export my data'));
  await advanceTime(10);
  await deleteAllData();

  const [[file]] = services.sharing.shareFile.mock.calls;
  services.sharing.pickTextFile.mockResolvedValueOnce(strFromU8(file.bytes));
  fireEvent.press(screen.getByText('Import my data'));

  await screen.findByText(/^Imported/);
  expect(services.calendar.state.events).toHaveLength(1);
});
