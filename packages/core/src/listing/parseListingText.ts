import { findAddress } from './address';
import { findFigures } from './figures';
import { createListing, type Listing } from './listing';
import { selectListingLines, splitTextLines } from './textLines';

export const MAX_LISTING_TEXT_LENGTH = 20_000;
const MAX_HEADLINE_LENGTH = 160;
const MAX_HEADLINE_INDEX = 8;

const SUBJECT_PATTERN =
  /^(?:betreff|subject|titel|title|objekt) ?: (?:(?:re|aw|wg|fwd?): ?)*(.*[a-z]{3}.*)/i;
const PROPERTY_TYPE_PATTERN =
  /wohnung|haus\b|hälfte|grundst|villa|apartment|loft|maisonette|bungalow|altbau|neubau|dachgeschoss|kapitalanlage|house|\b(?:etw|mfh|efh|dhh|whg|flat)\b/i;
/** A greeting, a link, a labelled value or a part of a sentence. */
const NOT_A_HEADLINE_PATTERN =
  /^(?:Sehr geehrte|Hallo|Guten |Liebe[r ]|Moin|Hi\b|Dear|Hello|Ich |Wir |Anbei|[a-zäöü])|https?:|^[^:]{1,20}: (?:ca\. )?[\d€]|@|[,.:]$/;

function findTitle(lines: string[]): string | undefined {
  const subject = lines
    .map(line => SUBJECT_PATTERN.exec(line)?.[1])
    .find(Boolean);
  return (
    subject ??
    lines
      .slice(0, MAX_HEADLINE_INDEX)
      .find(
        (line, index) =>
          line.length <= MAX_HEADLINE_LENGTH &&
          !NOT_A_HEADLINE_PATTERN.test(line) &&
          (PROPERTY_TYPE_PATTERN.test(line) ||
            (index === 0 &&
              /^\D+ \D+ \D+$/.test(line) &&
              !/gmbh|immobilien|nachricht/i.test(line))),
      )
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
