import { subscriptionResponseSchema } from '@giebel/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount, useIsOnline, useRecords } from '../../../shared/context';
import { queryKeys } from '../../../shared/infrastructure';
import { showToast, useAction, useOpenLink } from '../../../shared/ui';
import { restorePurchase } from '../application/purchaseUseCases';
import { MANAGEMENT_URLS } from '../domain/managementUrls';
import { usePaywall } from './usePaywall';
import { usePurchaseContext } from './usePurchaseContext';

export function useSubscriptionViewModel() {
  const { t } = useTranslation();
  const context = usePurchaseContext();
  const isPremium = useAccount().plan === 'premium';
  const propertyCount = useRecords('property').length;
  const isOnline = useIsOnline();
  const openPaywall = usePaywall();
  const openLink = useOpenLink();
  const { runAction, isRunning } = useAction();
  const { data } = useQuery({
    queryKey: queryKeys.subscription,
    queryFn: () =>
      context.api.sendRequest({
        method: 'GET',
        path: '/billing/subscription',
        responseSchema: subscriptionResponseSchema,
      }),
    enabled: isPremium && isOnline,
  });
  // The user may have subscribed on a phone of the other platform.
  const store = data?.subscription?.store ?? context.billingService.store;

  async function restoreAndReport(): Promise<void> {
    const notice = isOnline
      ? await restorePurchase(context).catch(() => 'storeUnreachable' as const)
      : 'offline';
    showToast({
      message: `${t(`billing.notices.${notice}.title`)}. ${t(`billing.notices.${notice}.message`)}`,
      isError: notice !== 'activated',
    });
  }

  return {
    isPremium,
    propertyCount,
    subscription: data?.subscription,
    isRestoring: isRunning,
    openPaywall: () => openPaywall(),
    restorePurchase: () => runAction(restoreAndReport),
    manageSubscription: () => openLink(MANAGEMENT_URLS[store]),
  };
}
