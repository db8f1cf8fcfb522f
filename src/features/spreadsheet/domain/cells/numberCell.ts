import {
  parseNumber,
  type DecimalSeparator,
  type ParsedNumber,
} from '@giebel/core';
import type { CellResult } from './cellResult';

/** Excel writes a long number to CSV as it displays it, such as 4,91714E+11. */
export const EXPONENT_PATTERN = /\de[+-]?\d/i;
const QUALIFIER_PATTERN =
  /^(ca\.?|circa|rd\.?|etwa|approx\.?|~|vh?b:?)|\(?(vh?b|fp|festpreis|verhandlungsbasis|kalt|netto)\.?\)?$/gi;
const ROOM_UNIT_PATTERN = /-?(zimmer|zi\.?|zkb|r(ä|ae)ume|raum|rooms?)$/i;
const HALF_PATTERN = /( ?½| 1\/2)$/;
const OWN_SCALE_PATTERN = /\d\s*(t|k(?!alt)|mi)/i;
/** No cost rate or yield is below 0.2%, and none reaches 20%. */
const MAX_RATE_FRACTION = 0.2;

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Returns the decimal separator that text proves: "61,5" and "1.250.000" both prove the comma. */
export function detectDecimalSeparator(
  text: string,
): DecimalSeparator | undefined {
  if (/\d,(\d{1,2}|\d{4,})(?![\d.,])|\d\.\d{3}[.,]\d/.test(text)) {
    return ',';
  }
  return /\d\.(\d{1,2}|\d{4,})(?![\d.,])|\d,\d{3}[.,]\d/.test(text)
    ? '.'
    : undefined;
}

/** An amount in euros has no three decimals, so "189.000" also proves the comma. */
export function detectAmountDecimalSeparator(
  text: string,
): DecimalSeparator | undefined {
  const [, groupSeparator] = /^[1-9]\d{0,2}([.,])\d{3}( ?€)?$/.exec(text) ?? [];
  if (!groupSeparator) {
    return undefined;
  }
  return groupSeparator === '.' ? ',' : '.';
}

export function parseMeasureCell(
  text: string,
  separator?: DecimalSeparator,
): ParsedNumber {
  return parseNumber(text.replace(QUALIFIER_PATTERN, ''), 'measure', separator);
}

/** multiplier comes from the header. A cell with its own scale, such as "1,2 Mio.", ignores it. */
export function parseAmountCell(
  text: string,
  multiplier: number,
  separator?: DecimalSeparator,
): ParsedNumber {
  if (multiplier === 1 || OWN_SCALE_PATTERN.test(text)) {
    return parseNumber(
      text.replace(QUALIFIER_PATTERN, ''),
      'amount',
      separator,
    );
  }
  const result = parseMeasureCell(text, separator);
  return 'error' in result
    ? result
    : { value: roundToDecimals(result.value * multiplier, 2) };
}

export function parsePriceCell(
  text: string,
  multiplier: number,
  separator?: DecimalSeparator,
): ParsedNumber {
  // "249,000" is a price in any sheet, so only a scaled price needs the separator.
  const isScaled = multiplier !== 1 || OWN_SCALE_PATTERN.test(text);
  const result = parseAmountCell(
    text,
    multiplier,
    isScaled ? separator : undefined,
  );
  return 'error' in result ? result : { value: Math.round(result.value) };
}

export function parseRoomsCell(
  text: string,
  separator?: DecimalSeparator,
): ParsedNumber {
  return parseMeasureCell(
    text.replace(ROOM_UNIT_PATTERN, '').trim().replace(HALF_PATTERN, ',5'),
    separator,
  );
}

/** A cell without a percent format holds 3,57% as 0.0357. */
export function parsePercentCell(
  text: string,
  separator?: DecimalSeparator,
): CellResult<number> {
  if (/^(provisionsfrei|keine|ohne)$/i.test(text)) {
    return { value: 0 };
  }
  // Under "Grunderwerbsteuer", 12.000 is an amount and not 12%.
  if (detectAmountDecimalSeparator(text) === (separator ?? ',')) {
    return { error: 'outOfRange' };
  }
  const result = parseNumber(text, 'percent');
  return 'value' in result &&
    result.value < MAX_RATE_FRACTION &&
    !text.includes('%')
    ? { value: roundToDecimals(result.value * 100, 6) }
    : result;
}
