import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import closeWithGrace from 'close-with-grace';
import { ConfigError } from '../server/src/config';
import { DEFAULT_API_PORT } from './config';
import { DEV_DATABASE_URL, openDevDatabase } from './database';
import {
  DEMO_ACCOUNT_KINDS,
  DEMO_PASSWORD,
  seedDemoAccount,
} from './demo/seedDemoAccount';
import { startPreviewServer } from './preview/startPreviewServer';
import { createDevServer } from './server/createDevServer';

async function getFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  try {
    const probe = createServer().listen(port);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
  } catch {
    throw new ConfigError(
      `Port ${port} is not available: set ${variableName} to a free port.`,
    );
  }
  return port;
}

async function startDevEnvironment(): Promise<void> {
  const apiPort = await getFreePort('PORT', DEFAULT_API_PORT);
  const metroPort = await getFreePort('RCT_METRO_PORT', 8081);
  const previewPort = await getFreePort('PREVIEW_PORT', 8080);
  const database = await openDevDatabase().catch(
    (error: NodeJS.ErrnoException) => {
      throw new ConfigError(
        `PostgreSQL at ${URL.parse(DEV_DATABASE_URL)?.host} is not usable (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:port/giebel.`,
      );
    },
  );

  const emails = await Promise.all(
    DEMO_ACCOUNT_KINDS.map(kind =>
      seedDemoAccount(database, kind, `${kind}@example.org`, 'en'),
    ),
  );
  const server = createDevServer(database);
  // A phone on the same network must reach the API.
  await server.listen({ host: process.env.HOST || '0.0.0.0', port: apiPort });
  const preview = await startPreviewServer({
    port: previewPort,
    apiPort,
    shouldWatch: true,
  });
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      '--port',
      String(metroPort),
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  closeWithGrace({ delay: 5000 }, async ({ err }) => {
    if (err) {
      console.error(err);
    }
    metro.kill();
    await Promise.all([preview.close(), server.close()]);
    await database.$client.end();
  });

  console.log(`
  Preview   ${preview.url}   (the first load compiles the app)
  API       http://localhost:${apiPort}
  Metro     http://localhost:${metroPort}   (for npm run ios and npm run android)

  Logins    ${emails.join(', ')}
  Password  ${DEMO_PASSWORD}
`);
}

startDevEnvironment().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
