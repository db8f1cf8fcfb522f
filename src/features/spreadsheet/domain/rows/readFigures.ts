import { MONTHS_PER_YEAR } from '@giebel/core';
import { roundToDecimals } from '../cells/numberCell';
import type { RowReader } from './RowReader';

/** A smaller price is probably given in thousands, or is a fraction of another figure. */
const MIN_PLAUSIBLE_PRICE_EUR = 1000;
/** A monthly rent that yields more is probably an annual one. */
const MAX_PLAUSIBLE_YIELD = 0.3;

function readPrice(
  reader: RowReader,
  field: 'price' | 'offerPrice',
): number | null {
  const price = reader.readValue(field) ?? null;
  if (price && price < MIN_PLAUSIBLE_PRICE_EUR && !reader.isExport) {
    reader.rejectCell(reader.findColumn(field), 'implausiblePrice');
    return null;
  }
  return price;
}

function readAnnualAsMonthly(
  reader: RowReader,
  field: 'annualRent' | 'annualCosts',
): number | null {
  const amount = reader.readValue(field);
  return amount === undefined
    ? null
    : roundToDecimals(amount / MONTHS_PER_YEAR, 2);
}

function readMonthlyRent(
  reader: RowReader,
  price: number | null,
): number | undefined {
  const rent = reader.readValue('monthlyRent');
  if (
    rent &&
    price &&
    rent * MONTHS_PER_YEAR > price * MAX_PLAUSIBLE_YIELD &&
    !reader.isExport
  ) {
    reader.rejectCell(reader.findColumn('monthlyRent'), 'implausibleRent');
    return undefined;
  }
  return rent;
}

export function readFigures(reader: RowReader) {
  const price = readPrice(reader, 'price');
  return {
    price,
    areaSqm: reader.readValue('areaSqm') ?? null,
    rooms: reader.readValue('rooms') ?? null,
    monthlyRent:
      readMonthlyRent(reader, price) ??
      readAnnualAsMonthly(reader, 'annualRent'),
    monthlyCosts:
      reader.readValue('monthlyCosts') ??
      readAnnualAsMonthly(reader, 'annualCosts'),
    offerPrice: readPrice(reader, 'offerPrice'),
    targetYieldPercent: reader.readValue('targetYieldPercent') ?? null,
    federalState: reader.readValue('federalState') ?? null,
    transferTaxPercent: reader.readValue('transferTaxPercent') ?? null,
    notaryPercent: reader.readValue('notaryPercent') ?? null,
    brokerPercent: reader.readValue('brokerPercent') ?? null,
  };
}
