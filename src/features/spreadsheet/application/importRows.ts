import type { RecordWrite } from '@giebel/core';
import type { UseCaseContext } from '../../../shared/context';
import { MAX_KEYS_PER_CALL } from '../../../shared/infrastructure';
import { buildContactCreate } from '../../contacts';
import {
  buildPropertyCreate,
  getRemainingPropertyCount,
  PropertyLimitError,
} from '../../properties';
import { buildTaskCreate } from '../../tasks';
import type { PlannedContact } from '../domain/ContactMatcher';
import type { NewRow } from '../domain/planImport';

const MERGED_CONTACT_FIELDS = ['company', 'phone', 'email', 'notes'] as const;

/** Returns the contact's id, and the write that creates or completes it, if one is needed. */
function buildContactWrite(
  context: UseCaseContext,
  { storedContact, fields }: PlannedContact,
): { contactId: string; write?: RecordWrite } {
  if (!storedContact) {
    const write = buildContactCreate(context, fields);
    return { contactId: write.recordId, write };
  }
  const changedNames = MERGED_CONTACT_FIELDS.filter(
    name => fields[name] !== storedContact[name],
  );
  const write: RecordWrite = {
    entity: 'contact',
    operation: 'update',
    recordId: storedContact.id,
    fields: Object.fromEntries(changedNames.map(name => [name, fields[name]])),
  };
  return {
    contactId: storedContact.id,
    write: changedNames.length > 0 ? write : undefined,
  };
}

/** idByContact holds the contacts that earlier rows have written, and gains this row's. */
function buildRowWrites(
  context: UseCaseContext,
  { records, plannedContacts }: NewRow,
  idByContact: Map<PlannedContact, string>,
): RecordWrite[] {
  const contactWrites = plannedContacts
    .filter(contact => !idByContact.has(contact))
    .flatMap(contact => {
      const { contactId, write } = buildContactWrite(context, contact);
      idByContact.set(contact, contactId);
      return write ?? [];
    });
  const propertyWrite = buildPropertyCreate(context, {
    ...records.property,
    contactIds: plannedContacts.flatMap(
      contact => idByContact.get(contact) ?? [],
    ),
  });
  const taskWrites = records.tasks.map(task =>
    buildTaskCreate({ ...task, propertyId: propertyWrite.recordId }),
  );
  return [...contactWrites, propertyWrite, ...taskWrites];
}

/**
 * Commits rows in batches, never splitting a row, and returns how many it wrote. After a failure or
 * an abort, a second attempt recognizes the written rows as duplicates.
 */
export async function importRows(
  context: UseCaseContext,
  rows: NewRow[],
  onProgress: (importedRowCount: number) => void,
  signal?: AbortSignal,
): Promise<number> {
  const remainingCount = getRemainingPropertyCount(context);
  if (rows.length > remainingCount) {
    throw new PropertyLimitError(
      `rows must have at most ${remainingCount} elements on this plan, received ${rows.length}`,
    );
  }
  const idByContact = new Map<PlannedContact, string>();
  let batch: RecordWrite[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const writes = buildRowWrites(context, row, idByContact);
    if (batch.length + writes.length > MAX_KEYS_PER_CALL) {
      await context.store.commitWrites(batch);
      onProgress(rowIndex);
      if (signal?.aborted) {
        return rowIndex;
      }
      batch = [];
    }
    batch.push(...writes);
  }
  await context.store.commitWrites(batch);
  onProgress(rows.length);
  return rows.length;
}
