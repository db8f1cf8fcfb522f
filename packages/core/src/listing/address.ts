import {
  CITY_SOURCE,
  parseAddressLine,
  parseStreetLine,
  STREET_SOURCE,
} from './addressLine';
import { findCountryCode } from './countries';
import { mergeListingDrafts, type ListingDraft } from './listing';
import { containsFigure } from './listingLines';

/** An address without a label counts only within this many lines of the title. */
const MAX_UNLABELLED_LINE_INDEX = 45;
const MAX_ADVERTISER_NAME_LENGTH = 60;
// Distances are counted in lines above the ZIP.
const MAX_LABEL_DISTANCE = 2;
const MAX_HEADING_DISTANCE = 4;

const DETACHED_ZIP_PATTERN = /(?:^|, ?)\d{4,5}(?: [–—-])?$/;
const PROPERTY_ADDRESS_LABEL_PATTERN =
  /^objekt[ /-]?(?:adresse|anschrift|standort|lage) ?(?::|$)/i;
const ADDRESS_LABEL_PATTERN =
  /^(?:adresse|anschrift|standort|lage|address|location) ?(?::|$)/i;
const ADVERTISER_HEADING_PATTERN =
  /^(?:ihre? )?(?:persönlicher? )?(?:ansprechpartner|makler|berater)(?:in)?(?::|$)/i;
const ADVERTISER_NAME_PATTERN =
  /\b(?:gmbh|ohg|gbr|kg|e\. ?k|immobilien|real estate|amtsgericht|impressum)\b|& partner|makler(?:in)?\b|büro(?![\w-])|^(?:anbieter|kontakt)(?::|$)|gr(?:ü|ue)(?:ß|ss)e/i;
const OFFICE_PATTERN = /gmbh|amtsgericht|büro\b/i;
const CONTACT_LINE_PATTERN =
  /^(?:tel|telefon|fon|fax|mobil)\b.*\d|^(?:[tm]:? )?\+\d\d|^[tm]:? 0\d|^(?:e-?mail:? )?\S+@\S+$/i;

const STREET_FIELD_PATTERN = new RegExp(
  `^Stra(?:ß|ss)e ?(?::\\s|\\n)(${STREET_SOURCE})$`,
  'm',
);
const HOUSE_NUMBER_LABEL_PATTERN = /\nHaus(?:nummer|-?nr\.?) ?:?\s(?=\d)/i;
const ZIP_LABEL_PATTERN = /^(?:PLZ|Postleitzahl)/i;
const ZIP_FIELD_PATTERN = /^(?:PLZ|Postleitzahl) ?:?\s(\d{4,5})$/im;
/** Without a colon, "Ort" counts only beside the ZIP's row, since contact forms have that label too. */
const CITY_FIELD_PATTERN = new RegExp(
  `(?:^(?:Ort|Stadt) ?:\\s|\\d\\nOrt\\n|^Ort\\n(?=.+\\nPLZ\\n\\d))(${CITY_SOURCE})$`,
  'm',
);
const COUNTRY_FIELD_PATTERN = /^(?:Land|Country) ?:?\s(.+)$/m;

/** Markup often puts the ZIP and the city into elements of their own. */
function joinDetachedZips(lines: string[]): string[] {
  const joinedLines: string[] = [];
  for (const line of lines) {
    const isCity =
      DETACHED_ZIP_PATTERN.test(joinedLines.at(-1) ?? '') &&
      !/(?:nr\.?|nummer|id|code|jahr|plz|postleitzahl|kaution) ?:?$/i.test(
        joinedLines.at(-2) ?? '',
      );
    joinedLines.push(isCity ? `${joinedLines.pop()} ${line}` : line);
  }
  return joinedLines;
}

/** Returns lines[index] and the count lines above it. */
function getLinesUpTo(lines: string[], index: number, count: number): string[] {
  return lines.slice(Math.max(0, index - count), index + 1);
}

