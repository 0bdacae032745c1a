import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import type { Api } from '../startApi';
import type { CreateQuotaConsumer } from './rateLimits';

const MAXIMUM_MESSAGE_BYTES = 1_024;
const PING_INTERVAL_MS = 8_000;

/** A phone that loses its signal sends no close frame. Its socket ends after one missed ping. */
function terminateOnPongTimeout(socket: WebSocket) {
  let isAwaitingPong = false;
  const pingTimer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(pingTimer));
}

export async function registerLiveRoute(
  app: FastifyInstance,
  api: Api,
  createConsumer: CreateQuotaConsumer,
) {
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAXIMUM_MESSAGE_BYTES },
    errorHandler(error, socket, request) {
      request.log.warn({ err: error }, 'Socket failed');
      socket.terminate();
    },
  });

  app.get<{ Params: { code: string } }>(
    '/rooms/:code/live',
    { websocket: true },
    (socket, request) => {
      const session = api.openLiveSession({
        code: request.params.code,
        consumeQuota: createConsumer(request),
        send: (text) => socket.send(text),
        close: () => socket.close(),
      });
      socket.on('message', (data) => session.handleMessage(data.toString()));
      socket.on('close', session.handleClose);
      terminateOnPongTimeout(socket);
    },
  );
}
