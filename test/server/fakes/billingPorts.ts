import type { BillingPorts } from '../../../server/src/features/billing';

export function createFakeBillingPorts() {
  return {} satisfies BillingPorts;
}
