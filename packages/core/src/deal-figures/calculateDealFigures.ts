import type { Property } from '../entities/property';
import {
  calculateClosingCosts,
  type ClosingCosts,
  type CostRateInputs,
} from './closingCosts';
import {
  getGrossYieldPercent,
  getPricePerSqm,
  MONTHS_PER_YEAR,
} from './ratios';

export type DealInputs = CostRateInputs &
  Pick<
    Property,
    | 'price'
    | 'areaSqm'
    | 'monthlyRent'
    | 'monthlyCosts'
    | 'targetYieldPercent'
    | 'offerPrice'
  >;

/** The figures at one purchase price. A figure is null while one of its inputs is missing. */
export interface PriceFigures {
  price: number;
  pricePerSqm: number | null;
  grossYieldPercent: number | null;
  netYieldPercent: number | null;
  purchaseFactor: number | null;
  closingCosts: ClosingCosts | null;
  /** price plus closingCosts.total. */
  totalCost: number | null;
}

export interface DealFigures {
  annualRent: number | null;
  annualCosts: number | null;
  /** The highest whole-euro price whose gross yield reaches targetYieldPercent. */
  maximumPrice: number | null;
  asking: PriceFigures | null;
  offer: PriceFigures | null;
}

function calculateMaximumPrice(
  annualRent: number,
  targetYieldPercent: number,
): number {
  const exactPrice = (annualRent * 100) / targetYieldPercent;
  // toFixed removes the floating-point error that turns 19,800 / 4.4% into 449,999.99999999994.
  return Math.floor(Number(exactPrice.toFixed(6)));
}

/** A price or rent of 0 counts as missing. Costs and rates of 0 are values. */
export function calculateDealFigures(inputs: DealInputs): DealFigures {
  const { areaSqm, monthlyRent, monthlyCosts, targetYieldPercent } = inputs;
  const annualRent = monthlyRent ? monthlyRent * MONTHS_PER_YEAR : null;
  const annualCosts =
    monthlyCosts === null ? null : monthlyCosts * MONTHS_PER_YEAR;

  function calculatePriceFigures(price: number): PriceFigures {
    const closingCosts = calculateClosingCosts(price, inputs);
    const totalCost = closingCosts && price + closingCosts.total;
    return {
      price,
      pricePerSqm: getPricePerSqm({ price, areaSqm }),
      grossYieldPercent: getGrossYieldPercent({ price, monthlyRent }),
      netYieldPercent:
        annualRent && annualCosts !== null && totalCost
          ? ((annualRent - annualCosts) * 100) / totalCost
          : null,
      purchaseFactor: annualRent && price / annualRent,
      closingCosts,
      totalCost,
    };
  }

  return {
    annualRent,
    annualCosts,
    maximumPrice:
      annualRent && targetYieldPercent
        ? calculateMaximumPrice(annualRent, targetYieldPercent)
        : null,
    asking: inputs.price ? calculatePriceFigures(inputs.price) : null,
    offer: inputs.offerPrice ? calculatePriceFigures(inputs.offerPrice) : null,
  };
}
