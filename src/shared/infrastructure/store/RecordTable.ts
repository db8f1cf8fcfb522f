import { getParentId, groupBy, type SyncedRecord } from '@giebel/core';

const NO_RECORDS: readonly SyncedRecord[] = [];

/** The visible records of one entity. A returned array keeps its identity until its content changes. */
export class RecordTable {
  private readonly deletedIds = new Set<string>();
  private cachedList: readonly SyncedRecord[] | undefined;
  private childrenByParentId:
    Map<string | undefined, SyncedRecord[]> | undefined;

  constructor(private readonly records: Map<string, SyncedRecord>) {}

  getRecord(id: string): SyncedRecord | undefined {
    return this.records.get(id);
  }

  isDeleted(id: string): boolean {
    return this.deletedIds.has(id);
  }

  listRecords(): readonly SyncedRecord[] {
    this.cachedList ??= Array.from(this.records.values());
    return this.cachedList;
  }

  listChildren(parentId: string): readonly SyncedRecord[] {
    this.childrenByParentId ??= groupBy(this.listRecords(), getParentId);
    return this.childrenByParentId.get(parentId) ?? NO_RECORDS;
  }

  /** A record of null marks id as deleted, and undefined as unknown. */
  setRecord(id: string, record: SyncedRecord | null | undefined): void {
    this.updateChildIndex(id, record);
    this.cachedList = undefined;
    if (record) {
      this.records.set(id, record);
    } else {
      this.records.delete(id);
    }
    if (record === null) {
      this.deletedIds.add(id);
    }
  }

  private updateChildIndex(
    id: string,
    record: SyncedRecord | null | undefined,
  ): void {
    const child = record ?? this.records.get(id);
    if (this.childrenByParentId && child) {
      const parentId = getParentId(child);
      const siblings =
        this.childrenByParentId
          .get(parentId)
          ?.filter(sibling => sibling.id !== id) ?? [];
      this.childrenByParentId.set(
        parentId,
        record ? [...siblings, record] : siblings,
      );
    }
  }
}
