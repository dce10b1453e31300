import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../http/apiError.js';
import { hashSecret } from '../../secrets.js';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

/**
 * A whole plant can share one IP address. So the strict limits apply to one account, and the limits
 * on an address alone are high. Successful sign-ins are not counted.
 */
export const RATE_LIMITS = {
  loginByAccountAndAddress: { points: 10, duration: QUARTER_HOUR_SECONDS },
  loginByAccount: { points: 100, duration: HOUR_SECONDS },
  loginByAddress: { points: 1000, duration: QUARTER_HOUR_SECONDS },
  resetByAccount: { points: 5, duration: HOUR_SECONDS },
  resetByAddress: { points: 300, duration: HOUR_SECONDS },
};

export interface RateLimitCounter {
  limit: keyof typeof RATE_LIMITS;
  key: string;
}

/** Counts one attempt on each counter. If one is full, counts nothing and throws `rate_limited`. */
export async function consumeAttempt(pool: pg.Pool, counters: RateLimitCounter[]): Promise<void> {
  for (const [index, { limit, key }] of counters.entries()) {
    try {
      await createLimiter(pool, limit).consume(hashSecret(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw error;
      }
      await refundAttempt(pool, counters.slice(0, index + 1));
      const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
      throw new ApiError('rate_limited', `Too many attempts; retry in ${retryAfterSeconds} s`, {
        retryAfterSeconds,
      });
    }
  }
}

export async function refundAttempt(pool: pg.Pool, counters: RateLimitCounter[]): Promise<void> {
  for (const { limit, key } of counters) {
    await createLimiter(pool, limit).reward(hashSecret(key));
  }
}

function createLimiter(pool: pg.Pool, limit: RateLimitCounter['limit']): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[limit],
    keyPrefix: limit,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // The deleteExpiredRecords job does this once for all processes.
    clearExpiredByTimeout: false,
  });
}
