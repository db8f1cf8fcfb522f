import {
  parseHeader,
  type ContactType,
  type SpreadsheetField,
} from '@giebel/core';
import { getUnanimousValue, type SheetConventions } from '../cells/cellResult';
import { detectDateOrder } from '../cells/dateCell';
import {
  detectAmountDecimalSeparator,
  detectDecimalSeparator,
} from '../cells/numberCell';
import type { CellFormat } from '../cells/parseCell';
import type { ColumnTarget } from '../mapping';
import { getColumnLetters, type Table } from '../table';

const AMOUNT_TARGETS: ColumnTarget[] = ['price', 'monthlyRent', 'annualRent'];
const NUMBER_TARGETS: ColumnTarget[] = [...AMOUNT_TARGETS, 'areaSqm', 'rooms'];
const DATE_TARGETS: ColumnTarget[] = ['followUpAt', 'viewingAt', 'createdAt'];

export interface Column {
  index: number;
  field: SpreadsheetField;
  /** The header, or the column's letters. */
  name: string;
  /** Precedes the cell's text in the notes. */
  notePrefix: string;
  format: CellFormat;
  /** The role that the header names. */
  contactType?: ContactType;
}

function detectConventions(
  { headers, rows, isWorkbook }: Table,
  targets: ColumnTarget[],
): SheetConventions {
  const listColumnCells = (index: number) =>
    rows.map(({ cells }) => cells[index]?.trim() ?? '');
  const listCells = (selectedTargets: ColumnTarget[]) =>
    targets.flatMap((target, index) =>
      selectedTargets.includes(target) ? listColumnCells(index) : [],
    );
  const listEuroCells = () =>
    targets.flatMap((target, index) =>
      AMOUNT_TARGETS.includes(target) &&
      parseHeader(headers[index] ?? '').multiplier === 1
        ? listColumnCells(index)
        : [],
    );
  const decimalSeparator =
    getUnanimousValue(listCells(NUMBER_TARGETS).map(detectDecimalSeparator)) ??
    getUnanimousValue(listEuroCells().map(detectAmountDecimalSeparator));
  return {
    // A workbook's number cells always have a decimal point, whatever its text cells use.
    decimalSeparator:
      isWorkbook && decimalSeparator === '.' ? undefined : decimalSeparator,
    dateOrder: getUnanimousValue(listCells(DATE_TARGETS).map(detectDateOrder)),
  };
}

/** Returns the columns that are not ignored. */
export function describeColumns(
  table: Table,
  targets: ColumnTarget[],
): Column[] {
  const conventions = detectConventions(table, targets);
  return targets.flatMap((field, index) => {
    if (field === 'ignore') {
      return [];
    }
    const header = table.headers[index] ?? '';
    const { candidates, multiplier, contactType } = parseHeader(header);
    const hasNotePrefix = header !== '' && candidates[0]?.field !== 'notes';
    return {
      index,
      field,
      name: header || getColumnLetters(index),
      notePrefix: hasNotePrefix ? `${header.replace(/:$/, '')}: ` : '',
      format: { ...conventions, multiplier, isVerbatim: table.isExport },
      contactType,
    };
  });
}
