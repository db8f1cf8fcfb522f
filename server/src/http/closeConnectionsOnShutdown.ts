import type { FastifyInstance } from 'fastify';

/** Without this, a keep-alive connection with a request in flight delays shutdown until it times out. */
export function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isShuttingDown = false;
  server.addHook('preClose', async () => {
    isShuttingDown = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isShuttingDown) {
      reply.header('connection', 'close');
    }
  });
}
