import { assistantRequestSchema } from '@giebel/core';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import moment from 'moment-timezone';
import { HttpError, requireService } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import { ModelError, type AssistantPorts } from './AssistantClient';
import { answerQuestion } from './assistantService';

const BODY_LIMIT_BYTES = 256 * 1024;

const bodySchema = assistantRequestSchema.refine(
  ({ context }) => moment.tz.zone(context.timeZone) !== null,
  { path: ['context', 'timeZone'], message: 'must be an IANA time zone name' },
);

async function requireConsent(request: FastifyRequest): Promise<void> {
  if (request.user.aiConsentAt === null) {
    throw new HttpError('consent_required', 'aiConsentAt is not set');
  }
}

export const assistantRoutes: FastifyPluginAsyncZod<
  RouteContext & AssistantPorts
> = async (server, context) => {
  const requireClient = () =>
    requireService(context.assistantClient, 'ASSISTANT_BASE_URL');

  server.get('/assistant/provider', async () => ({
    name: requireClient().providerName,
  }));

  server.post(
    '/assistant',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      preParsing: requireConsent,
      schema: { body: bodySchema },
    },
    async ({ user, body, log }) => {
      const assistantClient = requireClient();
      await context.rateLimiter.consumeRequest('assistantPerUser', user.id);
      try {
        return await answerQuestion(
          { ...context, assistantClient },
          user,
          body,
        );
      } catch (error) {
        if (!(error instanceof ModelError)) {
          throw error;
        }
        log.warn({ reason: error.message }, 'model request failed');
        throw new HttpError(
          'assistant_unavailable',
          `${error.message}. The request was not counted and can be repeated`,
        );
      }
    },
  );
};
