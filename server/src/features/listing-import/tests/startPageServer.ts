import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts an HTTP server on the loopback address host, with one handler per path. */
export async function startPageServer(
  host: string,
  handlers: Record<string, (response: ServerResponse) => unknown>,
) {
  const requestedPaths: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requestedPaths.push(url);
    handlers[url]?.(response.setHeader('content-type', 'text/html'));
  });
  await once(server.listen(0, host), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    origin: `http://${host}:${port}`,
    requestedPaths,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type PageServer = Awaited<ReturnType<typeof startPageServer>>;
