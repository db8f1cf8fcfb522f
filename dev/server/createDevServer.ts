import cors from '@fastify/cors';
import { systemClock } from '@giebel/core';
import type { FastifyInstance } from 'fastify';
import { createServer, type ServerDependencies } from '../../server/src/app';
import type { Database } from '../../server/src/db/database';
import { DEFAULT_RATE_LIMITS } from '../../server/src/http/rateLimiter';
import { createDevAssistantPorts } from './assistant/ports';
import { createDevBillingPorts } from './billing/ports';
import { createDevIdentityPorts } from './identity/ports';
import { createDevListingImportPorts } from './listing-import/ports';

export function createDevServer(
  database: Database,
  overrides: Partial<ServerDependencies> = {},
): FastifyInstance {
  const server = createServer({
    database,
    clock: systemClock,
    jwtSecret: process.env.JWT_SECRET || 'a-secret-for-local-development-only',
    rateLimits: DEFAULT_RATE_LIMITS,
    logOptions: { level: 'warn' },
    ...createDevAssistantPorts(),
    ...createDevBillingPorts(),
    ...createDevIdentityPorts(),
    ...createDevListingImportPorts(),
    ...overrides,
  });
  // Only the browser preview needs CORS.
  server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
  });
  return server;
}
