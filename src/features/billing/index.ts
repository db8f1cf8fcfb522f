export { PurchaseObserver } from './components/PurchaseObserver';
export { SubscriptionSettingsRow } from './components/SubscriptionSettingsRow';
export { MANAGEMENT_URLS } from './domain/managementUrls';
export { usePaywall } from './hooks/usePaywall';
export { billingRoutes } from './routes';
