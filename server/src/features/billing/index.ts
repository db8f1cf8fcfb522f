import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Environment } from '../../config';
import type { RouteContext } from '../../http/routeContext';

export type BillingPorts = object;

export const createBillingPorts: (
  environment: Environment,
) => BillingPorts = () => ({});

export const billingRoutes: FastifyPluginAsyncZod<
  RouteContext & BillingPorts
> = async () => {};
