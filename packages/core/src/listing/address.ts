import { mergeListingDrafts, type ListingDraft } from './listing';

/** An address without a label counts only within this many lines of the title. */
const MAX_UNLABELLED_LINE_INDEX = 45;
const MAX_LINE_LENGTH = 600;
const FOUR_DIGIT_ZIP_COUNTRIES = ['AT', 'CH', 'BE', 'LU', 'DK'];

const NAME = "[A-ZÀ-ÖØ-Þ][A-Za-zÀ-ž'’-]{1,40}";
const CITY_PREFIX =
  '(?:Bad|Sankt|St\\.|Neu|Alt|Groß|Klein|Hohen|Königs|Markt|Wiener|Lutherstadt|Ostseebad|[A-Z][a-zä]+isch) ';
const CITY_SUFFIX = ` (?:(?:am|im|an der|ob der|in der|vor der|auf|bei|unter) |[aib]\\. ?(?:d\\. ?)?)${NAME}`;
const CITY_QUALIFIER =
  ' (?:am Main|im Breisgau|an der Ruhr|am Rhein|\\((?:Saale|Oder|Main|Allgäu|Ems|Pfalz|Elbe|Havel|Müritz|Westf\\.)\\))';
/** Within a sentence, the next capitalized word may be any noun, so only known forms extend the name. */
const CITY = `(?:${CITY_PREFIX})?${NAME}(?:${CITY_QUALIFIER}|(?: ${NAME})?(?:${CITY_SUFFIX})?(?=$| ?[,(/]| [–-] ))?`;
const ZIP_START = '(?<![\\w.,/+-])';
const FIVE_DIGIT_LOCALITY_PATTERN = new RegExp(
  `${ZIP_START}(?:D-|(A|CH)-(?=\\d{4} ))?(\\d{5}|(?<=-)\\d{4}|1\\d\\d0(?= Wien))(?: [–—-])? (${CITY})`,
);
const FOUR_DIGIT_LOCALITY_PATTERN = new RegExp(
  `(?<=^|, ?|in |\\(|(?:Adresse|Lage|Ort): )(?:(A|CH)-)?(\\d{4})(?: [–—-])? (${CITY})`,
);
/** The form "Leipzig (04229)". */
const TRAILING_ZIP_PATTERN = new RegExp(`(?<=^|, )(${CITY}) \\((\\d{4,5})\\)$`);
const DETACHED_ZIP_PATTERN = /(?:^|, ?)\d{4,5}(?: [–—-])?$/;
const NOT_A_CITY_PATTERN =
  /^(?:euro?|vh?b|chf|kwh|qm|zimmer|baujahr|\S*(?:preis|fläche|miete|wohnung|familienhaus))(?: |$)/i;
const NOT_A_ZIP_PREFIX_PATTERN =
  /(?:nr\.?|nummer|\bid|objekt|exposé|preis|€|tel\.?|fax):? ?$/i;

const HOUSE_NUMBER = '\\d{1,4}(?: ?[a-zA-Z])?(?: ?[/–-] ?\\d{1,4}[a-z]?)?';
const STREET_TYPE =
  '(?:[Ss]tra(?:ß|ss)e|[Ss]tr\\.?|[Ww]eg|[Aa]llee|(?<!tell|ark|au)[Pp]latz|[Gg]asse|[Rr]ing|[Dd]amm|[Uu]fer|[Cc]haussee|[Pp]fad|[Ss]teig)';
const TYPED_STREET = `(?:(?:Alte|Neue|Große|Kleine|Obere|Untere|Lange)r? )?(?:${NAME}er |${NAME}|(?<=er? ))${STREET_TYPE}`;
const PREPOSITION_STREET = `(?:Am|Im|Zum|Zur|(?:An|Auf|In|Hinter|Unter|Vor) de[mnr]) ${NAME}(?: ${NAME})?`;
const STREET_AT_END_PATTERN = new RegExp(
  `(?<=^| )(?:${TYPED_STREET}(?: ?(?:${HOUSE_NUMBER}|[xX]{1,3}))?|${PREPOSITION_STREET} ${HOUSE_NUMBER})$`,
);
const NUMBERED_NAME_PATTERN = new RegExp(
  `^(?!Zimmer|Etage|Baujahr|Wohnung|Haus |Top |WE )${NAME}\\.?(?: (?:de[mnrs]|\\d\\d?\\.|${NAME}\\.?)){0,3} ${HOUSE_NUMBER}$`,
);

const ADDRESS_LABEL_PATTERN =
  /^(?:(?:objekt[ /-]?)?(?:adresse|anschrift|standort|lage)|address|location) ?(?::|$)/i;
const ADVERTISER_PATTERN =
  /\b(?:gmbh|ohg|gbr|kg|e\. ?k|immobilien|amtsgericht|impressum)\b|makler(?:in)?\b|büro\b|^(?:anbieter|kontakt|(?:ihre? )?ansprechpartner(?:in)?)(?::|$)|gr(?:ü|ue)(?:ß|ss)e/i;
