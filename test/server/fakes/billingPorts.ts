import type { BillingPorts } from '../../../server/src/features/billing';

/** Configures no store. The billing tests hand in the real clients, connected to mock servers. */
export function createFakeBillingPorts(): BillingPorts {
  return { storeClients: { appStore: null, googlePlay: null } };
}
