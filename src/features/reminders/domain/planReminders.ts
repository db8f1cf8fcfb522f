import type { OpenTask } from '@giebel/core';
import {
  addCalendarDays,
  countDaysToNextRepeat,
  getFirstTriggerAt,
  type ReminderSettings,
} from './triggerTimes';

/** iOS keeps 64 pending notifications, and Notifee documents 50 for Android. */
const MAX_REMINDER_COUNT = 50;

export interface Reminder extends OpenTask {
  triggerAt: Date;
}

/** Derived rather than stored, so that scheduling a reminder twice replaces it. */
export function getReminderId({ task, triggerAt }: Reminder): string {
  return `${task.id}:${triggerAt.getTime()}`;
}

/** Ties go by task id, so that the plan does not depend on the order of the records. */
function takeEarliest<Item extends Reminder>(
  reminders: Item[],
  count: number,
): Item[] {
  return reminders
    .sort(
      (left, right) =>
        left.triggerAt.getTime() - right.triggerAt.getTime() ||
        (left.task.id < right.task.id ? -1 : 1),
    )
    .slice(0, count);
}

// iOS ignores the start date of RepeatFrequency.DAILY, so each repeat is a separate reminder.
function planRepeats(
  firstReminders: Reminder[],
  count: number,
  now: Date,
): Reminder[] {
  const nextRepeats = firstReminders.map(first => {
    const dayCount = countDaysToNextRepeat(first.triggerAt, now);
    const triggerAt = addCalendarDays(first.triggerAt, dayCount);
    return { ...first, triggerAt, first, dayCount };
  });
  // The task at index follows that many repeats of other tasks, so it gets at most count - index.
  const repeats = takeEarliest(nextRepeats, count).flatMap(
    ({ first, dayCount }, index) =>
      Array.from({ length: count - index }, (_, repeatIndex) => ({
        ...first,
        triggerAt: addCalendarDays(first.triggerAt, dayCount + repeatIndex),
      })),
  );
  return takeEarliest(repeats, count);
}

/** Returns the reminders that should be pending, the earliest first. Repeats use only the capacity that first reminders leave. */
export function planReminders(
  openTasks: OpenTask[],
  settings: ReminderSettings,
  now: Date,
): Reminder[] {
  const firstReminders = openTasks.map(({ task, property }) => ({
    task,
    property,
    triggerAt: getFirstTriggerAt(task, settings),
  }));
  const upcomingReminders = takeEarliest(
    firstReminders.filter(({ triggerAt }) => triggerAt > now),
    MAX_REMINDER_COUNT,
  );
  const repeatCount = MAX_REMINDER_COUNT - upcomingReminders.length;
  if (settings.reminderRepeat === 'once' || repeatCount === 0) {
    return upcomingReminders;
  }
  return takeEarliest(
    [...upcomingReminders, ...planRepeats(firstReminders, repeatCount, now)],
    MAX_REMINDER_COUNT,
  );
}
