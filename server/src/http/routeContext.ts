import type { Clock } from '@giebel/core';
import type { Database } from '../db/database';
import type { RateLimiter } from './rateLimiter';

/** What every feature's routes receive, besides that feature's own ports. */
export interface RouteContext {
  database: Database;
  clock: Clock;
  jwtSecret: string;
  rateLimiter: RateLimiter;
}
