import type { BillingService } from '../../src/shared/ports';

export function createFakeBillingService() {
  return {} satisfies BillingService;
}
