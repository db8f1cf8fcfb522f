import type { ApiErrorBody } from '@giebel/core';
import type { z } from 'zod';
import type { Services } from '../../ports';
import { parseJson } from '../parseJson';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  /** Sent as JSON. */
  body?: object;
  /** Sent as it is, with the content-type in headers. */
  rawBody?: RequestInit['body'];
  headers?: Record<string, string>;
  /** Use z.unknown() for a response without a body. */
  responseSchema: z.ZodType<Result>;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with ApiError or NetworkError. */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
}

export function createApiClient({
  config,
  fetch,
}: Pick<Services, 'config' | 'fetch'>): ApiClient {
  async function fetchText({
    method,
    path,
    body,
    rawBody,
    headers,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }: ApiRequest<unknown>) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(config.apiUrl + path, {
        method,
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: body ? JSON.stringify(body) : rawBody,
        signal: controller.signal,
      });
      return { response, text: await response.text() };
    } catch (error) {
      throw new NetworkError(
        controller.signal.aborted,
        `${method} ${path} failed: ${String(error)}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async sendRequest(request) {
      const { response, text } = await fetchText(request);
      const json = parseJson(text);
      if (!response.ok) {
        const errorBody = json as ApiErrorBody | undefined;
        throw new ApiError(
          response.status,
          errorBody?.code,
          `${request.method} ${request.path} returned ${response.status}: ${errorBody?.message}`,
        );
      }
      return request.responseSchema.parse(json);
    },
  };
}
