import type { BillingService, StorePlan } from '../../src/shared/ports';
import { DEV_TOKEN_PREFIX } from './devPurchaseToken';

const MONTHLY_PRICE_EUROS = 9.99;

export const STORE_FAILURES = [
  'cancelled',
  'refused',
  'pending',
  'unreachable',
] as const;
export type StoreFailure = (typeof STORE_FAILURES)[number];

/** A store that sells premium at once, or fails in the way that getFailure returns. */
export function createDevBillingService(
  getFailure: () => StoreFailure | undefined,
): BillingService {
  const store = 'appStore';
  let storePlan: StorePlan = { plan: 'free' };

  function assertReachable(): void {
    if (getFailure() === 'unreachable') {
      throw new Error('The simulated store failure is "unreachable"');
    }
  }

  return {
    store,
    async getProduct() {
      assertReachable();
      return {
        displayPrice: MONTHLY_PRICE_EUROS.toLocaleString(undefined, {
          style: 'currency',
          currency: 'EUR',
        }),
      };
    },
    getPlan: async () => storePlan,
    async purchase(_productId, accountId) {
      assertReachable();
      const failure = getFailure();
      if (failure && failure !== 'unreachable') {
        return { status: failure };
      }
      const proof = { store, token: DEV_TOKEN_PREFIX + accountId } as const;
      storePlan = { plan: 'premium', proof };
      return { status: 'purchased', proof };
    },
    async restore() {
      assertReachable();
      return storePlan;
    },
    finishPurchases: () => Promise.resolve(),
    subscribeToPurchases: () => () => undefined,
  };
}
