import type { BillingService } from '../../ports';

export function createNativeBillingService(): BillingService {
  return {};
}
