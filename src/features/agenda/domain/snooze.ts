import moment from 'moment';
import { getDayOffset } from '../../../shared/i18n';

/** Returns the same local time one day later, and tomorrow at the earliest. */
export function getSnoozedDueAt(dueAt: string, now: Date): string {
  const overdueDayCount = Math.max(0, -getDayOffset(dueAt, now));
  return moment(dueAt)
    .add(overdueDayCount + 1, 'days')
    .toISOString();
}
