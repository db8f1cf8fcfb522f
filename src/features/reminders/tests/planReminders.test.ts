import { selectOpenTasks, type Settings, type Task } from '@giebel/core';
import {
  buildProperty,
  buildSettings,
  buildTask,
} from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { getReminderId, planReminders } from '../domain/planReminders';

const NIGHT = { quietStart: '21:00', quietEnd: '07:00' };
const DAILY = { reminderRepeat: 'daily' } as const;
const property = buildProperty();

function planTasks(
  tasks: Partial<Task>[],
  settings: Partial<Settings> = {},
  now = TEST_NOW,
) {
  return planReminders(
    selectOpenTasks(
      tasks.map(task => buildTask({ ...task, propertyId: property.id })),
      [property],
    ),
    buildSettings(settings),
    new Date(now),
  );
}

/** A timestamp without an offset is in Berlin time. */
function planTimes(
  task: Partial<Task>,
  settings?: Partial<Settings>,
  now?: string,
): Date[] {
  return planTasks([task], settings, now).map(({ triggerAt }) => triggerAt);
}

describe('a first reminder', () => {
  it('fires at dueAt for a follow-up', () => {
    expect(planTimes({ dueAt: '2027-01-08T18:00' })).toEqual([
      new Date('2027-01-08T18:00'),
    ]);
  });

  it('fires two hours before a viewing', () => {
    expect(planTimes({ kind: 'viewing', dueAt: '2027-01-08T18:00' })).toEqual([
      new Date('2027-01-08T16:00'),
    ]);
  });

  it('is skipped for a viewing in less than two hours', () => {
    expect(planTimes({ kind: 'viewing', dueAt: '2027-01-08T11:30' })).toEqual(
      [],
    );
  });

  it('is skipped for an overdue follow-up', () => {
    expect(planTimes({ dueAt: '2027-01-08T09:59' })).toEqual([]);
  });
});

describe('quiet hours', () => {
  it.each([
    ['2027-01-08T20:59', '2027-01-08T20:59'],
    ['2027-01-08T21:00', '2027-01-09T07:00'],
    ['2027-01-08T22:30', '2027-01-09T07:00'],
    ['2027-01-09T06:59', '2027-01-09T07:00'],
    ['2027-01-09T07:01', '2027-01-09T07:01'],
    ['2027-03-27T22:30', '2027-03-28T07:00+02:00'],
    ['2027-10-30T22:30', '2027-10-31T07:00+01:00'],
  ])('overnight put a follow-up due %s at %s', (dueAt, expected) => {
    expect(planTimes({ dueAt }, NIGHT)).toEqual([new Date(expected)]);
  });

  it.each([
    ['2027-01-08T11:59', '2027-01-08T11:59'],
    ['2027-01-08T12:00', '2027-01-08T14:00'],
    ['2027-01-08T22:30', '2027-01-08T22:30'],
  ])('within one day put a follow-up due %s at %s', (dueAt, expected) => {
    const settings = { quietStart: '12:00', quietEnd: '14:00' };

    expect(planTimes({ dueAt }, settings)).toEqual([new Date(expected)]);
  });

  it('are off when quietStart equals quietEnd', () => {
    const settings = { quietStart: '22:30', quietEnd: '22:30' };

    expect(planTimes({ dueAt: '2027-01-08T22:30' }, settings)).toEqual([
      new Date('2027-01-08T22:30'),
    ]);
  });

  it('move the reminder of a later viewing to quietEnd', () => {
    expect(
      planTimes({ kind: 'viewing', dueAt: '2027-01-09T08:00' }, NIGHT),
    ).toEqual([new Date('2027-01-09T07:00')]);
  });

  it.each(['2027-01-08T23:30', '2027-01-09T06:30', '2027-01-09T07:00'])(
    'move the reminder of a viewing at %s to one minute before quietStart',
    dueAt => {
      expect(planTimes({ kind: 'viewing', dueAt }, NIGHT)).toEqual([
        new Date('2027-01-08T20:59'),
      ]);
    },
  );

  it('keep a moved reminder after its task has become overdue', () => {
    expect(
      planTimes({ dueAt: '2027-01-08T22:30' }, NIGHT, '2027-01-08T23:00'),
    ).toEqual([new Date('2027-01-09T07:00')]);
  });
});

describe('a daily repeat', () => {
  it('starts no earlier than the task', () => {
    const times = planTimes(
      { dueAt: '2027-01-14T15:00' },
      DAILY,
      '2027-01-11T08:00',
    );

    expect(times.slice(0, 2)).toEqual([
      new Date('2027-01-14T15:00'),
      new Date('2027-01-15T15:00'),
    ]);
  });

  it('keeps the local time across the change to summer time', () => {
    expect(planTimes({ dueAt: '2027-03-27T09:00' }, DAILY).slice(0, 2)).toEqual(
      [new Date('2027-03-27T08:00Z'), new Date('2027-03-28T07:00Z')],
    );
  });

  it.each([
    ['2026-07-01T10:30', '2027-01-08T10:30'],
    ['2026-07-01T10:00', '2027-01-09T10:00'],
  ])('of a task overdue since %s continues at %s', (dueAt, expected) => {
    expect(planTimes({ dueAt }, DAILY)[0]).toEqual(new Date(expected));
  });

  it('stays out of quiet hours', () => {
    const times = planTimes(
      { dueAt: '2027-01-08T22:30' },
      { ...NIGHT, ...DAILY },
    );

    expect(times[1]).toEqual(new Date('2027-01-10T07:00'));
  });

  it('interleaves with the repeats of other tasks', () => {
    const reminders = planTasks(
      [{ dueAt: '2027-01-07T11:00' }, { dueAt: '2027-01-06T12:00' }],
      DAILY,
    );

    expect(reminders.slice(-2).map(({ triggerAt }) => triggerAt)).toEqual([
      new Date('2027-02-01T11:00'),
      new Date('2027-02-01T12:00'),
    ]);
  });
});

describe('the limit of 50', () => {
  const followups = Array.from({ length: 80 }, () =>
    buildTask({ dueAt: '2027-01-15T09:00' }),
  );

  it('keeps a viewing tomorrow that is added after 80 follow-ups', () => {
    const reminders = planTasks([
      ...followups,
      { kind: 'viewing', dueAt: '2027-01-09T15:00' },
    ]);

    expect(reminders).toHaveLength(50);
    expect(reminders[0]?.task.kind).toBe('viewing');
  });

  it('lets no repeat displace a first reminder', () => {
    const reminders = planTasks(
      [{ dueAt: '2027-01-07T09:00' }, { dueAt: '2027-12-01T09:00' }],
      DAILY,
    );

    expect(reminders[49]?.triggerAt).toEqual(new Date('2027-12-01T09:00'));
  });

  it('selects the same reminders for any order of the records', () => {
    expect(planTasks(followups.toReversed()).map(getReminderId)).toEqual(
      planTasks(followups).map(getReminderId),
    );
  });
});
