import { selectOpenTasks, type EntityName, type OpenTask } from '@giebel/core';
import { useMemo, useSyncExternalStore } from 'react';
import type { ChildEntityName, RecordStore } from '../infrastructure';
import { useUserSession } from './userSession';

/** getValue must return the same value until the store changes it, as the store's getters do. */
export function useStoreValue<Value>(
  getValue: (store: RecordStore) => Value,
): Value {
  const { store } = useUserSession();
  return useSyncExternalStore(store.subscribe, () => getValue(store));
}

export function useRecords<Entity extends EntityName>(entity: Entity) {
  return useStoreValue(store => store.listRecords(entity));
}

export function useRecord<Entity extends EntityName>(
  entity: Entity,
  id: string | null | undefined,
) {
  return useStoreValue(store => (id ? store.getRecord(entity, id) : undefined));
}

export function useChildRecords<Entity extends ChildEntityName>(
  entity: Entity,
  propertyId: string,
) {
  return useStoreValue(store => store.listChildren(entity, propertyId));
}

export function useOpenTasks(): OpenTask[] {
  const tasks = useRecords('task');
  const properties = useRecords('property');
  return useMemo(() => selectOpenTasks(tasks, properties), [tasks, properties]);
}
