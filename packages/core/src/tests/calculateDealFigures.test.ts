import { buildProperty } from '../../../../test/factories';
import { calculateDealFigures, type DealInputs } from '../deal-figures';

function calculateExample(overrides: Partial<DealInputs> = {}) {
  return calculateDealFigures(
    buildProperty({
      price: 240_000,
      areaSqm: 68,
      monthlyRent: 950,
      monthlyCosts: 90,
      federalState: 'SN',
      targetYieldPercent: 5.5,
      ...overrides,
    }),
  );
}

describe('calculateDealFigures', () => {
  it.each([
    ['pricePerSqm', 3529.41],
    ['grossYieldPercent', 4.75],
    ['purchaseFactor', 21.05],
    ['netYieldPercent', 3.87],
    ['totalCost', 266_568],
  ] as const)('calculates %s as %d', (name, expected) => {
    expect(calculateExample().asking?.[name]).toBeCloseTo(expected, 2);
  });

  it('itemizes the closing costs at the default rates', () => {
    expect(calculateExample().asking?.closingCosts).toEqual({
      items: [
        { kind: 'transferTax', percent: 5.5, amount: 13_200 },
        { kind: 'notary', percent: 2, amount: 4800 },
        { kind: 'broker', percent: 3.57, amount: 8568 },
      ],
      total: 26_568,
    });
  });

  it('rounds maximumPrice down', () => {
    expect(calculateExample().maximumPrice).toBe(207_272);
  });

  it('keeps a whole maximumPrice despite floating-point error', () => {
    expect(
      calculateExample({ monthlyRent: 1650, targetYieldPercent: 4.4 })
        .maximumPrice,
    ).toBe(450_000);
  });

  it('calculates the same figures for offerPrice', () => {
    expect(calculateExample({ offerPrice: 200_000 }).offer).toMatchObject({
      grossYieldPercent: 5.7,
      totalCost: 222_140,
    });
  });

  it.each([
    [3.5, ['BY']],
    [5, ['BW', 'NI', 'RP', 'ST', 'TH']],
    [5.5, ['HB', 'HH', 'SN']],
    [6, ['BE', 'HE', 'MV']],
    [6.5, ['BB', 'NW', 'SL', 'SH']],
  ] as const)(
    'applies a transfer tax of %d percent in %j',
    (expected, federalStates) => {
      for (const federalState of federalStates) {
        expect(
          calculateExample({ federalState }).asking?.closingCosts?.items[0]
            ?.percent,
        ).toBe(expected);
      }
    },
  );

  it('prefers entered rates, including 0, to the defaults', () => {
    const figures = calculateExample({
      transferTaxPercent: 0,
      notaryPercent: 1.5,
      brokerPercent: 0,
    });

    expect(figures.asking?.closingCosts?.total).toBe(3600);
  });

  it('treats monthlyCosts of 0 as a value', () => {
    expect(
      calculateExample({ monthlyCosts: 0 }).asking?.netYieldPercent,
    ).toBeCloseTo(4.28, 2);
  });

  it('returns a negative net yield when costs exceed the rent', () => {
    expect(
      calculateExample({ monthlyCosts: 1000 }).asking?.netYieldPercent,
    ).toBeCloseTo(-0.225, 3);
  });

  it.each([
    [{ areaSqm: null }, ['pricePerSqm']],
    [{ monthlyCosts: null }, ['netYieldPercent']],
    [
      { monthlyRent: null },
      ['grossYieldPercent', 'netYieldPercent', 'purchaseFactor'],
    ],
    [
      { monthlyRent: 0 },
      ['grossYieldPercent', 'netYieldPercent', 'purchaseFactor'],
    ],
    [{ federalState: null }, ['netYieldPercent', 'closingCosts', 'totalCost']],
  ])('with %j, omits only %j', (overrides, expectedNames) => {
    const nullNames = Object.entries(calculateExample(overrides).asking ?? {})
      .filter(([, value]) => value === null)
      .map(([name]) => name);

    expect(nullNames).toEqual(expectedNames);
  });

  it.each([null, 0])('has no figures for a price of %s', price => {
    expect(calculateExample({ price }).asking).toBeNull();
  });
});
