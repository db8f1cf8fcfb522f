import ChartBar from 'lucide-react-native/icons/chart-bar';
import Funnel from 'lucide-react-native/icons/funnel';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardList,
  Icon,
  IconTile,
  ListRow,
  SectionHeader,
} from '../../../shared/ui';
import type { AnalyticsViewModel } from '../hooks/useAnalyticsViewModel';
import { StatusCountChart } from './StatusCountChart';

const PREMIUM_FEATURES = [
  { name: 'funnel', icon: Funnel, tone: 'info' },
  { name: 'stalled', icon: Hourglass, tone: 'warning' },
  { name: 'durations', icon: Timer, tone: 'accent' },
  { name: 'rejections', icon: ChartBar, tone: 'inactive' },
] as const;

export function FreeAnalytics(viewModel: AnalyticsViewModel) {
  const { t } = useTranslation();
  return (
    <>
      <StatusCountChart {...viewModel} />
      <SectionHeader title={t('analytics.premium.title')} />
      <CardList>
        {PREMIUM_FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`analytics.premium.${name}.title`)}
            subtitle={t(`analytics.premium.${name}.message`)}
            trailing={<Icon icon={Lock} size={16} color="secondary" />}
          />
        ))}
      </CardList>
      <Button
        label={t('analytics.premium.action')}
        className="mt-3"
        onPress={viewModel.openPaywall}
      />
    </>
  );
}
