import { useReminderPress } from '../hooks/useReminderPress';
import { useReminderReconciler } from '../hooks/useReminderReconciler';

/** Mount it once per session, inside the navigator. */
export function ReminderScheduler() {
  useReminderReconciler();
  useReminderPress();
  return null;
}
