import { useMemo } from 'react';
import { useNow, usePlanLimits, useRecords } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { usePaywall } from '../../billing';
import { calculateAnalytics } from '../domain/calculateAnalytics';

export function useAnalyticsViewModel() {
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const properties = useRecords('property');
  const now = useNow();
  const { hasFullAnalytics } = usePlanLimits();
  const analytics = useMemo(
    () => calculateAnalytics(properties, now),
    [properties, now],
  );
  return {
    ...analytics,
    hasFullAnalytics,
    openPaywall: () => openPaywall('analytics'),
    openPropertyForm: () => navigation.navigate('PropertyForm', {}),
    openStalledProperties: () => navigation.navigate('StalledProperties'),
  };
}

export type AnalyticsViewModel = ReturnType<typeof useAnalyticsViewModel>;
