import type { PropertyStatus } from '@giebel/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useRecords, useSettings } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { countByStatus } from '../../properties';
import { useHasSynced } from '../../sync';
import { useDueTasks } from '../../tasks';
import { findFirstName } from '../domain/firstName';

export function useDashboardViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const properties = useRecords('property');
  const firstName = findFirstName(useSettings().displayName);
  const greeting = t(
    properties.length > 0 ? 'dashboard.hello' : 'dashboard.welcome',
  );
  return {
    title: firstName ? `${greeting}, ${firstName}` : greeting,
    dateText: useFormatters().formatLongDate(now, now),
    hasProperties: properties.length > 0,
    hasSynced: useHasSynced(),
    dueTasks: useDueTasks(),
    statusCounts: useMemo(() => countByStatus(properties), [properties]),
    openAgenda: () => navigation.navigate('Tabs', { screen: 'Agenda' }),
    openAnalytics: () => navigation.navigate('Analytics'),
    openImport: () => navigation.navigate('Import', {}),
    openPipeline: (status: PropertyStatus) =>
      navigation.navigate('Tabs', { screen: 'Pipeline', params: { status } }),
    openProperty: (propertyId: string) =>
      navigation.navigate('PropertyDetail', { propertyId }),
    openPropertyForm: () => navigation.navigate('PropertyForm', {}),
    openSettings: () => navigation.navigate('Settings'),
    openSpreadsheetImport: () => navigation.navigate('SpreadsheetImport'),
  };
}

export type DashboardViewModel = ReturnType<typeof useDashboardViewModel>;
