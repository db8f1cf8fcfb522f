import {
  createPerEntity,
  splitIntoChunks,
  type Change,
  type EntityName,
  type RecordKey,
  type SyncedRecord,
} from '@giebel/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../../ports';
import { parseJson } from '../parseJson';
import type { OutboxEntry } from './Outbox';

/** SQLite on Android 11 and older binds at most 999 variables, and AsyncStorage uses one per key. */
export const MAX_KEYS_PER_CALL = 500;

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const PROGRESS_KEY = 'syncProgress';
const RECORD_PREFIX = 'record:';
const OUTBOX_PREFIX = 'outbox:';
const UUID_LENGTH = 36;

const syncProgressSchema = z
  .object({
    cursor: z.number(),
    clockOffsetMs: z.number(),
    lastSyncedAt: z.string().nullable(),
  })
  .catch({ cursor: 0, clockOffsetMs: 0, lastSyncedAt: null });
export type SyncProgress = z.infer<typeof syncProgressSchema>;

export interface PulledRecords {
  recordsByEntity: Record<EntityName, Map<string, SyncedRecord>>;
  deletedKeys: RecordKey[];
}

export interface PersistedState extends PulledRecords {
  outboxEntries: OutboxEntry[];
  progress: SyncProgress;
  unreadableMutationCount: number;
}

export class StorageWriteError extends Error {}

function getOutboxKey({ sequence }: OutboxEntry): string {
  return OUTBOX_PREFIX + sequence;
}

/** The format in which one user's records and outbox are stored on the device. */
export class RecordPersistence {
  constructor(private readonly storage: KeyValueStorage) {}

  async loadState(): Promise<PersistedState> {
    await this.checkFormatVersion();
    const keys = await this.storage.getAllKeys();
    const { hasUnreadableRecord, ...pulledRecords } =
      await this.loadRecords(keys);
    const progress = syncProgressSchema.parse(
      parseJson(await this.storage.getItem(PROGRESS_KEY)),
    );
    return {
      ...pulledRecords,
      ...(await this.loadOutbox(keys)),
      // A pull from the start replaces the unreadable records.
      progress: hasUnreadableRecord ? { ...progress, cursor: 0 } : progress,
    };
  }

  /** Atomic for up to MAX_KEYS_PER_CALL entries. */
  saveOutboxEntries(entries: OutboxEntry[]): Promise<void> {
    return this.writeValues(entries.map(entry => [getOutboxKey(entry), entry]));
  }

  removeOutboxEntries(entries: OutboxEntry[]): Promise<void> {
    return this.removeKeys(entries.map(getOutboxKey));
  }

  /** Writes the cursor last, so a crash repeats the page and skips nothing. */
  saveChanges(changes: Change[], progress: SyncProgress): Promise<void> {
    return this.writeValues([
      ...changes.map(({ entity, recordId, record }): [string, unknown] => [
        `${RECORD_PREFIX}${entity}:${recordId}`,
        record,
      ]),
      [PROGRESS_KEY, progress],
    ]);
  }

  private async checkFormatVersion(): Promise<void> {
    const storedVersion = Number(
      await this.storage.getItem(FORMAT_VERSION_KEY),
    );
    if (storedVersion > FORMAT_VERSION) {
      throw new Error(
        `Stored formatVersion ${storedVersion} is newer than the supported ${FORMAT_VERSION}`,
      );
    }
    if (storedVersion !== FORMAT_VERSION) {
      await this.writeValues([[FORMAT_VERSION_KEY, FORMAT_VERSION]]);
    }
  }

  private async loadRecords(keys: string[]) {
    const recordsByEntity = createPerEntity(
      () => new Map<string, SyncedRecord>(),
    );
    const deletedKeys: RecordKey[] = [];
    let hasUnreadableRecord = false;
    await this.readValues(keys, RECORD_PREFIX, (key, value) => {
      const entity = key.slice(
        RECORD_PREFIX.length,
        -UUID_LENGTH - 1,
      ) as EntityName;
      const record = value as SyncedRecord | null | undefined;
      if (record?.id) {
        recordsByEntity[entity].set(record.id, record);
      } else if (record === null) {
        deletedKeys.push({ entity, recordId: key.slice(-UUID_LENGTH) });
      } else {
        hasUnreadableRecord = true;
      }
    });
    return { recordsByEntity, deletedKeys, hasUnreadableRecord };
  }

  private async loadOutbox(keys: string[]) {
    const entries: OutboxEntry[] = [];
    const unreadableKeys: string[] = [];
    await this.readValues(keys, OUTBOX_PREFIX, (key, value) => {
      const entry = value as OutboxEntry | undefined;
      if (entry?.mutation?.id && key === getOutboxKey(entry)) {
        entries.push(entry);
      } else {
        unreadableKeys.push(key);
      }
    });
    await this.removeKeys(unreadableKeys);
    return {
      outboxEntries: entries.sort(
        (left, right) => left.sequence - right.sequence,
      ),
      unreadableMutationCount: unreadableKeys.length,
    };
  }

  /** Calls handleValue for each of keys that starts with prefix. A value that is not JSON is undefined. */
  private async readValues(
    keys: string[],
    prefix: string,
    handleValue: (key: string, value: unknown) => void,
  ): Promise<void> {
    const matchingKeys = keys.filter(key => key.startsWith(prefix));
    for (const chunk of splitIntoChunks(matchingKeys, MAX_KEYS_PER_CALL)) {
      const texts = await this.storage.getMany(chunk);
      chunk.forEach(key => handleValue(key, parseJson(texts[key])));
    }
  }

  private async writeValues(entries: [string, unknown][]): Promise<void> {
    for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
      const texts = Object.fromEntries(
        chunk.map(([key, value]) => [key, JSON.stringify(value)]),
      );
      await this.storage.setMany(texts).catch((error: unknown) => {
        throw new StorageWriteError(
          `setMany of ${chunk.length} keys failed: ${String(error)}`,
        );
      });
    }
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      await this.storage.removeMany(chunk);
    }
  }
}
