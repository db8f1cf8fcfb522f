import {
  formatAddress,
  hasCellContent,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type PropertyFields,
  isPropertyArchived,
} from '@giebel/core';
import type { NewContact } from '../../../contacts';
import { truncateText } from '../cells/cellText';
import type { Mapping } from '../mapping';
import { listFilledCells, type Table, type TableRow } from '../table';
import { describeColumns } from './columns';
import { readAddress } from './readAddress';
import { groupContactColumns, readContacts } from './readContacts';
import { readFigures } from './readFigures';
import { readStatus } from './readStatus';
import { readTasks, type RowTask } from './readTasks';
import { RowReader, type RowProblem } from './RowReader';

const SUMMARY_PATTERN =
  /^((gesamt|zwischen)?summen?|gesamt(ergebnis)?|insgesamt|ergebnis|durchschnitt|mittelwert|ø|(grand |sub)?total|sum|average)[\s:]*$/i;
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

/** Most rows have this many cells. A longer row has an unquoted delimiter, which shifts its values. */
function getExpectedCellCount({ headers, rows }: Table): number {
  const cellCounts = rows
    .map(row => row.cells.length)
    .sort((left, right) => left - right);
  return Math.max(
    headers.length,
    cellCounts[Math.floor((rows.length - 1) / 2)] ?? 0,
  );
}

export function readRows(
  table: Table,
  mapping: Mapping,
  now: Date,
): ImportRow[] {
  const columns = describeColumns(table, mapping.targets);
  const contactGroups = groupContactColumns(columns);
  const expectedCellCount = getExpectedCellCount(table);
  const timestamp = now.toISOString();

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
    const { rowNumber, cells } = row;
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
    const reader = new RowReader(table, columns, row);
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
    return {
      rowNumber,
      label: records.property.title,
      records,
      problems: reader.problems,
    };
  }

  return [
    ...table.rowsAboveHeader.map(row => skipRow(row, { code: 'aboveHeader' })),
    ...table.rows.map(readRow),
  ];
}
