import type { StoreName } from '@giebel/core';

export const STORE_TIMEOUT_MS = 10_000;

/** A premium subscription as its store reports it now. */
export interface StoreSubscription {
  /** The account id that the app passed to the store. A purchase outside the app has none. */
  accountId?: string;
  /** Includes a grace period. Null when expired, refunded, paused or not yet paid. */
  expiresAt: Date | null;
  isAutoRenewing: boolean;
  replacedSubscriptionId?: string;
  /** Present while the store waits for confirmation that the purchase was delivered. */
  acknowledgePurchase?(): Promise<unknown>;
}

export interface StoreNotification {
  authorization: string | undefined;
  body: unknown;
}

/** Each method resolves with null for input that is not authentic, and rejects while the store is unavailable. */
export interface StoreClient {
  /** Returns the id of the subscription that token proves. */
  verifyProof(token: string): Promise<string | null>;
  /** subscriptionId is missing when the notification concerns no subscription. */
  verifyNotification(
    notification: StoreNotification,
  ): Promise<{ subscriptionId?: string } | null>;
  getSubscription(subscriptionId: string): Promise<StoreSubscription | null>;
}

export interface BillingPorts {
  /** A store that is not configured is null. */
  storeClients: Record<StoreName, StoreClient | null>;
}
