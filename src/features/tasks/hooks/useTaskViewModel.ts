import { taskFieldsSchema } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useNow, useRecord, useUserSession } from '../../../shared/context';
import {
  pickEditedFields,
  useDiscardGuard,
  useZodForm,
} from '../../../shared/forms';
import {
  useAppNavigation,
  useCloseWhenMissing,
  type RouteParams,
} from '../../../shared/navigation';
import { useAction, useDeletionPrompt } from '../../../shared/ui';
import {
  createTask,
  deleteTask,
  updateTask,
} from '../application/taskUseCases';
import { getPresetDueDate } from '../domain/duePresets';

const taskFormSchema = taskFieldsSchema.pick({
  kind: true,
  dueAt: true,
  note: true,
});

export function useTaskViewModel({
  propertyId,
  taskId,
}: RouteParams['TaskSheet']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const now = useNow();
  const property = useRecord('property', propertyId);
  const task = useRecord('task', taskId);
  const { runAction } = useAction();
  const form = useZodForm(
    taskFormSchema,
    task ?? {
      kind: 'followup',
      dueAt: getPresetDueDate('tomorrow', now).toISOString(),
      note: '',
    },
  );
  const releaseGuard = useDiscardGuard(
    Boolean(form.formState.dirtyFields.note && property),
  );
  useCloseWhenMissing(!property);

  function closeSheet() {
    releaseGuard();
    navigation.goBack();
  }

  async function saveTask(values: z.output<typeof taskFormSchema>) {
    await (task
      ? updateTask(session, task.id, pickEditedFields(form, values))
      : createTask(session, { ...values, propertyId }));
    closeSheet();
  }

  const requestDeletion = useDeletionPrompt({
    title: t('tasks.deletePrompt.title'),
    message: t('tasks.deletePrompt.message'),
    async onConfirm() {
      if (task) {
        await deleteTask(session, task.id);
      }
      closeSheet();
    },
  });

  return {
    form,
    propertyTitle: property?.title,
    isEditing: task !== undefined,
    isDone: task?.done ?? false,
    submitForm: () => runAction(form.handleSubmit(saveTask)),
    requestDeletion,
  };
}
