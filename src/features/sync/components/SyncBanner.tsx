import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoreValue } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { Banner } from '../../../shared/ui';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { SYNC_STATUS_STYLES } from './statusStyles';

/** Goes below a TabHeader. It is absent while sync works. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useSyncStatus();
  const { pendingCount, rejectedEntries } = useStoreValue(store =>
    store.getOutboxSummary(),
  );
  if (status === 'syncing' || status === 'upToDate') {
    return null;
  }
  const pendingSuffix =
    pendingCount > 0
      ? ` · ${t('sync.pendingCount', { count: pendingCount })}`
      : '';
  const title =
    status === 'rejected'
      ? t('sync.reviewCount', { count: rejectedEntries.length })
      : t(`sync.statuses.${status}`) + pendingSuffix;
  return (
    <View className="px-5 pb-3">
      <Banner
        {...SYNC_STATUS_STYLES[status]}
        title={title}
        onPress={() => navigation.navigate('Sync')}
      />
    </View>
  );
}
