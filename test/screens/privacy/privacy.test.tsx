import { contentVersionSchema } from '@contracts/contentUpdates';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DEV_PURCHASE_TOKEN } from '../../../dev/backend/devPurchaseToken';
import { createFakeBackend } from '../../support/backend/createFakeBackend';
import { advanceTime, renderApp } from '../../support/renderApp';
import { getRelativeDate } from '../../support/seedDiary';
import { seedPremium } from '../../support/seedPremium';
import {
  CORRECT_OPTION,
  createRoomInApp,
  openMultiplayer,
  submitCode,
} from '../multiplayer/roomActions';
import { pressButton, pressControl } from '../study/pressControl';

const UUID_V4_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/;

async function navigateTo(href) {
  act(() => router.push(href));
  await advanceTime(100);
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(1000);
}

function listRequests({ backend }) {
  return backend.sendRequest.mock.calls.map(([request]) => request);
}

afterEach(() => jest.restoreAllMocks());

test('the offline features make no network call, even with a connection', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  const { services } = await renderApp({ isOnline: true, seed: seedPremium });
  await screen.findByText('Recently read');

  for (const href of ['/library', '/digest', '/study', '/search']) await navigateTo(href);
  await fillField('Search the library', 'fundamental rights');
  fireEvent.press(await screen.findByText(/Section 1 · Fundamental rights of passengers/));
  await pressControl('switch', 'Bookmark');
  await pressButton('Note');
  await fillField('Your note', 'Privileged advice');
  await pressButton('Save note');
  await navigateTo('/saved');

  await navigateTo('/assistant');
  await fillField('Ask a question', 'What are the fundamental rights of a passenger?');
  await pressButton('Send');
  await screen.findAllByLabelText(/^Citation 1/);

  await navigateTo('/study/setup?subject=ethics');
  await pressButton('Start practice');
  await pressControl('radio', CORRECT_OPTION);

  await navigateTo('/drafts/edit?templateId=notice-to-land');
  for (const label of ['Field owner', 'Flyer', 'Counsel’s name'])
    await fillField(label, 'Private client');
  await pressButton('Export PDF');

  await navigateTo('/diary/entry');
  await fillField('Case title', 'Hare v Tortoise');
  await fillField('Court', 'Cloud Court');
  services.datePicker.openDialog.mockResolvedValueOnce(getRelativeDate(10));
  await pressButton(/^Date:/);
  await pressButton('Save');

  await navigateTo('/settings');
  await pressButton(/Export my data/);
  await advanceTime(60_000);

  const exportedText = Buffer.from(services.sharing.shareFile.mock.lastCall[0].bytes).toString();
  for (const text of ['Privileged advice', 'Private client', 'Hare v Tortoise'])
    expect(exportedText).toContain(text);
  expect(services.backend.sendRequest).not.toHaveBeenCalled();
  expect(services.backend.downloadRange).not.toHaveBeenCalled();
  expect(services.backend.openSocket).not.toHaveBeenCalled();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('multiplayer sends only a random device id, the name, the questions and the answers', async () => {
  const { services, backend } = await openMultiplayer();
  const socketTexts = [];
  services.backend.openSocket.mockImplementation((path, handlers) => {
    const socket = backend.openSocket(path, handlers);
    function send(text) {
      socketTexts.push(text);
      socket.send(text);
    }
    return { ...socket, send };
  });

  await submitCode('ZZZZ99');
  await pressButton('Back');
  const code = await createRoomInApp();
  await act(() => backend.createPlayer('Bola').joinRoom(code));
  await pressButton('Start game');
  await pressControl('radio', /^B\./);
  await pressButton('Leave game');
  await pressButton('End game');

  const deviceId = await services.secureStorage.getItem('deviceId');
  const questionIds = Array(10).fill(expect.stringMatching(/^[a-z\d-]+$/));
  expect(deviceId).toMatch(UUID_V4_PATTERN);
  expect(listRequests(services)).toEqual([
    { method: 'POST', path: '/rooms/ZZZZ99/join', body: { deviceId, name: 'Ada' } },
    {
      method: 'POST',
      path: '/rooms',
      body: { deviceId, name: 'Ada', subject: 'civil', questionIds },
    },
    { method: 'POST', path: `/rooms/${code}/start`, body: { deviceId } },
    { method: 'POST', path: `/rooms/${code}/answer`, body: { deviceId, index: 0, choice: 1 } },
    { method: 'POST', path: `/rooms/${code}/leave`, body: { deviceId } },
  ]);
  expect(services.backend.openSocket.mock.calls.map(([path]) => path)).toEqual([
    `/rooms/${code}/live`,
  ]);
  expect([...new Set(socketTexts)].map((text) => JSON.parse(text))).toEqual([
    { type: 'identify', deviceId },
    { type: 'ping' },
  ]);
});

test('a content update sends nothing about the user or the phone', async () => {
  const { services } = await renderApp({ initialUrl: '/settings', isOnline: true });
  const versionRequest = { method: 'GET', path: '/content/version' } as const;
  const { body } = await (await createFakeBackend()).sendRequest(versionRequest);
  const nextEdition = { ...contentVersionSchema.parse(body), version: 2 };
  services.backend.sendRequest.mockResolvedValue({ status: 200, body: nextEdition });

  await pressButton(/Check for content update/);
  await pressButton(/^Download/);

  expect(listRequests(services)).toEqual([versionRequest]);
  expect(services.backend.downloadRange.mock.calls).toEqual([
    [nextEdition.url, 0, expect.any(Number)],
  ]);
});

test('a Premium purchase sends only the purchase token', async () => {
  const { services } = await renderApp({ initialUrl: '/premium', isOnline: true });
  services.backend.connectTo(await createFakeBackend());

  await pressButton(/^Upgrade for/);
  await screen.findByText('You have Premium');

  const expectedRequest = {
    method: 'POST',
    path: '/premium/verify',
    body: { token: DEV_PURCHASE_TOKEN },
  };
  expect(services.backend.sendRequest).toHaveBeenCalled();
  for (const request of listRequests(services)) expect(request).toEqual(expectedRequest);
});
