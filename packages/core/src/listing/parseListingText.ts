import { findAddress } from './address';
import { parseAddressLine } from './addressLine';
import { findFigures } from './figures';
import { createListing, type Listing } from './listing';
import { selectListingLines } from './listingLines';
import { splitTextLines } from './textLines';

export const MAX_LISTING_TEXT_LENGTH = 20_000;
const MAX_HEADLINE_LENGTH = 160;
const MAX_HEADLINE_INDEX = 8;

const SUBJECT_PATTERN =
  /^(?:betreff|subject|titel|title|objekt) ?: (?:(?:re|aw|wg|fwd?): ?)*(.*[a-z]{3}.*)/i;
const PROPERTY_TYPE_PATTERN =
  /wohnung|haus\b|hälfte|grundst|villa|apartment|loft|maisonette|bungalow|altbau|neubau|dachgeschoss|kapitalanlage|house|\b(?:etw|mfh|efh|dhh|whg|flat)\b/i;
const FIGURE_LINE_PATTERN =
  /^(?:\S*preis:? )?[\d., ]+(?:€|eur|m²|qm)(?: vb| grundstück)?$/i;
/** A greeting, a link, a labelled value or a part of a sentence. */
const NOT_A_HEADLINE_PATTERN =
  /^(?:Sehr geehrte|Hallo|Guten |Liebe[r ]|Moin|Hi\b|Dear|Hello|Ich |Wir |Anbei|[a-zäöü])|https?:|^[^:]{1,20}: (?:ca\. )?[\d€]|@|[,.:]$/;

/** A headline names the type of property, or opens the text directly above the address or a figure. */
function isHeadline(line: string, index: number, lines: string[]): boolean {
  const nextLine = lines[index + 1] ?? '';
  const isAboveKeyFacts =
    index === 0 &&
    !/\d|gmbh|immobilien/i.test(line) &&
    (FIGURE_LINE_PATTERN.test(nextLine) || parseAddressLine(nextLine) !== null);
  return (
    line.includes(' ') &&
    line.length <= MAX_HEADLINE_LENGTH &&
    !NOT_A_HEADLINE_PATTERN.test(line) &&
    !FIGURE_LINE_PATTERN.test(line) &&
    (PROPERTY_TYPE_PATTERN.test(line) || isAboveKeyFacts)
  );
}

function findTitle(lines: string[]): string | undefined {
  return (
    lines.map(line => SUBJECT_PATTERN.exec(line)?.[1]).find(Boolean) ??
    lines.slice(0, MAX_HEADLINE_INDEX).find(isHeadline)
  );
}

/** Reads the copied text of a listing or of an agent's e-mail. Returns null if it states no property. */
export function parseListingText(text: string): Listing | null {
  const lines = selectListingLines(
    splitTextLines(text.slice(0, MAX_LISTING_TEXT_LENGTH)),
  );
  return createListing({
    title: findTitle(lines),
    ...findAddress(lines),
    ...findFigures(lines),
  });
}
