import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteContext } from '../../http/routeContext';

export type SpreadsheetPorts = object;

export const createSpreadsheetPorts: () => SpreadsheetPorts = () => ({});

export const spreadsheetRoutes: FastifyPluginAsyncZod<
  RouteContext & SpreadsheetPorts
> = async () => {};
