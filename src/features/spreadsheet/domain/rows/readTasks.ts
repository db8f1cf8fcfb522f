import type { TaskFields } from '@giebel/core';
import moment from 'moment';
import { parseDateCell } from '../cells/dateCell';
import type { RowReader } from './RowReader';

export type RowTask = Pick<TaskFields, 'kind' | 'dueAt' | 'note'>;

/** A time column belongs to the date column on its left. */
function readDueAt(
  reader: RowReader,
  field: 'followUpAt' | 'viewingAt',
): string | undefined {
  const column = reader.findColumn(field);
  const dueAt = column && reader.readValue(field, column);
  const timeColumn = column && reader.getNextColumn(column);
  const time =
    dueAt &&
    timeColumn?.field === 'dueTime' &&
    reader.readValue('dueTime', timeColumn);
  if (!time) {
    return dueAt;
  }
  const result = parseDateCell(`${moment(dueAt).format('YYYY-MM-DD')} ${time}`);
  if ('error' in result) {
    reader.rejectCell(timeColumn, result.error);
    return dueAt;
  }
  return result.value;
}

function readViewingAt(reader: RowReader, now: Date): string | undefined {
  const dueAt = readDueAt(reader, 'viewingAt');
  // A list also records the viewings that have taken place, whereas an export holds open ones only.
  if (
    dueAt &&
    !reader.isExport &&
    moment(new Date(dueAt)).isBefore(now, 'day')
  ) {
    reader.keepCellInNotes(reader.findColumn('viewingAt'));
    return undefined;
  }
  return dueAt;
}

export function readTasks(reader: RowReader, now: Date): RowTask[] {
  const tasks: RowTask[] = [];
  const followUpAt = readDueAt(reader, 'followUpAt');
  if (followUpAt) {
    tasks.push({
      kind: 'followup',
      dueAt: followUpAt,
      note: reader.readValue('taskNote') ?? '',
    });
  }
  const viewingAt = readViewingAt(reader, now);
  if (viewingAt) {
    tasks.push({ kind: 'viewing', dueAt: viewingAt, note: '' });
  }
  return tasks;
}
