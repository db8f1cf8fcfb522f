import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Environment } from '../../config';
import type { RouteContext } from '../../http/routeContext';

export type AssistantPorts = object;

export const createAssistantPorts: (
  environment: Environment,
) => AssistantPorts = () => ({});

export const assistantRoutes: FastifyPluginAsyncZod<
  RouteContext & AssistantPorts
> = async () => {};
