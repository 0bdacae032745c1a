import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { ApiError } from '../apiError';
import { ARCHIVE_ROUTE } from '../content/editionCatalog';
import type { RouteRequest } from '../routes';
import { type Api, type ApiOptions, startApi } from '../startApi';
import { handleError, serializeError } from './errors';
import { registerLiveRoute } from './liveRoute';
import { type CreateQuotaConsumer, registerRateLimits } from './rateLimits';

/** The largest body is a purchase token. */
const MAXIMUM_BODY_BYTES = 32_768;
const REQUEST_TIMEOUT_MS = 30_000;

export type AppOptions = ApiOptions & {
  logLevel: string;
  /** Addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string[];
};

function registerJsonRoutes(app: FastifyInstance, api: Api, createConsumer: CreateQuotaConsumer) {
  for (const { method, url, successStatusCode = 200, handleRequest } of api.routes) {
    app.route<{ Params: RouteRequest['params'] }>({
      method,
      url,
      async handler(request, reply) {
        const { params, headers, body } = request;
        reply.code(successStatusCode).header('cache-control', 'no-store');
        return handleRequest({ params, headers, body, consumeQuota: createConsumer(request) });
      },
    });
  }
}

function registerArchiveRoute(app: FastifyInstance, api: Api, createConsumer: CreateQuotaConsumer) {
  app.get<{ Params: { version: string } }>(ARCHIVE_ROUTE, async (request, reply) => {
    await createConsumer(request)('archiveDownload');
    const archivePath = api.findArchivePath(Number(request.params.version));
    if (!archivePath) throw new ApiError('route_not_found', 'No edition has that version');
    return reply.sendFile(path.basename(archivePath), path.dirname(archivePath));
  });
}

/** Builds the HTTP and WebSocket server over `options.store`. Closing it stops its tasks. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: options.logLevel,
      serializers: { err: serializeError },
      // The WebSocket plugin logs the `path` of a refused upgrade, which can hold a room code.
      redact: ['path'],
    },
    // The default request log holds the client's address and the room code.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: MAXIMUM_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  const api = await startApi(options, app.log);
  app.addHook('onClose', api.stop);

  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    const durationMs = Math.round(elapsedTime);
    log.info({ method, route: routeOptions.url, statusCode, durationMs }, 'Request completed');
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('route_not_found', 'No route has that method and path');
  });

  await app.register(fastifyStatic, { serve: false });
  const createConsumer = await registerRateLimits(app);
  await registerLiveRoute(app, api, createConsumer);
  app.addHook('onRequest', (request) => createConsumer(request)('request'));
  registerJsonRoutes(app, api, createConsumer);
  registerArchiveRoute(app, api, createConsumer);
  return app;
}
