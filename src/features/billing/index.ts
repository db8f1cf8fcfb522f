import type { ComponentType } from 'react';
export { billingRoutes } from './routes';
export const PurchaseObserver: ComponentType = () => null;
export const SubscriptionSettingsRow: ComponentType = () => null;
export { usePaywall } from './hooks/usePaywall';
