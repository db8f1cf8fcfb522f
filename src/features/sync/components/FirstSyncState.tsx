import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { EmptyState, Spinner } from '../../../shared/ui';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Replaces an empty state until the first pull has finished. */
export function FirstSyncState() {
  const { t } = useTranslation();
  const isWaiting = ['offline', 'failing'].includes(useSyncStatus());
  return (
    <EmptyState
      icon={CloudDownload}
      title={t('sync.firstSync.title')}
      message={t(
        isWaiting ? 'sync.firstSync.waiting' : 'sync.firstSync.message',
      )}
    >
      {!isWaiting && <Spinner />}
    </EmptyState>
  );
}
