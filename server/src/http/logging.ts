import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

/** Omits the message: database and parser errors quote query parameters and input in it. */
function serializeError(error: Error) {
  const rootCause = error.cause instanceof Error ? error.cause : error;
  return {
    type: rootCause.constructor.name,
    code: 'code' in rootCause ? rootCause.code : undefined,
    message: '',
    stack: error.stack?.replace(error.message, '') ?? '',
  };
}

/** Logs the route's pattern, never the URL or the client's address. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

export function createLoggerOptions(
  options: LogOptions,
): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: { err: serializeError, req: serializeRequest },
  };
}
