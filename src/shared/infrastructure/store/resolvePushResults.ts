import type { MutationResult } from '@giebel/core';
import type { Outbox, OutboxEntry } from './Outbox';

function applyResult(
  entry: OutboxEntry,
  result: MutationResult | undefined,
): OutboxEntry {
  if (result?.id !== entry.mutation.id) {
    throw new Error(
      `The push response has no result for mutation ${entry.mutation.id}`,
    );
  }
  return result.status === 'applied'
    ? { ...entry, status: 'applied' }
    : { ...entry, status: 'rejected', rejectionCode: result.code };
}

/** Returns the entries of batch whose status changes. The dependents of a rejected create stay pending. */
export function resolvePushResults(
  outbox: Outbox,
  batch: OutboxEntry[],
  results: MutationResult[],
): OutboxEntry[] {
  const entries = batch.map((entry, index) =>
    applyResult(entry, results[index]),
  );
  const rootCauses = entries.filter(
    entry => entry.rejectionCode && entry.rejectionCode !== 'record_not_found',
  );
  if (rootCauses.length === 0) {
    return entries;
  }
  const waitingSequences = new Set(
    Array.from(
      outbox.collectWithDependents(rootCauses, 'create'),
      entry => entry.sequence,
    ),
  );
  return entries.filter(
    entry =>
      !(
        entry.rejectionCode === 'record_not_found' &&
        waitingSequences.has(entry.sequence)
      ),
  );
}
