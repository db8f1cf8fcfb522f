const FORMULA_PATTERN = /^['\s]*[=+\-@\t\r]/;
/** Excel would convert "04229", "1-2" or "1E5" to a number or a date. */
const NUMBER_LIKE_PATTERN = /^(0\d+|\d{12,}|\d+([-./:,e]\d+)+)$/i;
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const PLACEHOLDER_PATTERN =
  /^([-–—?/.]+( ?€)?|k\. ?a\.?|n[./] ?[av]\.?|na|nan|null|none|tbd|unbekannt|unknown|#(nv|n\/a|div\/0!|wert!|value!|bezug!|ref!|name\?))$/i;
const DITTO_PATTERN =
  /^\s*([-–]* ?["“”„] ?[-–]*|ditt?o|dto\.?|s\. ?o\.?|siehe oben)\s*$/i;

/** Makes Excel keep text as it is. unescapeCellText and trimming reverse it. */
export function escapeCellText(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  // A no-break space prevents the conversion and, unlike an apostrophe, is invisible.
  return NUMBER_LIKE_PATTERN.test(text) ? `${text}\u00a0` : text;
}

/** Also unwraps ="04229", with which other programs protect a leading zero. */
export function unescapeCellText(cell: string): string {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) {
    return cell.slice(1);
  }
  if (cell.endsWith('\u00a0') && NUMBER_LIKE_PATTERN.test(cell.slice(0, -1))) {
    return cell.slice(0, -1);
  }
  return cell.startsWith('=') ? cell.replace(TEXT_FORMULA_PATTERN, '$1') : cell;
}

/** Recognizes what people and Excel write in place of a value, such as "k. A." or "#NV". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Replaces "dito", "s. o." and ditto marks with the cell above. */
export function resolveDittoCells(
  cells: string[],
  previousCells: string[],
): string[] {
  return cells.map((cell, index) =>
    DITTO_PATTERN.test(cell) ? (previousCells[index] ?? cell) : cell,
  );
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}
