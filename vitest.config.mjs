import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

process.env.TZ = 'Europe/Berlin';

/** Keeps the workers' pools below PostgreSQL's default of 100 connections. */
const MAX_WORKER_COUNT = 4;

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
          isolate: false,
          maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
          include: ['{packages,server,dev,test/system}/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          // The first file fills Metro's cache for the next.
          fileParallelism: false,
          include: ['test/e2e/**/*.test.ts'],
          testTimeout: 180_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
