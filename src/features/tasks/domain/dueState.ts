import type { OpenTask } from '@giebel/core';
import moment from 'moment';

type DueState = 'overdue' | 'today' | 'later';

/** Timestamps in the stored form, so classifying a task only compares strings. */
interface DayBounds {
  startOfDay: string;
  now: string;
  endOfDay: string;
}

export function getDayBounds(now: Date): DayBounds {
  return {
    startOfDay: moment(now).startOf('day').toISOString(),
    now: now.toISOString(),
    endOfDay: moment(now).endOf('day').toISOString(),
  };
}

export function getDueState(dueAt: string, bounds: DayBounds): DueState {
  if (dueAt < bounds.now) {
    return 'overdue';
  }
  return dueAt <= bounds.endOfDay ? 'today' : 'later';
}

/** A task from earlier today is listed under overdue only, and counts towards both totals. */
export function selectDueTasks(openTasks: OpenTask[], now: Date) {
  const bounds = getDayBounds(now);
  const overdue = openTasks.filter(
    ({ task }) => getDueState(task.dueAt, bounds) === 'overdue',
  );
  const laterToday = openTasks.filter(
    ({ task }) => getDueState(task.dueAt, bounds) === 'today',
  );
  const overdueTodayCount = overdue.filter(
    ({ task }) => task.dueAt >= bounds.startOfDay,
  ).length;
  return {
    overdue,
    laterToday,
    overdueTodayCount,
    dueTodayCount: overdueTodayCount + laterToday.length,
  };
}
