import { createMemoryStore } from '../../dev/backend/createMemoryStore';
import { openGame, setUpServers } from './support/startTestServer';

const RETRY_DELAY_MS = 10_000;

const startServer = setUpServers();

test('times an answer from its receipt when a write conflict delays it', async () => {
  const store = createMemoryStore();
  const { host, guest } = await openGame(await startServer({ store }));
  await host.sendAnswer(0, 0);
  const { readRoom } = store;
  jest.spyOn(store, 'replaceRoom').mockImplementationOnce(async () => {
    jest.spyOn(store, 'readRoom').mockImplementationOnce(async (code) => {
      const reading = await readRoom(code);
      return { ...reading, nowMs: reading.nowMs + RETRY_DELAY_MS };
    });
    return false;
  });

  const { round, serverTime } = await guest.sendAnswer(0, 0);

  expect(round.result.msTaken).toBeLessThanOrEqual(serverTime - round.startedAt - RETRY_DELAY_MS);
});
