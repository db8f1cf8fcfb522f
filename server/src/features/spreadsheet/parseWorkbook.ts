import { formatCellNumber, getCellKey, type Worksheet } from '@giebel/core';
import moment from 'moment';
import readExcelFile from 'read-excel-file/universal';
import { HttpError } from '../../http/HttpError';
import { checkCellCount, checkRowCount, checkUnpackedSize } from './limits';
import type { NumberScale } from './numberScales';
import { readSheetLayouts, type CellRange } from './sheetLayout';
import { unpackWorkbook } from './unpackWorkbook';

/** Excel shows 15 significant digits, which hides the rounding error of a formula. */
const EXCEL_PRECISION = 15;
const PERCENT_DECIMAL_COUNT = 4;
const SECOND_MS = 1000;

/** A date cell has no time zone: its UTC fields are the wall-clock time. */
function formatDateCell(date: Date): string {
  const time = moment.utc(Math.round(date.getTime() / SECOND_MS) * SECOND_MS);
  // A time without a date lies on Excel's day zero.
  return time.year() < 1900
    ? time.format('HH:mm')
    : time.format('YYYY-MM-DD HH:mm').replace(' 00:00', '');
}

function formatNumberCell(value: number, scale?: NumberScale): string {
  const digits =
    scale === '%'
      ? (value * 100).toFixed(PERCENT_DECIMAL_COUNT)
      : value.toPrecision(EXCEL_PRECISION);
  return formatCellNumber(Number(digits), '.') + (scale ?? '');
}

function formatCell(value: unknown, scale?: NumberScale): string {
  if (typeof value === 'number') {
    return formatNumberCell(value, scale);
  }
  return value instanceof Date ? formatDateCell(value) : String(value ?? '');
}

/** A city or an agent that is merged across rows applies to each of them. */
function fillMergedRows(rows: string[][], mergedRanges: CellRange[]): void {
  for (const { rowIndex, lastRowIndex, columnIndex } of mergedRanges) {
    const text = rows[rowIndex]?.[columnIndex];
    if (text) {
      for (const row of rows.slice(rowIndex + 1, lastRowIndex + 1)) {
        row[columnIndex] = text;
      }
    }
  }
}

async function readWorksheets(bytes: Buffer): Promise<Worksheet[]> {
  const layouts = readSheetLayouts(await unpackWorkbook(bytes));
  layouts.forEach(layout => checkRowCount(layout.nonEmptyRowCount));
  checkCellCount(layouts.reduce((sum, layout) => sum + layout.cellCount, 0));

  // Unlike the Node entry, this one reads the ZIP directory whose sizes unpackWorkbook has checked.
  const sheets = await readExcelFile(bytes);
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet: name, data }) => {
      const layout = layouts.find(candidate => candidate.name === name);
      const rows = data.map((row, rowIndex) =>
        row.map((value, columnIndex) =>
          formatCell(
            value,
            layout?.scales.get(getCellKey(rowIndex, columnIndex)),
          ),
        ),
      );
      fillMergedRows(rows, layout?.mergedRanges ?? []);
      return { name, rows, links: layout?.links };
    });
}

/** Returns the sheets that have content. */
export async function parseWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const sheets = await readWorksheets(bytes).catch((error: unknown) => {
    throw error instanceof HttpError
      ? error
      : new HttpError('unreadable_file', 'The body is a damaged XLSX workbook');
  });
  // A shared string is stored once, but the response repeats it for each cell.
  checkUnpackedSize(
    sheets
      .flatMap(({ rows, links = {} }) => [
        ...rows.flat(),
        ...Object.values(links),
      ])
      .reduce((sum, cell) => sum + cell.length, 0),
  );
  return sheets;
}
