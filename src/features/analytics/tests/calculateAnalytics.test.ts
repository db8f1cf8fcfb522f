import { buildProperty } from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { calculateAnalytics } from '../domain/calculateAnalytics';
import { buildPropertyWithHistory, EXAMPLE_PIPELINE } from './examplePipeline';

const now = new Date(TEST_NOW);

describe('calculateAnalytics for the example pipeline', () => {
  const analytics = calculateAnalytics(EXAMPLE_PIPELINE, now);

  it('counts a property once in each stage that it ever reached', () => {
    expect(analytics.funnel.map(({ stage, count }) => [stage, count])).toEqual([
      ['new', 6],
      ['contacted', 3],
      ['viewing', 5],
      ['negotiating', 0],
      ['won', 1],
    ]);
  });

  it('divides the next count by this count, and has no conversion from an empty stage', () => {
    expect(
      analytics.funnel.map(({ conversion }) => conversion?.percent),
    ).toEqual([50, expect.closeTo(166.67), 0, null, undefined]);
  });

  it('counts the properties that skipped each stage', () => {
    expect(
      analytics.funnel.map(({ conversion }) => conversion?.skippedCount),
    ).toEqual([0, 3, 0, 1, undefined]);
  });

  it('takes the median of completed stays, summed per property', () => {
    expect(analytics.stageDurations).toEqual([
      { stage: 'new', medianDays: 4 },
      { stage: 'contacted', medianDays: 9 },
      { stage: 'viewing', medianDays: 5.5 },
      { stage: 'negotiating', medianDays: null },
    ]);
  });

  it('divides won properties by all properties for the win rate', () => {
    expect(analytics.winRatePercent).toBe(12.5);
  });

  it('lists the stage with most stalled properties first', () => {
    expect(analytics.stalledStages).toMatchObject([
      { stage: 'viewing', properties: [{ title: 'F' }, { title: 'B' }] },
      { stage: 'contacted', properties: [{ title: 'E' }] },
    ]);
  });

  it('leaves a reopened property out of the rejection reasons', () => {
    expect(analytics.rejectionReasons).toEqual([
      { reason: 'price', count: 1 },
      { reason: null, count: 1 },
    ]);
  });
});

describe('calculateAnalytics', () => {
  it('has no win rate without properties', () => {
    expect(calculateAnalytics([], now).winRatePercent).toBeNull();
  });

  it('does not count a reopened win towards the win rate', () => {
    const property = buildPropertyWithHistory([
      ['won', 9],
      ['contacted', 2],
    ]);

    expect(calculateAnalytics([property], now).winRatePercent).toBe(0);
  });

  it('does not end a stay when a second device records the same status', () => {
    const property = buildPropertyWithHistory([
      ['contacted', 9],
      ['contacted', 8],
    ]);

    expect(calculateAnalytics([property], now).stageDurations).toContainEqual({
      stage: 'contacted',
      medianDays: null,
    });
  });

  it('prefers the later stage when two have equally many stalled properties', () => {
    const properties = [
      buildPropertyWithHistory([['new', 30]]),
      buildPropertyWithHistory([['negotiating', 20]]),
    ];

    expect(calculateAnalytics(properties, now).stalledStages[0]?.stage).toBe(
      'negotiating',
    );
  });

  it('orders rejection reasons by frequency', () => {
    const properties = (['price', 'location', 'location'] as const).map(
      rejectionReason => buildProperty({ status: 'rejected', rejectionReason }),
    );

    expect(calculateAnalytics(properties, now).rejectionReasons).toEqual([
      { reason: 'location', count: 2 },
      { reason: 'price', count: 1 },
    ]);
  });
});
