import { isIPv6 } from 'node:net';

import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../apiError';
import { type ConsumeQuota, QUOTA_LIMITS } from '../quotas';

const WINDOW_MS = 60_000;
const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

export type CreateQuotaConsumer = (request: FastifyRequest) => ConsumeQuota;

/** An IPv6 client can use any address in its /64 prefix, so the prefix is its key. */
function getRateLimitKey({ ip }: FastifyRequest): string {
  // An IPv4-mapped address contains dots.
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [leadingGroups = [], trailingGroups = []] = ip
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill(
    '0',
  );
  return [...leadingGroups, ...omittedGroups, ...trailingGroups]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .join(':');
}

export async function registerRateLimits(app: FastifyInstance): Promise<CreateQuotaConsumer> {
  await app.register(fastifyRateLimit, { global: false, keyGenerator: getRateLimitKey });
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
