import { Client } from 'pg';

import type { Logger } from '../logger';
import { startPeriodicTask } from '../startPeriodicTask';
import type { RoomListener } from '../store';
import { getClientConfig } from './connection';

/** A notification's payload is the room's code. */
export const ROOM_CHANNEL = 'room_changes';

const CHECK_INTERVAL_MS = 500;

/** Keeps one LISTEN connection open. Resolves to a function that closes it. */
export async function listenForRoomChanges(
  databaseUrl: string,
  listener: RoomListener,
  logger: Logger,
) {
  let client: Client | null = null;

  async function closeClient() {
    await client?.end();
    client = null;
  }

  /** LISTEN can be repeated, so it also detects a half-open connection. */
  async function ensureListening() {
    const isNewConnection = !client;
    try {
      if (!client) {
        client = new Client(getClientConfig(databaseUrl))
          .on('error', (error) => logger.warn({ err: error }, 'LISTEN connection failed'))
          .on('notification', ({ payload = '' }) => listener.onRoomChange(payload));
        await client.connect();
      }
      await client.query(`LISTEN ${ROOM_CHANNEL}`);
    } catch (error) {
      await closeClient();
      throw error;
    }
    if (isNewConnection) listener.onResubscribe();
  }

  await ensureListening();
  const stopTask = startPeriodicTask({
    name: 'ensureListening',
    intervalMs: CHECK_INTERVAL_MS,
    logger,
    runTask: ensureListening,
  });
  return () => stopTask().then(closeClient);
}
