import type { SyncedRecord } from '@giebel/core';
import type { OutboxEntry } from '../../../shared/infrastructure';

export function isPlanRejection({ rejectionCode }: OutboxEntry): boolean {
  return (
    rejectionCode === 'property_limit_reached' ||
    rejectionCode === 'premium_required'
  );
}

/** Returns the text by which the user recognizes record. */
export function getRecordName(record: SyncedRecord): string {
  if ('title' in record) {
    return record.title;
  }
  if ('name' in record) {
    return record.name;
  }
  if ('note' in record) {
    return record.note;
  }
  return 'text' in record ? record.text : '';
}
