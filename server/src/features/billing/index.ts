export { createBillingPorts } from './createBillingPorts';
export { billingRoutes } from './routes';
export type { BillingPorts, StoreClient } from './storeClient';
