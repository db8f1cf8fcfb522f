import { PLAN_LIMITS } from '@giebel/core';
import { buildHistoryEntry } from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { createFormatters, createI18n } from '../../../shared/i18n';
import { entryFormSchema } from '../domain/entryFormSchema';
import { formatEntryTime, getEntryTitle } from '../domain/entryText';
import { selectTimeline } from '../domain/timeline';

const { t } = createI18n('en');

describe('selectTimeline', () => {
  const entries = ['1', '2', '3', '4', '5'].map(day =>
    buildHistoryEntry({ id: day, at: `2027-01-0${day}T10:00:00Z` }),
  );

  it('shows the latest three entries on the free plan', () => {
    expect(
      selectTimeline(entries, { limits: PLAN_LIMITS.free, requestedCount: 20 }),
    ).toMatchObject({
      visibleEntries: [{ id: '5' }, { id: '4' }, { id: '3' }],
      lockedCount: 2,
      hasOlderEntries: false,
    });
  });

  it('keeps a highlighted older entry locked on the free plan', () => {
    const timeline = selectTimeline(entries, {
      limits: PLAN_LIMITS.free,
      requestedCount: 20,
      highlightedEntryId: '2',
    });

    expect(timeline).toMatchObject({ lockedCount: 2, isHighlightLocked: true });
  });

  it('extends the page to a highlighted entry', () => {
    const timeline = selectTimeline(entries, {
      limits: PLAN_LIMITS.premium,
      requestedCount: 1,
      highlightedEntryId: '4',
    });

    expect(timeline).toMatchObject({
      visibleEntries: [{ id: '5' }, { id: '4' }],
      hasOlderEntries: true,
    });
  });
});

it.each([
  ['in', 'auto', 'Notes replaced during sync'],
  ['in', 'user', 'Received'],
  ['out', 'auto', 'Sent'],
] as const)(
  'titles channel other, direction %s, by %s as %j',
  (direction, createdBy, expected) => {
    const entry = buildHistoryEntry({ channel: 'other', direction, createdBy });

    expect(getEntryTitle(t, entry, undefined)).toBe(expected);
  },
);

it.each([
  ['2027-01-08T00:30:00+01:00', '00:30'],
  ['2027-01-02T12:00:00+01:00', 'Sat'],
  ['2027-01-01T12:00:00+01:00', '1 Jan'],
  ['2026-12-29T12:00:00+01:00', '29 Dec 2026'],
])('shows the time %s as %j', (at, expected) => {
  expect(
    formatEntryTime(createFormatters('en', t), at, new Date(TEST_NOW)),
  ).toBe(expected);
});

it.each([
  ['phone', true],
  ['email', false],
] as const)('accepts blank text for channel %s: %s', (channel, expected) => {
  expect(
    entryFormSchema.safeParse(buildHistoryEntry({ channel, text: ' ' }))
      .success,
  ).toBe(expected);
});
