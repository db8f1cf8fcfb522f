import {
  REMINDER_REPEATS,
  selectOpenTasks,
  TASK_KINDS,
  type Change,
  type RecordWrite,
} from '@giebel/core';
import fc from 'fast-check';
import { buildProperty, buildTask } from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';
import { updateSettings } from '../../../shared/context';
import { buildTaskCreate } from '../../tasks';
import { planReminders } from '../domain/planReminders';
import {
  createReminderDevice,
  waitForReconciler,
  type ReminderDevice,
} from './createReminderDevice';

const HALF_HOUR_MS = 1_800_000;
const properties = [buildProperty(), buildProperty()];
const tasks = [...properties, ...properties].map(({ id }) =>
  buildTask({ propertyId: id }),
);

const timeOfDay = fc.constantFrom('00:00', '07:00', '13:30', '21:00');
const taskFields = fc.record({
  kind: fc.constantFrom(...TASK_KINDS),
  note: fc.constantFrom('', 'Call', 'Write'),
  dueAt: fc
    .integer({ min: -96, max: 480 })
    .map(count =>
      new Date(Date.parse(TEST_NOW) + count * HALF_HOUR_MS).toISOString(),
    ),
});
const propertyId = fc.constantFrom(...properties.map(({ id }) => id));
const taskId = fc.constantFrom(...tasks.map(({ id }) => id));

const localWrite = fc.oneof(
  fc
    .tuple(propertyId, taskFields)
    .map(([id, fields]) => buildTaskCreate({ ...fields, propertyId: id })),
  fc
    .tuple(taskId, fc.oneof(taskFields, fc.record({ done: fc.boolean() })))
    .map(([recordId, fields]): RecordWrite => ({
      entity: 'task',
      operation: 'update',
      recordId,
      fields,
    })),
  taskId.map((recordId): RecordWrite => ({
    entity: 'task',
    operation: 'delete',
    recordId,
  })),
  fc
    .tuple(
      propertyId,
      fc.record({
        title: fc.constantFrom('Flat', 'House'),
        status: fc.constantFrom('contacted', 'won', 'rejected'),
      }),
    )
    .map(([recordId, fields]): RecordWrite => ({
      entity: 'property',
      operation: 'update',
      recordId,
      fields,
    })),
);

const pulledChange = fc
  .tuple(fc.constantFrom(...tasks), fc.option(taskFields))
  .map(([task, fields]): Change => ({
    entity: 'task',
    recordId: task.id,
    record: fields && { ...task, ...fields },
  }));

const deviceEvent = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('edit'), write: localWrite }),
  },
  fc.record({ type: fc.constant('sync'), change: pulledChange }),
  fc.record({
    type: fc.constant('settings'),
    fields: fc.record({
      quietStart: timeOfDay,
      quietEnd: timeOfDay,
      reminderRepeat: fc.constantFrom(...REMINDER_REPEATS),
    }),
  }),
  fc.record({
    type: fc.constantFrom('foreground', 'restart'),
    elapsedMs: fc.nat(48).map(count => count * HALF_HOUR_MS),
  }),
);

type DeviceEvent =
  typeof deviceEvent extends fc.Arbitrary<infer Value> ? Value : never;

async function applyEvent(device: ReminderDevice, event: DeviceEvent) {
  const { store, clock } = device.context;
  switch (event.type) {
    case 'edit':
      return store.commitWrites([event.write]);
    case 'settings':
      return updateSettings(device.context, event.fields);
    case 'sync':
      return store.savePulledPage({
        changes: [event.change],
        cursor: store.getSyncProgress().cursor + 1,
        hasMore: false,
        serverTime: clock.now().toISOString(),
      });
    default:
      clock.advanceTime(event.elapsedMs);
      device.notifier.deliverDue(clock.now());
      return event.type === 'restart'
        ? device.launchApp()
        : device.emitForeground();
  }
}

async function expectPendingToEqualPlan({ context, notifier }: ReminderDevice) {
  await waitForReconciler();
  const { store, clock } = context;
  const expected = planReminders(
    selectOpenTasks(store.listRecords('task'), store.listRecords('property')),
    store.getSettings(),
    clock.now(),
  ).map(({ triggerAt, property, task }) =>
    [triggerAt.toISOString(), property.id, property.title, task.note].join(),
  );
  const actual = notifier
    .listPending()
    .map(pending =>
      [
        pending.triggerAt.toISOString(),
        pending.propertyId,
        pending.title,
        pending.body,
      ].join(),
    );
  expect(actual.sort()).toEqual(expected.sort());
}

it('keeps the pending notifications equal to the plan after any sequence of events', async () => {
  // Without shouldWait, the next event arrives while the reconciler is still running.
  const steps = fc.array(
    fc.record({ event: deviceEvent, shouldWait: fc.boolean() }),
    { maxLength: 30, size: 'max' },
  );

  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      const device = await createReminderDevice({
        property: properties,
        task: tasks,
      });
      await device.launchApp();
      for (const { event, shouldWait } of sequence) {
        await applyEvent(device, event);
        if (shouldWait) {
          await expectPendingToEqualPlan(device);
        }
      }
      await expectPendingToEqualPlan(device);
    }),
    { seed: 20270108, numRuns: 100 },
  );
});
