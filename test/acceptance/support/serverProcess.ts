import { eq } from 'drizzle-orm';
import { users } from '../../../server/src/db/schema/users';
import { createTestServer } from '../../server/createTestServer';

/** Runs in a process of its own, since Jest cannot load the server's ES modules. */
async function runServerProcess(): Promise<void> {
  const { server, database, assistantClient } = await createTestServer();
  server.post('/test/premium', async request => {
    await database
      .update(users)
      .set({ plan: 'premium' })
      .where(eq(users.id, request.user.id));
    return {};
  });
  server.get('/test/model-requests', async () => assistantClient.requests);
  process.once(
    'disconnect',
    () => void server.close().then(() => process.exit()),
  );
  process.send?.(await server.listen({ host: '127.0.0.1', port: 0 }));
}

void runServerProcess();
