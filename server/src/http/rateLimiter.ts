import { createHmac } from 'node:crypto';
import { getTableName, inArray } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { rateLimitCounters } from '../db/schema/rateLimits';
import { HttpError } from './HttpError';

export const DEFAULT_RATE_LIMITS = {
  registrationPerIp: { requestCount: 30, windowSeconds: 60 },
  loginPerIp: { requestCount: 60, windowSeconds: 60 },
  loginPerEmail: { requestCount: 10, windowSeconds: 900 },
  refreshPerIp: { requestCount: 600, windowSeconds: 60 },
  passwordResetPerIp: { requestCount: 30, windowSeconds: 3600 },
  passwordResetPerEmail: { requestCount: 5, windowSeconds: 3600 },
  passwordChangePerUser: { requestCount: 10, windowSeconds: 900 },
  listingImportPerUser: { requestCount: 120, windowSeconds: 60 },
  spreadsheetImportPerUser: { requestCount: 120, windowSeconds: 60 },
  assistantPerUser: { requestCount: 200, windowSeconds: 900 },
  purchasePerUser: { requestCount: 30, windowSeconds: 60 },
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request of subject (an IP address, e-mail address or user id), or throws rate_limited. */
  consumeRequest(limitName: keyof RateLimits, subject: string): Promise<void>;
  deleteCounters(
    subject: string,
    limitNames?: (keyof RateLimits)[],
  ): Promise<void>;
}

/** Counters live in PostgreSQL, so they are exact across instances. Subjects are stored as HMACs. */
export function createRateLimiter(
  database: Database,
  limits: RateLimits,
  secret: string,
): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(limits).map(([limitName, limit], index) => [
      limitName,
      new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimitCounters),
        tableCreated: true,
        // One cleanup timer serves the whole table.
        clearExpiredByTimeout: index === 0,
        keyPrefix: limitName,
        points: limit.requestCount,
        duration: limit.windowSeconds,
      }),
    ]),
  ) as Record<keyof RateLimits, RateLimiterPostgres>;

  function hashSubject(subject: string): string {
    return createHmac('sha256', secret)
      .update(`rate-limit:${subject}`)
      .digest('base64url');
  }

  return {
    async consumeRequest(limitName, subject) {
      try {
        await limiters[limitName].consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const { requestCount, windowSeconds } = limits[limitName];
        throw new HttpError(
          'rate_limited',
          `${limitName} allows ${requestCount} requests in ${windowSeconds} s`,
          {
            'retry-after': String(Math.ceil(rejection.msBeforeNext / 1000)),
          },
        );
      }
    },

    async deleteCounters(subject, limitNames) {
      const keys = (limitNames ?? Object.keys(limits)).map(
        limitName => `${limitName}:${hashSubject(subject)}`,
      );
      await database
        .delete(rateLimitCounters)
        .where(inArray(rateLimitCounters.key, keys));
    },
  };
}
