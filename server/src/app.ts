import type { Clock } from '@giebel/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Database } from './db/database';
import { accountRoutes } from './features/account';
import { assistantRoutes, type AssistantPorts } from './features/assistant';
import { authRoutes, requireAccessToken } from './features/auth';
import { billingRoutes, type BillingPorts } from './features/billing';
import { healthRoutes } from './features/health';
import { identityRoutes, type IdentityPorts } from './features/identity';
import {
  listingImportRoutes,
  type ListingImportPorts,
} from './features/listing-import';
import { spreadsheetRoutes } from './features/spreadsheet';
import { syncRoutes } from './features/sync';
import { closeConnectionsOnShutdown } from './http/closeConnectionsOnShutdown';
import { handleError } from './http/handleError';
import { HttpError } from './http/HttpError';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { createRateLimiter, type RateLimits } from './http/rateLimiter';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export type ServerPorts = AssistantPorts &
  BillingPorts &
  IdentityPorts &
  ListingImportPorts;

export type ServerDependencies = ServerPorts & {
  database: Database;
  clock: Clock;
  jwtSecret: string;
  rateLimits: RateLimits;
  logOptions: LogOptions;
  trustedProxies?: string;
};

export function createServer(
  dependencies: ServerDependencies,
): FastifyInstance {
  const { database, rateLimits, jwtSecret, logOptions, trustedProxies } =
    dependencies;
  const context = {
    ...dependencies,
    rateLimiter: createRateLimiter(database, rateLimits, jwtSecret),
  };
  const server = Fastify({
    logger: createLoggerOptions(logOptions),
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(request => {
    throw new HttpError(
      'not_found',
      `No ${request.method} route matches this path`,
    );
  });
  requireAccessToken(server, context);
  closeConnectionsOnShutdown(server);

  server.register(healthRoutes, context);
  server.register(authRoutes, context);
  server.register(accountRoutes, context);
  server.register(identityRoutes, context);
  server.register(syncRoutes, context);
  server.register(listingImportRoutes, context);
  server.register(spreadsheetRoutes, context);
  server.register(assistantRoutes, context);
  server.register(billingRoutes, context);
  return server;
}
