import { randomUUID } from 'node:crypto';
import {
  ENTITY_NAMES,
  type EntityName,
  type Mutation,
  type RecordByEntity,
  type UpdateFields,
} from '@giebel/core';
import { TEST_NOW } from '../fakes/fakeClock';

export type RecordLists = { [Entity in EntityName]?: RecordByEntity[Entity][] };

export function buildCreateMutation<Entity extends EntityName>(
  entity: Entity,
  { id, updatedAt, ...fields }: RecordByEntity[Entity],
): Mutation {
  return {
    id: randomUUID(),
    entity,
    recordId: id,
    operation: 'create',
    fields,
    updatedAt,
  } as unknown as Mutation;
}

export function buildCreateMutations(records: RecordLists): Mutation[] {
  return ENTITY_NAMES.flatMap(entity =>
    (records[entity] ?? []).map(record => buildCreateMutation(entity, record)),
  );
}

export function buildUpdateMutation<Entity extends EntityName>(
  entity: Entity,
  recordId: string,
  fields: UpdateFields<Entity>,
  overrides: { updatedAt?: string; previousNotes?: string } = {},
): Mutation {
  return {
    id: randomUUID(),
    entity,
    recordId,
    operation: 'update',
    fields,
    updatedAt: TEST_NOW,
    ...overrides,
  } as Mutation;
}

export function buildDeleteMutation(
  entity: EntityName,
  recordId: string,
): Mutation {
  return {
    id: randomUUID(),
    entity,
    recordId,
    operation: 'delete',
    updatedAt: TEST_NOW,
  };
}
