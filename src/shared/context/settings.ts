import type { Settings, UpdateFields } from '@giebel/core';
import { useStoreValue } from './records';
import type { UseCaseContext } from './userSession';

export function useSettings(): Settings {
  return useStoreValue(store => store.getSettings());
}

/** Shared, because several features own a part of the one settings record. */
export function updateSettings(
  { store }: UseCaseContext,
  fields: UpdateFields<'settings'>,
): Promise<void> {
  return store.commitWrites([
    { entity: 'settings', operation: 'update', recordId: store.userId, fields },
  ]);
}
