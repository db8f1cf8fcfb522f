import { defineRoute } from '../../shared/navigation';
import type { PaywallLimit } from './domain/paywallLimits';
import { PaywallScreen } from './screens/PaywallScreen';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Paywall: { limit?: PaywallLimit; hasBlockedAction?: boolean };
  }
}

export const billingRoutes = [defineRoute('Paywall', 'modal', PaywallScreen)];
