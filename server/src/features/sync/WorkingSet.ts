import type { EntityName, VersionedRecord } from '@giebel/core';

export interface RecordState {
  entity: EntityName;
  id: string;
  /** Null for a deleted record. */
  version: VersionedRecord | null;
}

/** The rows that one batch of mutations can affect, held in memory while the batch is applied. */
export class WorkingSet {
  private readonly states = new Map<string, RecordState>();
  private readonly changedStates = new Map<string, RecordState>();

  constructor(storedStates: RecordState[]) {
    for (const state of storedStates) {
      this.states.set(state.entity + state.id, state);
    }
  }

  /** Returns null for a deleted record and undefined for an unknown one. */
  getVersion(
    entity: EntityName,
    id: string,
  ): VersionedRecord | null | undefined {
    return this.states.get(entity + id)?.version;
  }

  setVersion(
    entity: EntityName,
    id: string,
    version: VersionedRecord | null,
  ): void {
    const key = entity + id;
    const state = { entity, id, version };
    this.states.set(key, state);
    this.changedStates.set(key, state);
  }

  listStates(): RecordState[] {
    return [...this.states.values()];
  }

  listChangedStates(): RecordState[] {
    return [...this.changedStates.values()];
  }
}
