import {
  PROPERTY_STATUSES,
  selectOpenTasks,
  type Property,
  type Task,
} from '@giebel/core';
import { buildProperty, buildTask } from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { selectPipelineSections, type SortKey } from '../domain/sections';

function selectSections(
  properties: Property[],
  sortKey: SortKey = 'nextStep',
  tasks: Task[] = [],
) {
  return selectPipelineSections(properties, {
    statuses: PROPERTY_STATUSES,
    sortKey,
    openTasks: selectOpenTasks(tasks, properties),
    now: new Date(TEST_NOW),
  });
}

function sortTitles(properties: Property[], sortKey: SortKey, tasks?: Task[]) {
  return selectSections(properties, sortKey, tasks).flatMap(({ data }) =>
    data.map(({ title }) => title),
  );
}

describe('selectPipelineSections', () => {
  it('omits statuses without properties', () => {
    const properties = [
      buildProperty({ status: 'viewing' }),
      buildProperty({ status: 'new' }),
    ];

    expect(selectSections(properties).map(({ key }) => key)).toEqual([
      'new',
      'viewing',
    ]);
  });

  it('sums the known prices of a section', () => {
    const properties = [200_000, null, 150_000].map(price =>
      buildProperty({ price }),
    );

    expect(selectSections(properties)).toMatchObject([{ totalPrice: 350_000 }]);
  });

  it('sorts by next step: overdue, today, none, later', () => {
    const properties = ['later', 'none', 'today', 'overdue'].map(title =>
      buildProperty({ id: title, title }),
    );
    const tasks = [
      buildTask({ propertyId: 'later', dueAt: '2027-01-09T00:00:00+01:00' }),
      buildTask({
        propertyId: 'none',
        dueAt: '2027-01-05T10:00:00+01:00',
        done: true,
      }),
      buildTask({ propertyId: 'today', dueAt: '2027-01-08T23:59:00+01:00' }),
      buildTask({ propertyId: 'overdue', dueAt: '2027-02-01T10:00:00+01:00' }),
      buildTask({ propertyId: 'overdue', dueAt: '2027-01-07T10:00:00+01:00' }),
    ];

    expect(sortTitles(properties, 'nextStep', tasks)).toEqual([
      'overdue',
      'today',
      'none',
      'later',
    ]);
  });

  it('lists the most recently archived property first', () => {
    const properties = [
      buildProperty({
        title: 'earlier',
        status: 'won',
        statusChangedAt: '2026-11-01',
      }),
      buildProperty({
        title: 'later',
        status: 'won',
        statusChangedAt: '2026-12-01',
      }),
    ];

    expect(sortTitles(properties, 'nextStep')).toEqual(['later', 'earlier']);
  });

  it('sorts the newest first', () => {
    const properties = [
      buildProperty({ title: 'older', createdAt: '2027-01-01T09:00:00.000Z' }),
      buildProperty({ title: 'newer', createdAt: '2027-01-02T09:00:00.000Z' }),
    ];

    expect(sortTitles(properties, 'newest')).toEqual(['newer', 'older']);
  });

  it.each([
    ['price', ['studio', 'flat', 'house', 'unknown']],
    ['pricePerSqm', ['house', 'studio', 'flat', 'unknown']],
    ['yield', ['flat', 'house', 'studio', 'unknown']],
  ] as const)('sorts by %s, with unknown values last', (sortKey, expected) => {
    const properties = [
      buildProperty({ title: 'unknown' }),
      buildProperty({
        title: 'house',
        price: 400_000,
        areaSqm: 200,
        monthlyRent: 1500,
      }),
      buildProperty({
        title: 'flat',
        price: 200_000,
        areaSqm: 50,
        monthlyRent: 1000,
      }),
      buildProperty({
        title: 'studio',
        price: 90_000,
        areaSqm: 30,
        monthlyRent: 300,
      }),
    ];

    expect(sortTitles(properties, sortKey)).toEqual(expected);
  });
});
