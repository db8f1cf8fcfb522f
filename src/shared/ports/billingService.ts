import type { PurchaseProof, StoreName } from '@giebel/core';

export interface StoreProduct {
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

/** What the device's store account has paid for. The account's plan is the server's decision. */
export type StorePlan =
  { plan: 'free' } | { plan: 'premium'; proof: PurchaseProof };

export type PurchaseResult =
  | { status: 'purchased'; proof: PurchaseProof }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The app store's own billing. Each method rejects while the store is unreachable. */
export interface BillingService {
  store: StoreName;
  getProduct(productId: string): Promise<StoreProduct>;
  /** Shows no prompt. */
  getPlan(): Promise<StorePlan>;
  /** The store records accountId in the proof, which binds the purchase to that account. */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<StorePlan>;
  /** Tells the store that the server has recorded the purchases of productId. */
  finishPurchases(productId: string): Promise<void>;
  /** Reports a change outside purchase(), such as a renewal or an approved payment. */
  subscribeToPurchases(listener: () => void): () => void;
}
