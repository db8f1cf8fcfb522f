import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/Berlin';

export default defineConfig({
  test: {
    globals: true,
    // Worker threads inherit this, and load their TypeScript entry with it.
    execArgv: ['--import', 'tsx'],
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{packages,server,dev,test/system}/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          testTimeout: 180_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
