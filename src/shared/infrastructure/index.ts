export * from './api/apiClient';
export * from './api/errors';
export * from './deepLinkQueue';
export * from './parseJson';
export * from './queryKeys';
export {
  MAX_KEYS_PER_CALL,
  StorageWriteError,
} from './store/RecordPersistence';
export type { OutboxEntry } from './store/Outbox';
export * from './store/RecordStore';
export * from './storageNames';
export * from './serialQueue';
