import { useMemo } from 'react';
import { useServices, useUserSession } from '../../../shared/context';
import type { PurchaseContext } from '../application/purchaseUseCases';

export function usePurchaseContext(): PurchaseContext {
  const session = useUserSession();
  const { billingService } = useServices();
  return useMemo(
    () => ({ ...session, billingService }),
    [session, billingService],
  );
}
