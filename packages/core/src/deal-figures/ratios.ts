import type { Property } from '../entities/property';

export const MONTHS_PER_YEAR = 12;

export function getPricePerSqm({
  price,
  areaSqm,
}: Pick<Property, 'price' | 'areaSqm'>): number | null {
  return price && areaSqm ? price / areaSqm : null;
}

export function getGrossYieldPercent({
  price,
  monthlyRent,
}: Pick<Property, 'price' | 'monthlyRent'>): number | null {
  return price && monthlyRent
    ? (monthlyRent * MONTHS_PER_YEAR * 100) / price
    : null;
}
