import type { Task } from '@giebel/core';
import type { TFunction } from 'i18next';
import { getDayOffset, type Formatters } from '../../../shared/i18n';

export function getTaskTitle(t: TFunction, { note, kind }: Task): string {
  return note.trim() || t(`tasks.kinds.${kind}`);
}

/** Returns the time for a task due today, and the day for any other. */
export function formatDueTime(
  { formatTime, formatRelativeDay }: Formatters,
  dueAt: string,
  now: Date,
): string {
  return getDayOffset(dueAt, now) === 0
    ? formatTime(dueAt)
    : formatRelativeDay(dueAt, now);
}
