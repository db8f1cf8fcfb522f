import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  useIsOnline,
  useNow,
  useStoreValue,
  useUserSession,
} from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import type { OutboxEntry } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction, useConfirmation } from '../../../shared/ui';
import { getRecordName, isPlanRejection } from '../domain/rejections';
import { useSyncScheduler } from './useSyncScheduler';
import { useSyncStatus } from './useSyncStatus';

const MAX_LISTED_REJECTION_COUNT = 50;

export function useSyncViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const { formatRelativeDay, formatTime } = useFormatters();
  const { store } = useUserSession();
  const scheduler = useSyncScheduler();
  const { runAction } = useAction();
  const requestConfirmation = useConfirmation();
  const { pendingCount, rejectedEntries } = useStoreValue(() =>
    store.getOutboxSummary(),
  );
  const { lastSyncedAt } = useStoreValue(() => store.getSyncProgress());

  async function discardEntry(entry: OutboxEntry) {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardPrompt.title'),
      message: t('sync.discardPrompt.message'),
      confirmLabel: t('sync.discardPrompt.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.discardEntry(entry);
    }
  }

  function describeRejection(entry: OutboxEntry) {
    const { id, entity, recordId } = entry.mutation;
    const record = store.getRecord(entity, recordId);
    return {
      id,
      title: (record && getRecordName(record)) || t(`sync.entities.${entity}`),
      reason: t(`sync.rejections.${entry.rejectionCode ?? 'invalid_mutation'}`),
      retryChange: () => runAction(() => store.retryEntries([entry])),
      discardChange: () => runAction(() => discardEntry(entry)),
    };
  }

  return {
    status: useSyncStatus(),
    isOnline: useIsOnline(),
    isSyncing: useStore(scheduler.state, state => state.isSyncing),
    pendingCount,
    lastSyncText: lastSyncedAt
      ? `${formatRelativeDay(lastSyncedAt, now)}, ${formatTime(lastSyncedAt)}`
      : t('sync.never'),
    rejectedCount: rejectedEntries.length,
    rejections: rejectedEntries
      .slice(0, MAX_LISTED_REJECTION_COUNT)
      .map(describeRejection),
    canUpgrade: rejectedEntries.some(isPlanRejection),
    openPaywall: () => navigation.navigate('Paywall', {}),
    retryAll: () => runAction(() => store.retryEntries(rejectedEntries)),
    requestSync: scheduler.requestSync,
  };
}
