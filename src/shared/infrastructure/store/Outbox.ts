import {
  getCreatedParentId,
  type Mutation,
  type RejectionCode,
} from '@giebel/core';

export interface OutboxEntry {
  sequence: number;
  mutation: Mutation;
  /** An applied entry stays until a pull has delivered its effect. */
  status: 'pending' | 'applied' | 'rejected';
  rejectionCode?: RejectionCode;
}

/** The ordered mutations that the pulled records do not yet include, and the dependencies among them. */
export class Outbox {
  private readonly entriesBySequence = new Map<number, OutboxEntry>();
  private readonly mutationsByRecordId = new Map<string, Mutation[]>();

  /** Appends a new entry, or replaces the status of a known one. */
  setEntry(entry: OutboxEntry): void {
    const { recordId } = entry.mutation;
    if (!this.entriesBySequence.has(entry.sequence)) {
      this.mutationsByRecordId.set(recordId, [
        ...this.listMutations(recordId),
        entry.mutation,
      ]);
    }
    this.entriesBySequence.set(entry.sequence, entry);
  }

  removeEntry({ sequence, mutation }: OutboxEntry): void {
    const remaining = this.listMutations(mutation.recordId).filter(
      ({ id }) => id !== mutation.id,
    );
    if (remaining.length > 0) {
      this.mutationsByRecordId.set(mutation.recordId, remaining);
    } else {
      this.mutationsByRecordId.delete(mutation.recordId);
    }
    this.entriesBySequence.delete(sequence);
  }

  listMutations(recordId: string): Mutation[] {
    return this.mutationsByRecordId.get(recordId) ?? [];
  }

  listEntries(): OutboxEntry[] {
    return Array.from(this.entriesBySequence.values());
  }

  listEntriesByStatus(status: OutboxEntry['status']): OutboxEntry[] {
    return this.listEntries().filter(entry => entry.status === status);
  }

  /** Returns the pending entries that do not wait for a rejected create. */
  listSendableEntries(): OutboxEntry[] {
    const waitingEntries = this.collectWithDependents(
      this.listEntriesByStatus('rejected'),
      'create',
    );
    return this.listEntriesByStatus('pending').filter(
      entry => !waitingEntries.has(entry),
    );
  }

  /** Returns the applied entries, and those that a deletion has made obsolete. */
  listSettledEntries(): OutboxEntry[] {
    const obsoleteCreates = this.listEntriesByStatus('rejected').filter(
      ({ mutation }) =>
        mutation.operation === 'create' &&
        this.listMutations(mutation.recordId).some(
          ({ operation }) => operation === 'delete',
        ),
    );
    return Array.from(
      new Set([
        ...this.collectWithDependents(
          this.listEntriesByStatus('applied'),
          'delete',
        ),
        ...this.collectWithDependents(obsoleteCreates, 'create'),
      ]),
    );
  }

  /**
   * Returns roots in outbox order and, for each root with the given operation, every entry of
   * the same record and of that record's children.
   */
  collectWithDependents(
    roots: OutboxEntry[],
    operation: 'create' | 'delete',
  ): Set<OutboxEntry> {
    const rootSequences = new Set(roots.map(root => root.sequence));
    const recordIds = new Set<string | undefined>(
      roots
        .filter(({ mutation }) => mutation.operation === operation)
        .map(({ mutation }) => mutation.recordId),
    );
    const collected = new Set<OutboxEntry>();
    for (const entry of this.entriesBySequence.values()) {
      if (recordIds.has(getCreatedParentId(entry.mutation))) {
        recordIds.add(entry.mutation.recordId);
      }
      if (
        rootSequences.has(entry.sequence) ||
        recordIds.has(entry.mutation.recordId)
      ) {
        collected.add(entry);
      }
    }
    return collected;
  }
}
