import { createRequiredContext } from '../../../shared/context';
import type { SyncScheduler } from '../application/SyncScheduler';

export const [SyncSchedulerProvider, useSyncScheduler] =
  createRequiredContext<SyncScheduler>('SyncProvider');
