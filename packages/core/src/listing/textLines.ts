import { transposeTables } from './tables';

const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const LINE_SEPARATOR_PATTERN = /[\r\n\t\u2028|•·]/;
/** E-mail quotation marks and list bullets. */
const LINE_PREFIX_PATTERN = /^(?:> ?)*(?:[-–*✓✔✅▪►] )?/;
const CONTINUATION_PATTERN =
  /^(?:[:,]|\/ ?(?:m[²2]|qm|monat)|(?:m²|qm|€|eur|chf)$)/i;
const INCOMPLETE_LINE_PATTERN = /^(?:€|ab|ca\.)$/i;

export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns one entry per line or table cell, and rejoins a value with its detached unit. */
export function splitTextLines(text: string): string[] {
  const lines: string[] = [];
  for (const cell of transposeTables(text).split(LINE_SEPARATOR_PATTERN)) {
    const line = normalizeLine(cell).replace(LINE_PREFIX_PATTERN, '');
    if (line === '') {
      continue;
    }
    const isContinuation =
      CONTINUATION_PATTERN.test(line) ||
      INCOMPLETE_LINE_PATTERN.test(lines.at(-1) ?? '');
    lines.push(
      isContinuation && lines.length > 0 ? `${lines.pop()} ${line}` : line,
    );
  }
  return lines;
}
