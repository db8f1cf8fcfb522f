import {
  API_ERROR_STATUSES,
  type ApiErrorBody,
  type ApiErrorCode,
} from '@giebel/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

const CODE_BY_CLIENT_STATUS: Record<number, ApiErrorCode> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToHttpError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(
      CODE_BY_CLIENT_STATUS[error.statusCode] ?? 'invalid_request',
      error.message,
    );
  }
  request.log.error({ err: error }, 'request failed');
  return new HttpError(
    'internal_error',
    `Request ${request.id} failed unexpectedly`,
  );
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, headers } = convertToHttpError(error, request);
  return reply
    .status(API_ERROR_STATUSES[code])
    .headers(headers)
    .send({ code, message } satisfies ApiErrorBody);
}
