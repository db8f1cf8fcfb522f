import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';

export const healthRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  server,
  { database },
) => {
  const options = { config: { isPublic: true }, logLevel: 'warn' } as const;

  server.get('/health', options, async () => {
    await database.execute(sql`select 1`).catch(() => {
      throw new HttpError(
        'service_unavailable',
        'The database does not answer',
      );
    });
    return { status: 'ok' };
  });

  // The app's connectivity check polls this route, so that it contacts no third party.
  server.get('/health/reachability', options, (_request, reply) =>
    reply.status(204).send(),
  );
};
