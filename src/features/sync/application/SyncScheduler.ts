import { createStore } from 'zustand/vanilla';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff. The jitter spreads the devices that return after a server outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs one cycle at a time, and retries a failed one with backoff. */
export class SyncScheduler {
  readonly state = createStore(() => ({ isSyncing: false, failureCount: 0 }));
  private activeRun: Promise<void> = Promise.resolve();
  private isCycleRequested = false;
  private isStarted = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runCycle: () => Promise<void>,
    private readonly isOnline: () => boolean,
  ) {}

  start(): void {
    this.isStarted = true;
    void this.requestSync();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves when syncing has ended, also after a failure. A request during a cycle causes one more. */
  readonly requestSync = (): Promise<void> => {
    this.isCycleRequested = true;
    if (!this.state.getState().isSyncing) {
      this.activeRun = this.runRequestedCycles();
    }
    return this.activeRun;
  };

  private async runRequestedCycles(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (this.isCycleRequested && this.isStarted && this.isOnline()) {
        this.isCycleRequested = false;
        this.state.setState({ isSyncing: true });
        await this.runCycle();
        this.state.setState({ failureCount: 0 });
      }
    } catch {
      const failureCount = this.state.getState().failureCount + 1;
      this.state.setState({ failureCount });
      if (this.isStarted) {
        this.retryTimer = setTimeout(
          this.requestSync,
          getRetryDelayMs(failureCount),
        );
      }
    }
    this.state.setState({ isSyncing: false });
  }
}
