import type { ApiErrorBody, SpreadsheetResponse } from '@giebel/core';
import { HttpError } from '../../http/HttpError';
import { parseSpreadsheet } from './parseSpreadsheet';

export type ParseResult = SpreadsheetResponse | ApiErrorBody;

/** Returns a refusal as a value, because an error loses its class between threads. */
export default async function runParseTask(
  bytes: Uint8Array,
): Promise<ParseResult> {
  try {
    return await parseSpreadsheet(Buffer.from(bytes));
  } catch (error) {
    if (error instanceof HttpError) {
      return { code: error.code, message: error.message };
    }
    throw error;
  }
}
