import { createHash } from 'node:crypto';
import { Refusal } from '@alliance/core/records/refusal';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

/** Counts one request for `key`, and throws the `rateLimited` refusal once the limit is exceeded. */
export type ConsumeRateLimit = (key: string) => Promise<void>;

/** The counters are in PostgreSQL, so that all server processes share them. */
export function createRateLimit(
  pool: pg.Pool,
  options: { name: string; requestCount: number; windowMinutes: number },
): ConsumeRateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: options.name,
    points: options.requestCount,
    duration: options.windowMinutes * 60,
  });
  return async (key) => {
    try {
      // Hashing bounds the key's length and keeps e-mail and IP addresses out of the table.
      await limiter.consume(createHash('sha256').update(key).digest('base64url'));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new Refusal('rateLimited', { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) });
    }
  };
}
