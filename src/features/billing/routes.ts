import type { RouteDefinition } from '../../shared/navigation';
import type { PaywallLimit } from './hooks/usePaywall';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Paywall: { limit?: PaywallLimit };
  }
}

export const billingRoutes: RouteDefinition[] = [];
