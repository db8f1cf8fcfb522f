import type { PurchaseProof } from '@giebel/core';
import type {
  BillingService,
  PurchaseResult,
  StorePlan,
} from '../../src/shared/ports';

const PROOF: PurchaseProof = { store: 'appStore', token: 'signed-transaction' };

export function createFakeBillingService() {
  const listeners = new Set<() => void>();
  const purchaseRequests: { productId: string; accountId: string }[] = [];
  const finishedProductIds: string[] = [];
  let storePlan: StorePlan = { plan: 'free' };
  let status: PurchaseResult['status'] = 'purchased';
  let isReachable = true;

  async function resolveResult<Result>(result: Result): Promise<Result> {
    if (!isReachable) {
      throw new Error('The fake store is unreachable');
    }
    return result;
  }

  const billingService: BillingService = {
    store: PROOF.store,
    getProduct: () => resolveResult({ displayPrice: '€9.99' }),
    getPlan: () => resolveResult(storePlan),
    restore: () => resolveResult(storePlan),
    purchase(productId, accountId) {
      purchaseRequests.push({ productId, accountId });
      if (status !== 'purchased') {
        return resolveResult({ status });
      }
      storePlan = { plan: 'premium', proof: PROOF };
      return resolveResult({ status, proof: PROOF });
    },
    finishPurchases: async productId => void finishedProductIds.push(productId),
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ...billingService,
    purchaseRequests,
    finishedProductIds,
    setPurchaseStatus(newStatus: PurchaseResult['status']) {
      status = newStatus;
    },
    setReachable(isNowReachable: boolean) {
      isReachable = isNowReachable;
    },
    /** Simulates a purchase outside the app, without an event. */
    addSubscription() {
      storePlan = { plan: 'premium', proof: PROOF };
    },
    emitPurchasesChanged: () => listeners.forEach(listener => listener()),
  };
}
