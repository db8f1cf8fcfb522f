import {
  calculateDealFigures,
  getGrossYieldPercent,
  getPricePerSqm,
  type ContextProperty,
  type PriceFigures,
  type Property,
} from '@giebel/core';

// A missing value is undefined, which JSON omits.

function roundFigure(value: number | null, decimalCount = 2) {
  return value === null ? undefined : Number(value.toFixed(decimalCount));
}

function describeFigures(figures: PriceFigures | null) {
  return figures
    ? {
        pricePerSqm: roundFigure(figures.pricePerSqm, 0),
        grossYieldPercent: roundFigure(figures.grossYieldPercent),
        netYieldPercent: roundFigure(figures.netYieldPercent),
        purchaseFactor: roundFigure(figures.purchaseFactor),
        closingCosts: figures.closingCosts?.total,
      }
    : undefined;
}

/** Returns what a list needs. */
export function summarizeProperty(property: Property): ContextProperty {
  return {
    id: property.id,
    title: property.title,
    street: property.street || undefined,
    city: property.city || undefined,
    status: property.status,
    statusChangedAt: property.statusChangedAt,
    rejectionReason: property.rejectionReason ?? undefined,
    price: property.price ?? undefined,
    rooms: property.rooms ?? undefined,
    areaSqm: property.areaSqm ?? undefined,
    figures: {
      pricePerSqm: roundFigure(getPricePerSqm(property), 0),
      grossYieldPercent: roundFigure(getGrossYieldPercent(property)),
    },
  };
}

export function describeProperty(property: Property): ContextProperty {
  const { asking, offer, maximumPrice } = calculateDealFigures(property);
  return {
    ...summarizeProperty(property),
    zip: property.zip || undefined,
    contactIds: property.contactIds,
    createdAt: property.createdAt,
    monthlyRent: property.monthlyRent ?? undefined,
    monthlyCosts: property.monthlyCosts ?? undefined,
    targetYieldPercent: property.targetYieldPercent ?? undefined,
    maxPriceForTargetYield: maximumPrice ?? undefined,
    offerPrice: property.offerPrice ?? undefined,
    figures: describeFigures(asking),
    offerFigures: describeFigures(offer),
  };
}
