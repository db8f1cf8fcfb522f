import type { OpenTask } from '@giebel/core';
import moment from 'moment';
import { getDayBounds, getDueState } from '../../tasks';

export interface TaskSection {
  /** For a day, its last instant. */
  key: string;
  kind: 'overdue' | 'day';
  data: OpenTask[];
}

/** Splits openTasks, which are in due order, into the overdue ones and one section per local day. */
export function selectTaskSections(
  openTasks: OpenTask[],
  now: Date,
): TaskSection[] {
  const bounds = getDayBounds(now);
  const overdue: TaskSection = { key: 'overdue', kind: 'overdue', data: [] };
  const days: TaskSection[] = [];
  for (const openTask of openTasks) {
    const { dueAt } = openTask.task;
    const lastDay = days.at(-1);
    if (getDueState(dueAt, bounds) === 'overdue') {
      overdue.data.push(openTask);
    } else if (lastDay && dueAt <= lastDay.key) {
      lastDay.data.push(openTask);
    } else {
      const key = moment(new Date(dueAt)).endOf('day').toISOString();
      days.push({ key, kind: 'day', data: [openTask] });
    }
  }
  return overdue.data.length > 0 ? [overdue, ...days] : days;
}
