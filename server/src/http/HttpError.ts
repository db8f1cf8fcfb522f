import type { ApiErrorCode } from '@giebel/core';

/** An expected failure. Its message is sent to the client, so it must hold no user data. */
export class HttpError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Returns service, which is null while the operator has not set variableName. */
export function requireService<Service>(
  service: Service | null,
  variableName: string,
): Service {
  if (service === null) {
    throw new HttpError(
      'service_not_configured',
      `${variableName} is not set on this server`,
    );
  }
  return service;
}
