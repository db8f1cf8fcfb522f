import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import type { RecordLists } from '../../../../test/factories';
import { createFakeNotifier } from '../../../../test/fakes/fakeNotifier';
import { ReminderReconciler } from '../application/ReminderReconciler';

/** The fakes use no timer, so every pending run finishes before the next macrotask. */
export function waitForReconciler(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a real store and reconciler on a fake Notifier, whose notifications outlive a restart. */
export async function createReminderDevice(records: RecordLists) {
  const context = await createUseCaseContext(records);
  const notifier = createFakeNotifier();
  const onFailure = jest.fn();
  let foregroundListener: (() => void) | undefined;
  let stopReconciling: (() => void) | undefined;

  return {
    context,
    notifier,
    onFailure,
    emitForeground: () => foregroundListener?.(),
    stopApp: () => stopReconciling?.(),
    /** Resolves before the first run has finished. */
    async launchApp() {
      stopReconciling?.();
      context.store = await context.reopenStore();
      stopReconciling = new ReminderReconciler({
        ...context,
        notifier,
        onFailure,
        onPermissionRead: jest.fn(),
        getText: ({ task, property }) => ({
          title: property.title,
          body: task.note,
          channelName: 'Reminders',
        }),
        subscribeToForeground(listener) {
          foregroundListener = listener;
          return () => void (foregroundListener = undefined);
        },
      }).startReconciling();
    },
  };
}

export type ReminderDevice = Awaited<ReturnType<typeof createReminderDevice>>;
