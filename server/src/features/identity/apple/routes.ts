import { appleSignInRequestSchema } from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { startSession } from '../../auth';
import type { IdentityContext } from '../identityContext';
import { requireAppleIdClient } from './appleIdClient';
import { issueNonce } from './appleNonces';
import { authenticateAppleUser } from './appleSignInService';

export const appleRoutes: FastifyPluginAsyncZod<IdentityContext> = async (
  server,
  context,
) => {
  const { rateLimiter } = context;
  const config = { isPublic: true };

  server.post('/auth/apple/nonce', { config }, async request => {
    // Fails before the user has gone through Apple's dialog.
    requireAppleIdClient(context);
    await rateLimiter.consumeRequest('loginPerIp', request.ip);
    return { nonce: await issueNonce(context) };
  });

  server.post(
    '/auth/apple',
    { config, schema: { body: appleSignInRequestSchema } },
    async request => {
      await rateLimiter.consumeRequest('loginPerIp', request.ip);
      return startSession(
        context,
        await authenticateAppleUser(context, request.body),
      );
    },
  );
};
