import { createStandIn } from '../../dev/backend/createStandIn';
import { DEFAULT_TIMINGS, type Timings } from '../../server/rooms/room';
import { createHttpTransport } from '../../test/support/backend/createHttpTransport';
import { createTestPlayer } from '../../test/support/backend/createTestPlayer';
import { readQuestions } from '../../test/support/backend/readQuestions';
import { startServerProcess } from '../../test/support/backend/startServerProcess';
import { getFixtureLibraryDirectory } from '../../test/support/fixtureLibrary';
import { createTestDatabase } from '../../test/support/postgres';

type BackendOptions = {
  /** `postgres` is the production server, in its own process and on a database of its own. */
  kind: 'stand-in' | 'postgres';
  /** Built libraries to publish, by default the fixture. Players use the first one's questions. */
  editionDirectories?: string[];
  timings?: Partial<Pick<Timings, 'roundMs' | 'leaderboardMs'>>;
};

export type Backend = Awaited<ReturnType<typeof startBackend>>;

async function startStandIn(editionDirectories: string[], timings: Timings) {
  const listEditionDirectories = async () => editionDirectories;
  const app = await createStandIn({ listEditionDirectories, timings, logLevel: 'error' });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}

async function startProductionServer(editionDirectories: string[], timings: Timings) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const server = await startServerProcess(editionDirectories, {
    DATABASE_URL: databaseUrl,
    ROUND_MS: String(timings.roundMs),
    LEADERBOARD_MS: String(timings.leaderboardMs),
  }).catch(async (error) => {
    await dropDatabase();
    throw error;
  });
  return { url: server.url, stop: () => server.stop().then(dropDatabase) };
}

/** Starts a backend on a free loopback port. Pass it to `openApp`, and stop it afterwards. */
export async function startBackend(options: BackendOptions) {
  const { kind, editionDirectories = [getFixtureLibraryDirectory()] } = options;
  const startServer = kind === 'postgres' ? startProductionServer : startStandIn;
  const timings = { ...DEFAULT_TIMINGS, ...options.timings };
  const { url, stop } = await startServer(editionDirectories, timings);
  return {
    url,
    stop,
    createPlayer: (name: string) =>
      createTestPlayer(createHttpTransport(url), readQuestions(editionDirectories[0]!), name),
  };
}
