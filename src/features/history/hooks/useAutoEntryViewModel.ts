import { useTranslation } from 'react-i18next';
import { useNow, useRecord, useServices } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  useAppNavigation,
  useCloseWhenMissing,
} from '../../../shared/navigation';
import { showToast } from '../../../shared/ui';
import { getEntryTitle, isNotesConflict } from '../domain/entryText';
import { useEntryDeletion } from './useEntryDeletion';

export function useAutoEntryViewModel(entryId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const { clipboard } = useServices();
  const { formatLongDate, formatTime } = useFormatters();
  const entry = useRecord('historyEntry', entryId);
  const contact = useRecord('contact', entry?.contactId);
  const requestDeletion = useEntryDeletion();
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
      requestDeletion: () => requestDeletion(entryId),
    }
  );
}
