import type { ContactFields, RecordWrite } from '@giebel/core';
import { v4 as createUuid } from 'uuid';
import type { UseCaseContext } from '../../../shared/context';

export type NewContact = Omit<ContactFields, 'createdAt'>;

/** For a caller that commits the contact together with other writes. */
export function buildContactCreate(
  { clock }: UseCaseContext,
  input: NewContact,
): RecordWrite {
  return {
    entity: 'contact',
    operation: 'create',
    recordId: createUuid(),
    fields: { ...input, createdAt: clock.now().toISOString() },
  };
}

/** Returns the id of the new contact. */
export async function createContact(
  context: UseCaseContext,
  input: NewContact,
): Promise<string> {
  const write = buildContactCreate(context, input);
  await context.store.commitWrites([write]);
  return write.recordId;
}

/** The store and the server remove the contact from properties and history entries. */
export function deleteContact(
  { store }: UseCaseContext,
  contactId: string,
): Promise<void> {
  return store.commitWrites([
    { entity: 'contact', operation: 'delete', recordId: contactId },
  ]);
}

export async function linkContact(
  { store }: UseCaseContext,
  propertyId: string,
  contactId: string,
): Promise<void> {
  const contactIds = store.getRecord('property', propertyId)?.contactIds;
  if (contactIds && !contactIds.includes(contactId)) {
    await store.commitWrites([
      {
        entity: 'property',
        operation: 'update',
        recordId: propertyId,
        fields: { contactIds: [...contactIds, contactId] },
      },
    ]);
  }
}
