import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { executeStatement } from '../../database/queries.js';
import { ApiError } from '../../http/ApiError.js';

const WINDOW_SECONDS = 60;

/** An IPv6 subscriber controls a whole /64 network, so its addresses share one limit. */
function getRateLimitKey(clientAddress = 'unknown'): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return `${address.toNormalizedString().split(':', 4).join(':')}::/64`;
}

/** Limits requests per client address. The counts are in PostgreSQL, so all server instances share them. */
export function createRateLimit(pool: Pool, requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: 'auth',
    points: requestsPerMinute,
    duration: WINDOW_SECONDS,
  });

  return async (request, response, next) => {
    try {
      await limiter.consume(getRateLimitKey(request.ip));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      response.setHeader('Retry-After', Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', `address exceeded ${requestsPerMinute} requests per minute`);
    }
    next();
  };
}

export async function deleteExpiredRateLimits(pool: Pool, now: Date): Promise<void> {
  await executeStatement(pool, 'DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}
