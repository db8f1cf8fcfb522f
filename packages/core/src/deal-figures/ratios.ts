import type { Property } from '../entities/property';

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
  return price && monthlyRent ? (monthlyRent * 12 * 100) / price : null;
}
