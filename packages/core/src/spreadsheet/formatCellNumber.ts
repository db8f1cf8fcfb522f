import type { DecimalSeparator } from '../text/parseNumber';

const MAX_DECIMAL_COUNT = 20;

/** Writes value without grouping or an exponent, so that parseNumber reads it back unambiguously. */
export function formatCellNumber(
  value: number,
  decimalSeparator: DecimalSeparator,
): string {
  const text = String(value).includes('e-')
    ? value.toFixed(MAX_DECIMAL_COUNT)
    : String(value);
  // Exactly three decimals would look like a group of thousands.
  return text.replace(/\.\d{3}$/, '$&0').replace('.', decimalSeparator);
}
