import type { BillingPorts } from '../../../server/src/features/billing';

export function createDevBillingPorts(): BillingPorts {
  return {};
}
