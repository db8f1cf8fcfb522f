import { getLaterTimestamp } from '../entities/fields';
import { updateRecord } from './applyMutation';
import type { UpdateMutation } from './mutation';
import type { SyncedRecord } from './records';

/** The updatedAt of the last winning write, by field name. */
export type FieldTimestamps = Record<string, string>;

export interface VersionedRecord {
  record: SyncedRecord;
  /** Null until the first update: every field then dates from record.updatedAt. */
  fieldTimestamps: FieldTimestamps | null;
}

interface MergeResult extends VersionedRecord {
  /** Property notes that lost a conflict and that the winning notes do not contain. */
  overwrittenNotes: string | null;
}

type Update = Pick<UpdateMutation, 'fields' | 'updatedAt' | 'previousNotes'>;

function hasCurrentNotes(
  record: SyncedRecord,
  { previousNotes }: Update,
): boolean {
  return 'statusHistory' in record && record.notes === previousNotes;
}

function findOverwrittenNotes(
  stored: SyncedRecord,
  merged: SyncedRecord,
  update: Update,
): string | null {
  const { fields } = update;
  const isNotesEdit =
    'statusHistory' in stored && 'notes' in merged && 'notes' in fields;
  if (!isNotesEdit || hasCurrentNotes(stored, update)) {
    return null;
  }
  return (
    [stored.notes, fields.notes].find(
      notes => notes && !merged.notes.includes(notes),
    ) ?? null
  );
}

/** Merges update into stored by last-write-wins per field. A tie goes to update. */
export function mergeUpdate(
  stored: VersionedRecord,
  update: Update,
): MergeResult {
  const fieldTimestamps: FieldTimestamps = stored.fieldTimestamps
    ? { ...stored.fieldTimestamps }
    : Object.fromEntries(
        Object.keys(stored.record).map(name => [name, stored.record.updatedAt]),
      );
  const winningFields: Record<string, unknown> = {};

  for (const [name, value] of Object.entries(update.fields)) {
    const storedAt = fieldTimestamps[name] ?? update.updatedAt;
    const isWinner =
      update.updatedAt >= storedAt ||
      name === 'status' ||
      (name === 'notes' && hasCurrentNotes(stored.record, update));
    if (isWinner) {
      winningFields[name] = value;
      fieldTimestamps[name] = getLaterTimestamp(storedAt, update.updatedAt);
    }
  }

  const record = updateRecord(stored.record, {
    fields: winningFields,
    updatedAt: update.updatedAt,
  });
  return {
    record,
    fieldTimestamps,
    overwrittenNotes: findOverwrittenNotes(stored.record, record, update),
  };
}
