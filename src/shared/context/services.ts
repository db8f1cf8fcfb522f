import { useSyncExternalStore } from 'react';
import type { Services } from '../ports';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesProvider, useServices] =
  createRequiredContext<Services>('ServicesProvider');

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
