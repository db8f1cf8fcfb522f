import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  NavigationBar,
  Screen,
  ScreenContent,
} from '../../../shared/ui';
import { useSyncRefreshControl } from '../../sync';
import { FreeAnalytics } from '../components/FreeAnalytics';
import { FullAnalytics } from '../components/FullAnalytics';
import {
  useAnalyticsViewModel,
  type AnalyticsViewModel,
} from '../hooks/useAnalyticsViewModel';

function AnalyticsContent(viewModel: AnalyticsViewModel) {
  const { t } = useTranslation();
  if (viewModel.leadCount === 0) {
    return (
      <EmptyState
        title={t('analytics.empty.title')}
        message={t('analytics.empty.message')}
      >
        <Button
          label={t('pipeline.addProperty')}
          icon={Plus}
          onPress={viewModel.openPropertyForm}
        />
      </EmptyState>
    );
  }
  return viewModel.hasFullAnalytics ? (
    <FullAnalytics {...viewModel} />
  ) : (
    <FreeAnalytics {...viewModel} />
  );
}

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const viewModel = useAnalyticsViewModel();
  return (
    <Screen>
      <NavigationBar title={t('analytics.title')} />
      <ScreenContent refreshControl={useSyncRefreshControl()}>
        <AnalyticsContent {...viewModel} />
      </ScreenContent>
    </Screen>
  );
}
