import {
  accountSchema,
  PREMIUM_PRODUCT_ID,
  type PurchaseProof,
} from '@giebel/core';
import type { UserSession } from '../../../shared/context';
import { hasErrorCode } from '../../../shared/infrastructure';
import type { BillingService } from '../../../shared/ports';

/** The server waits for the store before it answers. */
const VERIFICATION_TIMEOUT_MS = 30_000;

export interface PurchaseContext extends Pick<
  UserSession,
  'api' | 'getAccount' | 'setAccount'
> {
  billingService: BillingService;
}

/** "unconfirmed" means that the store has been paid and the server has not answered. */
export type PurchaseOutcome =
  | 'activated'
  | 'cancelled'
  | 'refused'
  | 'pending'
  | 'unconfirmed'
  | 'invalid'
  | 'otherAccount'
  | 'noSubscription';

function getFailureOutcome(error: unknown): PurchaseOutcome {
  if (hasErrorCode(error, 'purchase_bound_to_other_account')) {
    return 'otherAccount';
  }
  return hasErrorCode(error, 'invalid_purchase') ? 'invalid' : 'unconfirmed';
}

/** Sends proof to the server and adopts the plan that it grants. It is safe to repeat. */
export async function submitProof(
  { api, setAccount, billingService }: PurchaseContext,
  proof: PurchaseProof,
): Promise<PurchaseOutcome> {
  try {
    const account = await api.sendRequest({
      method: 'POST',
      path: '/billing/purchases',
      body: proof,
      responseSchema: accountSchema,
      timeoutMs: VERIFICATION_TIMEOUT_MS,
    });
    setAccount(account);
    await billingService.finishPurchases(PREMIUM_PRODUCT_ID);
    return account.plan === 'premium' ? 'activated' : 'noSubscription';
  } catch (error) {
    return getFailureOutcome(error);
  }
}

/** Uses a subscription that the store account already has, instead of buying a second one. */
export async function purchasePremium(
  context: PurchaseContext,
): Promise<PurchaseOutcome> {
  const { billingService, getAccount } = context;
  const storePlan = await billingService.getPlan();
  if (storePlan.plan === 'premium') {
    const outcome = await submitProof(context, storePlan.proof);
    if (outcome !== 'noSubscription') {
      return outcome;
    }
  }
  const result = await billingService.purchase(
    PREMIUM_PRODUCT_ID,
    getAccount().id,
  );
  return result.status === 'purchased'
    ? submitProof(context, result.proof)
    : result.status;
}

export async function restorePurchase(
  context: PurchaseContext,
): Promise<PurchaseOutcome> {
  const storePlan = await context.billingService.restore();
  return storePlan.plan === 'premium'
    ? submitProof(context, storePlan.proof)
    : 'noSubscription';
}
