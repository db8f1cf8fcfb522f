import {
  importResponseSchema,
  type ImportRequest,
  type Listing,
} from '@giebel/core';
import {
  hasErrorCode,
  NetworkError,
  type ApiClient,
} from '../../../shared/infrastructure';

/** The server takes at most 10 s to fetch and 3 s to parse. */
const FETCH_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

/** Resolves to null if the page is unreadable. Rejects if repeating the request may help. */
export async function requestListing(
  api: ApiClient,
  body: ImportRequest,
): Promise<Listing | null> {
  try {
    const { listing } = await api.sendRequest({
      method: 'POST',
      path: '/import',
      body,
      responseSchema: importResponseSchema,
      timeoutMs: body.html === undefined ? FETCH_TIMEOUT_MS : UPLOAD_TIMEOUT_MS,
    });
    return listing;
  } catch (error) {
    if (
      (error instanceof NetworkError && error.isTimeout) ||
      hasErrorCode(error, 'payload_too_large') ||
      hasErrorCode(error, 'invalid_request')
    ) {
      return null;
    }
    throw error;
  }
}
