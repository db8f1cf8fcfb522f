import type { Agent } from 'node:http';
import { MIMEType } from 'node:util';
import { MAX_HTML_BYTES } from '@giebel/core';
import fetch, { isRedirect, type Response } from 'node-fetch';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import type { PageFetcher, PageSource } from './ports';

/** Leaves time to deliver the failure within the 10 s that the user waits at most. */
const FETCH_TIMEOUT_MS = 9500;
const MAX_REDIRECT_COUNT = 5;
const HTML_MEDIA_TYPES = ['text/html', 'application/xhtml+xml'];
const REQUEST_HEADERS = {
  accept: HTML_MEDIA_TYPES.join(','),
  'accept-language': 'de,en;q=0.5',
  'user-agent': 'Giebel/1.0 (listing import requested by a user)',
};

class PageFetchError extends Error {}

async function readHtml(response: Response): Promise<PageSource> {
  if (!response.ok) {
    throw new PageFetchError(
      `Expected status 2xx, received ${response.status}`,
    );
  }
  const { essence, params } = new MIMEType(
    response.headers.get('content-type') ?? 'application/octet-stream',
  );
  if (!HTML_MEDIA_TYPES.includes(essence)) {
    throw new PageFetchError(`Expected HTML, received ${essence}`);
  }
  return {
    url: response.url,
    content: new Uint8Array(await response.arrayBuffer()),
    charset: params.get('charset') ?? undefined,
  };
}

interface FetcherOptions {
  /** Covers all redirects and the body. */
  timeoutMs?: number;
  /** IP addresses to admit although they are not public. */
  allowedAddresses?: string[];
}

/** The agents check the resolved address of each connection, so also after a redirect. */
export function createHttpPageFetcher({
  timeoutMs = FETCH_TIMEOUT_MS,
  allowedAddresses = [],
}: FetcherOptions = {}): PageFetcher {
  const agentOptions = { allowIPAddressList: allowedAddresses };
  const agentsByProtocol = new Map<string, Agent>([
    ['http:', new RequestFilteringHttpAgent(agentOptions)],
    ['https:', new RequestFilteringHttpsAgent(agentOptions)],
  ]);

  // node-fetch's own redirect handling would also follow a data: URL.
  async function followRedirects(firstUrl: URL, signal: AbortSignal) {
    let url = firstUrl;
    for (let count = 0; count <= MAX_REDIRECT_COUNT; count += 1) {
      const agent = agentsByProtocol.get(url.protocol);
      if (!agent) {
        throw new PageFetchError(`Expected http(s), received ${url.protocol}`);
      }
      const response = await fetch(url, {
        agent,
        signal,
        headers: REQUEST_HEADERS,
        redirect: 'manual',
        size: MAX_HTML_BYTES,
      });
      const location = response.headers.get('location');
      if (!isRedirect(response.status) || location === null) {
        return response;
      }
      url = new URL(location, url);
    }
    throw new PageFetchError(`More than ${MAX_REDIRECT_COUNT} redirects`);
  }

  return {
    async fetchPage(url) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        return await readHtml(
          await followRedirects(new URL(url), controller.signal),
        );
      } finally {
        clearTimeout(timer);
        // Closes the connections whose body was not read.
        controller.abort();
      }
    },
  };
}
