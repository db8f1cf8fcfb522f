const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const LINE_SEPARATOR_PATTERN = /[\r\n\t\u2028|•·]/;
/** Captures a row of cells without digits, and a next row whose first cell has one. */
const HEADER_TABLE_PATTERN =
  /^(?=.*[\t|])([^\d\r\n]+)\r?\n(?=\|?[^\t|\n\d]*\d)(.+)$/gm;
/** E-mail quotation marks and list bullets. */
const LINE_PREFIX_PATTERN = /^(?:> ?)*(?:[-–*✓✔✅▪►] )?/;
const CONTINUATION_PATTERN = /^(?:[:,]|\/ ?(?:m[²2]|qm|monat)|(?:m²|qm|€)$)/i;
const INCOMPLETE_LINE_PATTERN = /^(?:€|ab|ca\.)$/i;
const FIGURE_PATTERN = /\d ?(?:€|eur|m²|m2|qm)|€ ?\d/i;
const SUGGESTION_HEADING_PATTERN =
  /^(?:(?:ähnliche|aehnliche|vergleichbare|weitere|andere|empfohlene|passende|similar|other|more|related|recommended) (?:\S+ )?(?:angebote|anzeigen|immobilien|objekte|inserate|wohnungen|häuser|listings|properties|homes)|.{0,40}könnten? (?:sie|dich|dir|ihnen) (?:auch|ebenfalls)|you (?:may|might) also|(?:unsere )?(?:empfehlungen|vorschläge)(?: für \S+)?:?$)/i;
const SIGNATURE_PATTERN =
  /^(?:(?:mit )?(?:\S+ )?gr(?:ü|ue|u)(?:ß|ss)(?:en?)?(?: aus .+)?[,!.]?$|mit freundlichen|(?:mfg|vg|lg|--)$|(?:kind|best) regards)/i;

export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Rewrites a header row and the row below it as "label: value" lines. */
function transposeHeaderTables(text: string): string {
  return text.replace(
    HEADER_TABLE_PATTERN,
    (table, header: string, row: string) => {
      const labels = header.split(/[\t|]/);
      const values = row.split(/[\t|]/);
      return labels.length === values.length
        ? labels
            .map((label, index) => label && `${label}: ${values[index]}`)
            .join('\n')
        : table;
    },
  );
}

/** Returns one entry per line or table cell, and rejoins a value with its detached unit. */
export function splitTextLines(text: string): string[] {
  const lines: string[] = [];
  for (const cell of transposeHeaderTables(text).split(
    LINE_SEPARATOR_PATTERN,
  )) {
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

/** Drops what follows the listing: suggestions of other listings, or an e-mail's signature. */
export function selectListingLines(lines: string[]): string[] {
  // The note above a forwarded e-mail has a greeting too.
  const firstFigureIndex = lines.findIndex(line => FIGURE_PATTERN.test(line));
  const endIndex = lines.findIndex(
    (line, index) =>
      (index > 0 && SUGGESTION_HEADING_PATTERN.test(line)) ||
      (index > firstFigureIndex && SIGNATURE_PATTERN.test(line)),
  );
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}
