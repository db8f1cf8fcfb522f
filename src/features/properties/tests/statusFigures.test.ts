import { buildProperty } from '../../../../test/factories';
import { countByStatus, getDaysInStatus } from '../domain/statusFigures';

test('countByStatus includes the statuses without a property', () => {
  const properties = (['new', 'new', 'won'] as const).map(status =>
    buildProperty({ status }),
  );
  expect(countByStatus(properties)).toEqual({
    new: 2,
    contacted: 0,
    viewing: 0,
    negotiating: 0,
    won: 1,
    rejected: 0,
  });
});

test.each([
  ['2027-01-07T08:59:00Z', 2],
  ['2027-01-07T09:00:00Z', 3],
  ['2027-01-04T08:00:00Z', 0],
])(
  'getDaysInStatus at %s is %i for a change on 4 January at 09:00',
  (now, expected) => {
    const property = buildProperty({ statusChangedAt: '2027-01-04T09:00:00Z' });
    expect(getDaysInStatus(property, new Date(now))).toBe(expected);
  },
);
