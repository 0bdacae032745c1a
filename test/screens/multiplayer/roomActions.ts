import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../support/backend/createFakeBackend';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../study/pressControl';

export const CORRECT_OPTION = /A logbook entry/;

export async function openMultiplayer(options = {}) {
  const app = await renderApp({
    initialUrl: '/multiplayer',
    isOnline: true,
    settings: { displayName: 'Ada' },
    ...options,
  });
  const backend = await createFakeBackend();
  app.services.backend.connectTo(backend);
  return { ...app, backend };
}

export async function createHostedRoom(backend) {
  const host = backend.createPlayer('Bola');
  const { code } = await host.createRoom();
  await host.openSocket();
  return { host, code };
}

export async function submitCode(text) {
  await pressButton(/Join room/);
  fireEvent.changeText(await screen.findByLabelText('Room code'), text);
  await pressButton('Join');
}

/** Creates a room in the app, and returns its code. */
export async function createRoomInApp() {
  await pressButton(/Create room/);
  await pressButton('Create');
  const label = (await screen.findByLabelText(/^Code /)).props['aria-label'];
  return label.replace(/^Code| /g, '');
}

/** Joins Bola's room as Ada, and starts the game. */
export async function startGameAsGuest(options = {}) {
  const app = await openMultiplayer(options);
  const { host, code } = await createHostedRoom(app.backend);
  await submitCode(code);
  await screen.findByText('Waiting for the host to start');
  await act(() => host.startGame());
  await screen.findByText('Question 1 of 10');
  return { ...app, host, code };
}
