import { DAY_MS, type Settings, type Task } from '@giebel/core';
import moment from 'moment';
import { findQuietPeriod, type QuietHours } from './quietHours';

const VIEWING_LEAD_MS = moment.duration(2, 'hours').asMilliseconds();

export type TaskTiming = Pick<Task, 'kind' | 'dueAt'>;
export type ReminderSettings = QuietHours & Pick<Settings, 'reminderRepeat'>;

/** Keeps the local time across a clock change. A plan calls it too often to use moment. */
export function addCalendarDays(date: Date, dayCount: number): Date {
  const result = new Date(date);
  result.setDate(date.getDate() + dayCount);
  return result;
}

/** Returns the time of a task's first reminder, which may have passed. */
export function getFirstTriggerAt(
  { kind, dueAt }: TaskTiming,
  quietHours: QuietHours,
): Date {
  const dueMs = Date.parse(dueAt);
  const isViewing = kind === 'viewing';
  const triggerAt = new Date(isViewing ? dueMs - VIEWING_LEAD_MS : dueMs);
  const quietPeriod = findQuietPeriod(triggerAt, quietHours);
  if (!quietPeriod) {
    return triggerAt;
  }
  const isEndTooLate = isViewing && quietPeriod.end.getTime() >= dueMs;
  return isEndTooLate
    ? moment(quietPeriod.start).subtract(1, 'minute').toDate()
    : quietPeriod.end;
}

/** Returns the number of days from firstTriggerAt to its earliest daily repeat after now. */
export function countDaysToNextRepeat(firstTriggerAt: Date, now: Date): number {
  const elapsedMs = now.getTime() - firstTriggerAt.getTime();
  let dayCount = Math.max(1, Math.floor(elapsedMs / DAY_MS));
  while (addCalendarDays(firstTriggerAt, dayCount) <= now) {
    dayCount += 1;
  }
  return dayCount;
}

/** Returns null when the task has no reminder after now. */
export function getNextTriggerAt(
  task: TaskTiming,
  settings: ReminderSettings,
  now: Date,
): Date | null {
  const firstTriggerAt = getFirstTriggerAt(task, settings);
  if (firstTriggerAt > now) {
    return firstTriggerAt;
  }
  return settings.reminderRepeat === 'daily'
    ? addCalendarDays(
        firstTriggerAt,
        countDaysToNextRepeat(firstTriggerAt, now),
      )
    : null;
}
