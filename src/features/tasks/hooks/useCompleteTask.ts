import type { Task } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast, useAction } from '../../../shared/ui';
import {
  completeTask,
  isNextStepMissing,
  reopenTask,
} from '../application/taskUseCases';

/** Returns a function that completes a task at once, offers Undo, and asks for a next step after the last one. */
export function useCompleteTask(): (task: Task) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { runAction } = useAction();

  function closeNextStepSheet() {
    const rootStack = navigation.getParent() ?? navigation;
    if (rootStack.getState().routes.at(-1)?.name === 'NextStepSheet') {
      rootStack.goBack();
    }
  }

  async function completeWithUndo({ id, propertyId }: Task) {
    await completeTask(session, id);
    if (isNextStepMissing(session, propertyId)) {
      navigation.navigate('NextStepSheet', {
        propertyId,
        trigger: 'lastTaskCompleted',
      });
    }
    showToast({
      message: t('tasks.completed'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          runAction(() => reopenTask(session, id).then(closeNextStepSheet)),
      },
    });
  }

  return task => runAction(() => completeWithUndo(task));
}
