import {
  createDefaultSettings,
  mutationSchema,
  type ChangesPage,
  type Clock,
  type EntityName,
  type Mutation,
  type MutationResult,
  type RecordByEntity,
  type RecordWrite,
  type Settings,
} from '@giebel/core';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../../ports';
import { createSerialQueue } from '../serialQueue';
import { Outbox, type OutboxEntry } from './Outbox';
import {
  MAX_KEYS_PER_CALL,
  RecordPersistence,
  type PersistedState,
  type SyncProgress,
} from './RecordPersistence';
import { RecordView } from './RecordView';
import { resolvePushResults } from './resolvePushResults';

export type ChildEntityName = 'task' | 'historyEntry';

/** 'local' means that there is something new to push. */
type ChangeOrigin = 'local' | 'sync';

interface OutboxSummary {
  pendingCount: number;
  rejectedEntries: OutboxEntry[];
}

/** One user's records. Reads are synchronous, and a change becomes visible once it is persisted. */
export class RecordStore {
  readonly unreadableMutationCount: number;
  private readonly outbox = new Outbox();
  private readonly view: RecordView;
  private readonly listeners = new Set<(origin: ChangeOrigin) => void>();
  private readonly enqueueOperation = createSerialQueue();
  private progress: SyncProgress;
  private lastSequence: number;
  private outboxSummary: OutboxSummary | undefined;
  private isClosed = false;

  static async open(
    storage: KeyValueStorage,
    userId: string,
    clock: Clock,
  ): Promise<RecordStore> {
    const persistence = new RecordPersistence(storage);
    return new RecordStore(
      persistence,
      await persistence.loadState(),
      userId,
      clock,
    );
  }

  private constructor(
    private readonly persistence: RecordPersistence,
    state: PersistedState,
    readonly userId: string,
    private readonly clock: Clock,
  ) {
    this.progress = state.progress;
    this.lastSequence = state.outboxEntries.at(-1)?.sequence ?? 0;
    this.unreadableMutationCount = state.unreadableMutationCount;
    this.view = new RecordView(this.outbox, state);
    if (!this.getRecord('settings', userId)) {
      this.view.applyChanges([
        {
          entity: 'settings',
          recordId: userId,
          record: createDefaultSettings(userId),
        },
      ]);
    }
    this.addOutboxEntries(state.outboxEntries);
  }

  readonly subscribe = (
    listener: (origin: ChangeOrigin) => void,
  ): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getRecord<Entity extends EntityName>(entity: Entity, id: string) {
    return this.view.tables[entity].getRecord(id) as
      RecordByEntity[Entity] | undefined;
  }

  listRecords<Entity extends EntityName>(entity: Entity) {
    return this.view.tables[
      entity
    ].listRecords() as readonly RecordByEntity[Entity][];
  }

  listChildren<Entity extends ChildEntityName>(
    entity: Entity,
    propertyId: string,
  ) {
    return this.view.tables[entity].listChildren(
      propertyId,
    ) as readonly RecordByEntity[Entity][];
  }

  getSettings(): Settings {
    return this.getRecord('settings', this.userId) as Settings;
  }

  getSyncProgress(): SyncProgress {
    return this.progress;
  }

  /** Returns the device's time, corrected by its last measured offset to the server. */
  getServerTime(): Date {
    return new Date(this.clock.now().getTime() + this.progress.clockOffsetMs);
  }

  getOutboxSummary(): OutboxSummary {
    this.outboxSummary ??= {
      pendingCount: this.outbox.listEntriesByStatus('pending').length,
      rejectedEntries: this.outbox.listEntriesByStatus('rejected'),
    };
    return this.outboxSummary;
  }

  listSendableEntries(): OutboxEntry[] {
    return this.outbox.listSendableEntries();
  }

