import {
  CONNECT_TIMEOUT_MS,
  PING_INTERVAL_MS,
  PONG_TIMEOUT_MS,
} from '@/lib/multiplayer/liveSocket';
import {
  ANSWER_RETRY_INTERVAL_MS,
  createRoomConnection,
  MAXIMUM_BACKOFF_MS,
} from '@/lib/multiplayer/roomConnection';

const SERVER_TIME = 1_000_000;
const ROUND_MS = 20_000;

function buildSnapshot({ index = 0, ...changes } = {}) {
  return {
    code: 'ABC234',
    subject: 'civil',
    state: 'playing',
    revision: 5,
    serverTime: SERVER_TIME,
    expiresAt: SERVER_TIME + 1_800_000,
    players: [],
    viewer: { playerId: 'p1', choice: null },
    round: {
      index,
      stem: 'Which kite?',
      options: ['a', 'b', 'c', 'd'],
      startedAt: SERVER_TIME,
      endsAt: SERVER_TIME + ROUND_MS,
      result: null,
      nextAt: null,
    },
    finishReason: null,
    review: [],
    ...changes,
  };
}

/** Connects to a scripted backend whose requests fail by default. */
function connectToScriptedBackend() {
  const sockets = [];
  const backend = {
    sendRequest: jest.fn().mockRejectedValue(new TypeError('Network request failed')),
    downloadRange: jest.fn(),
    openSocket(_path, handlers) {
      const socket = { ...handlers, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  };
  const connection = createRoomConnection({ backend, code: 'ABC234', deviceId: 'device' });
  connection.openConnection();
  const receiveMessage = (message) => sockets.at(-1).onMessage(JSON.stringify(message));
  const receiveSnapshot = (changes = {}) =>
    receiveMessage({ type: 'state', room: buildSnapshot(changes) });
  return { connection, backend, sockets, receiveMessage, receiveSnapshot };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('discards a snapshot with a lower revision', () => {
  const { connection, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot({ revision: 7, index: 1 });
  receiveSnapshot({ revision: 6, index: 0 });
  expect(connection.getState().room.round.index).toBe(1);
});

test('keeps server time when the phone’s clock changes', () => {
  const { connection, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  jest.setSystemTime(new Date('2031-01-01'));
  jest.advanceTimersByTime(1500);
  expect(connection.getServerTime()).toBe(SERVER_TIME + 1500);
});

test('does not move server time backwards for a delayed snapshot', () => {
  const { connection, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  jest.advanceTimersByTime(3000);
  receiveSnapshot({ revision: 6, serverTime: SERVER_TIME + 100 });
  expect(connection.getServerTime()).toBe(SERVER_TIME + 3000);
});

test('adds half of the round trip to server time', () => {
  const { connection, receiveMessage, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  jest.advanceTimersByTime(800);
  receiveMessage({ type: 'pong' });
  expect(connection.getServerTime()).toBe(SERVER_TIME + 800 + 400);
});

test('closes a socket that stops answering pings', () => {
  const { connection, sockets, receiveMessage, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(PING_INTERVAL_MS + PONG_TIMEOUT_MS - 1);
  expect(connection.getState().status).toBe('connected');
  jest.advanceTimersByTime(1);
  expect(connection.getState().status).toBe('disconnected');
  expect(sockets[0].close).toHaveBeenCalled();
});

test('times out a socket that delivers no snapshot', () => {
  const { connection } = connectToScriptedBackend();
  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);
  expect(connection.getState().status).toBe('disconnected');
});

test('increases the reconnection delay up to the maximum', () => {
  const { sockets } = connectToScriptedBackend();
  const delaysMs = Array.from({ length: 30 }, () => {
    const closedAt = Date.now();
    sockets.at(-1).onClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });
  expect(sockets).toHaveLength(31);
  expect(delaysMs[0]).toBeLessThanOrEqual(500);
  expect(Math.min(...delaysMs.slice(3))).toBeGreaterThanOrEqual(MAXIMUM_BACKOFF_MS / 2);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(MAXIMUM_BACKOFF_MS);
});

test('ignores the events of a replaced socket', () => {
  const { connection, sockets, receiveSnapshot } = connectToScriptedBackend();
  connection.openConnection();
  receiveSnapshot();
  sockets[0].onClose();
  expect(connection.getState().status).toBe('connected');
});

test('ignores a malformed message', () => {
  const { connection, sockets, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  sockets[0].onMessage('<html>');
  expect(connection.getState()).toMatchObject({ status: 'connected', room: { revision: 5 } });
});

test.each([
  ['room_not_found', 1],
  ['not_a_player', 1],
  ['unavailable', 2],
])('after the error %s the socket count is %i', (error, expectedSocketCount) => {
  const { sockets, receiveMessage } = connectToScriptedBackend();
  receiveMessage({ type: 'error', error });
  jest.advanceTimersByTime(MAXIMUM_BACKOFF_MS);
  expect(sockets).toHaveLength(expectedSocketCount);
});

test('does not reconnect to a finished room', () => {
  const { connection, sockets, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot({ state: 'finished', round: null, finishReason: 'completed' });
  connection.openConnection();
  expect(sockets).toHaveLength(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('repeats an answer until the server acknowledges it', async () => {
  const { connection, backend, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  connection.submitAnswer(2);
  const body = buildSnapshot({ revision: 6, viewer: { playerId: 'p1', choice: 2 } });
  backend.sendRequest.mockResolvedValue({ status: 200, body });
  await jest.advanceTimersByTimeAsync(5 * ANSWER_RETRY_INTERVAL_MS);
  expect(backend.sendRequest).toHaveBeenCalledTimes(2);
  expect(connection.getState().room.viewer.choice).toBe(2);
});

test('stops repeating an answer when its window closes', async () => {
  const { connection, backend, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  connection.submitAnswer(2);
  await jest.advanceTimersByTimeAsync(3 * ROUND_MS);
  expect(backend.sendRequest).toHaveBeenCalledTimes(ROUND_MS / ANSWER_RETRY_INTERVAL_MS);
});

test('does not send an undelivered answer to the next question', async () => {
  const { connection, backend, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  connection.submitAnswer(2);
  receiveSnapshot({ revision: 8, index: 1 });
  await jest.advanceTimersByTimeAsync(3 * ANSWER_RETRY_INTERVAL_MS);
  expect(backend.sendRequest).toHaveBeenCalledTimes(1);
  expect(connection.getState().localChoice).toBeNull();
});

test('keeps the first choice of a round', () => {
  const { connection, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  connection.submitAnswer(0);
  connection.submitAnswer(3);
  expect(connection.getState().localChoice).toBe(0);
});

test('leaves no timer once it is suspended', () => {
  const { connection, receiveSnapshot } = connectToScriptedBackend();
  receiveSnapshot();
  connection.submitAnswer(0);
  connection.suspendConnection();
  expect(jest.getTimerCount()).toBe(0);
});
