import path from 'node:path';
import { Piscina } from 'piscina';
import { HttpError } from '../http/HttpError';

const MAX_THREAD_COUNT = 2;
const MAX_QUEUED_TASK_COUNT = 32;
const MAX_HEAP_MB = 512;
const IDLE_TIMEOUT_MS = 60_000;

/** A task exceeded its timeout or the heap limit, and its thread was terminated. */
export class WorkerLimitError extends Error {}

interface WorkerPool<Input, Output> {
  /** timeoutMs includes the time in the queue. A full queue rejects with service_unavailable. */
  runTask(input: Input, timeoutMs: number): Promise<Output>;
  close(): Promise<void>;
}

function isOutOfMemoryError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_WORKER_OUT_OF_MEMORY'
  );
}

/**
 * Runs the default export of `<workerName>.worker.ts` off the main thread. That file is a sibling
 * of importerUrl (the caller's import.meta.url), in the source tree as well as in dist/.
 */
export function createWorkerPool<Input, Output>(
  workerName: string,
  importerUrl: string,
): WorkerPool<Input, Output> {
  const extension = path.extname(new URL(importerUrl).pathname);
  const pool = new Piscina<Input, Output>({
    filename: new URL(`${workerName}.worker${extension}`, importerUrl).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });

  return {
    async runTask(input, timeoutMs) {
      if (pool.queueSize >= MAX_QUEUED_TASK_COUNT) {
        throw new HttpError(
          'service_unavailable',
          `${workerName} already has ${MAX_QUEUED_TASK_COUNT} queued tasks`,
        );
      }
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return await pool.run(input, { signal });
      } catch (error) {
        if (signal.aborted || isOutOfMemoryError(error)) {
          throw new WorkerLimitError(
            `${workerName} exceeded ${timeoutMs} ms or ${MAX_HEAP_MB} MB`,
          );
        }
        throw error;
      }
    },
    close: () => pool.destroy(),
  };
}
