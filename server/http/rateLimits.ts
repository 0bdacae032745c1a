import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../apiError';
import { type ConsumeQuota, QUOTA_LIMITS } from '../quotas';

const WINDOW_MS = 60_000;

export type CreateQuotaConsumer = (request: FastifyRequest) => ConsumeQuota;

export async function registerRateLimits(app: FastifyInstance): Promise<CreateQuotaConsumer> {
  await app.register(fastifyRateLimit, { global: false });
  const limitersByQuota = new Map(
    Object.entries(QUOTA_LIMITS).map(([quota, max]) => [
      quota,
      app.createRateLimit({ max, timeWindow: WINDOW_MS }),
    ]),
  );

  return (request) => async (quota) => {
    const usage = await limitersByQuota.get(quota)!(request);
    // `isAllowed` reports only membership of the plugin's allow list.
    if (!usage.isAllowed && usage.isExceeded) {
      const message = `Rate limit exceeded: quota=${quota}, retryAfterSeconds=${usage.ttlInSeconds}`;
      throw new ApiError('rate_limited', message);
    }
  };
}
