import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import { buildProperty, buildTask } from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { createFormatters, createI18n } from '../../../shared/i18n';
import {
  completeTask,
  isNextStepMissing,
  updateTask,
} from '../application/taskUseCases';
import { getPresetDueDate } from '../domain/duePresets';
import { getDayBounds, getDueState, selectDueTasks } from '../domain/dueState';
import { formatDueTime, getTaskTitle } from '../domain/taskText';

const now = new Date(TEST_NOW);
const { t } = createI18n('en');
const property = buildProperty();
const task = buildTask({ propertyId: property.id });

describe('on 8 January at 10:00', () => {
  it.each([
    ['2027-01-08T09:59', 'overdue'],
    ['2027-01-08T10:00', 'today'],
    ['2027-01-08T23:59', 'today'],
    ['2027-01-09T00:00', 'later'],
  ])('a task due %s has the state %s', (dueAt, expected) => {
    expect(getDueState(buildTask({ dueAt }).dueAt, getDayBounds(now))).toBe(
      expected,
    );
  });

  it('a task from earlier today counts in both totals and is listed once', () => {
    const openTask = {
      task: buildTask({ dueAt: '2027-01-08T00:30' }),
      property,
    };

    expect(selectDueTasks([openTask], now)).toEqual({
      overdue: [openTask],
      laterToday: [],
      overdueTodayCount: 1,
      dueTodayCount: 1,
    });
  });

  it.each([
    ['2027-01-06T23:00', '2 days ago'],
    ['2027-01-08T18:00', '18:00'],
    ['2027-01-09T00:30', 'Tomorrow'],
    ['2027-02-01T09:00', '1 Feb'],
  ])('a task due %s shows "%s"', (dueAt, expected) => {
    expect(formatDueTime(createFormatters('en', t), dueAt, now)).toBe(expected);
  });
});

it.each([
  ['tomorrow', '2027-03-27T09:00+01:00'],
  ['inThreeDays', '2027-03-29T09:00+02:00'],
  ['nextWeek', '2027-04-02T09:00+02:00'],
] as const)('resolves the preset %s on 26 March to %s', (preset, expected) => {
  expect(getPresetDueDate(preset, new Date('2027-03-26T23:45'))).toEqual(
    new Date(expected),
  );
});

it('titles a task with a blank note by its kind', () => {
  expect(getTaskTitle(t, buildTask({ kind: 'viewing', note: ' ' }))).toBe(
    'Viewing',
  );
});

describe('use cases', () => {
  const createContext = () =>
    createUseCaseContext({ property: [property], task: [task] });

  it('record the time of completion', async () => {
    const context = await createContext();

    await completeTask(context, task.id);

    expect(context.store.getRecord('task', task.id)).toMatchObject({
      done: true,
      doneAt: TEST_NOW,
    });
  });

  it('write nothing for an update without fields', async () => {
    const context = await createContext();

    await updateTask(context, task.id, {});

    expect(context.store.getOutboxSummary().pendingCount).toBe(0);
  });

  it.each([
    { status: 'contacted', done: true, expected: true },
    { status: 'contacted', done: false, expected: false },
    { status: 'won', done: true, expected: false },
  ] as const)(
    'report a missing next step as $expected for status $status and done $done',
    async ({ status, done, expected }) => {
      const context = await createUseCaseContext({
        property: [{ ...property, status }],
        task: [{ ...task, done }],
      });

      expect(isNextStepMissing(context, property.id)).toBe(expected);
    },
  );
});
