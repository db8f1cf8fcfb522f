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
