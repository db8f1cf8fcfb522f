import {
  loginRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
} from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteContext } from '../../http/routeContext';
import { registerUser, verifyCredentials } from './credentialService';
import { endSession, refreshSession, startSession } from './sessionService';

export const authRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  server,
  context,
) => {
  const { database, rateLimiter } = context;
  const config = { isPublic: true };

  server.post(
    '/auth/register',
    { config, schema: { body: registerRequestSchema } },
    async request => {
      await rateLimiter.consumeRequest('registrationPerIp', request.ip);
      return startSession(context, await registerUser(context, request.body));
    },
  );

  server.post(
    '/auth/login',
    { config, schema: { body: loginRequestSchema } },
    async request => {
      await rateLimiter.consumeRequest('loginPerIp', request.ip);
      return startSession(
        context,
        await verifyCredentials(context, request.body),
      );
    },
  );

  server.post(
    '/auth/refresh',
    { config, schema: { body: refreshRequestSchema } },
    async request => {
      await rateLimiter.consumeRequest('refreshPerIp', request.ip);
      return refreshSession(context, request.body.refreshToken);
    },
  );

  server.post(
    '/auth/logout',
    { config, schema: { body: refreshRequestSchema } },
    async (request, reply) => {
      await endSession(database, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
};
