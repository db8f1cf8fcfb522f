import { z } from 'zod';

export const MAX_SPREADSHEET_MEGABYTES = 10;
export const MAX_SPREADSHEET_BYTES = MAX_SPREADSHEET_MEGABYTES * 1024 * 1024;
/** Per sheet. Neither the header nor empty rows count. */
export const MAX_SPREADSHEET_ROW_COUNT = 10_000;

const worksheetSchema = z.object({
  /** Absent for a CSV file. */
  name: z.string().optional(),
  /** Includes empty rows, so index + 1 is the row number that Excel shows. */
  rows: z.array(z.array(z.string())),
  /** The targets of hyperlinks, by getCellKey. */
  links: z.record(z.string(), z.string()).optional(),
});
export type Worksheet = z.infer<typeof worksheetSchema>;

/** The first sheet that has content, and any further ones. */
export const spreadsheetResponseSchema = worksheetSchema.extend({
  otherSheets: z.array(worksheetSchema).optional(),
});
export type SpreadsheetResponse = z.infer<typeof spreadsheetResponseSchema>;

export function getCellKey(rowIndex: number, columnIndex: number): string {
  return `${rowIndex}:${columnIndex}`;
}

export function hasCellContent(row: readonly string[]): boolean {
  return row.some(cell => cell.trim() !== '');
}
