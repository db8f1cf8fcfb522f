import { accountUpdateSchema } from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteContext } from '../../http/routeContext';
import { getAccount, updateAssistantPermissions } from './accountService';

export const accountRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  server,
  context,
) => {
  server.get('/account', request => getAccount(context, request.user));

  server.patch(
    '/account',
    { schema: { body: accountUpdateSchema } },
    async request =>
      getAccount(
        context,
        await updateAssistantPermissions(
          context,
          request.user.id,
          request.body,
        ),
      ),
  );
};