const PHONE_LINE_PATTERN = /^(?:tel|telefon|fon|fax|mobil)\b.*\d/i;

/** Reads a line such as "Lindenstraße 14, 04229 Leipzig (Plagwitz)". Returns null without ZIP and city. */
export function parseAddressLine(
  text: string,
  country?: string | null,
): ListingDraft | null {
  const line = text
    .slice(0, MAX_LINE_LENGTH)
    .replace(TRAILING_ZIP_PATTERN, '$2 $1');
  const pattern = FOUR_DIGIT_ZIP_COUNTRIES.includes(country ?? '')
    ? FOUR_DIGIT_LOCALITY_PATTERN
    : FIVE_DIGIT_LOCALITY_PATTERN;
  const match = pattern.exec(line);
  if (!match) {
    return null;
  }
  const [locality, countryPrefix, zip = '', city = ''] = match;
  const textBefore = line.slice(0, match.index);
  if (
    NOT_A_CITY_PATTERN.test(city) ||
    NOT_A_ZIP_PREFIX_PATTERN.test(textBefore)
  ) {
    return null;
  }
  const textAfter = line.slice(match.index + locality.length);
  const street = [
    ...textBefore
      .replace(/(?:,| in| [–-])? ?$/, '')
      .split(/[,:]/)
      .slice(-2)
      .reverse(),
    ...textAfter.split(',').slice(1, 2),
  ]
    .map(part => part.trim())
    .map(
      part =>
        NUMBERED_NAME_PATTERN.exec(part) ?? STREET_AT_END_PATTERN.exec(part),
    )
    .find(Boolean)?.[0];
  const impliedCountry = countryPrefix === 'CH' ? 'CH' : 'AT';
  return {
    street,
    zip,
    city,
    country: country ?? (zip.length === 4 ? impliedCountry : null),
  };
}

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

function isPropertyAddress(lines: string[], index: number): boolean {
  const block = lines.slice(Math.max(0, index - 2), index + 1);
  const isAdvertiser =
    block.some(line => line.length < 60 && ADVERTISER_PATTERN.test(line)) ||
    /gmbh|amtsgericht|büro\b/i.test(lines[index] ?? '') ||
    PHONE_LINE_PATTERN.test(lines[index + 1] ?? '');
  if (
    ADDRESS_LABEL_PATTERN.test(lines[index] ?? '') &&
    index <= MAX_UNLABELLED_LINE_INDEX
  ) {
    return true;
  }
  return (
    !isAdvertiser &&
    (index <= MAX_UNLABELLED_LINE_INDEX ||
      block.some(line => ADDRESS_LABEL_PATTERN.test(line)))
  );
}

function findAddressBlock(
  lines: string[],
  country?: string | null,
): ListingDraft {
  const addresses = lines.flatMap((line, index) => {
    const address = /\d{4}/.test(line) && parseAddressLine(line, country);
    if (!address || !isPropertyAddress(lines, index)) {
      return [];
    }
    const previousLine = (lines[index - 1] ?? '')
      .slice(-MAX_LINE_LENGTH)
      .replace(/(?: ?,| in)$/, '');
    const street = STREET_AT_END_PATTERN.exec(previousLine)?.[0];
    // A title may end in the name of a nearby street or square.
    const isStreetLine = street === previousLine || /\d/.test(street ?? '');
    return [mergeListingDrafts(address, isStreetLine ? { street } : {})];
  });
  // The title may name the ZIP before the full address does.
  const [first = {}] = addresses;
  return (
    addresses
      .slice(0, 2)
      .find(({ zip, street }) => street && zip === first.zip) ?? first
  );
}

function findFieldValue(lines: string[], pattern: RegExp): string | undefined {
  return pattern.exec(
    lines.slice(0, MAX_UNLABELLED_LINE_INDEX).join('\n'),
  )?.[1];
}

const STREET_FIELD_PATTERN = new RegExp(
  `^Stra(?:ß|ss)e ?(?::\\s|\\n)(${TYPED_STREET}(?: ?${HOUSE_NUMBER})?|${PREPOSITION_STREET} ${HOUSE_NUMBER})$`,
  'm',
);
const ZIP_FIELD_PATTERN = /^(?:PLZ|Postleitzahl) ?:?\s(\d{4,5})$/im;
const CITY_FIELD_PATTERN = new RegExp(
  `(?:^(?:Ort|Stadt) ?:\\s|\\d\\nOrt\\n)(${CITY})$`,
  'm',
);

/** Finds the property's address in lines, which start at the title, and skips the advertiser's. */
export function findAddress(
  lines: string[],
  country?: string | null,
): ListingDraft {
  const block = findAddressBlock(joinDetachedZips(lines), country);
  const zip = findFieldValue(lines, ZIP_FIELD_PATTERN);
  if (block.zip && zip && zip !== block.zip) {
    return block;
  }
  return mergeListingDrafts(block, {
    street: findFieldValue(lines, STREET_FIELD_PATTERN),
    zip,
    city: findFieldValue(lines, CITY_FIELD_PATTERN),
  });
}
