import { createMemoryStore } from '../../../dev/backend/createMemoryStore';
import { createApp } from '../../../server/http/createApp';
import { applyMigrations } from '../../../server/postgres/applyMigrations';
import { createPostgresStore } from '../../../server/postgres/createPostgresStore';
import { createPurchaseVerifier } from '../../../server/premium/purchaseVerifier';
import { createHttpTransport } from '../../support/backend/createHttpTransport';
import { createTestPlayer } from '../../support/backend/createTestPlayer';
import { readQuestions } from '../../support/backend/readQuestions';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';
import { createTestDatabase } from '../../support/postgres';

export const STORE_KINDS = ['memory', 'postgres'];

export const getFixtureQuestions = () => readQuestions(getFixtureLibraryDirectory());

export async function openTestStore(kind) {
  if (kind === 'memory') return { store: createMemoryStore(), async closeStore() {} };
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  await applyMigrations(databaseUrl);
  const store = createPostgresStore(databaseUrl);
  return { store, closeStore: () => store.close().then(dropDatabase) };
}

/** Returns a function that starts a server on loopback, which is closed when the test ends. */
export function setUpServers() {
  const apps = [];
  afterEach(() => Promise.all(apps.splice(0).map((app) => app.close())));

  return async function startServer(options = {}) {
    const app = await createApp({
      store: createMemoryStore(),
      listEditionDirectories: async () => [getFixtureLibraryDirectory()],
      verifyPurchase: createPurchaseVerifier(undefined),
      logLevel: 'silent',
      ...options,
    });
    apps.push(app);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const transport = createHttpTransport(url);
    const questions = getFixtureQuestions();
    const createPlayer = (name) => createTestPlayer(transport, questions, name);
    return { app, url, ...transport, createPlayer };
  };
}

/** Creates a room whose players have all joined and connected. The first is the host. */
export async function openLobby(server, playerCount = 2) {
  const players = Array.from({ length: playerCount }, (_, index) =>
    server.createPlayer(`Player ${index + 1}`),
  );
  const [host, guest] = players;
  const { code } = await host.createRoom();
  for (const player of players.slice(1)) await player.joinRoom(code);
  await Promise.all(players.map((player) => player.openSocket()));
  return { code, host, guest, players };
}

export async function openGame(server, playerCount = 2) {
  const lobby = await openLobby(server, playerCount);
  await lobby.host.startGame();
  return lobby;
}

export function waitForEvent(player, type) {
  return player.waitForMessage((message) => message.type === type);
}

export function waitForQuestion(player, index) {
  return player.waitForMessage(({ room }) => room?.round?.index === index);
}
