import { PLAN_LIMITS } from '@giebel/core';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Hero,
  HeroStatusBarBackground,
  IconButton,
  ScreenContent,
  ScreenFooter,
  Text,
  useHasLargeText,
} from '../../../shared/ui';
import { PlanComparison } from '../components/PlanComparison';
import { PurchaseActions } from '../components/PurchaseActions';
import type { PaywallLimit } from '../domain/paywallLimits';
import { usePaywallViewModel } from '../hooks/usePaywallViewModel';

function PaywallHeader({ limit }: { limit: PaywallLimit | 'none' }) {
  const { t } = useTranslation();
  return (
    <Hero>
      <View className="gap-1">
        <Text role="heading" variant="title" color="onPrimary" className="pr-7">
          {t(`billing.limits.${limit}.title`)}
        </Text>
        <Text color="onPrimary">
          {t(`billing.limits.${limit}.message`, { ...PLAN_LIMITS.free })}
        </Text>
      </View>
    </Hero>
  );
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const { limit, hasBlockedAction } = route.params;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const viewModel = usePaywallViewModel();
  // With large text, a fixed footer would cover the screen.
  const hasFixedFooter = !useHasLargeText();
  const actions = <PurchaseActions viewModel={viewModel} />;

  return (
    <View className="flex-1 bg-background">
      <ScreenContent
        header={<PaywallHeader limit={limit ?? 'none'} />}
        className="gap-4 pt-5"
      >
        <PlanComparison reachedLimit={limit} />
        {limit === 'properties' && hasBlockedAction && (
          <Text variant="secondary" className="text-center">
            {t('billing.inputKept')}
          </Text>
        )}
        {!hasFixedFooter && actions}
      </ScreenContent>
      {hasFixedFooter && <ScreenFooter>{actions}</ScreenFooter>}
      <HeroStatusBarBackground />
      <View className="absolute right-2" style={{ top: top + 8 }}>
        <IconButton
          icon={X}
          variant="primary"
          label={t('common.close')}
          onPress={viewModel.closePaywall}
        />
      </View>
    </View>
  );
}
