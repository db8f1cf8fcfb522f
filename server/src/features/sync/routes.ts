import {
  MAX_BATCH_BYTES,
  MAX_BATCH_MUTATION_COUNT,
  MAX_PAGE_CHANGE_COUNT,
} from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { RouteContext } from '../../http/routeContext';
import { readChangesPageJson } from './pullRepository';
import { pushMutations } from './pushService';

// The elements are validated one by one, so an invalid mutation does not fail its batch.
const pushRequestSchema = z.object({
  mutations: z.array(z.unknown()).max(MAX_BATCH_MUTATION_COUNT),
});

const changesQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
  limit: z.coerce.number().int().positive().default(MAX_PAGE_CHANGE_COUNT),
});

export const syncRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  server,
  context,
) => {
  server.post(
    '/sync',
    { bodyLimit: MAX_BATCH_BYTES, schema: { body: pushRequestSchema } },
    async request => ({
      results: await pushMutations(
        context,
        request.user.id,
        request.body.mutations,
      ),
    }),
  );

  server.get(
    '/changes',
    { schema: { querystring: changesQuerySchema } },
    async (request, reply) => {
      const { since, limit } = request.query;
      const pageJson = await readChangesPageJson(
        context,
        request.user.id,
        since,
        Math.min(limit, MAX_PAGE_CHANGE_COUNT),
      );
      return reply.type('application/json').send(pageJson);
    },
  );
};
