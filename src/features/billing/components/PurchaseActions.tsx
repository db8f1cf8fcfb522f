import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, LinkButton, Text } from '../../../shared/ui';
import type { PaywallViewModel } from '../hooks/usePaywallViewModel';
import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';

interface PurchaseActionsProps {
  viewModel: PaywallViewModel;
}

/** Starts no purchase before it shows the store's price. */
function PurchaseButton({ viewModel }: PurchaseActionsProps) {
  const { t } = useTranslation();
  const { displayPrice, isLoadingPrice, isOnline, notice, runningOperation } =
    viewModel;
  if (displayPrice === undefined) {
    return (
      <Button
        label={t(
          isOnline && !isLoadingPrice ? 'common.retry' : 'billing.upgrade',
        )}
        isLoading={isLoadingPrice}
        isDisabled={!isOnline}
        onPress={viewModel.reloadPrice}
      />
    );
  }
  return (
    <Button
      label={
        notice === 'unconfirmed'
          ? t('billing.activate')
          : t('billing.upgradeForPrice', { displayPrice })
      }
      isLoading={runningOperation === 'purchase'}
      isDisabled={
        !isOnline || runningOperation === 'restore' || notice === 'pending'
      }
      onPress={viewModel.purchasePremium}
    />
  );
}

export function PurchaseActions({ viewModel }: PurchaseActionsProps) {
  const { t } = useTranslation();
  const { isOnline, notice, runningOperation, store } = viewModel;
  return (
    <View className="gap-2">
      {notice && <PurchaseNoticeBanner notice={notice} />}
      <PurchaseButton viewModel={viewModel} />
      <View>
        <Text variant="caption" className="text-center">
          {t(`billing.renewalTerms.${store}`)}
        </Text>
        <View className="-mb-2 flex-row flex-wrap justify-center gap-x-4">
          <LinkButton
            label={t(
              runningOperation === 'restore'
                ? 'billing.restoring'
                : 'billing.restore',
            )}
            isDisabled={!isOnline || runningOperation !== undefined}
            onPress={viewModel.restorePurchase}
          />
          <LinkButton
            label={t('billing.terms')}
            onPress={viewModel.openTerms}
          />
          <LinkButton
            label={t('billing.privacy')}
            onPress={viewModel.openPrivacy}
          />
        </View>
      </View>
    </View>
  );
}
