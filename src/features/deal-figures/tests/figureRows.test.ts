import type { Property } from '@giebel/core';
import fc from 'fast-check';
import { buildProperty } from '../../../../test/factories';
import { createFormatters, createI18n } from '../../../shared/i18n';
import { buildFigureRows } from '../domain/figureRows';

const { t } = createI18n('en');
const formatters = createFormatters('en', t);
const EXAMPLE = buildProperty({
  price: 240_000,
  areaSqm: 68,
  monthlyRent: 950,
  monthlyCosts: 90,
  federalState: 'SN',
  targetYieldPercent: 5.5,
});

function listRows(overrides: Partial<Property>) {
  const { yieldRows, maximumPriceRow, costRows } = buildFigureRows(
    t,
    formatters,
    { ...EXAMPLE, ...overrides },
  );
  return [...yieldRows, maximumPriceRow, ...costRows];
}

function findRow(name: string, overrides: Partial<Property> = {}) {
  return listRows(overrides).find(row => row.name === name);
}

describe('buildFigureRows', () => {
  it.each([
    ['pricePerSqm', '€240,000 ÷ 68\u00a0m² = €3,529'],
    ['grossYield', '€11,400 ÷ €240,000 = 4.75%'],
    ['purchaseFactor', '€240,000 ÷ €11,400 = 21.05'],
    ['netYield', '(€11,400 − €1,080) ÷ (€240,000 + €26,568) = 3.87%'],
    ['maximumPrice', '€11,400 ÷ 5.5% = €207,272'],
    ['transferTax', '€240,000 × 5.5% = €13,200'],
    ['notary', '€240,000 × 2% = €4,800'],
    ['broker', '€240,000 × 3.57% = €8,568'],
    ['closingCosts', '€13,200 + €4,800 + €8,568 = €26,568'],
    ['totalCost', '€240,000 + €26,568 = €266,568'],
  ])('explains %s as %s', (name, calculation) => {
    expect(findRow(name)?.results).toMatchObject([{ calculation }]);
  });

  it('lists the result for the offer after that for the asking price', () => {
    expect(
      findRow('grossYield', { offerPrice: 200_000 })?.results,
    ).toMatchObject([{ value: '4.75%' }, { value: '5.7%' }]);
  });

  it.each([
    ['pricePerSqm', { price: null }, 'price'],
    ['pricePerSqm', { areaSqm: null }, 'areaSqm'],
    ['grossYield', { monthlyRent: null }, 'monthlyRent'],
    ['netYield', { monthlyCosts: null }, 'monthlyCosts'],
    ['maximumPrice', { targetYieldPercent: null }, 'targetYieldPercent'],
    ['closingCosts', { federalState: null }, 'federalState'],
    [
      'closingCosts',
      { federalState: null, country: 'AT' },
      'transferTaxPercent',
    ],
  ] as const)('for %s with %j, asks for %s', (name, overrides, expected) => {
    expect(findRow(name, overrides)?.missingInput).toBe(expected);
  });

  it('gives every row either results or a missing input', () => {
    const inputs = fc.record({
      price: fc.constantFrom(null, 0, 240_000),
      offerPrice: fc.constantFrom(null, 0, 200_000),
      areaSqm: fc.constantFrom(null, 68),
      monthlyRent: fc.constantFrom(null, 0, 950),
      monthlyCosts: fc.constantFrom(null, 0, 950),
      federalState: fc.constantFrom(null, 'SN' as const),
      transferTaxPercent: fc.constantFrom(null, 0, 5),
      targetYieldPercent: fc.constantFrom(null, 5.5),
    });
    fc.assert(
      fc.property(inputs, overrides => {
        for (const { results, missingInput } of listRows(overrides)) {
          expect(results.length === 0).toBe(missingInput !== undefined);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
