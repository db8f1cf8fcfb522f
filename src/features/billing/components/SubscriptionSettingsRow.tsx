import { PLAN_LIMITS } from '@giebel/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { IconTile, ListRow, Spinner } from '../../../shared/ui';
import { useSubscriptionViewModel } from '../hooks/useSubscriptionViewModel';

export function SubscriptionSettingsRow() {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const now = useNow();
  const viewModel = useSubscriptionViewModel();
  const { subscription } = viewModel;

  if (viewModel.isPremium) {
    const periodKey = subscription?.isAutoRenewing ? 'renewsOn' : 'endsOn';
    return (
      <ListRow
        leading={<IconTile icon={CreditCard} tone="info" />}
        title={t('billing.settings.manage')}
        subtitle={
          subscription
            ? t(`billing.settings.${periodKey}`, {
                date: formatDayMonth(subscription.expiresAt, now),
                store: t(`billing.stores.${subscription.store}`),
              })
            : undefined
        }
        onPress={viewModel.manageSubscription}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={<IconTile icon={Gem} tone="info" />}
        title={t('billing.upgrade')}
        subtitle={t('billing.settings.usage', {
          propertyCount: viewModel.propertyCount,
          limit: PLAN_LIMITS.free.propertyCount,
        })}
        onPress={viewModel.openPaywall}
      />
      <View className="border-t border-border">
        <ListRow
          leading={<IconTile icon={RotateCcw} />}
          title={t('billing.settings.restore')}
          trailing={viewModel.isRestoring ? <Spinner /> : null}
          onPress={viewModel.restorePurchase}
        />
      </View>
    </>
  );
}
