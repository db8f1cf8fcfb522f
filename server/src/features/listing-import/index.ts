import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteContext } from '../../http/routeContext';

export type ListingImportPorts = object;

export const createListingImportPorts: () => ListingImportPorts = () => ({});

export const listingImportRoutes: FastifyPluginAsyncZod<
  RouteContext & ListingImportPorts
> = async () => {};
