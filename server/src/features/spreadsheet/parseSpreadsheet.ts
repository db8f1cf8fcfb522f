import type { SpreadsheetResponse } from '@giebel/core';
import { HttpError } from '../../http/HttpError';
import { parseCsv } from './parseCsv';
import { parseWorkbook } from './parseWorkbook';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export async function parseSpreadsheet(
  bytes: Buffer,
): Promise<SpreadsheetResponse> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new HttpError(
      'unsupported_workbook',
      'The body is an XLS or password-protected workbook; save it as XLSX without a password',
    );
  }
  if (signature !== ZIP_SIGNATURE) {
    return { rows: parseCsv(bytes) };
  }
  const [firstSheet = { rows: [] }, ...otherSheets] =
    await parseWorkbook(bytes);
  return { ...firstSheet, otherSheets };
}
