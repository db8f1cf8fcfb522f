import type { BillingService } from '../../../src/shared/ports';
import {
  createDevBillingService,
  STORE_FAILURES,
} from '../../billing/devBillingService';

/** A query such as ?store=refused in the preview's address selects a failure. */
export function createPreviewBillingService(): BillingService {
  return createDevBillingService(() => {
    const requestedFailure = new URLSearchParams(location.search).get('store');
    return STORE_FAILURES.find(failure => failure === requestedFailure);
  });
}
