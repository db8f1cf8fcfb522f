import type { ClosingCostKind, Property } from '@giebel/core';

export type FigureName =
  | ClosingCostKind
  | 'pricePerSqm'
  | 'grossYield'
  | 'netYield'
  | 'purchaseFactor'
  | 'maximumPrice'
  | 'closingCosts'
  | 'totalCost';

export type TermName =
  | FigureName
  | `${ClosingCostKind}Rate`
  | 'price'
  | 'area'
  | 'annualRent'
  | 'annualCosts'
  | 'targetYield';

const INPUT_CHECKS = {
  price: ({ price, offerPrice }) => Boolean(price || offerPrice),
  areaSqm: ({ areaSqm }) => areaSqm !== null,
  monthlyRent: ({ monthlyRent }) => Boolean(monthlyRent),
  monthlyCosts: ({ monthlyCosts }) => monthlyCosts !== null,
  targetYieldPercent: ({ targetYieldPercent }) => targetYieldPercent !== null,
  federalState: ({ country, federalState, transferTaxPercent }) =>
    country !== 'DE' || (transferTaxPercent ?? federalState) !== null,
  transferTaxPercent: ({ federalState, transferTaxPercent }) =>
    (transferTaxPercent ?? federalState) !== null,
} satisfies Record<string, (property: Property) => boolean>;

export type RequiredInput = keyof typeof INPUT_CHECKS;

interface Formula {
  requiredInputs: RequiredInput[];
  /** terms holds either the names of the terms or their formatted values. */
  formatExpression(terms: Partial<Record<TermName, string>>): string;
}

const CLOSING_COST_INPUTS: RequiredInput[] = [
  'price',
  'federalState',
  'transferTaxPercent',
];

export const FORMULAS: Record<FigureName, Formula> = {
  pricePerSqm: {
    requiredInputs: ['price', 'areaSqm'],
    formatExpression: ({ price, area }) => `${price} ÷ ${area}`,
  },
  grossYield: {
    requiredInputs: ['monthlyRent', 'price'],
    formatExpression: ({ annualRent, price }) => `${annualRent} ÷ ${price}`,
  },
  netYield: {
    requiredInputs: ['monthlyRent', 'monthlyCosts', ...CLOSING_COST_INPUTS],
    formatExpression: ({ annualRent, annualCosts, price, closingCosts }) =>
      `(${annualRent} − ${annualCosts}) ÷ (${price} + ${closingCosts})`,
  },
  purchaseFactor: {
    requiredInputs: ['monthlyRent', 'price'],
    formatExpression: ({ price, annualRent }) => `${price} ÷ ${annualRent}`,
  },
  maximumPrice: {
    requiredInputs: ['targetYieldPercent', 'monthlyRent'],
    formatExpression: ({ annualRent, targetYield }) =>
      `${annualRent} ÷ ${targetYield}`,
  },
  transferTax: {
    requiredInputs: CLOSING_COST_INPUTS,
    formatExpression: ({ price, transferTaxRate }) =>
      `${price} × ${transferTaxRate}`,
  },
  notary: {
    requiredInputs: CLOSING_COST_INPUTS,
    formatExpression: ({ price, notaryRate }) => `${price} × ${notaryRate}`,
  },
  broker: {
    requiredInputs: CLOSING_COST_INPUTS,
    formatExpression: ({ price, brokerRate }) => `${price} × ${brokerRate}`,
  },
  closingCosts: {
    requiredInputs: CLOSING_COST_INPUTS,
    formatExpression: ({ transferTax, notary, broker }) =>
      `${transferTax} + ${notary} + ${broker}`,
  },
  totalCost: {
    requiredInputs: CLOSING_COST_INPUTS,
    formatExpression: ({ price, closingCosts }) => `${price} + ${closingCosts}`,
  },
};

export function findMissingInput(
  name: FigureName,
  property: Property,
): RequiredInput | undefined {
  return FORMULAS[name].requiredInputs.find(
    input => !INPUT_CHECKS[input](property),
  );
}
