import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../shared/ui';

export function TextImportRow({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={FileText} tone="accent" />}
      title={t('listingImport.text.open')}
      subtitle={t('listingImport.text.hint')}
      onPress={onPress}
    />
  );
}
