import Copy from 'lucide-react-native/icons/copy';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { Banner, Button, Sheet, Text } from '../../../shared/ui';
import { useAutoEntryViewModel } from '../hooks/useAutoEntryViewModel';

/** Shows an entry that Giebel has logged, which cannot be edited. */
export function AutoEntrySheet({ route }: ScreenProps<'AutoEntrySheet'>) {
  const { t } = useTranslation();
  const viewModel = useAutoEntryViewModel(route.params.entryId);
  if (!viewModel) {
    return null;
  }
  return (
    <Sheet
      title={viewModel.title}
      subtitle={viewModel.subtitle}
      footer={
        <>
          <Button
            label={t('history.copy')}
            icon={Copy}
            variant="secondary"
            onPress={viewModel.copyText}
          />
          <Button
            label={t('history.delete')}
            variant="plainDestructive"
            isCompact
            onPress={viewModel.requestDeletion}
          />
        </>
      }
    >
      {viewModel.isNotesConflict && (
        <Banner
          tone="warning"
          icon={StickyNote}
          title={t('history.notesConflict.message')}
        />
      )}
      <Text selectable>{viewModel.text}</Text>
    </Sheet>
  );
}
