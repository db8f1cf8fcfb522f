import type { ListingDraft } from './listing';

const MAX_LINE_LENGTH = 600;
const FOUR_DIGIT_ZIP_COUNTRIES = ['AT', 'CH', 'BE', 'LU', 'DK'];

const NAME = "[A-ZÀ-ÖØ-Þ][A-Za-zÀ-ž'’-]{1,40}";
const CITY_PREFIX =
  '(?:Bad|Sankt|St\\.|Neu|Alt|Groß|Klein|Hohen|Königs|Markt|Wiener|Maria|Porta|Schlo(?:ß|ss)|Hann\\.|(?:Luther|Hanse)stadt|(?:Ost|Nord)seebad|[A-Z][a-z]+dorfer|[A-Z][a-zä]+isch) ';
const CITY_SUFFIX = ` (?:(?:am|im|an der|ob der|in der|vor der|auf|bei|unter) |[aib]\\. ?(?:d\\. ?)?)${NAME}`;
const CITY_QUALIFIER =
  ' (?:am Main|im Breisgau|an der Ruhr|am Rhein|\\((?:Saale|Oder|Main|Allgäu|Ems|Pfalz|Elbe|Havel|Müritz|Westf\\.)\\))';
/** The next capitalized word may be a district or any noun, so only known forms extend the name. */
export const CITY_SOURCE = `(?:${CITY_PREFIX})?${NAME}(?:${CITY_QUALIFIER}|${CITY_SUFFIX}(?=$| ?[,(/]| [–-] ))?`;
const AUSTRIAN_CITY = '(?:Wien|Graz|Linz|Salzburg|Innsbruck|Klagenfurt)';
const ZIP_START = '(?<![\\w.,/+-])';
const FIVE_DIGIT_LOCALITY_PATTERN = new RegExp(
  `${ZIP_START}(?:D-|(A|CH)-(?=\\d{4} ))?(\\d{5}|(?<=-)\\d{4}|\\d{4}(?= ${AUSTRIAN_CITY}\\b))(?: [–—-])? (${CITY_SOURCE})`,
);
const FOUR_DIGIT_LOCALITY_PATTERN = new RegExp(
  `(?<=^|, ?|in |\\(|(?:Adresse|Lage|Ort): )(?:(A|CH)-)?(\\d{4})(?: [–—-])? (${CITY_SOURCE})`,
);
/** The form "Leipzig (04229)". */
const TRAILING_ZIP_PATTERN = new RegExp(
  `(?<=^|, )(${CITY_SOURCE}) \\((\\d{4,5})\\)$`,
);
const NOT_A_CITY_PATTERN =
  /^(?:euro?|vh?b|chf|kwh|qm|zimmer|baujahr|\S*(?:preis|fläche|miete|wohnung|familienhaus|ierung|bezug))(?: |$)/i;
const NOT_A_ZIP_PREFIX_PATTERN =
  /(?:nr\.?|nummer|\bid|objekt|exposé|preis|€|tel\.?|fax):? ?$/i;

const HOUSE_NUMBER = '\\d{1,4}(?: ?[a-zA-Z])?(?: ?[/–-] ?\\d{1,4}[a-z]?)?';
const STREET_TYPE =
  '(?:[Ss]tra(?:ß|ss)e|[Ss]tr\\.?|[Ww]eg|[Aa]llee|(?<!tell|ark|au)[Pp]latz|[Gg]asse|[Rr]ing|[Dd]amm|[Uu]fer|[Cc]haussee|[Pp]fad|[Ss]teig)';
const TYPED_STREET = `(?:(?:Alte|Neue|Große|Kleine|Obere|Untere|Lange)r? )?(?:${NAME}er |${NAME}|(?<=er? ))${STREET_TYPE}`;
const PREPOSITION_STREET = `(?:Am|Im|Zum|Zur|(?:An|Auf|In|Hinter|Unter|Vor) de[mnr]) ${NAME}(?: ${NAME})?`;
export const STREET_SOURCE = `${TYPED_STREET}(?: ?(?:${HOUSE_NUMBER}|[xX]{1,3}))?|${PREPOSITION_STREET} ${HOUSE_NUMBER}`;
const STREET_AT_END_PATTERN = new RegExp(`(?<=^| )(?:${STREET_SOURCE})$`);
const NUMBERED_NAME_PATTERN = new RegExp(
  `^(?!Zimmer|Etage|Baujahr|Wohnung|Haus |Top |WE )${NAME}\\.?(?: (?:de[mnrs]|\\d\\d?\\.|${NAME}\\.?)){0,3} ${HOUSE_NUMBER}$`,
);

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

/** Reads the street from the line above the ZIP. */
export function parseStreetLine(text: string): string | undefined {
  const line = text.slice(-MAX_LINE_LENGTH).replace(/(?: ?,| in)$/, '');
  const street = STREET_AT_END_PATTERN.exec(line)?.[0];
  // A title may end in the name of a nearby street or square.
  return street === line || /\d/.test(street ?? '') ? street : undefined;
}
