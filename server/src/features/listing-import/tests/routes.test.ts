import { MAX_HTML_BYTES } from '@giebel/core';
import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';
import { TEST_RATE_LIMITS } from '../../../../../test/server/testRateLimits';
import { EXPECTED_LISTING, FIXTURE_PAGES } from './fixturePages';

const { url, content: html } = FIXTURE_PAGES.agency;
const testServer = setUpTestServer(() => ({
  rateLimits: {
    ...TEST_RATE_LIMITS,
    listingImportPerUser: { requestCount: 2, windowSeconds: 60 },
  },
}));

async function createImporter() {
  const user = await registerTestUser(testServer);
  return (body: object) => user.sendRequest('POST', '/import', body);
}

let sendImport: Awaited<ReturnType<typeof createImporter>>;

beforeEach(async () => {
  sendImport = await createImporter();
  testServer.pageFetcher.requestedUrls.length = 0;
});

test('fetches and parses the page at url', async () => {
  testServer.pageFetcher.setPage(url, html);
  expect((await sendImport({ url })).json()).toEqual({
    listing: EXPECTED_LISTING,
  });
});

test('parses html without fetching', async () => {
  expect((await sendImport({ url, html })).json()).toEqual({
    listing: EXPECTED_LISTING,
  });
  expect(testServer.pageFetcher.requestedUrls).toEqual([]);
});

test('answers a failed fetch with an empty result', async () => {
  const response = await sendImport({ url: 'https://example.org/missing' });
  expect([response.statusCode, response.json()]).toEqual([
    200,
    { listing: null },
  ]);
});

test('parses the next page after a deeply nested one', async () => {
  const nestedResponse = await sendImport({
    url,
    html: '<div>'.repeat(1_000_000),
  });
  const nextResponse = await sendImport({ url, html });
  expect([nestedResponse.json(), nextResponse.json()]).toEqual([
    { listing: null },
    { listing: EXPECTED_LISTING },
  ]);
});

test('logs neither the address nor the page', async () => {
  await sendImport({ url, html });
  await sendImport({ url: 'https://example.org/missing' });
  expect(testServer.logLines.join('')).not.toMatch(/Altbau|example\.(de|org)/);
});

test.each([
  ['a URL that is not http(s)', { url: 'ftp://example.org/7' }, 400],
  ['html above 8 MB', { url, html: ' '.repeat(MAX_HTML_BYTES + 1) }, 400],
  ['a body above 12 MB', { url, html: ' '.repeat(2 * MAX_HTML_BYTES) }, 413],
])('refuses %s', async (_input, body, statusCode) => {
  expect((await sendImport(body)).statusCode).toBe(statusCode);
});

test('requires an access token', async () => {
  const response = await testServer.server.inject({
    method: 'POST',
    url: '/import',
    body: { url },
  });
  expect(response.statusCode).toBe(401);
});

test('limits the rate per user', async () => {
  const body = { url: 'https://example.org/missing' };
  const sendOtherImport = await createImporter();
  await sendImport(body);
  await sendImport(body);
  expect([
    (await sendImport(body)).statusCode,
    (await sendOtherImport(body)).statusCode,
  ]).toEqual([429, 200]);
});
