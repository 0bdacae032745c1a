import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import { renderApp } from '../../support/renderApp';

test('acceptance check 1: a fresh offline install opens Home with the digest and lists Acts A–Z', async () => {
  await renderApp({ isFirstRun: true });

  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }));
  expect(await screen.findByText('Today’s digest')).toBeOnTheScreen();
  expect(screen.getByTestId('digest-item')).toHaveTextContent(/\w{3} .*\./);
  fireEvent.press(screen.getByText('Acts'));

  await screen.findByText('Long Voyages Act');
  const titles = screen.getAllByText(/^(Airship Passengers|Kite Flying|Long Voyages) Act$/);
  expect(titles.map((title) => title.props.children)).toEqual([
    'Airship Passengers Act',
    'Kite Flying Act',
    'Kite Flying Act',
    'Long Voyages Act',
  ]);
});

test('redirects a deep link to the disclaimer until it is accepted', async () => {
  const app = await renderApp({ isFirstRun: true, initialUrl: '/reader/kite-flying-act-2020' });

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/welcome');
});

test('shows the current step while the library is being copied', async () => {
  const services = createTestServices();
  services.contentFiles.copyBundledLibrary.mockReturnValueOnce(new Promise(() => {}));

  await renderApp({ services });

  expect(await screen.findByText(/Step 1 of 2/)).toBeOnTheScreen();
});

test('explains a full disk, and finishes set-up once there is space', async () => {
  const services = createTestServices();
  services.contentFiles.getAvailableBytes.mockResolvedValueOnce(0);
  await renderApp({ services });
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recently read')).toBeOnTheScreen();
});

test('an unknown route says so and offers Home', async () => {
  await renderApp({ initialUrl: '/unknown' });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText('Recently read')).toBeOnTheScreen();
});

test('an unknown route does not bypass the disclaimer', async () => {
  await renderApp({ isFirstRun: true, initialUrl: '/unknown' });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
