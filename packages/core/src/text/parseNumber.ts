export type ParsedNumber =
  { value: number } | { error: 'invalidNumber' | 'ambiguousNumber' };

/**
 * Decides how "1.250" and "1,250" are read. An amount of money has at most two decimals, so the
 * separator groups thousands. A measure (area, rooms) could have three, so it is ambiguous. A
 * percentage is at most 100, so the separator is decimal.
 */
export type NumberKind = 'amount' | 'measure' | 'percent';
export type DecimalSeparator = ',' | '.';

const MAX_TEXT_LENGTH = 64;
const UNIT_PATTERNS: Record<NumberKind, RegExp> = {
  amount: /^(€|euro?)|(€|euro?)$/gi,
  measure: /(m²|m2|qm)$/i,
  percent: /%$/,
};
const ZERO_CENTS_PATTERN = /[.,][-–—]+$/;
const SINGLE_GROUP_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
// Captures: integer part, group separator, decimal separator, decimals.
const NUMBER_PATTERN =
  /^(-?(?:[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*|\d*))(?:([.,])(\d*))?$/;
const SCALE_SUFFIXES = [
  { pattern: / ?(t|k|tsd\.?|tausend)$/i, exponent: 3 },
  { pattern: / ?(mio\.?|mill\.?|million(en)?)$/i, exponent: 6 },
];

/**
 * Reads a number in German or English spelling, with or without the unit of its kind. An amount may be
 * scaled, as in "245 T€" or "1,2 Mio.". knownSeparator is the source's decimal separator.
 */
export function parseNumber(
  text: string,
  kind: NumberKind,
  knownSeparator?: DecimalSeparator,
): ParsedNumber {
  const unitlessText = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(UNIT_PATTERNS[kind], '')
    .trim()
    .replace(ZERO_CENTS_PATTERN, '');
  if (unitlessText.length > MAX_TEXT_LENGTH) {
    return { error: 'invalidNumber' };
  }
  const scale =
    kind === 'amount'
      ? SCALE_SUFFIXES.find(({ pattern }) => pattern.test(unitlessText))
      : undefined;
  if (!scale) {
    return parseDigits(unitlessText, kind, knownSeparator, 0);
  }
  const digits = unitlessText.replace(scale.pattern, '');
  // Like a measure, "1,250 Mio." can have three decimals.
  return parseDigits(digits, 'measure', knownSeparator, scale.exponent);
}

function parseDigits(
  digits: string,
  kind: NumberKind,
  knownSeparator: DecimalSeparator | undefined,
  exponent: number,
): ParsedNumber {
  if (SINGLE_GROUP_PATTERN.test(digits)) {
    if (
      kind === 'percent' ||
      (knownSeparator && digits.includes(knownSeparator))
    ) {
      return kind === 'amount'
        ? { error: 'ambiguousNumber' }
        : { value: Number(`${digits.replace(',', '.')}e${exponent}`) };
    }
    if (!knownSeparator && kind === 'measure') {
      return { error: 'ambiguousNumber' };
    }
  }
  const match = NUMBER_PATTERN.exec(digits);
  if (!match || !/\d/.test(digits)) {
    return { error: 'invalidNumber' };
  }
  const [, integerPart = '', groupSeparator, decimalSeparator, decimals = ''] =
    match;
  if (groupSeparator && groupSeparator === decimalSeparator) {
    return { error: 'invalidNumber' };
  }
  if (kind === 'amount' && decimals.length === 3) {
    return { error: 'ambiguousNumber' };
  }
  const integer = integerPart.replace(/[^-\d]/g, '');
  return { value: Number(`${integer}.${decimals}0e${exponent}`) };
}
