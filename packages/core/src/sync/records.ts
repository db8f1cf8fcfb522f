import type { Contact } from '../entities/contact';
import type { HistoryEntry } from '../entities/historyEntry';
import type { Property } from '../entities/property';
import type { Settings } from '../entities/settings';
import type { Task } from '../entities/task';
import type { Template } from '../entities/template';

/** Ordered so that a record follows the records that it references. */
export const ENTITY_NAMES = [
  'settings',
  'template',
  'contact',
  'property',
  'task',
  'historyEntry',
] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];

export interface RecordByEntity {
  settings: Settings;
  template: Template;
  contact: Contact;
  property: Property;
  task: Task;
  historyEntry: HistoryEntry;
}
export type SyncedRecord = RecordByEntity[EntityName];

export interface RecordKey {
  entity: EntityName;
  recordId: string;
}

export function createPerEntity<Value>(
  createValue: (entity: EntityName) => Value,
): Record<EntityName, Value> {
  return Object.fromEntries(
    ENTITY_NAMES.map(entity => [entity, createValue(entity)]),
  ) as Record<EntityName, Value>;
}

/** Returns the id of the property whose deletion also deletes record. */
export function getParentId(record: SyncedRecord): string | undefined {
  return 'propertyId' in record ? record.propertyId : undefined;
}

/** Returns record itself when it references no deleted contact. */
export function removeDeletedContacts(
  record: SyncedRecord,
  isContactDeleted: (contactId: string) => boolean,
): SyncedRecord {
  if ('contactIds' in record && record.contactIds.some(isContactDeleted)) {
    return {
      ...record,
      contactIds: record.contactIds.filter(id => !isContactDeleted(id)),
    };
  }
  if (
    'contactId' in record &&
    record.contactId !== null &&
    isContactDeleted(record.contactId)
  ) {
    return { ...record, contactId: null };
  }
  return record;
}
