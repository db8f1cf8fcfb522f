import { splitIntoChunks, type Change } from '@giebel/core';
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

const syncProgressSchema = z
  .object({
    cursor: z.number(),
    clockOffsetMs: z.number(),
    lastSyncedAt: z.string().nullable(),
  })
  .catch({ cursor: 0, clockOffsetMs: 0, lastSyncedAt: null });
export type SyncProgress = z.infer<typeof syncProgressSchema>;

export interface PersistedState {
  changes: Change[];
  outboxEntries: OutboxEntry[];
  progress: SyncProgress;
  unreadableMutationCount: number;
}

export class StorageWriteError extends Error {}

function parseChange(
  key: string,
  text: string | null | undefined,
): Change | undefined {
  const [, entity, recordId] = key.split(':');
  const change = { entity, recordId, record: parseJson(text) } as Change;
  return change.record === null || change.record?.id === recordId
    ? change
    : undefined;
}

function parseOutboxEntry(
  key: string,
  text: string | null | undefined,
): OutboxEntry | undefined {
  const entry = parseJson(text) as OutboxEntry | undefined;
  return entry?.mutation?.id && key === getOutboxKey(entry) ? entry : undefined;
}

function getOutboxKey({ sequence }: OutboxEntry): string {
  return OUTBOX_PREFIX + sequence;
}

/** The format in which one user's records and outbox are stored on the device. */
export class RecordPersistence {
  constructor(private readonly storage: KeyValueStorage) {}

  async loadState(): Promise<PersistedState> {
    await this.checkFormatVersion();
    const keys = await this.storage.getAllKeys();
    const records = await this.readValues(keys, RECORD_PREFIX, parseChange);
    const outbox = await this.readValues(keys, OUTBOX_PREFIX, parseOutboxEntry);
    const progress = syncProgressSchema.parse(
      parseJson(await this.storage.getItem(PROGRESS_KEY)),
    );
    await this.removeKeys(outbox.unreadableKeys);
    return {
      changes: records.values,
      outboxEntries: outbox.values.sort(
        (left, right) => left.sequence - right.sequence,
      ),
      // A pull from the start replaces the unreadable records.
      progress:
        records.unreadableKeys.length > 0
          ? { ...progress, cursor: 0 }
          : progress,
      unreadableMutationCount: outbox.unreadableKeys.length,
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

  private async readValues<Value>(
    keys: string[],
    prefix: string,
    parseValue: (
      key: string,
      text: string | null | undefined,
    ) => Value | undefined,
  ) {
    const values: Value[] = [];
    const unreadableKeys: string[] = [];
    for (const chunk of splitIntoChunks(
      keys.filter(key => key.startsWith(prefix)),
      MAX_KEYS_PER_CALL,
    )) {
      const texts = await this.storage.getMany(chunk);
      for (const key of chunk) {
        const value = parseValue(key, texts[key]);
        if (value) {
          values.push(value);
        } else {
          unreadableKeys.push(key);
        }
      }
    }
    return { values, unreadableKeys };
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
