import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useAction, useConfirmation } from '../../../shared/ui';
import { deleteHistoryEntry } from '../application/historyUseCases';

/** Returns a function that asks first, and then deletes the entry. */
export function useEntryDeletion(
  onDeleted?: () => void,
): (entryId: string) => void {
  const { t } = useTranslation();
  const session = useUserSession();
  const requestConfirmation = useConfirmation();
  const { runAction } = useAction();
  return entryId =>
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        title: t('history.deletePrompt.title'),
        message: t('history.deletePrompt.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteHistoryEntry(session, entryId);
        onDeleted?.();
      }
    });
}
