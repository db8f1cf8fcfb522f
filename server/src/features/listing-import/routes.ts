import {
  importRequestSchema,
  MAX_HTML_BYTES,
  type ImportResponse,
  type Listing,
} from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { RouteContext } from '../../http/routeContext';
import { createWorkerPool } from '../../workers/createWorkerPool';
import type { ListingImportPorts, PageSource } from './ports';

/** Includes the wait for a thread. The worker limits the parsing itself. */
const TASK_TIMEOUT_MS = 20_000;
/** JSON escaping doubles quotation marks, backslashes and line breaks. */
const BODY_LIMIT_BYTES = 1.5 * MAX_HTML_BYTES;

export const listingImportRoutes: FastifyPluginAsyncZod<
  RouteContext & ListingImportPorts
> = async (server, { pageFetcher, rateLimiter }) => {
  const pool = createWorkerPool<PageSource, Listing | null>(
    'parseListingPage',
    import.meta.url,
  );
  server.addHook('onClose', pool.close);

  server.post(
    '/import',
    {
      schema: { body: importRequestSchema },
      bodyLimit: BODY_LIMIT_BYTES,
      preParsing: async request =>
        rateLimiter.consumeRequest('listingImportPerUser', request.user.id),
    },
    async (request): Promise<ImportResponse> => {
      const { url, html } = request.body;
      try {
        const source =
          html === undefined
            ? await pageFetcher.fetchPage(url)
            : { url, content: html };
        return { listing: await pool.runTask(source, TASK_TIMEOUT_MS) };
      } catch (error) {
        request.log.info({ err: error }, 'listing page is unreadable');
        return { listing: null };
      }
    },
  );
};
