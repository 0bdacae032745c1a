import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpTransport } from '../support/backend/createHttpTransport';
import { createTestPlayer } from '../support/backend/createTestPlayer';
import { prepareGame } from '../support/backend/prepareGame';
import { selectRoomQuestions } from '../support/backend/readQuestions';
import { startServerProcess } from '../support/backend/startServerProcess';
import { getFixtureLibraryDirectory } from '../support/fixtureLibrary';
import { createTestDatabase } from '../support/postgres';
import { startDatabaseProxy } from './support/startDatabaseProxy';
import { getFixtureQuestions, openLobby } from './support/startTestServer';
import { waitUntil } from './support/waitUntil';

const ROOM_COUNT = 3;
const PLAYER_COUNT = 4;
const EXPECTED_RESULTS = Array(ROOM_COUNT * PLAYER_COUNT).fill({
  isScoreCorrect: true,
  missedAnswerCount: 0,
});

let database;
let proxy;
const instances = [];

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.databaseUrl);
});

afterEach(async () => {
  await Promise.all(instances.splice(0).map((instance) => instance.stop('SIGKILL')));
  proxy.stop();
  await database.dropDatabase();
});

async function startInstance(settings = {}) {
  const instance = await startServerProcess([getFixtureLibraryDirectory()], {
    DATABASE_URL: proxy.databaseUrl,
    LEADERBOARD_MS: '100',
    ...settings,
  });
  instances.push(instance);
  const transport = createHttpTransport(instance.url);
  const createPlayer = (name) => createTestPlayer(transport, getFixtureQuestions(), name);
  return { ...instance, transport, createPlayer };
}

/** Plays several games, and calls `injectFault` during the fourth question. */
async function playGamesWithFault(servers, injectFault) {
  let isMidGame = false;
  const options = {
    transports: servers.map(({ transport }) => transport),
    questions: selectRoomQuestions(getFixtureQuestions()),
    playerCount: PLAYER_COUNT,
    getAnswerDelayMs: () => Math.random() * 200,
    onMessage: ({ room }) => (isMidGame ||= room?.round?.index === 3),
  };
  const games = await Promise.all(Array.from({ length: ROOM_COUNT }, () => prepareGame(options)));
  const [results] = await Promise.all([
    Promise.all(games.map((playGame) => playGame())),
    waitUntil(() => isMidGame).then(injectFault),
  ]);
  return results.flat();
}

test('games finish with the right scores when one of two instances is killed', async () => {
  const servers = await Promise.all([startInstance(), startInstance()]);
  const results = await playGamesWithFault(servers, () => servers[0].stop('SIGKILL'));
  expect(results).toEqual(EXPECTED_RESULTS);
});

test('games finish with the right scores when the only instance restarts', async () => {
  const server = await startInstance();
  const results = await playGamesWithFault([server], async () => {
    await server.stop('SIGKILL');
    await startInstance({ PORT: new URL(server.url).port });
  });
  expect(results).toEqual(EXPECTED_RESULTS);
});

test('games finish with the right scores when PostgreSQL goes down and returns', async () => {
  const results = await playGamesWithFault([await startInstance()], async () => {
    proxy.stop();
    await sleep(2_000);
    await proxy.restart();
  });
  expect(results).toEqual(EXPECTED_RESULTS);
});

test('the health route answers 503 while PostgreSQL is down', async () => {
  const { transport } = await startInstance();
  const getStatus = async () =>
    (await transport.sendRequest({ method: 'GET', path: '/health' })).status;
  expect(await getStatus()).toBe(200);
  proxy.stop();
  expect(await getStatus()).toBe(503);
});

test.each(['closeListeners', 'silenceListeners'])(
  'clients get a fresh snapshot after the LISTEN connection is lost: %s',
  async (faultName) => {
    const server = await startInstance();
    const { code, host } = await openLobby(server, 1);
    proxy[faultName]();
    await server.createPlayer('Bola').joinRoom(code);
    const message = await host.waitForMessage(({ room }) => room.players.length === 2, 1);
    expect(message.room.players[1].name).toBe('Bola');
  },
);

test('SIGTERM closes the sockets and exits with code 0', async () => {
  const server = await startInstance();
  const { code } = await openLobby(server);
  const handlers = { onOpen: jest.fn(), onMessage() {}, onClose: jest.fn() };
  server.transport.openSocket(`/rooms/${code}/live`, handlers);
  await waitUntil(() => handlers.onOpen.mock.calls.length > 0);
  expect(await server.stop('SIGTERM')).toBe(0);
  await waitUntil(() => handlers.onClose.mock.calls.length > 0);
});

test('logs are JSON and hold no device id, name or room code', async () => {
  const server = await startInstance();
  const { code, host, guest } = await openLobby(server);
  await expect(guest.startGame()).rejects.toMatchObject({ status: 403 });
  await new Promise((onClose) =>
    server.transport.openSocket(`/rooms/${code}`, { onOpen() {}, onMessage() {}, onClose }),
  );
  await host.startGame();
  proxy.stop();
  await expect(guest.sendAnswer(0, 1)).rejects.toMatchObject({ status: 503 });
  await server.stop();

  const entries = server.logLines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: '/rooms/:code/start', statusCode: 403 }),
  );
  const secretPattern = new RegExp([host.deviceId, guest.deviceId, 'Player \\d', code].join('|'));
  expect(server.logLines.join()).not.toMatch(secretPattern);
});

test('the server refuses to start when PostgreSQL is unreachable', async () => {
  proxy.stop();
  await expect(startInstance()).rejects.toThrow(
    /exitCode=1.*Cannot prepare the database at DATABASE_URL: cause=.*ECONNREFUSED/,
  );
});
