import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow } from '../../../shared/ui';
import { useSyncStatus } from '../hooks/useSyncStatus';

export function SyncSettingsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  return (
    <ListRow
      leading={<IconTile icon={RefreshCw} />}
      title={t('sync.title')}
      value={t(`sync.statuses.${status}`)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
