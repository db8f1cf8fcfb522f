import type { Clock } from '@giebel/core';

/** Friday, 10:00 in Berlin. */
export const TEST_NOW = '2027-01-08T09:00:00.000Z';

interface FakeClock extends Clock {
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(initialTime = TEST_NOW): FakeClock {
  let timeMs = Date.parse(initialTime);
  return {
    now: () => new Date(timeMs),
    setTime(timestamp) {
      timeMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
