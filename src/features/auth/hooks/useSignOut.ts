import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useAction, useConfirmation } from '../../../shared/ui';
import { useSessionManager } from './useSessionManager';

/** Returns a function that asks first, with a warning when changes have not reached the server. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { store } = useUserSession();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();

  return () =>
    runAction(async () => {
      const { pendingCount, rejectedEntries } = store.getOutboxSummary();
      const unsyncedCount = pendingCount + rejectedEntries.length;
      const isConfirmed = await requestConfirmation({
        title: t('auth.signOutPrompt.title'),
        message:
          unsyncedCount > 0
            ? t('auth.signOutPrompt.unsynced', { count: unsyncedCount })
            : t('auth.signOutPrompt.message'),
        confirmLabel: t(
          unsyncedCount > 0
            ? 'auth.signOutPrompt.confirmUnsynced'
            : 'auth.signOut',
        ),
        isDestructive: unsyncedCount > 0,
      });
      if (isConfirmed) {
        await sessionManager.signOut();
      }
    });
}
