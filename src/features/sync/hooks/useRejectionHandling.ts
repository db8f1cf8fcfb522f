import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useStoreValue,
  useUserSession,
} from '../../../shared/context';
import { showToast, useAction } from '../../../shared/ui';
import { isPlanRejection } from '../domain/rejections';

/** Announces changes that could not be synced, and retries those that an upgrade has made possible. */
export function useRejectionHandling(): void {
  const { t } = useTranslation();
  const { store } = useUserSession();
  const { plan } = useAccount();
  const { runAction } = useAction();
  const rejectedCount = useStoreValue(
    () => store.getOutboxSummary().rejectedEntries.length,
  );
  const previousCountRef = useRef(rejectedCount);

  const showFailure = useEffectEvent(
    (key: 'sync.rejectedCount' | 'sync.unreadableCount', count: number) =>
      showToast({ message: t(key, { count }), isError: true }),
  );
  const retryPlanRejections = useEffectEvent(() => {
    const entries = store
      .getOutboxSummary()
      .rejectedEntries.filter(isPlanRejection);
    if (entries.length > 0) {
      runAction(() => store.retryEntries(entries));
    }
  });

  useEffect(() => {
    if (rejectedCount > previousCountRef.current) {
      showFailure('sync.rejectedCount', rejectedCount);
    }
    previousCountRef.current = rejectedCount;
  }, [rejectedCount]);

  useEffect(() => {
    if (store.unreadableMutationCount > 0) {
      showFailure('sync.unreadableCount', store.unreadableMutationCount);
    }
  }, [store]);

  useEffect(() => {
    if (plan === 'premium') {
      retryPlanRejections();
    }
  }, [plan]);
}
