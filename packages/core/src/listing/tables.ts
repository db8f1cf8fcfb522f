const CELL_SEPARATOR_PATTERN = /[\t|]/;
const LABEL_ROW = '(?=.*[\\t|])[^\\d\\r\\n]+$';
const VALUE_ROW = '(?=.*[\\t|])(?=.*\\d).+';
/** Every cell has a digit. */
const NUMERIC_ROW =
  '(?:[^\\d\\t|\\n]*\\d[^\\t|\\n]*[\\t|])+[^\\d\\t|\\n]*\\d[^\\t|\\n]*';
const TABLE_PATTERN = new RegExp(
  `^(?:${LABEL_ROW}(?:\\r?\\n${VALUE_ROW})+|${NUMERIC_ROW}\\n${LABEL_ROW})`,
  'gm',
);
const FIGURE_LABEL_PATTERN = /^ ?\S*(?:zimmer|fläche|preis|miete)(?: \S+)? ?$/i;

/** The digit in the unit "m2" does not count. */
function startsWithNumericCell(row: string[] = []): boolean {
  return /(?<!m)\d/.test(row.find(Boolean) ?? '');
}

function transposeTable(table: string): string {
  const rows = table
    .split(/\r?\n/)
    .map(row => row.split(CELL_SEPARATOR_PATTERN));
  const isLabelRowLast = startsWithNumericCell(rows[0]);
  const [labels = [], values = [], ...otherRows] = isLabelRowLast
    ? rows.reverse()
    : rows;
  const hasFigureColumns =
    labels.filter(label => FIGURE_LABEL_PATTERN.test(label)).length > 1;
  const hasLabelRow =
    hasFigureColumns || (!isLabelRowLast && startsWithNumericCell(values));
  if (!hasLabelRow || labels.length !== values.length) {
    return table;
  }
  if (hasFigureColumns && otherRows[0]?.length === labels.length) {
    return '';
  }
  return labels
    .map((label, index) => label && `${label}: ${values[index]}`)
    .concat(otherRows.flat())
    .join('\n');
}

/**
 * Rewrites a row of labels and the adjacent row of values as "label: value" lines. Drops a table
 * of figures with several rows of values, since it lists units.
 */
export function transposeTables(text: string): string {
  return text.replace(TABLE_PATTERN, transposeTable);
}
