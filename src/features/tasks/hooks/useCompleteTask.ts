import type { Task } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { showToast, useAction } from '../../../shared/ui';
import { setTaskDone } from '../application/taskUseCases';

/** Returns a function that completes a task at once and offers Undo. */
export function useCompleteTask(): (task: Task) => void {
  const { t } = useTranslation();
  const session = useUserSession();
  const { runAction } = useAction();
  return task =>
    runAction(async () => {
      await setTaskDone(session, task.id, true);
      showToast({
        message: t('tasks.completed'),
        action: {
          label: t('common.undo'),
          onPress: () => runAction(() => setTaskDone(session, task.id, false)),
        },
      });
    });
}
