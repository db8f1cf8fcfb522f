import { fileURLToPath } from 'node:url';
import { systemClock } from '@giebel/core';
import closeWithGrace from 'close-with-grace';
import { createServer } from './app';
import {
  ConfigError,
  parseEnvironment,
  serverEnvironmentSchema,
  type Environment,
} from './config';
import { connectDatabase, migrateDatabase } from './db/database';
import { createAssistantPorts } from './features/assistant';
import { createBillingPorts } from './features/billing';
import { createIdentityPorts } from './features/identity';
import { createListingImportPorts } from './features/listing-import';
import { DEFAULT_RATE_LIMITS } from './http/rateLimiter';

const SHUTDOWN_TIMEOUT_MS = 60_000;
// The build copies the migrations beside the bundle.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('drizzle', import.meta.url));

async function startServer(environment: Environment): Promise<void> {
  const config = parseEnvironment(serverEnvironmentSchema, environment);
  const database = connectDatabase(config.DATABASE_URL);
  const server = createServer({
    database,
    clock: systemClock,
    jwtSecret: config.JWT_SECRET,
    rateLimits: DEFAULT_RATE_LIMITS,
    logOptions: { level: config.LOG_LEVEL },
    trustedProxies: config.TRUSTED_PROXIES,
    ...createAssistantPorts(environment),
    ...createBillingPorts(environment),
    ...createIdentityPorts(environment),
    ...createListingImportPorts(),
  });

  await migrateDatabase(database, MIGRATIONS_DIRECTORY);
  await server.listen({ host: config.HOST, port: config.PORT });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) {
      server.log.error({ err }, 'uncaught error, shutting down');
    }
    await server.close();
    await database.$client.end();
  });
}

try {
  await startServer(process.env);
} catch (error) {
  if (!(error instanceof ConfigError)) {
    throw error;
  }
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
