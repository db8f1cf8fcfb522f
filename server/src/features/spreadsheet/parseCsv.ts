import { hasCellContent, MAX_SPREADSHEET_ROW_COUNT } from '@giebel/core';
import Papa from 'papaparse';
import { decodeText } from './decodeText';
import { checkCellCount, checkRowCount } from './limits';

/** Papa Parse prefers the earlier of two that fit equally well. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 32 * 1024;
/** A first line that Excel does not show as a row. */
const SEPARATOR_LINE_PATTERN = /^sep=.\r?\n/;
/** Quoted text, a comma in a sentence, and a decimal comma. */
const CELL_PUNCTUATION_PATTERN = /"[^"]*"|, |(?<=[;\t])[\d.]+,/g;
/** The bound is Excel's maximum cell length, and keeps the regular expression's stack small. */
const QUOTED_TEXT_SOURCE = '"[^"]*(?:""[^"]*){0,32767}"';

/** Papa Parse compares the cell counts of lines, which title lines and punctuation would distort. */
function guessDelimiter(text: string): string {
  const sample = text
    .slice(0, SAMPLE_LENGTH)
    .replace(CELL_PUNCTUATION_PATTERN, '')
    .split(/[\r\n]/)
    .filter(line => DELIMITERS.some(delimiter => line.includes(delimiter)))
    .join('\n');
  return Papa.parse(sample, { delimitersToGuess: DELIMITERS }).meta.delimiter;
}

/**
 * Papa Parse expects one kind of line break, and takes any quotation mark at the start of a cell
 * for an opening one. A cell such as `"Alte Mühle" Grimma` is therefore quoted as a whole.
 */
function normalizeCsv(text: string, delimiter: string): string {
  const cellCharacter = `[^${delimiter}\r\n]`;
  const pattern = new RegExp(
    `(?<!${cellCharacter})(?:(${QUOTED_TEXT_SOURCE}) *(?!${cellCharacter})|("${cellCharacter}*))|\r\n?`,
    'g',
  );
  return text.replace(
    pattern,
    (_match, quotedCell?: string, unquotedCell?: string) =>
      unquotedCell
        ? `"${unquotedCell.replaceAll('"', '""')}"`
        : (quotedCell ?? '\n'),
  );
}

/** Refuses a long file from its first rows, before all of its text is processed. */
function checkLeadingRows(text: string, delimiter: string): void {
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    preview: 3 * MAX_SPREADSHEET_ROW_COUNT,
    // Fast mode splits the whole text despite preview.
    fastMode: false,
  });
  checkRowCount(data.filter(hasCellContent).length);
}

export function parseCsv(bytes: Buffer): string[][] {
  const text = decodeText(bytes).replace(SEPARATOR_LINE_PATTERN, '');
  const delimiter = guessDelimiter(text);
  checkLeadingRows(text, delimiter);

  const rows: string[][] = [];
  let rowIndex = 0;
  let nonEmptyRowCount = 0;
  let cellCount = 0;

  Papa.parse<string[]>(normalizeCsv(text, delimiter), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: row }) {
      cellCount += row.length;
      if (hasCellContent(row)) {
        nonEmptyRowCount += 1;
        checkRowCount(nonEmptyRowCount);
        checkCellCount(cellCount);
        rows[rowIndex] = row;
      }
      rowIndex += 1;
    },
  });
  return Array.from(rows, (row = []) => row);
}
