import {
  collapseStatusHistory,
  compareTimestamps,
  FEDERAL_STATES,
  PROPERTY_STATUSES,
  REJECTION_REASONS,
  type Property,
} from '@giebel/core';
import fc from 'fast-check';
import { buildProperty } from '../../../../test/factories';

/** Its texts are built from what CSV, Excel or the import's cleaning could alter. */
export function createPropertyArbitrary(): fc.Arbitrary<Property> {
  const fragment = fc.constantFrom(
    ...'=+-@\'";,\t\n \u00a0?ß€🏠',
    '\r\n',
    'Summe',
    'k.A.',
    '04229',
    '1-2',
    'Titel',
  );
  const text = fc.string({
    unit: fc.oneof(fragment, fc.string({ maxLength: 3 })),
    maxLength: 6,
  });
  const line = text.map(value => value.trim());
  const createDecimal = (min: number, max: number) =>
    fc.option(
      fc
        .integer({ min: min * 1000, max: max * 1000 })
        .map(value => value / 1000),
    );
  const timestamp = fc
    .date({
      min: new Date('2020-01-01'),
      max: new Date('2027-01-01'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString());
  const url = fc.option(fc.webUrl({ withQueryParameters: true }));
  const location = fc.oneof(
    fc.record({
      country: fc.constant('DE'),
      zip: fc.stringMatching(/^(\d{5})?$/),
    }),
    fc.record({
      country: fc.constantFrom('AT', 'BE', 'ZZ'),
      zip: fc.constantFrom('1010', 'SW1A 1AA'),
    }),
  );
  const fields = fc.record({
    title: line.filter(Boolean),
    street: line,
    city: line,
    notes: text,
    price: fc.option(fc.nat(100_000_000)),
    offerPrice: fc.option(fc.nat(100_000_000)),
    rooms: fc.option(fc.integer({ min: 1, max: 100 }).map(value => value / 2)),
    areaSqm: createDecimal(0.001, 2000),
    monthlyRent: createDecimal(0, 5000),
    monthlyCosts: createDecimal(0, 500),
    federalState: fc.option(fc.constantFrom(...FEDERAL_STATES)),
    transferTaxPercent: createDecimal(0, 100),
    notaryPercent: createDecimal(0, 100),
    brokerPercent: createDecimal(0, 100),
    targetYieldPercent: createDecimal(0.001, 100),
    rejectionReason: fc.option(fc.constantFrom(...REJECTION_REASONS)),
    statusHistory: fc
      .uniqueArray(
        fc.record({
          status: fc.constantFrom(...PROPERTY_STATUSES),
          at: timestamp,
        }),
        { minLength: 1, selector: change => change.at },
      )
      .map(changes =>
        collapseStatusHistory(
          changes.sort((left, right) => compareTimestamps(left.at, right.at)),
        ),
      ),
    sourceUrl: url,
    imageUrl: url,
    createdAt: timestamp,
  });
  return fc
    .tuple(fields, location)
    .map(([values, address]) => buildProperty({ ...values, ...address }));
}
