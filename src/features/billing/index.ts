export { PurchaseObserver } from './components/PurchaseObserver';
export { SubscriptionSettingsRow } from './components/SubscriptionSettingsRow';
export { usePaywall } from './hooks/usePaywall';
export { billingRoutes } from './routes';
