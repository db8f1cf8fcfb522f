import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow } from '../../../shared/ui';
import { useTemplateLists } from '../hooks/useTemplateLists';

export function TemplatesSettingsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ownTemplates, builtInTemplates } = useTemplateLists();
  return (
    <ListRow
      leading={<IconTile icon={FileText} />}
      title={t('templates.title')}
      value={String(ownTemplates.length + builtInTemplates.length)}
      onPress={() => navigation.navigate('Templates')}
    />
  );
}
