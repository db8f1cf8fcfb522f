import { useEffect } from 'react';
import { useServices } from '../../../shared/context';
import { observePurchases } from '../application/observePurchases';
import { usePurchaseContext } from '../hooks/usePurchaseContext';

export function PurchaseObserver() {
  const context = usePurchaseContext();
  const services = useServices();
  useEffect(() => observePurchases(context, services), [context, services]);
  return null;
}
