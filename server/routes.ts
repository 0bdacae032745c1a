import type { z } from 'zod';

import { verifyPremiumRequestSchema, type VerifyPremiumResponse } from '@contracts/premium';
import {
  answerRequestSchema,
  createRoomRequestSchema,
  DEVICE_ID_HEADER,
  deviceIdSchema,
  joinRoomRequestSchema,
  playerRequestSchema,
} from '@contracts/rooms';

import { parseInput } from './apiError';
import type { EditionCatalog } from './content/editionCatalog';
import type { VerifyPurchase } from './premium/purchaseVerifier';
import type { ConsumeQuota } from './quotas';
import type { Room } from './rooms/room';
import type { RoomService } from './rooms/roomService';
import { type CommandTimes, joinRoom, leaveRoom, recordAnswer, startGame } from './rooms/rules';
import type { Store } from './store';

export type RouteRequest = {
  params: { code?: string };
  headers: Record<string, unknown>;
  body: unknown;
  consumeQuota: ConsumeQuota;
};

export type Route = {
  method: 'GET' | 'POST';
  url: string;
  /** 200 when absent. */
  successStatusCode?: number;
  handleRequest(request: RouteRequest): Promise<object>;
};

type RouteDependencies = {
  store: Store;
  rooms: RoomService;
  editions: EditionCatalog;
  verifyPurchase: VerifyPurchase;
};

/** The JSON routes, independent of the transport that serves them. */
export function createRoutes({ store, rooms, editions, verifyPurchase }: RouteDependencies) {
  function createCommandRoute<Body extends { deviceId: string }>(
    action: string,
    bodySchema: z.ZodType<Body>,
    applyRule: (room: Room, body: Body, times: CommandTimes) => Room,
  ): Route {
    return {
      method: 'POST',
      url: `/rooms/:code/${action}`,
      async handleRequest({ params: { code = '' }, body: input, consumeQuota }) {
        const body = parseInput(bodySchema, input);
        const caller = { code, deviceId: body.deviceId, consumeQuota };
        return rooms.runCommand(caller, (room, times) => applyRule(room, body, times));
      },
    };
  }

  const routes: Route[] = [
    {
      method: 'GET',
      url: '/health',
      handleRequest: async () => ({ status: 'ok', serverTime: await store.getTime() }),
    },
    {
      method: 'POST',
      url: '/rooms',
      successStatusCode: 201,
      async handleRequest({ body, consumeQuota }) {
        const request = parseInput(createRoomRequestSchema, body);
        await consumeQuota('roomCreation');
        return rooms.createRoom(request);
      },
    },
    {
      method: 'GET',
      url: '/rooms/:code',
      async handleRequest({ params: { code = '' }, headers, consumeQuota }) {
        const deviceId = parseInput(deviceIdSchema.optional(), headers[DEVICE_ID_HEADER]) ?? null;
        return rooms.runCommand({ code, deviceId, consumeQuota }, (room) => room);
      },
    },
    createCommandRoute('join', joinRoomRequestSchema, joinRoom),
    createCommandRoute('answer', answerRequestSchema, recordAnswer),
    createCommandRoute('start', playerRequestSchema, (room, { deviceId }, { nowMs }) =>
      startGame(room, deviceId, nowMs),
    ),
    createCommandRoute('leave', playerRequestSchema, (room, { deviceId }, { nowMs }) =>
      leaveRoom(room, deviceId, nowMs),
    ),
    {
      method: 'GET',
      url: '/content/version',
      handleRequest: async () => editions.getLatestVersion(),
    },
    {
      method: 'POST',
      url: '/premium/verify',
      async handleRequest({ body, consumeQuota }): Promise<VerifyPremiumResponse> {
        const { token } = parseInput(verifyPremiumRequestSchema, body);
        await consumeQuota('purchaseCheck');
        return { premium: await verifyPurchase(token) };
      },
    },
  ];
  return routes;
}
