import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  LinkButton,
  Screen,
  ScreenContent,
  TabHeader,
} from '../../../shared/ui';
import { AssistantQuotaCard } from '../../assistant';
import { FirstSyncState, SyncBanner, useSyncRefreshControl } from '../../sync';
import { DueTasksSummary } from '../components/DueTasksSummary';
import { PipelineSummary } from '../components/PipelineSummary';
import {
  useDashboardViewModel,
  type DashboardViewModel,
} from '../hooks/useDashboardViewModel';

function DashboardContent(viewModel: DashboardViewModel) {
  const { t } = useTranslation();
  if (viewModel.hasProperties) {
    return (
      <>
        <DueTasksSummary {...viewModel} />
        <PipelineSummary {...viewModel} />
        <AssistantQuotaCard />
      </>
    );
  }
  if (!viewModel.hasSynced) {
    return <FirstSyncState />;
  }
  return (
    <EmptyState
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message')}
    >
      <Button
        label={t('common.import')}
        icon={Link}
        onPress={viewModel.openImport}
      />
      <Button
        label={t('common.add')}
        icon={Plus}
        variant="secondary"
        onPress={viewModel.openPropertyForm}
      />
      <LinkButton
        label={t('dashboard.empty.importSpreadsheet')}
        icon={Table}
        onPress={viewModel.openSpreadsheetImport}
      />
    </EmptyState>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const viewModel = useDashboardViewModel();
  return (
    <Screen>
      <TabHeader title={viewModel.title} subtitle={viewModel.dateText}>
        {viewModel.hasProperties && (
          <IconButton
            icon={Plus}
            label={t('dashboard.addLead')}
            onPress={viewModel.openImport}
          />
        )}
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={viewModel.openSettings}
        />
      </TabHeader>
      <SyncBanner />
      <ScreenContent refreshControl={useSyncRefreshControl()}>
        <DashboardContent {...viewModel} />
      </ScreenContent>
    </Screen>
  );
}
