import {
  findHeaderRowIndex,
  getCellKey,
  hasCellContent,
  parseHeader,
  type Worksheet,
} from '@giebel/core';
import { unescapeCellText } from './cells/cellText';

const MAX_TITLE_CELL_COUNT = 2;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface TableRow {
  /** As Excel shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** The empty string for a column without a header. */
  headers: string[];
  /** The rows below the header that have content. */
  rows: TableRow[];
  /** Rows above the header that are too full to be a title, such as those of an earlier table. */
  rowsAboveHeader: TableRow[];
  links: Worksheet['links'];
  isHeaderRecognized: boolean;
  /** Giebel wrote the file, so its values need no cleaning and no plausibility check. */
  isExport: boolean;
}

/** Returns Excel's name of a column: A to Z, then AA. */
export function getColumnLetters(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const letter = LETTERS.charAt(columnIndex % LETTERS.length);
  return prefixIndex < 0 ? letter : getColumnLetters(prefixIndex) + letter;
}

export function listFilledCells({ cells }: TableRow): string[] {
  return cells.map(cell => cell.trim()).filter(Boolean);
}

export function getCellLink(
  { links }: Table,
  { rowNumber }: TableRow,
  columnIndex: number,
): string | undefined {
  return links?.[getCellKey(rowNumber - 1, columnIndex)];
}

/** Finds the header below any title rows. If none is recognized, hasHeader decides about the first row. */
export function createTable(sheet: Worksheet, hasHeader = true): Table {
  const allRows = sheet.rows.flatMap((cells, index) =>
    hasCellContent(cells)
      ? { rowNumber: index + 1, cells: cells.map(unescapeCellText) }
      : [],
  );
  const recognizedIndex = findHeaderRowIndex(allRows.map(row => row.cells));
  const headerIndex = recognizedIndex ?? (hasHeader ? 0 : -1);
  const headerCells =
    allRows[headerIndex]?.cells ?? allRows[0]?.cells.map(() => '') ?? [];
  const headers = headerCells.map(cell => cell.replace(/\s+/g, ' ').trim());
  const isRepeatedHeader = ({ cells }: TableRow) =>
    cells.every((cell, index) => cell === headerCells[index]);
  return {
    headers,
    rows: allRows.slice(headerIndex + 1).filter(row => !isRepeatedHeader(row)),
    rowsAboveHeader: allRows
      .slice(0, recognizedIndex ?? 0)
      .filter(row => listFilledCells(row).length > MAX_TITLE_CELL_COUNT),
    links: sheet.links,
    isHeaderRecognized: recognizedIndex !== undefined,
    isExport: headers.some(
      header => parseHeader(header).candidates[0]?.field === 'id',
    ),
  };
}

/** Prefers a list of properties to a cover sheet before it. Returns -1 if no sheet has a data row. */
export function findListSheetIndex(sheets: Worksheet[]): number {
  const tables = sheets.map(sheet => createTable(sheet));
  const listIndex = tables.findIndex(
    table => table.isHeaderRecognized && table.rows.length > 0,
  );
  return listIndex >= 0
    ? listIndex
    : tables.findIndex(table => table.rows.length > 0);
}
