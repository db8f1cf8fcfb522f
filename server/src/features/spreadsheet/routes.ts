import { MAX_SPREADSHEET_BYTES } from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import {
  createWorkerPool,
  WorkerLimitError,
} from '../../workers/createWorkerPool';
import type { ParseResult } from './parseSpreadsheet.worker';

const PARSE_TIMEOUT_MS = 30_000;
// Android reports a CSV file under several of these, Excel's included, so the bytes decide the format.
const MEDIA_TYPE_PATTERN =
  /^(text\/|application\/(csv|octet-stream|vnd\.ms-excel|vnd\.openxmlformats-officedocument\.spreadsheetml))/;

export const spreadsheetRoutes: FastifyPluginAsyncZod<RouteContext> = async (
  server,
  { rateLimiter },
) => {
  const pool = createWorkerPool<Uint8Array, ParseResult>(
    'parseSpreadsheet',
    import.meta.url,
  );
  server.addHook('onClose', pool.close);

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    MEDIA_TYPE_PATTERN,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  server.post(
    '/import/spreadsheet',
    {
      bodyLimit: MAX_SPREADSHEET_BYTES,
      schema: { body: z.instanceof(Uint8Array) },
      preParsing: async request =>
        rateLimiter.consumeRequest('spreadsheetImportPerUser', request.user.id),
    },
    async request => {
      const result = await pool
        .runTask(request.body, PARSE_TIMEOUT_MS)
        .catch((error: unknown) => {
          throw error instanceof WorkerLimitError
            ? new HttpError('workbook_too_large', error.message)
            : error;
        });
      if ('code' in result) {
        throw new HttpError(result.code, result.message);
      }
      return result;
    },
  );
};
