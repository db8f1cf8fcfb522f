import type { Task } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { showToast, useAction } from '../../../shared/ui';
import { updateTask } from '../../tasks';
import { getSnoozedDueAt } from '../domain/snooze';

/** Returns a function that postpones a task at once and offers Undo. */
export function useSnoozeTask(): (task: Task) => void {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const session = useUserSession();
  const { runAction } = useAction();
  return task =>
    runAction(async () => {
      const now = session.clock.now();
      const dueAt = getSnoozedDueAt(task.dueAt, now);
      await updateTask(session, task.id, { dueAt });
      showToast({
        message: t('agenda.snoozed', {
          date: formatWeekdayDate(dueAt, now),
          time: formatTime(dueAt),
        }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            runAction(() =>
              updateTask(session, task.id, { dueAt: task.dueAt }),
            ),
        },
      });
    });
}
