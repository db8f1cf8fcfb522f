import { createSerialQueue } from '../../../shared/infrastructure';
import type { Services } from '../../../shared/ports';
import { submitProof, type PurchaseContext } from './purchaseUseCases';

/**
 * Delivers purchases that complete outside the paywall: an approved payment, a renewal, or one
 * whose confirmation was interrupted. Returns a function that stops observing.
 */
export function observePurchases(
  context: PurchaseContext,
  {
    connectivity,
    subscribeToForeground,
  }: Pick<Services, 'connectivity' | 'subscribeToForeground'>,
): () => void {
  const { billingService } = context;
  const enqueue = createSerialQueue();
  let answeredToken: string | undefined;

  async function submitNewProof(): Promise<void> {
    if (!connectivity.isOnline()) {
      return;
    }
    // An unreachable store is asked again on the next trigger.
    const storePlan = await billingService.getPlan().catch(() => null);
    if (
      storePlan?.plan !== 'premium' ||
      storePlan.proof.token === answeredToken
    ) {
      return;
    }
    if ((await submitProof(context, storePlan.proof)) !== 'unconfirmed') {
      answeredToken = storePlan.proof.token;
    }
  }

  const checkStore = () => void enqueue(submitNewProof);
  const unsubscribeFunctions = [
    billingService.subscribeToPurchases(checkStore),
    connectivity.subscribe(checkStore),
    subscribeToForeground(checkStore),
  ];
  checkStore();
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
