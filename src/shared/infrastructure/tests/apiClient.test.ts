import { z } from 'zod';
import { createDevConfig } from '../../../../dev/config';
import { createErrorResponse } from '../../../../test/fakes/fakeApi';
import { createApiClient } from '../api/apiClient';

function sendRequest(fetch) {
  return createApiClient({
    config: createDevConfig('http://api.test'),
    fetch,
  }).sendRequest({
    method: 'GET',
    path: '/account',
    responseSchema: z.unknown(),
  });
}

afterEach(() => jest.useRealTimers());

it("rejects with the server's error code", async () => {
  await expect(
    sendRequest(async () => createErrorResponse('rate_limited')),
  ).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
});

it("rejects with the status of a proxy's HTML error page", async () => {
  await expect(
    sendRequest(
      async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
    ),
  ).rejects.toMatchObject({
    status: 502,
    code: undefined,
  });
});

it('aborts a request after 10 s', async () => {
  jest.useFakeTimers();
  const request = sendRequest(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  jest.advanceTimersByTime(10_000);

  await expect(request).rejects.toMatchObject({ isTimeout: true });
});
