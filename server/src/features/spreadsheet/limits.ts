import { MAX_SPREADSHEET_ROW_COUNT } from '@giebel/core';
import { HttpError } from '../../http/HttpError';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_CELL_COUNT = 2_000_000;
const HEADER_ROW_COUNT = 1;

export function checkRowCount(nonEmptyRowCount: number): void {
  if (nonEmptyRowCount > MAX_SPREADSHEET_ROW_COUNT + HEADER_ROW_COUNT) {
    throw new HttpError(
      'too_many_rows',
      `A sheet must have at most ${MAX_SPREADSHEET_ROW_COUNT} rows besides its header`,
    );
  }
}

/** cellCount includes the empty cells that precede a filled one, which the response also holds. */
export function checkCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    throw new HttpError(
      'workbook_too_large',
      `The file must span at most ${MAX_CELL_COUNT} cells, received ${cellCount}`,
    );
  }
}

export function checkUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new HttpError(
      'workbook_too_large',
      `The workbook must unpack to at most ${MAX_UNPACKED_BYTES} bytes, received ${byteCount}`,
    );
  }
}
