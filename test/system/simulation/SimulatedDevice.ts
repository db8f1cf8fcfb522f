import type { Clock, SignInResponse, TokenPair } from '@giebel/core';
import { createDevConfig } from '../../../dev/config';
import { AuthorizedApiClient } from '../../../src/features/auth/infrastructure/AuthorizedApiClient';
import { SyncClient } from '../../../src/features/sync/application/SyncClient';
import {
  ApiError,
  createApiClient,
  NetworkError,
  RecordStore,
} from '../../../src/shared/infrastructure';
import type { Services } from '../../../src/shared/ports';
import { createMemoryStorage } from '../../fakes/memoryStorage';

/** The app's real store, API client and sync client, on storage that can crash before any write. */
export class SimulatedDevice {
  store!: RecordStore;
  private syncClient!: SyncClient;
  private readonly storage = createMemoryStorage();
  private tokens: TokenPair;
  private remainingWriteCount = Infinity;

  constructor(
    private readonly signIn: SignInResponse,
    private readonly clock: Clock,
    private readonly fetch: Services['fetch'],
  ) {
    this.tokens = signIn;
  }

  /** Discards everything in memory and loads what is stored. */
  async launchApp(): Promise<void> {
    const { storage } = this;
    this.remainingWriteCount = Infinity;
    this.store = await RecordStore.open(
      {
        ...storage,
        setMany: entries => this.runWrite(() => storage.setMany(entries)),
        removeMany: keys => this.runWrite(() => storage.removeMany(keys)),
      },
      this.signIn.account.id,
      this.clock,
    );
    const api = new AuthorizedApiClient(
      createApiClient({ config: createDevConfig(''), fetch: this.fetch }),
      this.tokens,
      {
        onTokensRefreshed: tokens =>
          this.runWrite(() => (this.tokens = tokens)),
        onSessionExpired: () =>
          Promise.reject(new Error('A fault ended the session')),
      },
    );
    this.syncClient = new SyncClient(this.store, api);
  }

  async runSyncCycle(): Promise<void> {
    try {
      await this.syncClient.runCycle();
    } catch (error) {
      const isInjectedFault =
        this.hasCrashed() ||
        error instanceof NetworkError ||
        (error instanceof ApiError && error.code === undefined);
      if (!isInjectedFault) {
        throw error;
      }
    }
  }

  async crashDuringSync(completedWriteCount: number): Promise<void> {
    this.remainingWriteCount = completedWriteCount;
    await this.runSyncCycle();
    await this.launchApp();
  }

  private hasCrashed(): boolean {
    return this.remainingWriteCount < 0;
  }

  private async runWrite(write: () => unknown): Promise<void> {
    this.remainingWriteCount -= 1;
    if (this.hasCrashed()) {
      throw new Error('The device has crashed');
    }
    await write();
  }
}
