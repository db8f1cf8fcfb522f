import { PROPERTY_STATUSES } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../../shared/ui';
import type { AnalyticsViewModel } from '../hooks/useAnalyticsViewModel';
import { BarChart } from './BarChart';

export function StatusCountChart({ statusCounts }: AnalyticsViewModel) {
  const { t } = useTranslation();
  return (
    <BarChart
      title={t('analytics.statusCounts')}
      bars={PROPERTY_STATUSES.map(status => ({
        label: t(`common.statuses.${status}`),
        tone: STATUS_TONES[status],
        value: statusCounts[status],
        valueDescription: t('analytics.propertyCount', {
          count: statusCounts[status],
        }),
      }))}
    />
  );
}
