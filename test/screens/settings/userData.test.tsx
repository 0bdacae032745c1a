import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { advanceTime, renderApp } from '../../support/renderApp';

test('moves settings to another phone by export and import', async () => {
  const oldPhone = await renderApp({ initialUrl: '/settings', settings: { homeState: 'Kano' } });
  fireEvent.press(await screen.findByText('Export my data'));
  await advanceTime(10);
  const [[file]] = oldPhone.services.sharing.shareFile.mock.calls;
  screen.unmount();

  const newPhone = await renderApp({ initialUrl: '/settings' });
  newPhone.services.sharing.pickTextFile.mockResolvedValueOnce(strFromU8(file.bytes));
  fireEvent.press(await screen.findByText('Import my data'));

  expect(await screen.findByText('Kano State')).toBeOnTheScreen();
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
