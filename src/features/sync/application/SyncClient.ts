import {
  changesPageSchema,
  MAX_BATCH_MUTATION_COUNT,
  MAX_PAGE_CHANGE_COUNT,
  pushResponseSchema,
} from '@giebel/core';
import {
  ApiError,
  type ApiClient,
  type OutboxEntry,
  type RecordStore,
} from '../../../shared/infrastructure';
import { TransferSize } from '../domain/TransferSize';

/** In UTF-16 code units, each at most three bytes. */
const MAX_BATCH_JSON_LENGTH = 512 * 1024;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Exchanges changes with the server. The caller must not run two cycles at once. */
export class SyncClient {
  private readonly batchSize = new TransferSize(MAX_BATCH_MUTATION_COUNT);
  private readonly pageSize = new TransferSize(MAX_PAGE_CHANGE_COUNT);

  constructor(
    private readonly store: RecordStore,
    private readonly api: ApiClient,
  ) {}

  /** Pushes the outbox, then pulls every page. Progress up to a failure is kept. */
  async runCycle(): Promise<void> {
    for (
      let batch = this.selectBatch();
      batch.length > 0;
      batch = this.selectBatch()
    ) {
      await this.pushBatch(batch);
    }
    this.batchSize.resetSize();

    let hasMore = true;
    while (hasMore) {
      hasMore = await this.pullPage();
    }
    this.pageSize.resetSize();
  }

  private selectBatch(): OutboxEntry[] {
    const batch: OutboxEntry[] = [];
    let jsonLength = 0;
    for (const entry of this.store.listSendableEntries()) {
      if (
        batch.length === this.batchSize.itemCount ||
        jsonLength >= MAX_BATCH_JSON_LENGTH
      ) {
        break;
      }
      batch.push(entry);
      jsonLength += JSON.stringify(entry.mutation).length;
    }
    return batch;
  }

  private async pushBatch(batch: OutboxEntry[]): Promise<void> {
    const mutations = batch.map(entry => entry.mutation);
    try {
      const { results } = await this.api.sendRequest({
        method: 'POST',
        path: '/sync',
        body: { mutations },
        responseSchema: pushResponseSchema,
      });
      await this.store.savePushResults(batch, results);
    } catch (error) {
      if (!isRefusal(error)) {
        this.batchSize.recordFailure(error, batch.length);
        throw error;
      }
      // Halving isolates the mutation that makes the server refuse the whole request.
      if (batch.length > 1) {
        this.batchSize.halveSize(batch.length);
      } else {
        await this.store.savePushResults(
          batch,
          mutations.map(({ id }) => ({
            id,
            status: 'rejected',
            code: 'invalid_mutation',
          })),
        );
      }
    }
  }

  /** Returns whether more pages follow. */
  private async pullPage(): Promise<boolean> {
    const { itemCount } = this.pageSize;
    try {
      const page = await this.api.sendRequest({
        method: 'GET',
        path: `/changes?since=${this.store.getSyncProgress().cursor}&limit=${itemCount}`,
        responseSchema: changesPageSchema,
      });
      await this.store.savePulledPage(page);
      return page.hasMore;
    } catch (error) {
      this.pageSize.recordFailure(error, itemCount);
      throw error;
    }
  }
}
