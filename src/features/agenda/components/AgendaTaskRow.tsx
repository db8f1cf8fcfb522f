import type { OpenTask } from '@giebel/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton } from '../../../shared/ui';
import { usePropertyContactActions } from '../../contacts';
import { TaskRow, useCompleteTask } from '../../tasks';
import { useSnoozeTask } from '../hooks/useSnoozeTask';
import { SwipeableRow } from './SwipeableRow';

export const AgendaTaskRow = memo(function AgendaTaskRow({
  task,
  property,
  isOverdue,
}: OpenTask & { isOverdue: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const completeTask = useCompleteTask();
  const snoozeTask = useSnoozeTask();
  const { canCall, startCall } = usePropertyContactActions(property);
  return (
    <SwipeableRow
      leadingAction={{
        label: t('agenda.completeSwipe'),
        icon: Check,
        tone: 'success',
        onTrigger: () => completeTask(task),
      }}
      trailingAction={{
        label: t(isOverdue ? 'common.days.tomorrow' : 'agenda.snoozeSwipe'),
        icon: Clock,
        tone: 'warning',
        onTrigger: () => snoozeTask(task),
      }}
    >
      <TaskRow
        task={task}
        subtitle={property.title}
        isDayHidden={!isOverdue}
        trailing={
          canCall && (
            <IconButton
              icon={Phone}
              variant="plain"
              label={t('agenda.call', { title: property.title })}
              onPress={() => startCall(task.id)}
            />
          )
        }
        accessibilityActions={[
          { name: 'complete', label: t('agenda.complete') },
          {
            name: 'snooze',
            label: t(isOverdue ? 'agenda.snoozeOverdue' : 'agenda.snooze'),
          },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'complete') {
            completeTask(task);
          } else if (actionName === 'snooze') {
            snoozeTask(task);
          }
        }}
        onPress={() =>
          navigation.navigate('PropertyDetail', { propertyId: property.id })
        }
      />
    </SwipeableRow>
  );
});
