import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { createTestServices } from '../../support/createTestServices';
import { advanceTime, renderApp } from '../../support/renderApp';
import { pressButton, pressRadio } from '../study/pressControl';
import { createHostedRoom, createRoomInApp, openMultiplayer, submitCode } from './roomActions';

test('acceptance check 11: an unknown code gives "Room not found"', async () => {
  await openMultiplayer();
  await submitCode('ZZZZ99');
  expect(await screen.findByText('Room not found')).toBeOnTheScreen();
});

test('acceptance check 11: a room with 8 players gives "Room full"', async () => {
  const { backend } = await openMultiplayer();
  const { code } = await createHostedRoom(backend);
  for (let index = 2; index <= 8; index++)
    await backend.createPlayer(`Player ${index}`).joinRoom(code);
  await submitCode(code);
  expect(await screen.findByText('Room full')).toBeOnTheScreen();
});

test('joins with a code in lower case with spaces', async () => {
  const { backend } = await openMultiplayer();
  const { code } = await createHostedRoom(backend);
  await submitCode(` ${[...code.toLowerCase()].join(' ')} `);
  expect(await screen.findByText('Players: 2 of 8')).toBeOnTheScreen();
});

test.each([
  [' Al ', 'Use at least 3 characters.'],
  ['A'.repeat(21), 'Use at most 20 characters.'],
])('rejects the display name %j', async (name, expectedMessage) => {
  const app = await openMultiplayer();
  fireEvent.changeText(await screen.findByLabelText('Display name'), name);
  await pressButton(/Create room/);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/multiplayer');
});

test('keeps the display name after a restart', async () => {
  const app = await openMultiplayer({ settings: {} });
  fireEvent.changeText(await screen.findByLabelText('Display name'), ' Ọlá  Eze ');
  await pressButton(/Join room/);
  await app.restartApp('/multiplayer/create');
  expect(await screen.findByText('Playing as Ọlá Eze')).toBeOnTheScreen();
});

test('redirects a deep link without a display name to the menu', async () => {
  await renderApp({ initialUrl: '/multiplayer/join', isOnline: true });
  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

test('enables Start once a second player has joined', async () => {
  const { backend } = await openMultiplayer();
  const code = await createRoomInApp();
  expect(screen.getByRole('button', { name: 'Start game' })).toBeDisabled();
  await act(() => backend.createPlayer('Bola').joinRoom(code));
  await screen.findByText('Bola');
  await pressButton('Start game');
  expect(await screen.findByText('Question 1 of 10')).toBeOnTheScreen();
});

test('shares the room code', async () => {
  const { services } = await openMultiplayer();
  const code = await createRoomInApp();
  await pressButton('Share code');
  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(code));
});

test('explains questions that the server does not know', async () => {
  const { services } = await openMultiplayer();
  services.backend.sendRequest.mockResolvedValueOnce({
    status: 422,
    body: { error: 'unknown_questions', message: '' },
  });
  await pressButton(/Create room/);
  await pressButton('Create');
  expect(await screen.findByText(/Check for a content update in Settings/)).toBeOnTheScreen();
});

test('refuses a subject with fewer than 10 questions', async () => {
  await openMultiplayer();
  await pressButton(/Create room/);
  await pressButton(/^Subject/);
  await pressRadio('Tort');
  await pressButton('Create');
  expect(await screen.findByText(/fewer than 10 questions/)).toBeOnTheScreen();
});

test('offers Retry offline, and shows the menu once the backend replies', async () => {
  const { backend } = await openMultiplayer({ isOnline: false });
  backend.setReachable(false);
  await pressButton('Retry');
  expect(await screen.findByText('Multiplayer needs a connection')).toBeOnTheScreen();
  backend.setReachable(true);
  await pressButton('Retry');
  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

test('retries a join with the typed code after the backend was unreachable', async () => {
  const { backend } = await openMultiplayer();
  const { code } = await createHostedRoom(backend);
  backend.setReachable(false);
  await submitCode(code);
  await screen.findByText('Multiplayer needs a connection');
  backend.setReachable(true);
  await pressButton('Retry');
  expect(await screen.findByText('Lobby')).toBeOnTheScreen();
});

test('says that multiplayer is unavailable without a backend address', async () => {
  await renderApp({
    initialUrl: '/multiplayer',
    services: { ...createTestServices(), backend: null },
  });
  expect(await screen.findByText('Multiplayer isn’t available')).toBeOnTheScreen();
});

test('tells a deep link to another player’s room to join first', async () => {
  const app = await openMultiplayer();
  const { code } = await createHostedRoom(app.backend);
  await app.restartApp(`/multiplayer/room/${code}`);
  expect(await screen.findByText('You aren’t in this room')).toBeOnTheScreen();
});

test('does not offer a return to an expired room', async () => {
  const app = await openMultiplayer();
  await createRoomInApp();
  jest.setSystemTime(Date.now() + 30 * millisecondsInMinute);
  await app.restartApp('/multiplayer');
  await advanceTime(100);
  expect(screen.queryByText('Return')).toBeNull();
});
