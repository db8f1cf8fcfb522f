import { selectOpenTasks, type Clock, type OpenTask } from '@giebel/core';
import moment from 'moment';
import {
  createSerialQueue,
  type RecordStore,
} from '../../../shared/infrastructure';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../../shared/ports';
import {
  getReminderId,
  planReminders,
  type Reminder,
} from '../domain/planReminders';
import type { ReminderText } from '../domain/reminderText';

/** The Notifier refuses a time that passes during the call. */
const MIN_LEAD_MS = 1000;
const MAX_INEXACT_DELAY_MS = moment.duration(1, 'hour').asMilliseconds();

interface ReconcilerDependencies {
  store: RecordStore;
  clock: Clock;
  notifier: Notifier;
  subscribeToForeground(listener: () => void): () => void;
  getText(reminder: Reminder): ReminderText;
  onPermissionRead(permission: NotificationPermission): void;
  /** Called for the first of consecutive failed runs. Each later run retries. */
  onFailure(error: unknown): void;
}

/** Keeps the pending notifications equal to the plan. Nothing else schedules a notification. */
export class ReminderReconciler {
  private readonly enqueueOperation = createSerialQueue();
  /** Starts empty, so a launch recreates every trigger: Android can list one whose alarm is lost. */
  private readonly scheduledJsonById = new Map<string, string>();
  private isRunQueued = false;
  private isStopped = false;
  private isFailing = false;

  constructor(private readonly dependencies: ReconcilerDependencies) {}

  /** Reconciles now, after each edit and sync, and on return to the foreground, until the returned function is called. */
  startReconciling(): () => void {
    const { store, subscribeToForeground } = this.dependencies;
    const unsubscribeFromStore = store.subscribe(this.requestRun);
    const unsubscribeFromForeground = subscribeToForeground(this.requestRun);
    this.requestRun();
    return () => {
      this.isStopped = true;
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }

  private readonly requestRun = (): void => {
    if (this.isRunQueued) {
      return;
    }
    this.isRunQueued = true;
    void this.enqueueOperation(async () => {
      this.isRunQueued = false;
      try {
        await this.reconcileNotifications();
        this.isFailing = false;
      } catch (error) {
        if (!this.isFailing) {
          this.dependencies.onFailure(error);
        }
        this.isFailing = true;
      }
    });
  };

  private async reconcileNotifications(): Promise<void> {
    const { store, clock, notifier, getText } = this.dependencies;
    const openTasks = selectOpenTasks(
      store.listRecords('task'),
      store.listRecords('property'),
    );
    const { status, hasExactAlarms } = await this.resolvePermission(openTasks);
    const pendingIds = await notifier.listPendingIds();
    const now = clock.now();
    const reminders =
      status === 'granted'
        ? planReminders(openTasks, store.getSettings(), now)
        : [];
    const delayedReminders = hasExactAlarms
      ? []
      : this.listDelayedReminders(openTasks, now);
    const validIds = [...reminders, ...delayedReminders].map(getReminderId);

    for (const id of pendingIds) {
      if (!validIds.includes(id) && !this.isStopped) {
        await notifier.cancel(id);
      }
    }
    await this.scheduleChanged(
      reminders.map(reminder => ({
        id: getReminderId(reminder),
        triggerAt: reminder.triggerAt,
        isExact: hasExactAlarms,
        propertyId: reminder.property.id,
        ...getText(reminder),
      })),
      pendingIds,
    );
  }

  /** Asks as soon as there is a task, whichever screen or device has saved it. */
  private async resolvePermission(
    openTasks: OpenTask[],
  ): Promise<NotificationPermission> {
    const { notifier, onPermissionRead } = this.dependencies;
    let permission = await notifier.permissionStatus();
    if (permission.status === 'undetermined' && openTasks.length > 0) {
      await notifier.requestPermission();
      permission = await notifier.permissionStatus();
    }
    onPermissionRead(permission);
    return permission;
  }

  /** Returns the reminders that have left the plan, but that an inexact alarm may still deliver. */
  private listDelayedReminders(openTasks: OpenTask[], now: Date): Reminder[] {
    return planReminders(
      openTasks,
      this.dependencies.store.getSettings(),
      new Date(now.getTime() - MAX_INEXACT_DELAY_MS),
    ).filter(({ triggerAt }) => triggerAt <= now);
  }

  /** Tries every new or changed notification before it throws the first failure. */
  private async scheduleChanged(
    notifications: LocalNotification[],
    pendingIds: string[],
  ): Promise<void> {
    const { clock, notifier } = this.dependencies;
    const errors: unknown[] = [];
    for (const notification of notifications) {
      const { id, triggerAt } = notification;
      const json = JSON.stringify(notification);
      const isUnchanged =
        pendingIds.includes(id) && this.scheduledJsonById.get(id) === json;
      const leadMs = triggerAt.getTime() - clock.now().getTime();
      if (isUnchanged || leadMs < MIN_LEAD_MS || this.isStopped) {
        continue;
      }
      try {
        await notifier.schedule(notification);
        this.scheduledJsonById.set(id, json);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }
}
