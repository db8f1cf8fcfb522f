import type { PurchaseProof } from '@giebel/core';
import type { InjectOptions } from 'fastify';
import type { StoreClient } from '../../../server/src/features/billing';

/** A purchase in a mock store. A test changes its fields to change what the store reports. */
export interface MockPurchase {
  id: string;
  applicationId: string;
  productId: string;
  accountId?: string;
  state:
    'active' | 'cancelled' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded';
  expiresAt: string;
  /** Makes the store answer 500. */
  isUnavailable?: boolean;
  /** App Store only. */
  environment?: 'Production' | 'Sandbox' | 'Xcode';
  /** Google Play only, as are the remaining fields. */
  replacedId?: string;
  isPending?: boolean;
  isAcknowledged?: boolean;
  shouldFailAcknowledgement?: boolean;
}

/** A local HTTP server that answers like a store, and the release client connected to it. */
export interface MockStore {
  client: StoreClient;
  createProof(purchase: MockPurchase): Promise<PurchaseProof>;
  createNotification(purchase: MockPurchase): Promise<InjectOptions>;
  close(): Promise<void>;
}
