import { DAY_MS, type Property, type PropertyStatus } from '@giebel/core';
import { buildProperty } from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';

export function buildPropertyWithHistory(
  changes: [status: PropertyStatus, daysAgo: number][],
  overrides: Partial<Property> = {},
): Property {
  return buildProperty({
    statusHistory: changes.map(([status, daysAgo]) => ({
      status,
      at: new Date(Date.parse(TEST_NOW) - daysAgo * DAY_MS).toISOString(),
    })),
    ...overrides,
  });
}

/**
 * Days in each stage; a stay that has not ended is in brackets. No property reached negotiating.
 *
 *       new   contacted   viewing   now
 *   A   2     10          8         won, skipped negotiating
 *   B   4     -           [26]      stalled, skipped contacted
 *   C   1     3 + 5       [5]       rejected, reopened, in viewing
 *   D   -     -           3         rejected for its price
 *   E   7     [15]        -         stalled
 *   F   -     -           [30]      stalled
 *   G   6     -           -         rejected without a reason
 *   H   [14]  -           -         not yet stalled
 */
// prettier-ignore
export const EXAMPLE_PIPELINE = [
  buildPropertyWithHistory([['new', 60], ['contacted', 58], ['viewing', 48], ['won', 40]], { title: 'A' }),
  buildPropertyWithHistory([['new', 30], ['viewing', 26]], { title: 'B' }),
  buildPropertyWithHistory([['new', 50], ['contacted', 49], ['rejected', 46], ['contacted', 10], ['viewing', 5]], { title: 'C' }),
  buildPropertyWithHistory([['viewing', 23], ['rejected', 20]], { title: 'D', rejectionReason: 'price' }),
  buildPropertyWithHistory([['new', 22], ['contacted', 15]], { title: 'E' }),
  buildPropertyWithHistory([['viewing', 30]], { title: 'F' }),
  buildPropertyWithHistory([['new', 36], ['rejected', 30]], { title: 'G' }),
  buildPropertyWithHistory([['new', 14]], { title: 'H' }),
];
