import { useStore } from 'zustand';
import { useIsOnline, useStoreValue } from '../../../shared/context';
import { useSyncScheduler } from './useSyncScheduler';

export type SyncStatus =
  'rejected' | 'offline' | 'failing' | 'syncing' | 'upToDate';

/** Returns the state that most needs the user's attention. */
export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const { isSyncing, failureCount } = useStore(useSyncScheduler().state);
  const hasRejections = useStoreValue(
    store => store.getOutboxSummary().rejectedEntries.length > 0,
  );
  if (hasRejections) {
    return 'rejected';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (failureCount > 0) {
    return 'failing';
  }
  return isSyncing ? 'syncing' : 'upToDate';
}

/** Until this is true, an empty list does not mean that the account is empty. */
export function useHasSynced(): boolean {
  return useStoreValue(store => store.getSyncProgress().lastSyncedAt !== null);
}
