import { createEditionCatalog } from './content/editionCatalog';
import type { Logger } from './logger';
import type { VerifyPurchase } from './premium/purchaseVerifier';
import { createBroadcaster } from './rooms/broadcaster';
import { type LiveConnection, openLiveSession } from './rooms/liveSession';
import { DEFAULT_TIMINGS, HEARTBEAT_INTERVAL_MS, type Timings } from './rooms/room';
import { createRoomService } from './rooms/roomService';
import { createRoutes } from './routes';
import { startPeriodicTask } from './startPeriodicTask';
import type { Store } from './store';

const SWEEP_INTERVAL_MS = 100;
const EDITION_SCAN_INTERVAL_MS = 2_000;
/** A longer gap between heartbeats is downtime, which does not count against an absent host. */
const MAXIMUM_UPTIME_STEP_MS = 2 * HEARTBEAT_INTERVAL_MS;
/** Lets connected players receive `finished` before an expired room is deleted. */
const DELETION_DELAY_MS = 2_000;

export type ApiOptions = {
  store: Store;
  listEditionDirectories(): Promise<string[]>;
  verifyPurchase: VerifyPurchase;
  timings?: Partial<Timings>;
};

export type Api = Awaited<ReturnType<typeof startApi>>;

/** Starts everything but the transport: the routes, the socket protocol and the periodic tasks. */
export async function startApi(options: ApiOptions, logger: Logger) {
  const { store, listEditionDirectories, verifyPurchase } = options;
  const rooms = createRoomService(store, { ...DEFAULT_TIMINGS, ...options.timings });
  const broadcaster = createBroadcaster(store, logger);
  const editions = createEditionCatalog({ store, listEditionDirectories, logger });

  await editions.scanEditions();
  const unsubscribe = await store.subscribeToRooms(
    { onRoomChange: broadcaster.broadcastRoom, onResubscribe: broadcaster.resendAllRooms },
    logger,
  );

  async function recordHeartbeat() {
    await store.advanceUptime(MAXIMUM_UPTIME_STEP_MS);
    await store.markHostsPresent(broadcaster.listCodesWithConnectedHost());
    await store.deleteExpiredRooms(DELETION_DELAY_MS);
  }

  const taskStoppers = [
    { name: 'advanceDueRooms', intervalMs: SWEEP_INTERVAL_MS, runTask: rooms.advanceDueRooms },
    { name: 'recordHeartbeat', intervalMs: HEARTBEAT_INTERVAL_MS, runTask: recordHeartbeat },
    { name: 'scanEditions', intervalMs: EDITION_SCAN_INTERVAL_MS, runTask: editions.scanEditions },
  ].map((task) => startPeriodicTask({ ...task, logger }));

  return {
    routes: createRoutes({ store, rooms, editions, verifyPurchase }),
    findArchivePath: editions.findArchivePath,
    openLiveSession: (connection: LiveConnection) =>
      openLiveSession({ rooms, broadcaster, logger }, connection),
    async stop() {
      await Promise.all(taskStoppers.map((stopTask) => stopTask()));
      await unsubscribe();
    },
  };
}
