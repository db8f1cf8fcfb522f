import { createTemporaryDatabase } from '../../dev/database';
import { createServer, type ServerDependencies } from '../../server/src/app';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeAssistantPorts } from './fakes/assistantPorts';
import { createFakeBillingPorts } from './fakes/billingPorts';
import { createFakeIdentityPorts } from './fakes/identityPorts';
import { createFakeListingImportPorts } from './fakes/listingImportPorts';
import { TEST_RATE_LIMITS } from './testRateLimits';

/** Creates the real server on a temporary database, with a fake clock and recording fakes. */
export async function createTestServer(
  overrides: Partial<ServerDependencies> = {},
) {
  const { database, databaseUrl, dropDatabase } =
    await createTemporaryDatabase();
  const logLines: string[] = [];
  const defaults = {
    database,
    clock: createFakeClock(),
    jwtSecret: 'a-test-secret-with-32-characters',
    rateLimits: TEST_RATE_LIMITS,
    logOptions: {
      level: 'info',
      stream: { write: (line: string) => logLines.push(line) },
    },
    ...createFakeAssistantPorts(),
    ...createFakeBillingPorts(),
    ...createFakeIdentityPorts(),
    ...createFakeListingImportPorts(),
  };
  const server = createServer({ ...defaults, ...overrides });
  server.addHook('onClose', dropDatabase);
  return { ...defaults, server, databaseUrl, logLines };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
