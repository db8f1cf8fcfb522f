import type { Task } from '@giebel/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { Badge, Text, Touchable, useIsNarrowScreen } from '../../../shared/ui';
import { getDayBounds, getDueState } from '../domain/dueState';
import { formatDueTime, getTaskTitle } from '../domain/taskText';
import { useCompleteTask } from '../hooks/useCompleteTask';
import { CheckableRow } from './CheckableRow';

interface TaskRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  task: Task;
  subtitle: string;
  /** Shows the time instead of the day, for a row below a day's heading. */
  isDayHidden?: boolean;
  /** An IconButton beside the pressable area. */
  trailing?: ReactNode;
  onPress(): void;
}

export function TaskRow({
  task,
  subtitle,
  isDayHidden,
  trailing,
  ...touchableProps
}: TaskRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const formatters = useFormatters();
  const completeTask = useCompleteTask();
  // On a narrow screen, a long word in the title also needs the width above trailing.
  const isStacked = useIsNarrowScreen() && Boolean(trailing);
  const title = getTaskTitle(t, task);
  const isOverdue = getDueState(task.dueAt, getDayBounds(now)) === 'overdue';
  const dueText = isDayHidden
    ? formatters.formatTime(task.dueAt)
    : formatDueTime(formatters, task.dueAt, now);
  return (
    <CheckableRow
      checkboxLabel={t('tasks.complete', { title })}
      checkboxTone={isOverdue ? 'danger' : 'neutral'}
      onChecked={() => completeTask(task)}
    >
      <Touchable
        {...touchableProps}
        accessibilityHint={t(`tasks.kinds.${task.kind}`)}
        className={`flex-1 justify-center py-2.5 ${trailing && !isStacked ? 'pr-0' : 'pr-3.5'}`}
      >
        <Text
          variant="rowTitle"
          numberOfLines={2}
          android_hyphenationFrequency="normal"
        >
          {title}
        </Text>
        <View
          className={`flex-row flex-wrap items-center gap-x-2 ${isStacked ? 'pr-8' : 'pr-0'}`}
        >
          <Text
            variant="secondary"
            numberOfLines={1}
            className={`shrink grow ${isStacked ? 'basis-full' : 'basis-32'}`}
          >
            {subtitle}
          </Text>
          {task.kind === 'viewing' && !isOverdue ? (
            <Badge tone="accent" icon={KeyRound} label={dueText} />
          ) : (
            <Text variant="label" color={isOverdue ? 'danger' : 'secondary'}>
              {dueText}
            </Text>
          )}
        </View>
      </Touchable>
      {trailing && (
        <View
          className={`justify-center pr-1 ${isStacked ? 'absolute bottom-1 right-0' : ''}`}
        >
          {trailing}
        </View>
      )}
    </CheckableRow>
  );
}
