import {
  ACTIVE_STATUSES,
  isPropertyArchived,
  PROPERTY_STATUSES,
  type ActiveStatus,
  type HistoryEntry,
  type PropertyStatus,
  type Task,
} from '@giebel/core';
import { isNotesConflict } from '../../history';
import { getDayBounds, getDueState } from '../../tasks';

/** Returns the furthest of reachedStages, if it is ahead of status. An archived property stays archived. */
export function suggestStatus(
  status: PropertyStatus,
  reachedStages: readonly (ActiveStatus | undefined)[],
): ActiveStatus | undefined {
  if (isPropertyArchived({ status })) {
    return undefined;
  }
  return ACTIVE_STATUSES.slice(PROPERTY_STATUSES.indexOf(status) + 1)
    .filter(stage => reachedStages.includes(stage))
    .at(-1);
}

export function suggestStatusFromRecords(
  status: PropertyStatus,
  tasks: readonly Task[],
  entries: readonly HistoryEntry[],
): ActiveStatus | undefined {
  const hasContact = entries.some(entry => !isNotesConflict(entry));
  const hasViewing = tasks.some(
    ({ kind, done }) => kind === 'viewing' && !done,
  );
  return suggestStatus(status, [
    hasContact ? 'contacted' : undefined,
    hasViewing ? 'viewing' : undefined,
  ]);
}

/**
 * Returns the follow-up that a call or message settles: the one with taskId, or without taskId the
 * earliest that is due by today. openTasks must be in due order. A viewing is never settled this way.
 */
export function findDueFollowUp(
  openTasks: readonly Task[],
  now: Date,
  taskId?: string,
): Task | undefined {
  const bounds = getDayBounds(now);
  return openTasks
    .filter(({ kind }) => kind === 'followup')
    .find(({ id, dueAt }) =>
      taskId ? id === taskId : getDueState(dueAt, bounds) !== 'later',
    );
}
