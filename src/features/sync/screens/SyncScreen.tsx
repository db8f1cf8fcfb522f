import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  CardList,
  ListRow,
  NavigationBar,
  Screen,
  ScreenContent,
} from '../../../shared/ui';
import { RejectedChanges } from '../components/RejectedChanges';
import { SYNC_STATUS_STYLES } from '../components/statusStyles';
import { useSyncViewModel } from '../hooks/useSyncViewModel';

export function SyncScreen() {
  const { t } = useTranslation();
  const viewModel = useSyncViewModel();
  const { status, rejectedCount } = viewModel;
  return (
    <Screen>
      <NavigationBar title={t('sync.title')} />
      <ScreenContent className="gap-3">
        <Banner
          {...SYNC_STATUS_STYLES[status]}
          title={t(`sync.statuses.${status}`)}
          message={t(`sync.explanations.${status}`)}
        />
        {rejectedCount > 0 && <RejectedChanges {...viewModel} />}
        <CardList>
          <ListRow title={t('sync.lastSync')} value={viewModel.lastSyncText} />
          <ListRow
            title={t('sync.waiting')}
            value={String(viewModel.pendingCount)}
          />
        </CardList>
        <Button
          label={t('sync.syncNow')}
          variant="secondary"
          isDisabled={!viewModel.isOnline}
          isLoading={viewModel.isSyncing}
          onPress={viewModel.requestSync}
        />
      </ScreenContent>
    </Screen>
  );
}
