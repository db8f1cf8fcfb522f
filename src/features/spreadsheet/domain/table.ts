import {
  getCellKey,
  hasCellContent,
  parseHeader,
  type Worksheet,
} from '@giebel/core';
import { unescapeCellText } from './cells/cellText';
import {
  findHeaderRowIndex,
  hasValues,
  isHeaderRow,
  isSecondHeaderRow,
  joinHeaderRows,
} from './headerRows';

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
  /** Rows above the header that may be more than a title, such as those of an earlier table. */
  rowsAboveHeader: TableRow[];
  /** The rows from a second, different header on. */
  otherTableRows: TableRow[];
  links: Worksheet['links'];
  hasHeader: boolean;
  isHeaderRecognized: boolean;
  isWorkbook: boolean;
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

/** Returns the lower median of counts, or 0 if there are none. */
export function getTypicalCount(counts: number[]): number {
  const sortedCounts = [...counts].sort((left, right) => left - right);
  return sortedCounts[Math.floor((counts.length - 1) / 2)] ?? 0;
}

/** Skips title rows, which have few cells compared with the list below them. */
function findListStartIndex(rows: TableRow[]): number {
  const cellCounts = rows.map(row => listFilledCells(row).length);
  const maxTitleCellCount = Math.min(
    MAX_TITLE_CELL_COUNT,
    getTypicalCount(cellCounts) / 2,
  );
  return cellCounts.findIndex(count => count > maxTitleCellCount);
}

/** rows start with the header, which can span two rows. */
function readHeader([first, second]: TableRow[]) {
  const firstCells = first?.cells ?? [];
  const secondCells = second?.cells ?? [];
  return isSecondHeaderRow(firstCells, secondCells)
    ? {
        headerRows: [firstCells, secondCells],
        labels: joinHeaderRows(firstCells, secondCells),
      }
    : { headerRows: [firstCells], labels: firstCells };
}

/** Drops repetitions of the header, and ends the table at a different header. */
function splitBodyRows(bodyRows: TableRow[], headerRows: string[][]) {
  const rows = bodyRows.filter(
    ({ cells }) =>
      !headerRows.some(header =>
        cells.every((cell, index) => cell === header[index]),
      ),
  );
  // isHeaderRow is slow, so it gets only the rows that share a text with the header.
  const headerTexts = new Set(headerRows.flat().filter(Boolean));
  const endIndex = rows.findIndex(
    ({ cells }) =>
      cells.some(cell => headerTexts.has(cell)) && isHeaderRow(cells),
  );
  return endIndex < 0
    ? { rows, otherTableRows: [] }
    : { rows: rows.slice(0, endIndex), otherTableRows: rows.slice(endIndex) };
}

/** Finds the list below any title rows. hasHeaderOverride is the user's correction. */
export function createTable(
  sheet: Worksheet,
  hasHeaderOverride?: boolean,
): Table {
  const allRows = sheet.rows.flatMap((cells, index) =>
    hasCellContent(cells)
      ? { rowNumber: index + 1, cells: cells.map(unescapeCellText) }
      : [],
  );
  const recognizedIndex =
    hasHeaderOverride === false
      ? undefined
      : findHeaderRowIndex(allRows.map(row => row.cells));
  const isHeaderRecognized = recognizedIndex !== undefined;
  const startIndex = recognizedIndex ?? findListStartIndex(allRows);
  const listRows = allRows.slice(startIndex);
  const firstCells = listRows[0]?.cells ?? [];
  const hasHeader =
    hasHeaderOverride ?? (isHeaderRecognized || !hasValues(firstCells));
  const { headerRows, labels } = hasHeader
    ? readHeader(listRows)
    : { headerRows: [], labels: firstCells.map(() => '') };
  const headers = labels.map(label => label.replace(/\s+/g, ' ').trim());
  return {
    headers,
    ...splitBodyRows(listRows.slice(headerRows.length), headerRows),
    rowsAboveHeader: allRows
      .slice(0, startIndex)
      .filter(
        row => !hasHeader || listFilledCells(row).length > MAX_TITLE_CELL_COUNT,
      ),
    links: sheet.links,
    hasHeader,
    isHeaderRecognized,
    isWorkbook: sheet.name !== undefined,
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
