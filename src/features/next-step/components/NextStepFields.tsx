import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { Card, SwitchRow, Text } from '../../../shared/ui';
import {
  DueDatePicker,
  formatDueTime,
  getTaskTitle,
  TaskKindControl,
} from '../../tasks';
import type { NextStepFieldsState } from '../hooks/useNextStepFields';

function NextTaskFields({
  kind,
  dueDate,
  remainingTask,
  setKind,
  setDueDate,
}: NextStepFieldsState) {
  const { t } = useTranslation();
  const now = useNow();
  const formatters = useFormatters();
  return (
    <View className="gap-2">
      <Text role="heading" variant="section" className="pt-1">
        {t('nextStep.section')}
      </Text>
      <TaskKindControl value={kind} onChange={setKind} />
      <DueDatePicker
        value={dueDate}
        onChange={setDueDate}
        onClear={() => setDueDate(null)}
        isTimeRequired={kind === 'viewing'}
      />
      {remainingTask && (
        <Text variant="secondary" numberOfLines={2}>
          {t('nextStep.alreadyPlanned', {
            due: formatDueTime(formatters, remainingTask.dueAt, now),
            title: getTaskTitle(t, remainingTask),
          })}
        </Text>
      )}
    </View>
  );
}

export function NextStepFields(fields: NextStepFieldsState) {
  const { t } = useTranslation();
  const { dueTask, suggestedStatus } = fields;
  return (
    <>
      {dueTask && (
        <Card>
          <SwitchRow
            title={t('nextStep.completeTask')}
            subtitle={dueTask.note}
            isOn={fields.shouldCompleteTask}
            onChange={fields.setShouldCompleteTask}
          />
        </Card>
      )}
      {fields.canPlanTask && <NextTaskFields {...fields} />}
      {suggestedStatus && (
        <Card>
          <SwitchRow
            title={t('nextStep.changeStatus', {
              status: t(`common.statuses.${suggestedStatus}`),
            })}
            isOn={fields.shouldChangeStatus}
            onChange={fields.setShouldChangeStatus}
          />
        </Card>
      )}
    </>
  );
}
