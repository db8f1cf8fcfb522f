import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Environment } from '../../config';
import type { RouteContext } from '../../http/routeContext';

export type IdentityPorts = object;

export const createIdentityPorts: (
  environment: Environment,
) => IdentityPorts = () => ({});

export const identityRoutes: FastifyPluginAsyncZod<
  RouteContext & IdentityPorts
> = async () => {};
