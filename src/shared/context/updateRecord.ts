import type { EntityName, RecordWrite, UpdateFields } from '@giebel/core';
import type { UseCaseContext } from './userSession';

/** Writes nothing if fields is empty, as for a form that is saved unchanged. */
export async function updateRecord<Entity extends EntityName>(
  { store }: UseCaseContext,
  entity: Entity,
  recordId: string,
  fields: UpdateFields<Entity>,
): Promise<void> {
  if (Object.keys(fields).length > 0) {
    await store.commitWrites([
      { entity, operation: 'update', recordId, fields } as RecordWrite,
    ]);
  }
}
