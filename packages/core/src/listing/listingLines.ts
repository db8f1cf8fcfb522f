const FIGURE_PATTERN = /\d ?(?:€|eur|m²|m2|qm)|€ ?\d/i;
const SUGGESTION_HEADING_PATTERN =
  /^(?:(?:ähnliche|aehnliche|vergleichbare|weitere|andere|empfohlene|passende|similar|other|more|related|recommended) (?:\S+ )?(?:angebote|anzeigen|immobilien|objekte|inserate|wohnungen|häuser|listings|properties|homes)|.{0,40}könnten? (?:sie|dich|dir|ihnen) (?:auch|ebenfalls)|vielleicht (?:gefällt|interessier)|you (?:may|might) also|(?:unsere )?(?:empfehlungen|vorschläge)(?: für \S+)?:?$)/i;
const SIGNATURE_PATTERN =
  /^(?:(?:mit )?(?:\S+ )?gr(?:ü|ue|u)(?:ß|ss)(?:en?)?(?: aus .+|,(?: \S+){1,3})?[,!.]?$|mit freundlichen|(?:mfg|vg|lg|--)$|(?:kind|best) regards)/i;
const EXAMPLE_HEADING_PATTERN =
  /^(?:\S+ )?(?:(?:finanzierungs|rechen)beispiel|(?:beispiel|muster)(?:be)?rechnung):?$/i;
/** A row about one unit or floor, as in "WE 1: 2 Zimmer". */
const UNIT_ROW_PATTERN =
  /^(?:(?:we|wohnung|whg\.?|einheit|top) ?\d+|(?:\d\. ?)?[edou]g(?: links| rechts| mitte)?) ?:/i;
/** The rest of a sentence that describes some units or one floor. */
const UNIT_SENTENCE_PATTERN =
  /(?:(?:zimmer|raum)-?(?:wohnungen|einlieger)|einliegerwohnung (?:mit|hat|von)|geschoss (?:befinden sich|liegen|gibt es|bietet|verfügt)).*?(?:(?<!ca)\. |$)/gi;

export function containsFigure(line: string): boolean {
  return FIGURE_PATTERN.test(line);
}

/** Drops what follows the listing: suggestions of other listings, or an e-mail's signature. */
export function selectListingLines(lines: string[]): string[] {
  // The note above a forwarded e-mail has a greeting too.
  const firstFigureIndex = lines.findIndex(containsFigure);
  const endIndex = lines.findIndex(
    (line, index) =>
      (index > 0 && SUGGESTION_HEADING_PATTERN.test(line)) ||
      (index > firstFigureIndex && SIGNATURE_PATTERN.test(line)),
  );
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

export function omitExampleCalculation(lines: string[]): string[] {
  const index = lines.findIndex(line => EXAMPLE_HEADING_PATTERN.test(line));
  return index === -1 ? lines : lines.slice(0, index);
}

/** A single unit row describes the offered apartment, whereas several describe parts of a building. */
export function omitUnitDescriptions(lines: string[]): string[] {
  const otherLines = lines.filter(line => !UNIT_ROW_PATTERN.test(line));
  return (lines.length - otherLines.length > 1 ? otherLines : lines).map(line =>
    line.replace(UNIT_SENTENCE_PATTERN, '… '),
  );
}
