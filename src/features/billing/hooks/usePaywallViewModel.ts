import { PREMIUM_PRODUCT_ID } from '@giebel/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useIsOnline, useServices } from '../../../shared/context';
import { queryKeys } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast, useAction, useOpenLink } from '../../../shared/ui';
import {
  purchasePremium,
  restorePurchase,
  type PurchaseOutcome,
} from '../application/purchaseUseCases';
import { usePurchaseContext } from './usePurchaseContext';

export type PurchaseNotice = PurchaseOutcome | 'offline' | 'storeUnreachable';

const USE_CASES = { purchase: purchasePremium, restore: restorePurchase };
type Operation = keyof typeof USE_CASES;

/** Also covers a plan that arrives without a tap, such as an approved pending payment. */
function useCloseOnUpgrade(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { plan } = useAccount();
  const closePaywall = useEffectEvent(() => {
    showToast({ message: t('billing.notices.activated.title') });
    navigation.goBack();
  });
  useEffect(() => {
    if (plan === 'premium') {
      closePaywall();
    }
  }, [plan]);
}

export function usePaywallViewModel() {
  const navigation = useAppNavigation();
  const context = usePurchaseContext();
  const { billingService, config } = useServices();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const { runAction } = useAction();
  const [runningOperation, setRunningOperation] = useState<Operation>();
  const [outcome, setOutcome] = useState<PurchaseNotice>();
  const productQuery = useQuery({
    queryKey: queryKeys.storeProduct,
    queryFn: () => billingService.getProduct(PREMIUM_PRODUCT_ID),
    enabled: isOnline,
  });
  useCloseOnUpgrade();

  function runOperation(operation: Operation): void {
    runAction(async () => {
      setOutcome(undefined);
      setRunningOperation(operation);
      setOutcome(
        await USE_CASES[operation](context).catch(
          () => 'storeUnreachable' as const,
        ),
      );
      setRunningOperation(undefined);
    });
  }

  function getNotice(): PurchaseNotice | undefined {
    // A user who has paid needs that confirmed, also while offline.
    if (!isOnline && outcome !== 'unconfirmed') {
      return 'offline';
    }
    return (
      outcome ?? (productQuery.isLoadingError ? 'storeUnreachable' : undefined)
    );
  }

  return {
    store: billingService.store,
    displayPrice: productQuery.data?.displayPrice,
    isLoadingPrice: productQuery.isLoading,
    isOnline,
    notice: getNotice(),
    runningOperation,
    reloadPrice: () => void productQuery.refetch(),
    purchasePremium: () => runOperation('purchase'),
    restorePurchase: () => runOperation('restore'),
    openTerms: () => openLink(config.termsUrl),
    openPrivacy: () => openLink(config.privacyUrl),
    closePaywall: () => navigation.goBack(),
  };
}

export type PaywallViewModel = ReturnType<typeof usePaywallViewModel>;
