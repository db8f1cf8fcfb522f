import { randomInt } from 'node:crypto';
import type { BrowserContextOptions } from 'playwright-core';
import { createTemporaryDatabase } from '../../../dev/database';
import {
  seedDemoAccount,
  type DemoAccountKind,
} from '../../../dev/demo/seedDemoAccount';
import { startPreviewServer } from '../../../dev/preview/startPreviewServer';
import { createDevServer } from '../../../dev/server/createDevServer';
import type { ServerDependencies } from '../../../server/src/app';
import type { Language } from '../../../src/shared/i18n';
import { TEST_RATE_LIMITS } from '../../server/testRateLimits';
import { createPreviewDevice } from './createPreviewDevice';
import { launchChromium } from './launchChromium';

const FIRST_LOAD_TIMEOUT_MS = 540_000;

/** Starts what `npm run dev` starts, on free ports and a temporary database, and a browser. */
export async function startPreviewEnvironment(
  serverOverrides: Partial<ServerDependencies> = {},
) {
  const { database, dropDatabase } = await createTemporaryDatabase();
  const server = createDevServer(database, {
    rateLimits: TEST_RATE_LIMITS,
    ...serverOverrides,
  });
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const preview = await startPreviewServer({
    port: 0,
    apiPort: Number(new URL(apiUrl).port),
    shouldWatch: false,
  });
  const browser = await launchChromium();

  return {
    database,
    /** Returns the e-mail address of the new account. */
    seedAccount: (kind: DemoAccountKind, language: Language = 'en') =>
      seedDemoAccount(
        database,
        kind,
        `lena${randomInt(1_000_000)}@example.org`,
        language,
      ),

    /** Each device has its own storage. */
    async openDevice(
      language: Language = 'en',
      options: BrowserContextOptions = {},
    ) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: language,
        timezoneId: 'Europe/Berlin',
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      const device = createPreviewDevice(page, language);
      await page.goto(preview.url, { timeout: FIRST_LOAD_TIMEOUT_MS });
      return device;
    },

    async close() {
      await browser.close();
      await Promise.all([preview.close(), server.close()]);
      await dropDatabase();
    },
  };
}

export type PreviewEnvironment = Awaited<
  ReturnType<typeof startPreviewEnvironment>
>;
