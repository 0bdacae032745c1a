import type { ErrorCode } from '@contracts/errors';
import { clientMessageSchema, type ServerMessage } from '@contracts/rooms';

import { ApiError } from '../apiError';
import type { Logger } from '../logger';
import { parseJson } from '../parseJson';
import type { ConsumeQuota } from '../quotas';
import type { Broadcaster } from './broadcaster';
import type { RoomService } from './roomService';

const IDENTIFY_TIMEOUT_MS = 10_000;
const RATE_WINDOW_MS = 1_000;
const MAXIMUM_MESSAGES_PER_WINDOW = 10;

export type LiveConnection = {
  code: string;
  consumeQuota: ConsumeQuota;
  send(text: string): void;
  close(): void;
};

type SessionDependencies = { rooms: RoomService; broadcaster: Broadcaster; logger: Logger };

/** The protocol of `/rooms/{code}/live`, for one socket of any kind. */
export function openLiveSession(dependencies: SessionDependencies, connection: LiveConnection) {
  const { rooms, broadcaster, logger } = dependencies;
  let isClosed = false;
  let isIdentified = false;
  let unsubscribe: (() => void) | undefined;
  let rateWindow = { startMs: 0, messageCount: 0 };
  const identifyTimer = setTimeout(() => closeWithError('invalid_request'), IDENTIFY_TIMEOUT_MS);

  function sendMessage(message: ServerMessage) {
    if (!isClosed) connection.send(JSON.stringify(message));
  }

  function handleClose() {
    isClosed = true;
    clearTimeout(identifyTimer);
    unsubscribe?.();
  }

  function closeWithError(error: ErrorCode) {
    sendMessage({ type: 'error', error });
    handleClose();
    connection.close();
  }

  async function identifyPlayer(deviceId: string) {
    isIdentified = true;
    clearTimeout(identifyTimer);
    try {
      const caller = { code: connection.code, consumeQuota: connection.consumeQuota, deviceId };
      const { code, viewer } = await rooms.runCommand(caller, (room) => room);
      if (isClosed) return;
      if (!viewer) return closeWithError('not_a_player');
      unsubscribe = broadcaster.addSubscriber(code, { deviceId, sendMessage, closeWithError });
    } catch (error) {
      if (error instanceof ApiError) return closeWithError(error.code);
      logger.error({ err: error }, 'Socket identification failed');
      closeWithError('internal_error');
    }
  }

  function handleMessage(text: string) {
    if (isClosed) return;
    if (Date.now() - rateWindow.startMs >= RATE_WINDOW_MS) {
      rateWindow = { startMs: Date.now(), messageCount: 0 };
    }
    rateWindow.messageCount += 1;
    if (rateWindow.messageCount > MAXIMUM_MESSAGES_PER_WINDOW) {
      return closeWithError('rate_limited');
    }

    const message = clientMessageSchema.safeParse(parseJson(text)).data;
    if (message?.type === 'ping') sendMessage({ type: 'pong' });
    else if (message?.type === 'identify' && !isIdentified) void identifyPlayer(message.deviceId);
    else closeWithError('invalid_request');
  }

  return { handleMessage, handleClose };
}
