import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteContext } from '../../http/routeContext';
import { appleRoutes } from './apple/routes';
import { deleteAccount } from './deleteAccount';
import { passwordRoutes } from './password/routes';
import type { IdentityPorts } from './ports';

export const identityRoutes: FastifyPluginAsyncZod<
  RouteContext & IdentityPorts
> = async (server, dependencies) => {
  const context = { ...dependencies, logger: server.log };

  server.register(appleRoutes, context);
  server.register(passwordRoutes, context);

  server.delete('/account', async (request, reply) => {
    await deleteAccount(context, request.user);
    return reply.status(204).send();
  });
};