function isInAdvertiserSection(lines: string[], index: number): boolean {
  // A heading with key facts below it is the name of a tab.
  const nearestLine = getLinesUpTo(lines, index, MAX_HEADING_DISTANCE)
    .reverse()
    .find(
      line => ADVERTISER_HEADING_PATTERN.test(line) || containsFigure(line),
    );
  return ADVERTISER_HEADING_PATTERN.test(nearestLine ?? '');
}

function isAdvertiserAddress(lines: string[], index: number): boolean {
  return (
    isInAdvertiserSection(lines, index) ||
    getLinesUpTo(lines, index, MAX_LABEL_DISTANCE).some(
      line =>
        line.length < MAX_ADVERTISER_NAME_LENGTH &&
        ADVERTISER_NAME_PATTERN.test(line),
    ) ||
    OFFICE_PATTERN.test(lines[index] ?? '') ||
    CONTACT_LINE_PATTERN.test(lines[index + 1] ?? '')
  );
}

function hasLabel(
  lines: string[],
  index: number,
  labelPattern: RegExp,
): boolean {
  return getLinesUpTo(lines, index, MAX_LABEL_DISTANCE).some(line =>
    labelPattern.test(line),
  );
}

function isPropertyAddress(lines: string[], index: number): boolean {
  return index <= MAX_UNLABELLED_LINE_INDEX
    ? ADDRESS_LABEL_PATTERN.test(lines[index] ?? '') ||
        !isAdvertiserAddress(lines, index)
    : hasLabel(lines, index, ADDRESS_LABEL_PATTERN) &&
        !isAdvertiserAddress(lines, index);
}

/** Finds an address that is written as on an envelope, in one line or several. */
function findAddressBlock(
  lines: string[],
  country?: string | null,
): ListingDraft {
  const candidates = lines.flatMap((line, index) => {
    const address = /\d{4}/.test(line) && parseAddressLine(line, country);
    if (!address) {
      return [];
    }
    const street = parseStreetLine(lines[index - 1] ?? '');
    return { index, address: mergeListingDrafts(address, { street }) };
  });
  const labelledCandidate = candidates.find(
    ({ index }) =>
      hasLabel(lines, index, PROPERTY_ADDRESS_LABEL_PATTERN) &&
      !OFFICE_PATTERN.test(lines[index] ?? ''),
  );
  if (labelledCandidate) {
    return labelledCandidate.address;
  }
  const [first = {}, second = {}] = candidates
    .filter(({ index }) => isPropertyAddress(lines, index))
    .map(({ address }) => address);
  // The title may name the ZIP before the full address does.
  return !first.street && second.street && second.zip === first.zip
    ? second
    : first;
}

/** Finds an address whose parts each have a label, as in a table. */
function findAddressFields(lines: string[]): ListingDraft {
  const text = lines
    .slice(0, MAX_UNLABELLED_LINE_INDEX)
    .join('\n')
    .replace(HOUSE_NUMBER_LABEL_PATTERN, ' ');
  return {
    street: STREET_FIELD_PATTERN.exec(text)?.[1],
    zip: ZIP_FIELD_PATTERN.exec(text)?.[1],
    city: CITY_FIELD_PATTERN.exec(text)?.[1],
    country: findCountryCode(COUNTRY_FIELD_PATTERN.exec(text)?.[1]),
  };
}

/** Finds the property's address in lines, which start at the title, and skips the advertiser's. */
export function findAddress(
  lines: string[],
  country?: string | null,
): ListingDraft {
  const fields = findAddressFields(lines);
  const block = findAddressBlock(
    joinDetachedZips(lines),
    fields.country ?? country,
  );
  if (!fields.zip || fields.zip === block.zip) {
    return mergeListingDrafts(block, fields);
  }
  const zipLabelIndex = lines.findIndex(line => ZIP_LABEL_PATTERN.test(line));
  return isAdvertiserAddress(lines, zipLabelIndex) ? block : fields;
}
