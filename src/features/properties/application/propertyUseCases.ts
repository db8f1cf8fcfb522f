import {
  MAX_NOTES_LENGTH,
  OPTIONAL_PROPERTY_DEFAULTS,
  PLAN_LIMITS,
  type Property,
  type PropertyFields,
  type PropertyStatus,
  type RecordWrite,
  type RejectionReason,
  type UpdateFields,
} from '@giebel/core';
import { v4 as createUuid } from 'uuid';
import type { UseCaseContext } from '../../../shared/context';

export class PropertyLimitError extends Error {}
export class NotesTooLongError extends Error {}

export type NewProperty = Pick<PropertyFields, 'title'> &
  Partial<PropertyFields>;

/** Returns Infinity on a plan without a limit. */
export function getRemainingPropertyCount({
  store,
  getAccount,
}: UseCaseContext): number {
  return Math.max(
    0,
    PLAN_LIMITS[getAccount().plan].propertyCount -
      store.listRecords('property').length,
  );
}

/** For a caller that commits the property together with other writes, and checks the limit itself. */
export function buildPropertyCreate(
  { store }: UseCaseContext,
  input: NewProperty,
): RecordWrite {
  const createdAt = store.getServerTime().toISOString();
  const { status = 'new', statusChangedAt = createdAt } = input;
  const fields: PropertyFields = {
    ...OPTIONAL_PROPERTY_DEFAULTS,
    street: '',
    zip: '',
    city: '',
    price: null,
    rooms: null,
    areaSqm: null,
    sourceUrl: null,
    notes: '',
    contactIds: [],
    status,
    statusChangedAt,
    statusHistory: [{ status, at: statusChangedAt }],
    createdAt,
    ...input,
  };
  return {
    entity: 'property',
    operation: 'create',
    recordId: createUuid(),
    fields,
  };
}

/** Returns the id of the new property. */
export async function createProperty(
  context: UseCaseContext,
  input: NewProperty,
): Promise<string> {
  if (getRemainingPropertyCount(context) === 0) {
    throw new PropertyLimitError(
      `Plan ${context.getAccount().plan} admits no further property`,
    );
  }
  const write = buildPropertyCreate(context, input);
  await context.store.commitWrites([write]);
  return write.recordId;
}

function buildOpenTaskCompletions(
  { store, clock }: UseCaseContext,
  propertyId: string,
): RecordWrite[] {
  const fields = { done: true, doneAt: clock.now().toISOString() };
  return store
    .listChildren('task', propertyId)
    .filter(task => !task.done)
    .map(task => ({
      entity: 'task',
      operation: 'update',
      recordId: task.id,
      fields,
    }));
}

/** property is the state that the edit started from. Rejecting also closes the open tasks. */
export async function updateProperty(
  context: UseCaseContext,
  property: Property,
  fields: UpdateFields<'property'>,
): Promise<void> {
  if (Object.keys(fields).length === 0) {
    return;
  }
  await context.store.commitWrites([
    {
      entity: 'property',
      operation: 'update',
      recordId: property.id,
      fields,
      ...(fields.notes !== undefined && { previousNotes: property.notes }),
    },
    ...(fields.status === 'rejected'
      ? buildOpenTaskCompletions(context, property.id)
      : []),
  ]);
}

export async function changePropertyStatus(
  context: UseCaseContext,
  property: Property,
  status: PropertyStatus,
  rejectionReason: RejectionReason | null = null,
): Promise<void> {
  if (status !== property.status) {
    await updateProperty(context, property, { status, rejectionReason });
  }
}

export function reopenProperty(
  context: UseCaseContext,
  property: Property,
): Promise<void> {
  return changePropertyStatus(context, property, 'contacted');
}

export async function addPropertyNote(
  context: UseCaseContext,
  property: Property,
  note: string,
): Promise<void> {
  const notes = [property.notes, note.trim()].filter(Boolean).join('\n\n');
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new NotesTooLongError(
      `notes must have at most ${MAX_NOTES_LENGTH} characters, would have ${notes.length}`,
    );
  }
  await updateProperty(context, property, { notes });
}

/** The store and the server cascade the deletion to tasks and history. */
export function deleteProperty(
  { store }: UseCaseContext,
  propertyId: string,
): Promise<void> {
  return store.commitWrites([
    { entity: 'property', operation: 'delete', recordId: propertyId },
  ]);
}
