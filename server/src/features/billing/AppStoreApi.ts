import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { STORE_TIMEOUT_MS } from './storeClient';

type LibraryResponse = Awaited<
  ReturnType<AppStoreServerAPIClient['makeFetchRequest']>
>;

/** Apple's client with a timeout and a base URL, for which it has no options. */
export class AppStoreApi extends AppStoreServerAPIClient {
  constructor(
    private readonly baseUrl: string,
    ...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>
  ) {
    super(...parameters);
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): Promise<LibraryResponse> {
    // The library declares node-fetch's Response, of which it reads only these members.
    const response: Pick<LibraryResponse, 'ok' | 'status' | 'json'> =
      await fetch(`${this.baseUrl}${path}?${query}`, {
        method,
        body,
        headers,
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
    return response as LibraryResponse;
  }
}
