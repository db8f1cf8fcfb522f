import {
  passwordChangeRequestSchema,
  passwordResetRequestSchema,
  resetCodeRequestSchema,
} from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireService } from '../../../http/HttpError';
import { startSession } from '../../auth';
import type { IdentityContext } from '../identityContext';
import { changePassword, resetPassword } from './passwordService';
import { sendResetCode } from './resetCodes';

export const passwordRoutes: FastifyPluginAsyncZod<IdentityContext> = async (
  server,
  context,
) => {
  const { rateLimiter, logger } = context;
  const config = { isPublic: true };
  const pendingDeliveries = new Set<Promise<void>>();
  server.addHook('onClose', () => Promise.all(pendingDeliveries));

  server.post(
    '/auth/password-reset',
    { config, schema: { body: resetCodeRequestSchema } },
    async ({ ip, body }, reply) => {
      const mailer = requireService(context.mailer, 'SMTP_URL');
      await rateLimiter.consumeRequest('passwordResetPerIp', ip);
      await rateLimiter.consumeRequest('passwordResetPerEmail', body.email);
      // Not awaited: its duration or failure would reveal that the address has an account.
      const delivery = sendResetCode(context, mailer, body)
        .catch(error => logger.error({ err: error }, 'reset mail failed'))
        .finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/password-reset/confirm',
    { config, schema: { body: passwordResetRequestSchema } },
    async ({ ip, body }) => {
      await rateLimiter.consumeRequest('loginPerIp', ip);
      return startSession(context, await resetPassword(context, body));
    },
  );

  server.post(
    '/account/password',
    { schema: { body: passwordChangeRequestSchema } },
    async ({ user, sessionId, body }, reply) => {
      await rateLimiter.consumeRequest('passwordChangePerUser', user.id);
      await changePassword(context, user, sessionId, body);
      return reply.status(204).send();
    },
  );
};
