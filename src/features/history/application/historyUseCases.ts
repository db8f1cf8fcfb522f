import type { HistoryEntryFields, RecordWrite } from '@giebel/core';
import { v4 as createUuid } from 'uuid';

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
