import { STALLED_AFTER_DAYS } from '@giebel/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../shared/i18n';
import { Banner, FigureCard, STATUS_TONES } from '../../../shared/ui';
import type { AnalyticsViewModel } from '../hooks/useAnalyticsViewModel';
import { BarChart } from './BarChart';
import { FunnelChart } from './FunnelChart';
import { StatusCountChart } from './StatusCountChart';

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function KeyFigures({
  leadCount,
  statusCounts,
  winRatePercent,
  stalledCount,
}: AnalyticsViewModel) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const winRate =
    winRatePercent === null
      ? null
      : formatPercent(roundToTenth(winRatePercent));
  return (
    <FigureCard
      figures={[
        { label: t('analytics.leads'), value: formatNumber(leadCount) },
        {
          label: t('common.statuses.won'),
          value: formatNumber(statusCounts.won),
        },
        { label: t('analytics.winRate'), value: winRate },
        {
          label: t('analytics.stalled.label'),
          value: formatNumber(stalledCount),
        },
      ]}
    />
  );
}

function StalledBanner({
  stalledStages: [largestStage],
  openStalledProperties,
}: AnalyticsViewModel) {
  const { t } = useTranslation();
  return largestStage ? (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('analytics.stalled.largestStage', {
        stage: t(`common.statuses.${largestStage.stage}`),
      })}
      message={t('analytics.stalled.unchanged', {
        count: largestStage.properties.length,
        days: STALLED_AFTER_DAYS,
      })}
      onPress={openStalledProperties}
    />
  ) : (
    <Banner
      tone="success"
      icon={CircleCheck}
      title={t('analytics.stalled.none.title')}
      message={t('analytics.stalled.none.message', {
        days: STALLED_AFTER_DAYS,
      })}
    />
  );
}

export function FullAnalytics(viewModel: AnalyticsViewModel) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { funnel, stageDurations, rejectionReasons } = viewModel;
  const durationBars = stageDurations.map(({ stage, medianDays }) => {
    const days = medianDays === null ? null : roundToTenth(medianDays);
    return {
      label: t(`common.statuses.${stage}`),
      tone: STATUS_TONES[stage],
      value: days,
      valueDescription:
        days === null
          ? t('analytics.noValue')
          : t('analytics.durations.dayCount', {
              count: days,
              value: formatNumber(days),
            }),
    };
  });
  return (
    <>
      <KeyFigures {...viewModel} />
      <FunnelChart steps={funnel} />
      <View className="mt-3">
        <StalledBanner {...viewModel} />
      </View>
      <BarChart
        title={t('analytics.durations.title')}
        caption={t('analytics.durations.caption')}
        bars={durationBars}
      />
      {rejectionReasons.length > 0 && (
        <BarChart
          title={t('analytics.rejections.title')}
          bars={rejectionReasons.map(({ reason, count }) => ({
            label: t(
              reason
                ? `properties.rejectionReasons.${reason}`
                : 'analytics.rejections.noReason',
            ),
            tone: STATUS_TONES.rejected,
            value: count,
            valueDescription: t('analytics.propertyCount', { count }),
          }))}
        />
      )}
      <StatusCountChart {...viewModel} />
    </>
  );
}
