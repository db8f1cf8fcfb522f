import type { FederalState, Property } from '../entities/property';

export const DEFAULT_NOTARY_PERCENT = 2;
export const DEFAULT_BROKER_PERCENT = 3.57;

/** The month (YYYY-MM) for which TRANSFER_TAX_PERCENT_BY_STATE was compiled. */
export const TRANSFER_TAX_REFERENCE_MONTH = '2027-01';

export const TRANSFER_TAX_PERCENT_BY_STATE: Record<FederalState, number> = {
  BW: 5,
  BY: 3.5,
  BE: 6,
  BB: 6.5,
  HB: 5.5,
  HH: 5.5,
  HE: 6,
  MV: 6,
  NI: 5,
  NW: 6.5,
  RP: 5,
  SL: 6.5,
  SN: 5.5,
  ST: 5,
  SH: 6.5,
  TH: 5,
};

export const CLOSING_COST_KINDS = ['transferTax', 'notary', 'broker'] as const;
export type ClosingCostKind = (typeof CLOSING_COST_KINDS)[number];

export type CostRateInputs = Pick<
  Property,
  'federalState' | 'transferTaxPercent' | 'notaryPercent' | 'brokerPercent'
>;

export interface ClosingCostItem {
  kind: ClosingCostKind;
  percent: number;
  amount: number;
}

export interface ClosingCosts {
  items: ClosingCostItem[];
  total: number;
}

/**
 * Returns null unless federalState or transferTaxPercent determines the tax rate. Each amount is
 * rounded to whole euros, so that the displayed items add up to the displayed total.
 */
export function calculateClosingCosts(
  price: number,
  inputs: CostRateInputs,
): ClosingCosts | null {
  const transferTax =
    inputs.transferTaxPercent ??
    (inputs.federalState && TRANSFER_TAX_PERCENT_BY_STATE[inputs.federalState]);
  if (transferTax === null) {
    return null;
  }
  const percentByKind = {
    transferTax,
    notary: inputs.notaryPercent ?? DEFAULT_NOTARY_PERCENT,
    broker: inputs.brokerPercent ?? DEFAULT_BROKER_PERCENT,
  };
  const items = CLOSING_COST_KINDS.map(kind => ({
    kind,
    percent: percentByKind[kind],
    amount: Math.round((price * percentByKind[kind]) / 100),
  }));
  return { items, total: items.reduce((sum, item) => sum + item.amount, 0) };
}