  /** Validates writes and stores all of them or none. */
  commitWrites(writes: RecordWrite[]): Promise<void> {
    return this.runChange('local', async () => {
      if (writes.length > MAX_KEYS_PER_CALL) {
        throw new RangeError(
          `writes must have at most ${MAX_KEYS_PER_CALL} elements, received ${writes.length}`,
        );
      }
      const entries = writes.map((write, index): OutboxEntry => ({
        sequence: this.lastSequence + index + 1,
        mutation: this.createMutation(write),
        status: 'pending',
      }));
      await this.persistence.saveOutboxEntries(entries);
      this.lastSequence += entries.length;
      this.addOutboxEntries(entries);
    });
  }

  savePushResults(
    batch: OutboxEntry[],
    results: MutationResult[],
  ): Promise<void> {
    return this.runChange('sync', () =>
      this.saveStatuses(resolvePushResults(this.outbox, batch, results)),
    );
  }

  /** The last page of a pull includes every applied mutation, which can then leave the outbox. */
  savePulledPage({
    changes,
    cursor,
    hasMore,
    serverTime,
  }: ChangesPage): Promise<void> {
    const now = this.clock.now();
    return this.runChange('sync', async () => {
      const progress = {
        cursor,
        clockOffsetMs: Date.parse(serverTime) - now.getTime(),
        lastSyncedAt: hasMore ? this.progress.lastSyncedAt : now.toISOString(),
      };
      await this.persistence.saveChanges(changes, progress);
      this.progress = progress;
      this.view.applyChanges(changes);
      if (!hasMore) {
        await this.removeOutboxEntries(this.outbox.listSettledEntries());
      }
    });
  }

  retryEntries(rejectedEntries: OutboxEntry[]): Promise<void> {
    return this.runChange('local', () =>
      this.saveStatuses(
        this.outbox
          .listEntriesByStatus('rejected')
          .filter(entry => rejectedEntries.includes(entry))
          .map(({ sequence, mutation }) => ({
            sequence,
            mutation,
            status: 'pending',
          })),
      ),
    );
  }

  discardEntry(rejectedEntry: OutboxEntry): Promise<void> {
    // Newest first, so a crash leaves no dependent without its rejected entry.
    return this.runChange('sync', () =>
      this.removeOutboxEntries(
        Array.from(
          this.outbox.collectWithDependents([rejectedEntry], 'create'),
        ).reverse(),
      ),
    );
  }

  /** Waits for queued changes and refuses later ones, such as the result of a request in flight. */
  close(): Promise<void> {
    return this.enqueueOperation(async () => {
      this.isClosed = true;
    });
  }

  private runChange(
    origin: ChangeOrigin,
    operation: () => Promise<void>,
  ): Promise<void> {
    return this.enqueueOperation(async () => {
      if (this.isClosed) {
        throw new Error(`The RecordStore of user ${this.userId} is closed`);
      }
      try {
        await operation();
      } finally {
        this.outboxSummary = undefined;
        this.listeners.forEach(listener => listener(origin));
      }
    });
  }

  private createMutation(write: RecordWrite): Mutation {
    const record = this.getRecord(write.entity, write.recordId);
    const earliestMs = record ? Date.parse(record.updatedAt) + 1 : 0;
    const updatedAt = new Date(
      Math.max(this.getServerTime().getTime(), earliestMs),
    ).toISOString();
    return mutationSchema.parse({ ...write, id: createUuid(), updatedAt });
  }

  private addOutboxEntries(entries: OutboxEntry[]): void {
    entries.forEach(entry => this.outbox.setEntry(entry));
    this.view.recomputeRecords(entries.map(entry => entry.mutation));
  }

  private async saveStatuses(entries: OutboxEntry[]): Promise<void> {
    await this.persistence.saveOutboxEntries(entries);
    entries.forEach(entry => this.outbox.setEntry(entry));
  }

  private async removeOutboxEntries(entries: OutboxEntry[]): Promise<void> {
    await this.persistence.removeOutboxEntries(entries);
    entries.forEach(entry => this.outbox.removeEntry(entry));
    this.view.recomputeRecords(entries.map(entry => entry.mutation));
  }
}
