import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  CardList,
  LinkButton,
  ListRow,
  NavigationBar,
  Screen,
  ScreenContent,
  SectionHeader,
} from '../../../shared/ui';
import { SYNC_STATUS_STYLES } from '../components/statusStyles';
import { useSyncViewModel } from '../hooks/useSyncViewModel';

export function SyncScreen() {
  const { t } = useTranslation();
  const viewModel = useSyncViewModel();
  const { status, rejections, rejectedCount } = viewModel;
  return (
    <Screen>
      <NavigationBar title={t('sync.title')} />
      <ScreenContent className="gap-3">
        <Banner
          {...SYNC_STATUS_STYLES[status]}
          title={t(`sync.statuses.${status}`)}
          message={t(`sync.explanations.${status}`)}
        />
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
        {viewModel.canUpgrade && (
          <Button label={t('sync.upgrade')} onPress={viewModel.openPaywall} />
        )}
        {rejectedCount > 0 && (
          <SectionHeader
            title={`${t('sync.notSynced')} · ${rejectedCount}`}
            color="warning"
            trailing={
              rejectedCount > 1 && (
                <LinkButton
                  label={t('sync.retryAll')}
                  onPress={viewModel.retryAll}
                />
              )
            }
          />
        )}
        {rejections.map(({ id, title, reason, retryChange, discardChange }) => (
          <Card key={id}>
            <ListRow title={title} subtitle={reason} />
            <View className="flex-row gap-2 px-3.5 pb-3.5">
              <Button
                label={t('common.discard')}
                variant="secondary"
                isCompact
                className="flex-1"
                onPress={discardChange}
              />
              <Button
                label={t('common.retry')}
                isCompact
                className="flex-1"
                onPress={retryChange}
              />
            </View>
          </Card>
        ))}
      </ScreenContent>
    </Screen>
  );
}
