import { ACTIVE_STATUSES } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Filled,
  LinkButton,
  SectionHeader,
  STATUS_TONES,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../../shared/ui';
import type { DashboardViewModel } from '../hooks/useDashboardViewModel';

export function PipelineSummary({
  statusCounts,
  openAnalytics,
  openPipeline,
}: DashboardViewModel) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const activeCount = ACTIVE_STATUSES.reduce(
    (sum, status) => sum + statusCounts[status],
    0,
  );
  return (
    <>
      <SectionHeader
        title={t('dashboard.pipeline', { count: activeCount })}
        trailing={
          <LinkButton
            label={t('dashboard.analytics')}
            onPress={openAnalytics}
          />
        }
      />
      <Card className="mb-3 gap-2 p-3.5">
        <View className="h-2.5 flex-row gap-[3px]">
          {activeCount === 0 && (
            <View className="flex-1 rounded-full bg-muted" />
          )}
          {ACTIVE_STATUSES.filter(status => statusCounts[status] > 0).map(
            status => (
              <Filled
                key={status}
                tone={STATUS_TONES[status]}
                className="min-w-2.5 rounded-full"
                style={{ flex: statusCounts[status] }}
              />
            ),
          )}
        </View>
        <View className="flex-row flex-wrap justify-between gap-y-1">
          {ACTIVE_STATUSES.map(status => (
            <Touchable
              key={status}
              aria-label={`${t(`common.statuses.${status}`)}: ${statusCounts[status]}`}
              onPress={() => openPipeline(status)}
              className={isNarrow ? 'w-1/2' : ''}
            >
              <Text variant="figure">{statusCounts[status]}</Text>
              <View className="flex-row items-center gap-1.5">
                <Filled
                  tone={STATUS_TONES[status]}
                  className="h-2 w-2 rounded-full"
                />
                <Text variant="caption">{t(`common.statuses.${status}`)}</Text>
              </View>
            </Touchable>
          ))}
        </View>
        <Text variant="caption">
          {t('dashboard.archive', {
            won: statusCounts.won,
            rejected: statusCounts.rejected,
          })}
        </Text>
      </Card>
    </>
  );
}
