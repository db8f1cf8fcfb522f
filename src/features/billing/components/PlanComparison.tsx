import { PLAN_LIMITS, type PlanLimits } from '@giebel/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardList,
  MAX_CONTROL_FONT_SCALE,
  Text,
  useTheme,
} from '../../../shared/ui';
import { PAYWALL_LIMITS, type PaywallLimit } from '../domain/paywallLimits';

function describeLimits(
  t: TFunction,
  limits: PlanLimits,
): Record<PaywallLimit, string> {
  return {
    properties: Number.isFinite(limits.propertyCount)
      ? String(limits.propertyCount)
      : t('billing.values.unlimited'),
    assistant: t('billing.values.perMonth', {
      limit: limits.monthlyAssistantRequestCount,
    }),
    history: Number.isFinite(limits.visibleHistoryEntryCount)
      ? t('billing.values.latest', { limit: limits.visibleHistoryEntryCount })
      : t('billing.values.full'),
    templates: t(
      `billing.values.${limits.hasOwnTemplates ? 'own' : 'builtIn'}`,
    ),
    analytics: t(
      `billing.values.${limits.hasFullAnalytics ? 'full' : 'counts'}`,
    ),
  };
}

interface ComparisonRowProps {
  title: string;
  freeValue: string;
  premiumValue: string;
  isHighlighted?: boolean;
}

function ComparisonRow({
  title,
  freeValue,
  premiumValue,
  isHighlighted,
}: ComparisonRowProps) {
  const { colors, tones } = useTheme();
  return (
    <View
      className="min-h-11 flex-row items-center gap-1 py-2 pl-3.5 pr-2"
      style={{ backgroundColor: isHighlighted ? tones.info.tint : colors.card }}
    >
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      <Text
        variant="secondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="w-1/4 text-center"
      >
        {freeValue}
      </Text>
      <Text
        variant="label"
        color="info"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="w-1/3 text-center"
      >
        {premiumValue}
      </Text>
    </View>
  );
}

export function PlanComparison({
  reachedLimit,
}: {
  reachedLimit?: PaywallLimit;
}) {
  const { t } = useTranslation();
  const freeValues = describeLimits(t, PLAN_LIMITS.free);
  const premiumValues = describeLimits(t, PLAN_LIMITS.premium);
  return (
    <CardList>
      <View aria-hidden>
        <ComparisonRow
          title=""
          freeValue={t('common.plans.free')}
          premiumValue={t('common.plans.premium')}
        />
      </View>
      {PAYWALL_LIMITS.map(limit => {
        const row = {
          title: t(`billing.limits.${limit}.feature`),
          freeValue: freeValues[limit],
          premiumValue: premiumValues[limit],
        };
        return (
          <View
            key={limit}
            accessible
            aria-label={t('billing.comparisonLabel', row)}
          >
            <ComparisonRow {...row} isHighlighted={limit === reachedLimit} />
          </View>
        );
      })}
    </CardList>
  );
}
