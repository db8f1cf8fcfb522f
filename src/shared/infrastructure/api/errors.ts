import type { ApiErrorCode } from '@giebel/core';

/** The server answered with an error status. code is undefined when a proxy answered instead. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode | undefined,
    message: string,
  ) {
    super(message);
  }
}

/** No complete response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  constructor(
    readonly isTimeout: boolean,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
