import {
  formatAddress,
  hasCellContent,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type PropertyFields,
  isPropertyArchived,
} from '@giebel/core';
import type { NewContact } from '../../../contacts';
import { resolveDittoCells, truncateText } from '../cells/cellText';
import { mapInTimeSlices } from '../mapInTimeSlices';
import type { Mapping } from '../mapping';
import {
  getTypicalCount,
  listFilledCells,
  type Table,
  type TableRow,
} from '../table';
import { describeColumns } from './columns';
import { readAddress } from './readAddress';
import { groupContactColumns, readContacts } from './readContacts';
import { readFigures } from './readFigures';
import { readStatus } from './readStatus';
import { readTasks, type RowTask } from './readTasks';
import { RowReader, type RowProblem } from './RowReader';

/** "Gesamt" and "Total" can also start a title, so only a count may follow them. */
const SUMMARY_PATTERN =
  /^((gesamt|zwischen)?summen?|durchschnitt|mittelwert|ø|subtotal|average)([\s:]|$)|^(gesamt|insgesamt|(grand )?total|sum)[\s:(]*(\d|$)|^(gesamt|\S+ )?ergebnis:?$/i;
/** In a table with this many columns, a row with one cell may be a subheading or a footnote. */
const MIN_COLUMN_COUNT_FOR_SUBHEADING = 3;

export interface RowRecords {
  property: Omit<PropertyFields, 'contactIds'>;
  contacts: NewContact[];
  tasks: RowTask[];
  /** The property's id in the account that exported it. */
  exportedId?: string;
}

export interface ImportRow {
  rowNumber: number;
  /** The title, or the start of a row without one. */
  label: string;
  /** Undefined for a row that is skipped because of a problem. */
  records?: RowRecords;
  problems: RowProblem[];
}

export type ReadableRow = Required<ImportRow>;

function skipRow(row: TableRow, problem: RowProblem): ImportRow {
  return {
    rowNumber: row.rowNumber,
    label: truncateText(listFilledCells(row).join(' · '), MAX_TITLE_LENGTH),
    problems: [problem],
  };
}

function readSourceUrl(reader: RowReader): string | null {
  const column = reader.findColumn('sourceUrl');
  const link = reader.getLink(column);
  if (link) {
    reader.consumeCell(column);
    return link;
  }
  return (
    reader.readValue('sourceUrl') ??
    reader.getLink(reader.findColumn('title')) ??
    null
  );
}

function readTitle(reader: RowReader): string | undefined {
  const title = reader.readValue('title');
  if (title && title.length > MAX_TITLE_LENGTH) {
    reader.rejectCell(reader.findColumn('title'), 'tooLong');
  }
  return title;
}

/** Two stray quotation marks make one cell of everything between them, delimiters included. */
function containsWholeRow(cell: string, columnCount: number): boolean {
  return (
    cell.includes('\n') &&
    cell.split(/[;\t]/).length >= Math.max(columnCount, 2)
  );
}

export async function readRows(
  table: Table,
  mapping: Mapping,
  now: Date,
  signal?: AbortSignal,
): Promise<ImportRow[]> {
  const columns = describeColumns(table, mapping.targets);
  const contactGroups = groupContactColumns(columns);
  // A longer row has an unquoted delimiter, which shifts its values.
  const expectedCellCount = Math.max(
    table.headers.length,
    getTypicalCount(table.rows.map(row => row.cells.length)),
  );
  const timestamp = now.toISOString();
  let previousCells: string[] = [];

  function readRecords(reader: RowReader): RowRecords {
    const title = readTitle(reader);
    const address = readAddress(reader);
    const figures = readFigures(reader);
    const status = readStatus(reader, mapping, timestamp);
    const sourceUrl = readSourceUrl(reader);
    const imageUrl = reader.readValue('imageUrl') ?? null;
    const exportedId = reader.readValue('id');
    const contacts = readContacts(reader, contactGroups);
    const tasks = isPropertyArchived(status) ? [] : readTasks(reader, now);
    const notes = reader.collectNotes(sourceUrl);
    if (notes.length > MAX_NOTES_LENGTH) {
      reader.problems.push({ code: 'notesTooLong' });
    }
    const property = {
      title: truncateText(
        title || formatAddress(address) || sourceUrl || '',
        MAX_TITLE_LENGTH,
      ),
      ...address,
      ...figures,
      ...status,
      sourceUrl,
      imageUrl,
      notes: truncateText(notes, MAX_NOTES_LENGTH),
    };
    return { property, contacts, tasks, exportedId };
  }

  function readRow(row: TableRow): ImportRow {
    const { rowNumber } = row;
    const cells = table.isExport
      ? row.cells
      : resolveDittoCells(row.cells, previousCells);
    previousCells = cells;
    const filledCells = listFilledCells(row);
    if (
      cells.length > expectedCellCount ||
      hasCellContent(cells.slice(table.headers.length))
    ) {
      return skipRow(row, { code: 'extraCells' });
    }
    if (!table.isExport && SUMMARY_PATTERN.test(filledCells[0] ?? '')) {
      return skipRow(row, { code: 'summaryRow' });
    }
    const reader = new RowReader(table, columns, { rowNumber, cells });
    const records = readRecords(reader);
    if (records.property.title === '') {
      return skipRow(row, { code: 'missingTitle' });
    }
    if (
      filledCells.length === 1 &&
      columns.length >= MIN_COLUMN_COUNT_FOR_SUBHEADING
    ) {
      reader.problems.push({ code: 'titleOnly' });
    }
    if (
      filledCells.some(cell => containsWholeRow(cell, table.headers.length))
    ) {
      reader.problems.push({ code: 'joinedRows' });
    }
    return {
      rowNumber,
      label: records.property.title,
      records,
      problems: reader.problems,
    };
  }

  return [
    ...table.rowsAboveHeader.map(row => skipRow(row, { code: 'aboveHeader' })),
    ...(await mapInTimeSlices(table.rows, readRow, signal)),
    ...table.otherTableRows.map(row => skipRow(row, { code: 'otherTable' })),
  ];
}
