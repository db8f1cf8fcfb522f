import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';
import { useFormatters } from '../../../shared/i18n';
import {
  Card,
  SectionHeader,
  STATUS_TONES,
  Text,
  useTheme,
} from '../../../shared/ui';
import type { FunnelStep } from '../domain/funnel';
import { ChartRow, ChartText } from './ChartRow';

const MIN_WIDTH_PERCENT = 3;
const SVG_PROPS = {
  width: '100%',
  height: '100%',
  style: StyleSheet.absoluteFill,
};

interface StepProps extends FunnelStep {
  maxCount: number;
}

/** Returns the horizontal extent of a centred bar, in percent of the chart's width. */
function getBarExtent(count: number, maxCount: number) {
  const width = Math.max(MIN_WIDTH_PERCENT, (count * 100) / maxCount);
  return { width, left: (100 - width) / 2, right: (100 + width) / 2 };
}

function StageRow({ stage, count, maxCount }: StepProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors, tones } = useTheme();
  const label = t(`common.statuses.${stage}`);
  const { left, width } = getBarExtent(count, maxCount);
  return (
    <ChartRow
      description={t('analytics.funnel.stageDescription', {
        stage: label,
        count,
      })}
      label={<ChartText>{label}</ChartText>}
      valueText={formatNumber(count)}
    >
      <Svg {...SVG_PROPS}>
        <Rect
          x={`${left}%`}
          width={`${width}%`}
          height="100%"
          rx={5}
          fill={count > 0 ? tones[STATUS_TONES[stage]].fill : colors.border}
        />
      </Svg>
    </ChartRow>
  );
}

function ConversionRow({ stage, count, conversion, maxCount }: StepProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { tones } = useTheme();
  if (!conversion) {
    return null;
  }
  const { nextStage, nextCount, percent, skippedCount } = conversion;
  const top = getBarExtent(count, maxCount);
  const bottom = getBarExtent(nextCount, maxCount);
  const percentText =
    percent === null ? null : formatPercent(Math.round(percent));
  const skippedText =
    nextCount > count
      ? t('analytics.funnel.skipped', { count: skippedCount })
      : null;
  const description = t('analytics.funnel.conversionDescription', {
    stage: t(`common.statuses.${stage}`),
    nextStage: t(`common.statuses.${nextStage}`),
    value: percentText ?? t('analytics.noValue'),
  });
  return (
    <ChartRow
      description={skippedText ? `${description}, ${skippedText}` : description}
      label={
        <>
          <ChartText variant="secondary">{`↓ ${percentText ?? '–'}`}</ChartText>
          {skippedText !== null && (
            <ChartText variant="caption">{skippedText}</ChartText>
          )}
        </>
      }
    >
      <Svg {...SVG_PROPS} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Polygon
          points={`${top.left},0 ${top.right},0 ${bottom.right},100 ${bottom.left},100`}
          fill={tones[STATUS_TONES[stage]].tint}
        />
      </Svg>
    </ChartRow>
  );
}

export function FunnelChart({ steps }: { steps: FunnelStep[] }) {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...steps.map(({ count }) => count));
  return (
    <View>
      <SectionHeader title={t('analytics.funnel.title')} />
      <Card className="p-3.5">
        {steps.map(step => (
          <Fragment key={step.stage}>
            <StageRow {...step} maxCount={maxCount} />
            <ConversionRow {...step} maxCount={maxCount} />
          </Fragment>
        ))}
        <Text variant="caption" className="mt-2.5">
          {t('analytics.funnel.caption')}
        </Text>
      </Card>
    </View>
  );
}
