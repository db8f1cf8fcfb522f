import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { showToast, useAction } from '../../../shared/ui';
import { deleteHistoryEntry } from '../../history';

/** Returns a function that confirms a logged message and offers "Not sent". */
export function useLoggedToast(): (entryId: string) => void {
  const { t } = useTranslation();
  const session = useUserSession();
  const { runAction } = useAction();
  return entryId =>
    showToast({
      message: t('templates.send.logged'),
      action: {
        label: t('history.notSent'),
        onPress: () => runAction(() => deleteHistoryEntry(session, entryId)),
      },
    });
}
