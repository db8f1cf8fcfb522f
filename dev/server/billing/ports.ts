import moment from 'moment';
import type {
  BillingPorts,
  StoreClient,
} from '../../../server/src/features/billing';
import { DEV_TOKEN_PREFIX } from '../../billing/devPurchaseToken';

/** Accepts the tokens of the dev BillingService, each as a subscription that never ends. */
const devStoreClient: StoreClient = {
  verifyProof: async token =>
    token.startsWith(DEV_TOKEN_PREFIX) ? token : null,
  verifyNotification: async () => null,
  getSubscription: async token => ({
    accountId: token.slice(DEV_TOKEN_PREFIX.length),
    expiresAt: moment().add(1, 'month').toDate(),
    isAutoRenewing: true,
  }),
};

export function createDevBillingPorts(): BillingPorts {
  return { storeClients: { appStore: devStoreClient, googlePlay: null } };
}
