import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useServices, useUserSession } from '../../../shared/context';
import { SyncClient } from '../application/SyncClient';
import { SyncScheduler } from '../application/SyncScheduler';
import { useRejectionHandling } from '../hooks/useRejectionHandling';
import { SyncSchedulerProvider } from '../hooks/useSyncScheduler';

/** Syncs on launch, after a write, on reconnect and on return to the foreground. */
export function SyncProvider({ children }: PropsWithChildren) {
  const { connectivity, subscribeToForeground } = useServices();
  const { store, api, refreshAccount } = useUserSession();
  const scheduler = useMemo(() => {
    const client = new SyncClient(store, api);
    return new SyncScheduler(
      () => client.runCycle().then(refreshAccount),
      connectivity.isOnline,
    );
  }, [store, api, refreshAccount, connectivity]);

  useEffect(() => {
    const unsubscribeFunctions = [
      connectivity.subscribe(scheduler.requestSync),
      subscribeToForeground(scheduler.requestSync),
      store.subscribe(origin => {
        if (origin === 'local') {
          void scheduler.requestSync();
        }
      }),
    ];
    scheduler.start();
    return () => {
      scheduler.stop();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }, [scheduler, store, connectivity, subscribeToForeground]);
  useRejectionHandling();

  return (
    <SyncSchedulerProvider value={scheduler}>{children}</SyncSchedulerProvider>
  );
}
