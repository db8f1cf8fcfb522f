import {
  MAX_SPREADSHEET_BYTES,
  spreadsheetResponseSchema,
  type Worksheet,
} from '@giebel/core';
import {
  ApiError,
  hasErrorCode,
  type ApiClient,
} from '../../../shared/infrastructure';
import type { PickedFile } from '../../../shared/ports';
import { findListSheetIndex } from '../domain/table';

const UPLOAD_TIMEOUT_MS = 120_000;
const PAYLOAD_TOO_LARGE_STATUS = 413;
const REFUSAL_CODES = [
  'payload_too_large',
  'too_many_rows',
  'workbook_too_large',
  'unsupported_workbook',
  'unreadable_file',
  'unsupported_encoding',
] as const;

export class SpreadsheetFileError extends Error {
  constructor(readonly code: (typeof REFUSAL_CODES)[number] | 'no_rows') {
    super(`The spreadsheet was refused with ${code}`);
  }
}

export interface Spreadsheet {
  fileName: string;
  sheets: Worksheet[];
  listSheetIndex: number;
}

function convertRefusal(error: unknown): unknown {
  const code = REFUSAL_CODES.find(candidate => hasErrorCode(error, candidate));
  if (code) {
    return new SpreadsheetFileError(code);
  }
  // A proxy refuses a large body without an error code.
  if (error instanceof ApiError && error.status === PAYLOAD_TOO_LARGE_STATUS) {
    return new SpreadsheetFileError('payload_too_large');
  }
  return hasErrorCode(error, 'unsupported_media_type')
    ? new SpreadsheetFileError('unreadable_file')
    : error;
}

/** Has the server turn file into rows. Rejects with SpreadsheetFileError if the file is at fault. */
export async function loadSpreadsheet(
  api: ApiClient,
  file: PickedFile,
): Promise<Spreadsheet> {
  if (file.byteCount !== null && file.byteCount > MAX_SPREADSHEET_BYTES) {
    throw new SpreadsheetFileError('payload_too_large');
  }
  const content = await file.readContent().catch(() => {
    throw new SpreadsheetFileError('unreadable_file');
  });
  const { otherSheets = [], ...firstSheet } = await api
    .sendRequest({
      method: 'POST',
      path: '/import/spreadsheet',
      rawBody: content,
      headers: { 'content-type': file.mediaType ?? 'application/octet-stream' },
      responseSchema: spreadsheetResponseSchema,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    })
    .catch((error: unknown) => {
      throw convertRefusal(error);
    });
  const sheets = [firstSheet, ...otherSheets];
  const listSheetIndex = findListSheetIndex(sheets);
  if (listSheetIndex < 0) {
    throw new SpreadsheetFileError('no_rows');
  }
  return { fileName: file.name, sheets, listSheetIndex };
}
