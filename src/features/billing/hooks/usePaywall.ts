import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import type { PaywallLimit } from '../domain/paywallLimits';

/** Returns a function that opens the paywall, and calls onUpgraded if the user returns with premium. */
export function usePaywall(): (
  limit?: PaywallLimit,
  onUpgraded?: () => void,
) => void {
  const navigation = useAppNavigation();
  const { getAccount } = useUserSession();
  const onUpgradedRef = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const onUpgraded = onUpgradedRef.current;
      onUpgradedRef.current = undefined;
      if (getAccount().plan === 'premium') {
        onUpgraded?.();
      }
    }, [getAccount]),
  );

  return (limit, onUpgraded) => {
    onUpgradedRef.current = onUpgraded;
    navigation.navigate('Paywall', {
      limit,
      hasBlockedAction: onUpgraded !== undefined,
    });
  };
}
