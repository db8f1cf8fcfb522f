export { createUser, getAccount } from './accountService';
export { getQuotaPeriod } from './quotaPeriod';
export { accountRoutes } from './routes';
