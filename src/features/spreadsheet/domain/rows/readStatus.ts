import {
  collapseStatusHistory,
  type PropertyStatus,
  type RejectionReason,
} from '@giebel/core';
import { findRejectionReason } from '../cells/statusCell';
import type { Mapping } from '../mapping';
import type { RowReader } from './RowReader';

function readCurrentStatus(
  reader: RowReader,
  { statusByText }: Mapping,
): PropertyStatus {
  // The user's own wording is not consumed, and so stays in the notes.
  const assignedStatus = statusByText.get(
    reader.getText(reader.findColumn('status')),
  );
  return assignedStatus ?? reader.readValue('status') ?? 'new';
}

function readRejectionReason(
  reader: RowReader,
  status: PropertyStatus,
): RejectionReason | undefined {
  if (status !== 'rejected' && !reader.isExport) {
    return undefined;
  }
  // A status such as "verkauft" or "zu teuer" is its own reason.
  return (
    reader.readValue('rejectionReason') ??
    findRejectionReason(reader.getText(reader.findColumn('status')))
  );
}

/** now is the timestamp for whatever the row does not date. */
export function readStatus(reader: RowReader, mapping: Mapping, now: string) {
  const status = readCurrentStatus(reader, mapping);
  const history = reader.readValue('statusHistory') ?? [];
  const recordedAt = reader.readValue('statusChangedAt') ?? now;
  const isEditedAfterExport =
    history.length > 0 && history.at(-1)?.status !== status;
  const statusChangedAt = isEditedAfterExport ? now : recordedAt;
  return {
    status,
    statusChangedAt,
    statusHistory: collapseStatusHistory([
      ...history,
      { status, at: statusChangedAt },
    ]),
    rejectionReason: readRejectionReason(reader, status) ?? null,
    createdAt: reader.readValue('createdAt') ?? now,
  };
}
