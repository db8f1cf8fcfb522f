import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import { MAX_HTML_BYTES } from '@giebel/core';
import { createHttpPageFetcher } from '../httpPageFetcher';
import { startPageServer, type PageServer } from './startPageServer';

const HTML = '<h1>Altbau</h1>';
const OVERSIZED_BODY = Buffer.alloc(MAX_HTML_BYTES + 1, ' ');
const allowedAddresses = ['127.0.0.1'];
let server: PageServer;
let privateServer: PageServer;

function sendRedirect(response: ServerResponse, location: string) {
  response.writeHead(302, { location }).end();
}

function sendCompressed(response: ServerResponse, body: string | Buffer) {
  response.setHeader('content-encoding', 'gzip').end(gzipSync(body));
}

function fetchPath(path: string, timeoutMs?: number) {
  return createHttpPageFetcher({ allowedAddresses, timeoutMs }).fetchPage(
    server.origin + path,
  );
}

beforeAll(async () => {
  privateServer = await startPageServer('127.0.0.1', {
    '/': response => response.end(HTML),
  });
  server = await startPageServer('127.0.0.1', {
    '/page': response =>
      response
        .setHeader('content-type', 'Text/HTML; charset="ISO-8859-1"')
        .end(HTML),
    '/compressed': response => sendCompressed(response, HTML),
    '/moved': response => sendRedirect(response, '/page'),
    '/loop': response => sendRedirect(response, '/loop'),
    '/to-data': response => sendRedirect(response, 'data:text/html,Altbau'),
    // allowedAddresses does not cover this IPv6 spelling of the loopback address.
    '/to-private': response =>
      sendRedirect(
        response,
        `http://[::ffff:127.0.0.1]:${privateServer.port}/`,
      ),
    '/blocked': response => response.writeHead(403).end(HTML),
    '/pdf': response =>
      response.setHeader('content-type', 'application/pdf').end('%PDF'),
    '/oversized': response => response.end(OVERSIZED_BODY),
    '/compressed-oversized': response =>
      sendCompressed(response, OVERSIZED_BODY),
    '/silent': () => undefined,
    '/endless': response => {
      const timer = setInterval(() => response.write(HTML), 10);
      response.on('close', () => clearInterval(timer));
    },
  });
});

afterAll(() => {
  server.close();
  privateServer.close();
});

test('returns the declared charset', async () => {
  expect(await fetchPath('/page')).toMatchObject({ charset: 'ISO-8859-1' });
});

test('decompresses the body', async () => {
  const { content } = await fetchPath('/compressed');
  expect(Buffer.from(content).toString()).toBe(HTML);
});

test('returns the address after a redirect', async () => {
  expect(await fetchPath('/moved')).toMatchObject({
    url: `${server.origin}/page`,
  });
});

test.each([
  ['/loop', 'More than 5 redirects'],
  ['/to-data', 'Expected http(s), received data:'],
  ['/blocked', 'Expected status 2xx, received 403'],
  ['/pdf', 'Expected HTML, received application/pdf'],
  ['/oversized', 'over limit'],
  ['/compressed-oversized', 'over limit'],
])('rejects %s', async (path, message) => {
  await expect(fetchPath(path)).rejects.toThrow(message);
});

test.each(['/silent', '/endless'])('aborts %s at the timeout', async path => {
  await expect(fetchPath(path, 200)).rejects.toThrow('aborted');
});

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'does not connect to the non-public host %s by default',
  async host => {
    await expect(
      createHttpPageFetcher().fetchPage(
        `http://${host}:${privateServer.port}/`,
      ),
    ).rejects.toThrow('is not allowed');
    expect(privateServer.requestedPaths).toEqual([]);
  },
);

test('does not follow a redirect to a non-public address', async () => {
  await expect(fetchPath('/to-private')).rejects.toThrow('is not allowed');
  expect(privateServer.requestedPaths).toEqual([]);
});
