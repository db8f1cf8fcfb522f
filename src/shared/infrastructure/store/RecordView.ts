import {
  applyOptimistically,
  createPerEntity,
  getParentId,
  removeDeletedContacts,
  type Change,
  type EntityName,
  type RecordKey,
  type SyncedRecord,
} from '@giebel/core';
import type { Outbox } from './Outbox';
import type { PulledRecords } from './RecordPersistence';
import { RecordTable } from './RecordTable';

/** Derives the visible records: the pulled records with the outbox applied on top. */
export class RecordView {
  readonly tables: Record<EntityName, RecordTable>;
  private readonly serverRecords: Record<
    EntityName,
    Map<string, SyncedRecord | null>
  >;

  constructor(
    private readonly outbox: Outbox,
    { recordsByEntity, deletedKeys }: PulledRecords,
  ) {
    this.serverRecords = recordsByEntity;
    this.tables = createPerEntity(
      entity => new RecordTable(new Map(recordsByEntity[entity])),
    );
    this.applyChanges(deletedKeys.map(key => ({ ...key, record: null })));
  }

  applyChanges(changes: Change[]): void {
    for (const { entity, recordId, record } of changes) {
      this.serverRecords[entity].set(recordId, record);
    }
    this.recomputeRecords(changes);
  }

  /** Recomputes the records at keys and those that a deletion among them cascades to. */
  recomputeRecords(keys: RecordKey[]): void {
    const deletedKeys = keys.filter(
      ({ entity, recordId }) => this.recomputeRecord(entity, recordId) === null,
    );
    for (const { recordId } of deletedKeys.filter(
      key => key.entity === 'property',
    )) {
      for (const entity of ['task', 'historyEntry'] as const) {
        this.tables[entity]
          .listChildren(recordId)
          .forEach(child => this.recomputeRecord(entity, child.id));
      }
    }
    if (deletedKeys.some(key => key.entity === 'contact')) {
      for (const entity of ['property', 'historyEntry'] as const) {
        this.tables[entity]
          .listRecords()
          .filter(
            record =>
              removeDeletedContacts(record, this.isContactDeleted) !== record,
          )
          .forEach(record => this.recomputeRecord(entity, record.id));
      }
    }
  }

  private readonly isContactDeleted = (contactId: string) =>
    this.tables.contact.isDeleted(contactId);

  private recomputeRecord(
    entity: EntityName,
    id: string,
  ): SyncedRecord | null | undefined {
    const record = this.outbox
      .listMutations(id)
      .reduce(applyOptimistically, this.serverRecords[entity].get(id));
    const visibleRecord = record && this.applyCascades(record);
    this.tables[entity].setRecord(id, visibleRecord);
    return visibleRecord;
  }

  private applyCascades(record: SyncedRecord): SyncedRecord | null {
    const parentId = getParentId(record);
    return parentId && this.tables.property.isDeleted(parentId)
      ? null
      : removeDeletedContacts(record, this.isContactDeleted);
  }
}
