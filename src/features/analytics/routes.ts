import { defineRoute } from '../../shared/navigation';
import { AnalyticsScreen } from './screens/AnalyticsScreen';
import { StalledPropertiesScreen } from './screens/StalledPropertiesScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Analytics: undefined;
    StalledProperties: undefined;
  }
}

export const analyticsRoutes = [
  defineRoute('Analytics', 'page', AnalyticsScreen),
  defineRoute('StalledProperties', 'page', StalledPropertiesScreen),
];
