import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteContext } from '../../http/routeContext';

export const spreadsheetRoutes: FastifyPluginAsyncZod<
  RouteContext
> = async () => {};
