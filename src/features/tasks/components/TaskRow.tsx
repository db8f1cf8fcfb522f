import type { Task } from '@giebel/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { Badge, Text, Touchable, useTheme } from '../../../shared/ui';
import { getDayBounds, getDueState } from '../domain/dueState';
import { formatDueTime, getTaskTitle } from '../domain/taskText';
import { useCompleteTask } from '../hooks/useCompleteTask';

interface TaskRowProps {
  task: Task;
  subtitle: string;
  onPress(): void;
}

export function TaskRow({ task, subtitle, onPress }: TaskRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const formatters = useFormatters();
  const { tones } = useTheme();
  const completeTask = useCompleteTask();
  const title = getTaskTitle(t, task);
  const isOverdue = getDueState(task.dueAt, getDayBounds(now)) === 'overdue';
  const dueText = formatDueTime(formatters, task.dueAt, now);
  return (
    <View className="flex-row bg-card">
      <Touchable
        role="checkbox"
        aria-checked={false}
        aria-label={t('tasks.complete', { title })}
        onPress={() => completeTask(task)}
        className="justify-center pl-3.5 pr-3"
      >
        <View
          className="h-6 w-6 rounded-full border-2"
          style={{ borderColor: tones[isOverdue ? 'danger' : 'neutral'].fill }}
        />
      </Touchable>
      <Touchable
        onPress={onPress}
        className="flex-1 flex-row items-center gap-2 py-2.5 pr-3.5"
      >
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        {task.kind === 'viewing' && !isOverdue ? (
          <Badge tone="accent" icon={KeyRound} label={dueText} />
        ) : (
          <Text variant="label" color={isOverdue ? 'danger' : 'secondary'}>
            {dueText}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
