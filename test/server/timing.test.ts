import { calculateAnswerScore } from '../../server/rooms/scoring';
import { createFakeBackend } from '../support/backend/createFakeBackend';
import { openGame, openLobby } from './support/startTestServer';

let backend;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  backend = await createFakeBackend();
});

afterEach(async () => {
  await backend.stop();
  jest.useRealTimers();
});

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

test.each([
  [0, 1000],
  [19, 1000],
  [20, 999],
  [9_999, 501],
  [10_000, 500],
  [19_999, 500],
])('scores a correct answer after %d ms as %d', (msTaken, expectedScore) => {
  expect(calculateAnswerScore(msTaken)).toBe(expectedScore);
});

test('accepts an answer in the last millisecond of the 20000 ms window', async () => {
  const { guest } = await openGame(backend);
  await advanceTime(19_999);
  expect((await guest.sendAnswer(0, 1)).viewer.choice).toBe(1);
});

test('rejects an answer received after the 20000 ms window', async () => {
  const { guest } = await openGame(backend);
  jest.setSystemTime(Date.now() + 20_001);
  await expect(guest.sendAnswer(0, 1)).rejects.toMatchObject({ error: 'round_closed' });
});

test('ranks equal scores by less total answer time', async () => {
  const { host, guest } = await openGame(backend);
  await advanceTime(12_000);
  await guest.sendAnswer(0, 'correct');
  await advanceTime(3_000);
  expect((await host.sendAnswer(0, 'correct')).players).toMatchObject([
    { name: 'Player 2', score: 500, rank: 1 },
    { name: 'Player 1', score: 500, rank: 2 },
  ]);
});

test('gives one rank to players who are equal in score and time', async () => {
  const { host, guest } = await openGame(backend);
  await guest.sendAnswer(0, 'correct');
  expect((await host.sendAnswer(0, 'correct')).players.map(({ rank }) => rank)).toEqual([1, 1]);
});

test('plays ten rounds by the clock alone while the host is connected', async () => {
  const { guest } = await openGame(backend);
  await advanceTime(260_000);
  const roundTypes = Array(10).fill(['question', 'leaderboard']).flat();
  expect(guest.messages.map(({ type }) => type)).toEqual(['state', ...roundTypes, 'finished']);
});

test.each([
  ['in play', openGame, 20_000],
  ['in the lobby', openLobby, 300_000],
])('drops a disconnected host %s only after the timeout', async (_name, openRoom, timeoutMs) => {
  const { host, guest } = await openRoom(backend);
  await advanceTime(1_900);
  host.closeSocket();
  await advanceTime(timeoutMs);
  expect((await guest.getRoom()).finishReason).toBeNull();
  await advanceTime(2_000);
  expect((await guest.getRoom()).finishReason).toBe('host_dropped');
});

test('restarts the host timeout on each reconnection', async () => {
  const { host, guest } = await openGame(backend);
  for (let dropCount = 0; dropCount < 4; dropCount++) {
    host.closeSocket();
    await advanceTime(18_000);
    await host.openSocket();
  }
  expect((await guest.getRoom()).state).toBe('playing');
});

test('does not count time away from the lobby against a host who then starts', async () => {
  const { host } = await openLobby(backend);
  host.closeSocket();
  await advanceTime(120_000);
  await host.startGame();
  await advanceTime(5_000);
  expect((await host.getRoom()).state).toBe('playing');
});

test('neither drops the host nor skips a question for server downtime', async () => {
  const { host, guest } = await openGame(backend);
  host.closeSocket();
  jest.setSystemTime(Date.now() + 600_000);
  await advanceTime(6_000);
  expect(await guest.getRoom()).toMatchObject({ state: 'playing', round: { index: 1 } });
});

test('closes a socket that does not identify itself', async () => {
  const handlers = { onOpen() {}, onMessage() {}, onClose: jest.fn() };
  backend.openSocket('/rooms/ZZZZZZ/live', handlers);
  await advanceTime(10_000);
  expect(handlers.onClose).toHaveBeenCalled();
});
