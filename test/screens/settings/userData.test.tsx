import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { createTestServices } from '../../support/createTestServices';
import { advanceTime, renderApp } from '../../support/renderApp';
import { seedDiary } from '../../support/seedDiary';
import { seedPremium } from '../../support/seedPremium';

async function exportFromPhone(options) {
  const { services } = await renderApp({ initialUrl: '/settings', ...options });
  fireEvent.press(await screen.findByText('Export my data'));
  await advanceTime(10);
  screen.unmount();
  return strFromU8(services.sharing.shareFile.mock.lastCall[0].bytes);
}

async function importOnNewPhone(text, services = createTestServices()) {
  services.sharing.pickTextFile.mockResolvedValueOnce(text);
  await renderApp({ initialUrl: '/settings', services });
  fireEvent.press(await screen.findByText('Import my data'));
  return services;
}

const exportDiary = () =>
  exportFromPhone({ seed: (userDatabase) => seedDiary(userDatabase, [{}]) });

test('moves settings to another phone by export and import', async () => {
  await importOnNewPhone(await exportFromPhone({ settings: { homeState: 'Kano' } }));

  expect(await screen.findByText('Kano State')).toBeOnTheScreen();
});

test('sets the reminders again on the phone that imports', async () => {
  const { calendar } = await importOnNewPhone(await exportDiary());

  await screen.findByText(/^Imported/);
  expect(calendar.state.events).toMatchObject([{ alarmOffsetMinutes: 1440 }]);
});

test('says that imported court dates have no reminder without calendar permission', async () => {
  const services = createTestServices();
  services.calendar.state.isPermissionGranted = false;

  await importOnNewPhone(await exportDiary(), services);

  expect(await screen.findByText(/Some court dates have no reminder/)).toBeOnTheScreen();
});

test('does not move Premium to the phone that imports', async () => {
  await importOnNewPhone(await exportFromPhone({ seed: seedPremium }));

  await screen.findByText(/^Imported/);
  expect(screen.getByText('You are on the free version.')).toBeOnTheScreen();
});

test('shows the progress of an export', async () => {
  const { services } = await renderApp({
    initialUrl: '/settings',
    seed: (userDatabase) => seedDiary(userDatabase, [{}]),
  });
  services.device.calculateSha256
    .mockResolvedValueOnce('digest')
    .mockReturnValueOnce(new Promise(() => {}));

  fireEvent.press(await screen.findByText('Export my data'));
  await advanceTime(10);

  expect(screen.getByText('Preparing the file · 50%')).toBeOnTheScreen();
});

test('removes the progress bar after a refused import', async () => {
  await importOnNewPhone('name,date');

  await screen.findByText(/not a Coram export/);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('deletes user data after confirmation', async () => {
  await renderApp({ initialUrl: '/settings', settings: { homeState: 'Kano' } });

  fireEvent.press(await screen.findByText('Delete my data'));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));

  expect(await screen.findByText('Not chosen')).toBeOnTheScreen();
});

test('reverts a setting that could not be saved and names the cause', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  services.databases
    .getConnection('user.db')
    .runTransaction.mockRejectedValueOnce(new Error('database or disk is full'));

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'System', checked: true })).toBeOnTheScreen();
});

test('reports a damaged setting and keeps the others', async () => {
  await renderApp({
    initialUrl: '/settings',
    settings: { homeState: 'Kano' },
    seed: (userDatabase) => userDatabase.run("INSERT INTO settings VALUES ('fontScale', '{')"),
  });

  expect(await screen.findByText(/saved setting couldn’t be read/)).toBeOnTheScreen();
  expect(screen.getByText('Kano State')).toBeOnTheScreen();
});
