import type { HistoryEntryFields, RecordWrite } from '@giebel/core';
import { v4 as createUuid } from 'uuid';
import type { UseCaseContext } from '../../../shared/context';

/** For a caller that commits the entry together with other writes. */
export function buildHistoryEntryCreate(
  fields: HistoryEntryFields,
): RecordWrite {
  return {
    entity: 'historyEntry',
    operation: 'create',
    recordId: createUuid(),
    fields,
  };
}

export function logManualEntry(
  { store }: UseCaseContext,
  input: Omit<HistoryEntryFields, 'templateId' | 'createdBy'>,
): Promise<void> {
  return store.commitWrites([
    buildHistoryEntryCreate({ ...input, templateId: null, createdBy: 'user' }),
  ]);
}

export function deleteHistoryEntry(
  { store }: UseCaseContext,
  entryId: string,
): Promise<void> {
  return store.commitWrites([
    { entity: 'historyEntry', operation: 'delete', recordId: entryId },
  ]);
}
