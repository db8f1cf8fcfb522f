import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, Field, Sheet } from '../../../shared/ui';
import { ReminderHint } from '../../reminders';
import { DueDatePicker } from '../components/DueDatePicker';
import { TaskKindControl } from '../components/TaskKindControl';
import { useTaskViewModel } from '../hooks/useTaskViewModel';

export function TaskSheet({ route }: ScreenProps<'TaskSheet'>) {
  const { t } = useTranslation();
  const {
    form,
    propertyTitle,
    isEditing,
    isDone,
    submitForm,
    requestDeletion,
  } = useTaskViewModel(route.params);
  const [kind, dueAt] = form.watch(['kind', 'dueAt']);
  return (
    <Sheet
      title={t(isEditing ? 'tasks.editTitle' : 'tasks.newTitle')}
      subtitle={propertyTitle}
      footer={
        <>
          <Button label={t('common.save')} onPress={submitForm} />
          {isEditing && (
            <Button
              label={t('tasks.delete')}
              variant="plainDestructive"
              isCompact
              onPress={requestDeletion}
            />
          )}
        </>
      }
    >
      <TaskKindControl
        value={kind}
        onChange={value => form.setValue('kind', value)}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('tasks.note')}
        placeholder={t(`tasks.notePlaceholders.${kind}`)}
        returnKeyType="done"
      />
      <Field
        label={t('tasks.due')}
        error={form.formState.errors.dueAt?.message}
      >
        <DueDatePicker
          value={new Date(dueAt)}
          onChange={date => form.setValue('dueAt', date.toISOString())}
          isTimeRequired={kind === 'viewing'}
        />
      </Field>
      {!isDone && <ReminderHint kind={kind} dueAt={dueAt} />}
    </Sheet>
  );
}
