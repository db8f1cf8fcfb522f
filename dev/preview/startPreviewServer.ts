import { readFile } from 'node:fs/promises';
import path from 'node:path';
import Fastify from 'fastify';
import { createConnectMiddleware, loadConfig } from 'metro';
import postcss from 'postcss';
import tailwind from 'tailwindcss';
import { FONT_FAMILIES } from '../../src/shared/ui/theme/tokens';

const FONT_NAMES = Object.values(FONT_FAMILIES);

async function buildStyleSheet(): Promise<string> {
  const { css } = await postcss(tailwind()).process(
    await readFile('global.css'),
    { from: 'global.css' },
  );
  return (
    css +
    FONT_NAMES.map(
      name =>
        `@font-face { font-family: ${name}; src: url(/fonts/${name}.ttf); }`,
    ).join('\n')
  );
}

interface PreviewOptions {
  port: number;
  apiPort: number;
  shouldWatch: boolean;
}

/** Serves App to a browser, compiled by the same Babel pipeline as for the phone. */
export async function startPreviewServer({
  port,
  apiPort,
  shouldWatch,
}: PreviewOptions) {
  const metroConfig = await loadConfig({
    config: path.resolve('dev/preview/metro.config.js'),
  });
  const metro = await createConnectMiddleware(metroConfig, {
    watch: shouldWatch,
  });
  const html = (await readFile('dev/preview/index.html', 'utf8')).replace(
    '%API_PORT%',
    String(apiPort),
  );
  const server = Fastify({ forceCloseConnections: true });

  server.get('/', (_request, reply) => reply.type('text/html').send(html));
  server.get('/styles.css', async (_request, reply) =>
    reply.type('text/css').send(await buildStyleSheet()),
  );
  for (const name of FONT_NAMES) {
    server.get(`/fonts/${name}.ttf`, () =>
      readFile(`assets/fonts/${name}.ttf`),
    );
  }
  server.get('/*', (request, reply) => {
    metro.middleware(request.raw, reply.hijack().raw, () =>
      reply.raw.writeHead(404).end(),
    );
  });
  server.addHook('onClose', metro.end);

  return {
    url: await server.listen({ host: '127.0.0.1', port }),
    close: () => server.close(),
  };
}
