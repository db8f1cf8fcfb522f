import {
  findHeaderRowIndex,
  hasCellContent,
  HEADER_SEARCH_ROW_COUNT,
} from '@giebel/core';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { HttpError } from '../../http/HttpError';
import { checkCellCount, checkRowCount } from './limits';

const SAMPLE_BYTE_COUNT = 32 * 1024;
const MAX_ASCII_BYTE = 0x7f;
// Captures a quoted cell, whose line breaks are content.
const LINE_BREAK_PATTERN = /("[^"]*")|\r\n?/g;

/** chardet takes seconds for megabytes, so it gets the part where the encodings start to differ. */
function getEncodingSample(bytes: Buffer): Buffer {
  const index = Math.max(
    0,
    bytes.findIndex(byte => byte > MAX_ASCII_BYTE),
  );
  return bytes.subarray(
    index - (index % SAMPLE_BYTE_COUNT),
    index + SAMPLE_BYTE_COUNT,
  );
}

function decodeText(bytes: Buffer): string {
  // Excel writes Unicode or Windows-1252, which chardet confuses with Windows-1250 in short lists.
  const detected = chardet.detect(getEncodingSample(bytes));
  const encoding = detected?.startsWith('UTF') ? detected : 'windows-1252';
  const text = iconv.decode(bytes, encoding);
  if (text.includes('\0')) {
    throw new HttpError(
      'unreadable_file',
      'The body is neither text nor an XLSX workbook',
    );
  }
  return text;
}

/** Lets Papa Parse guess from the header alone: a title line and decimal commas would mislead it. */
function getHeaderDelimiter(text: string): string | undefined {
  const lines = text
    .split('\n', HEADER_SEARCH_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line));
  const headerIndex = findHeaderRowIndex(
    lines.map(({ data }) => data[0] ?? []),
  );
  return headerIndex === undefined
    ? undefined
    : lines[headerIndex]?.meta.delimiter;
}

export function parseCsv(bytes: Buffer): string[][] {
  // Papa Parse expects one kind of line break per file.
  const text = decodeText(bytes).replace(
    LINE_BREAK_PATTERN,
    (_match, quotedCell?: string) => quotedCell ?? '\n',
  );
  const rows: string[][] = [];
  let nonEmptyRowCount = 0;
  let cellCount = 0;
  let rowNumber = 0;

  Papa.parse<string[]>(text.replace(/\n$/, ''), {
    delimiter: getHeaderDelimiter(text),
    newline: '\n',
    step({ data: row, errors }) {
      rowNumber += 1;
      cellCount += row.length;
      if (errors.some(error => error.type === 'Quotes')) {
        throw new HttpError(
          'malformed_csv',
          `Row ${rowNumber} has an unbalanced quotation mark`,
        );
      }
      if (hasCellContent(row)) {
        nonEmptyRowCount += 1;
        checkRowCount(nonEmptyRowCount);
        checkCellCount(cellCount);
        rows[rowNumber - 1] = row;
      }
    },
  });
  return Array.from(rows, (row = []) => row);
}
