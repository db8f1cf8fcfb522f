import { isUnitHeader, parseHeader } from '@giebel/core';

/** The header is expected among this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_HEADER_SCORE = 2;
/** A number with an optional unit, a date, a ZIP, an e-mail address or a link. A year can be a header. */
const VALUE_PATTERN =
  /^(?!20\d\d$)\W?\d[^a-z]{0,40}([a-z]{1,3}\W*)?$|\d{5}|\w@\w|https?:|www\./i;

function countValues(cells: string[]): number {
  return cells.filter(cell => VALUE_PATTERN.test(cell.trim())).length;
}

export function hasValues(cells: string[]): boolean {
  return countValues(cells) > 0;
}

function isRecognized(header: string): boolean {
  return parseHeader(header).candidates.length > 0;
}

function isUnambiguous(header: string): boolean {
  return parseHeader(header).candidates.some(({ isAmbiguous }) => !isAmbiguous);
}

/** "Wohnung", "Makler" and "Besichtigung" also occur in data rows, which the values beside them reveal. */
function getHeaderScore(cells: string[]): number {
  const valueCount = countValues(cells);
  const fields = cells
    .filter(cell => cell !== '' && (valueCount === 0 || isUnambiguous(cell)))
    .flatMap(cell => parseHeader(cell).candidates[0]?.field ?? []);
  return new Set(fields).size - valueCount;
}

/** Recognizes the header of a further table among data rows. */
export function isHeaderRow(cells: string[]): boolean {
  return (
    !hasValues(cells) &&
    getHeaderScore(cells.filter(isUnambiguous)) >= MIN_HEADER_SCORE
  );
}

/** A second header row holds only units, or names fields where the first row has none. */
export function isSecondHeaderRow(
  firstCells: string[],
  secondCells: string[],
): boolean {
  // A cell that is merged across both rows has the same text in each.
  const ownCells = secondCells.filter(
    (cell, index) => cell.trim() !== '' && cell !== firstCells[index],
  );
  return (
    ownCells.length > 0 &&
    !hasValues(ownCells) &&
    (ownCells.every(isUnitHeader) ||
      (ownCells.filter(isRecognized).length >= MIN_HEADER_SCORE &&
        secondCells.some(
          (cell, index) => !firstCells[index] && isUnambiguous(cell),
        )))
  );
}

/** Joins "Miete" and "Jahr". A heading in firstCells extends over the empty cells on its right. */
export function joinHeaderRows(
  firstCells: string[],
  secondCells: string[],
): string[] {
  const length = Math.max(firstCells.length, secondCells.length);
  let heading = '';
  return Array.from({ length }, (_, index) => {
    const firstCell = firstCells[index] ?? '';
    const secondCell = secondCells[index] ?? '';
    heading = firstCell || heading;
    if (secondCell === '' || secondCell === firstCell) {
      return firstCell;
    }
    const header = `${heading} ${secondCell}`;
    // "Eckdaten" adds nothing to "Ort", whereas "Makler" makes it someone else's city.
    const isHeadingIrrelevant =
      !isRecognized(header) &&
      isRecognized(secondCell) &&
      !isUnitHeader(secondCell) &&
      !parseHeader(heading).contactType;
    return isHeadingIrrelevant ? secondCell : header;
  });
}

/** Returns the index at which the header with the most known fields starts, or undefined if none has two. */
export function findHeaderRowIndex(rows: string[][]): number | undefined {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(getHeaderScore);
  const maxScore = Math.max(...scores);
  if (maxScore < MIN_HEADER_SCORE) {
    return undefined;
  }
  const index = scores.indexOf(maxScore);
  const hasHeadingRow =
    (scores[index - 1] ?? 0) >= MIN_HEADER_SCORE &&
    isSecondHeaderRow(rows[index - 1] ?? [], rows[index] ?? []);
  return hasHeadingRow ? index - 1 : index;
}
