import { useTranslation } from 'react-i18next';
import {
  useNow,
  useRecord,
  useServices,
  useUserSession,
} from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  useAppNavigation,
  useCloseWhenMissing,
} from '../../../shared/navigation';
import { showToast, useDeletionPrompt } from '../../../shared/ui';
import { deleteHistoryEntry } from '../application/historyUseCases';
import { getEntryTitle, isNotesConflict } from '../domain/entryText';

export function useAutoEntryViewModel(entryId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const now = useNow();
  const { clipboard } = useServices();
  const { formatLongDate, formatTime } = useFormatters();
  const entry = useRecord('historyEntry', entryId);
  const contact = useRecord('contact', entry?.contactId);
  const requestDeletion = useDeletionPrompt({
    title: t('history.deletePrompt.title'),
    message: t('history.deletePrompt.message'),
    onConfirm: () => deleteHistoryEntry(session, entryId),
  });
  useCloseWhenMissing(!entry);

  return (
    entry && {
      title: getEntryTitle(t, entry, contact),
      subtitle: `${formatLongDate(entry.at, now)} · ${formatTime(entry.at)}`,
      text: entry.text,
      isNotesConflict: isNotesConflict(entry),
      copyText() {
        clipboard.setString(entry.text);
        navigation.goBack();
        showToast({ message: t('history.copied') });
      },
      requestDeletion,
    }
  );
}
