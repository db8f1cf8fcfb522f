import type { BillingService } from '../../src/shared/ports';

export function createDevBillingService(): BillingService {
  return {};
}
