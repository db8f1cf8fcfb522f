import { parseNumber, type NumberKind } from '../text/parseNumber';

// The *_SOURCE constants are parts of case-insensitive regular expressions.
export const LETTER_SOURCE = '[a-zß-öø-ž]';
const WORD_END = `(?!${LETTER_SOURCE})`;
const NUMBER_START = `(?<!\\d|\\d[.,'’/])`;
const NUMBER_END = `(?![.,'’]?\\d)`;
const NUMBER = `${NUMBER_START}\\d{1,9}(?:[.,'’]\\d{1,3}){0,4}${NUMBER_END}`;
const SPACED_NUMBER = `${NUMBER_START}\\d{1,3}(?: \\d{3}){1,2}(?:[.,]\\d\\d)?${NUMBER_END}`;
const MILLION = `(?:mio\\.?|million(?:en)?)`;
const THOUSAND = `(?:tsd\\.?|tausend|[tk])`;
const EURO = `(?:€|euro?${WORD_END})`;
const SQUARE_METRE = `(?:m ?²|m\\^?2|(?:qm|sq\\.? ?m|quadratmetern?)${WORD_END})`;

export const AMOUNT_SOURCE = `(?:${SPACED_NUMBER}|${NUMBER})(?:[.,][-–—]{1,2})?(?: ?(?:${MILLION}|${THOUSAND})(?=eur|${WORD_END}))?`;
export const PRICE_SOURCE = `${AMOUNT_SOURCE} ?(?:${EURO}|vh?b${WORD_END})|${EURO} ?${AMOUNT_SOURCE}${WORD_END}`;
export const AREA_SOURCE = `(?:${NUMBER_START}\\d \\d{3}(?:,\\d\\d?)?|${NUMBER})[ -]?${SQUARE_METRE}`;
export const ROOM_COUNT_SOURCE = `(?<!${LETTER_SOURCE})${NUMBER_START}\\d{1,2}(?:[.,]\\d0?| ?½| 1/2)?(?![.,:/]?\\d|:|\\. ?(?:og|stock|etage)| ?(?:%|${EURO}|${SQUARE_METRE}))`;
/** Follows an amount that is a rate and not the total. */
export const RATE_SUFFIX_PATTERN = new RegExp(
  `^\\s?(?:(?:/|pro|per|je)\\s?(?:${SQUARE_METRE}|jahr|nacht|woche)|p\\. ?a\\.|jährlich)`,
  'i',
);

const AMOUNT_PATTERN = new RegExp(
  `(${SPACED_NUMBER}|${NUMBER})(?: ?(?:(${MILLION})|(${THOUSAND}))(?=eur|${WORD_END}))?`,
  'i',
);
const MIN_AREA_SQM = 6;

function parseDigits(digits: string, kind: NumberKind): number | null {
  const result = parseNumber(digits, kind);
  return 'value' in result ? result.value : null;
}

/** Reads the first amount in text, such as "312.000,00 €", "1,2 Mio." or "245 T€". */
export function parsePrice(text: string): number | null {
  const [, digits = '', million, thousand] = AMOUNT_PATTERN.exec(text) ?? [];
  if (!million && !thousand) {
    return parseDigits(digits, 'amount');
  }
  // "2.150 T€" groups thousands, whereas "2,150 Mio." is ambiguous.
  const value = parseDigits(digits, million ? 'measure' : 'amount');
  return value && Math.round(value * (million ? 1_000_000 : 1000));
}

export function parseArea(text: string): number | null {
  const digits = AMOUNT_PATTERN.exec(text)?.[1] ?? '';
  // "3 120 m²" can also be a room count followed by an area.
  if (digits.includes(' ')) {
    return null;
  }
  // "1.170 m²" groups thousands, since 1.17 is below MIN_AREA_SQM. "72.125 m²" stays ambiguous.
  const area = parseDigits(digits, /^\d\D/.test(digits) ? 'amount' : 'measure');
  return area !== null && area >= MIN_AREA_SQM ? area : null;
}

export function parseRoomCount(text: string): number | null {
  const digits = AMOUNT_PATTERN.exec(text.replace(/ ?½| 1\/2/, ',5'))?.[1];
  return parseDigits(digits ?? '', 'measure');
}
