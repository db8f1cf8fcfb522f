import assert from 'node:assert/strict';
import { groupBy, type RecordWrite, type SyncedRecord } from '@giebel/core';

/** Fields that are derived or have their own check. */
const MERGED_FIELDS = ['notes', 'statusHistory', 'statusChangedAt'];

type Fields = Record<string, unknown>;

function getFields(write: RecordWrite): Fields {
  return write.operation === 'delete' ? {} : write.fields;
}

function checkLatestWriteWins(
  record: SyncedRecord,
  latestFields: Fields,
  deletedIds: Set<unknown>,
): void {
  for (const [name, value] of Object.entries(latestFields)) {
    if (MERGED_FIELDS.includes(name)) {
      continue;
    }
    const expected = Array.isArray(value)
      ? value.filter(id => !deletedIds.has(id))
      : value;
    assert.deepEqual(
      { [name]: Reflect.get(record, name) },
      { [name]: deletedIds.has(value) ? null : expected },
    );
  }
}

function checkStatusChanges(record: SyncedRecord, writes: RecordWrite[]): void {
  if ('statusHistory' in record) {
    assert.deepEqual(
      record.statusHistory.map(change => change.status),
      writes.flatMap(write => getFields(write).status ?? []),
    );
  }
}

function checkNotes(
  recordId: string,
  writes: RecordWrite[],
  serverRecords: SyncedRecord[],
): void {
  const storedText = JSON.stringify(
    serverRecords.filter(
      record =>
        record.id === recordId ||
        Reflect.get(record, 'propertyId') === recordId,
    ),
  );
  for (const write of writes) {
    if (write.operation === 'update' && write.previousNotes !== undefined) {
      const addedNote = String(getFields(write).notes).slice(
        write.previousNotes.length,
      );
      assert.ok(storedText.includes(addedNote), `Note ${addedNote} is lost`);
    }
  }
}

/**
 * Compares serverRecords with a model that shares no code with the merge: savedWrites, which are
 * in the order in which users made them, applied one after another.
 */
export function checkGuarantees(
  savedWrites: RecordWrite[],
  serverRecords: SyncedRecord[],
): void {
  const deletedIds = new Set<unknown>(
    savedWrites
      .filter(write => write.operation === 'delete')
      .map(write => write.recordId),
  );
  for (const [recordId, writes] of groupBy(
    savedWrites,
    write => write.recordId,
  )) {
    const latestFields: Fields = Object.assign({}, ...writes.map(getFields));
    const record = serverRecords.find(({ id }) => id === recordId);
    if (deletedIds.has(recordId) || deletedIds.has(latestFields.propertyId)) {
      assert.equal(record, undefined, `Deleted record ${recordId} exists`);
    } else {
      assert.ok(record, `Record ${recordId} is lost`);
      checkLatestWriteWins(record, latestFields, deletedIds);
      checkStatusChanges(record, writes);
      checkNotes(recordId, writes, serverRecords);
    }
  }
}
