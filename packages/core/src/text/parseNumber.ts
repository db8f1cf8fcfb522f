export type ParsedNumber =
  { value: number } | { error: 'invalidNumber' | 'ambiguousNumber' };

/**
 * Decides how "1.250" and "1,250" are read. An amount of money has at most two decimals, so the
 * separator groups thousands. A measure (area, rooms) could have three, so it is ambiguous. A
 * percentage is at most 100, so the separator is decimal.
 */
export type NumberKind = 'amount' | 'measure' | 'percent';

const UNIT_PATTERN = /^(€|eur\b)|(€|euro?|m²|m2|qm|%)$/gi;
const ZERO_CENTS_PATTERN = /[.,][-–—]+$/;
const SINGLE_GROUP_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
// Captures: integer part, group separator, decimal separator, decimals.
const NUMBER_PATTERN =
  /^(-?(?:[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*|\d*))(?:([.,])(\d*))?$/;

/** Reads a number in German or English spelling, with an optional unit. */
export function parseNumber(text: string, kind: NumberKind): ParsedNumber {
  const digits = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(UNIT_PATTERN, '')
    .trim()
    .replace(ZERO_CENTS_PATTERN, '');
  if (kind === 'measure' && SINGLE_GROUP_PATTERN.test(digits)) {
    return { error: 'ambiguousNumber' };
  }
  if (kind === 'percent' && SINGLE_GROUP_PATTERN.test(digits)) {
    return { value: Number(digits.replace(',', '.')) };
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
  return {
    value: Number(`${integerPart.replace(/[^-\d]/g, '')}.${decimals}0`),
  };
}
