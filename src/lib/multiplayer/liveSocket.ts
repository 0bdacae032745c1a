import { type ClientMessage, type RoomSnapshot, serverMessageSchema } from '@contracts/rooms';

import { buildRoomPath } from '@/lib/api/roomsApi';
import type { BackendService } from '@/services/backend';

import { parseJsonText } from './parseJsonText';

export const CONNECT_TIMEOUT_MS = 10_000;
export const PING_INTERVAL_MS = 3000;
export const PONG_TIMEOUT_MS = 5000;

export type RoomIdentity = { backend: BackendService; code: string; deviceId: string };

/** The errors after which reconnecting cannot succeed. */
export type FatalErrorCode = 'room_not_found' | 'not_a_player';

type LiveSocketHandlers = {
  onSnapshot(room: RoomSnapshot): void;
  onRoundTrip(roundTripMs: number): void;
  /** Called once at most: on a close by the peer, an error event or a timeout. */
  onDisconnect(fatalErrorCode?: FatalErrorCode): void;
};

/** Opens one socket with a heartbeat. The returned function closes it and detaches `handlers`. */
export function openLiveSocket(
  { backend, code, deviceId }: RoomIdentity,
  handlers: LiveSocketHandlers,
) {
  let isClosed = false;
  let isIdentified = false;
  let pingSentAt = 0;
  let heartbeatTimer = setTimeout(() => reportDisconnect(), CONNECT_TIMEOUT_MS);

  const socket = backend.openSocket(buildRoomPath(code, 'live'), {
    onOpen: () => sendMessage({ type: 'identify', deviceId }),
    onMessage: handleMessage,
    onClose: () => reportDisconnect(),
  });

  function sendMessage(message: ClientMessage) {
    if (!isClosed) socket.send(JSON.stringify(message));
  }

  function closeSocket() {
    isClosed = true;
    clearTimeout(heartbeatTimer);
    socket.close();
  }

  function reportDisconnect(fatalErrorCode?: FatalErrorCode) {
    if (isClosed) return;
    closeSocket();
    handlers.onDisconnect(fatalErrorCode);
  }

  function restartHeartbeatTimer(callback: () => void, delayMs: number) {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(callback, delayMs);
  }

  function sendPing() {
    pingSentAt = performance.now();
    restartHeartbeatTimer(() => reportDisconnect(), PONG_TIMEOUT_MS);
    sendMessage({ type: 'ping' });
  }

  function handleMessage(text: string) {
    const message = parseJsonText(text, serverMessageSchema);
    if (isClosed || message === null) return;
    if (message.type === 'error') {
      const { error } = message;
      reportDisconnect(error === 'room_not_found' || error === 'not_a_player' ? error : undefined);
    } else if (message.type === 'pong') {
      restartHeartbeatTimer(sendPing, PING_INTERVAL_MS);
      handlers.onRoundTrip(performance.now() - pingSentAt);
    } else {
      if (!isIdentified) sendPing();
      isIdentified = true;
      handlers.onSnapshot(message.room);
    }
  }

  return closeSocket;
}
