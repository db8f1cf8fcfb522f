import {
  compareTimestamps,
  isPropertyArchived,
  isPropertyStalled,
  type Property,
} from '@giebel/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChildRecords, useNow } from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import {
  Badge,
  Icon,
  Text,
  type IconComponent,
  type TextColor,
} from '../../../shared/ui';
import { formatStatus, getDaysInStatus } from '../../properties';
import {
  formatDueTime,
  getDayBounds,
  getDueState,
  getTaskTitle,
} from '../../tasks';

const DUE_STYLES = {
  overdue: { icon: AlarmClock, color: 'danger' },
  today: { icon: Sun, color: 'info' },
  later: { icon: Clock, color: 'secondary' },
} as const;

export function NextStepFooter({ property }: { property: Property }) {
  const { t } = useTranslation();
  const now = useNow();
  const formatters = useFormatters();
  const [nextTask] = useChildRecords('task', property.id)
    .filter(task => !task.done)
    .sort((left, right) => compareTimestamps(left.dueAt, right.dueAt));

  function describeNextStep(): {
    icon: IconComponent;
    color: TextColor;
    label: string;
    time?: string;
  } {
    const { status, statusChangedAt } = property;
    if (nextTask && status !== 'rejected') {
      return {
        ...DUE_STYLES[getDueState(nextTask.dueAt, getDayBounds(now))],
        label: getTaskTitle(t, nextTask),
        time: formatDueTime(formatters, nextTask.dueAt, now),
      };
    }
    if (isPropertyArchived(property)) {
      return {
        icon: Archive,
        color: 'secondary',
        label: formatStatus(t, property),
        time: formatters.formatDayMonth(statusChangedAt, now),
      };
    }
    return {
      icon: CircleDashed,
      color: 'warning',
      label: t('tasks.noNextStep'),
    };
  }

  const { icon, color, label, time } = describeNextStep();
  return (
    <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 border-t border-border bg-subtle px-3 py-1.5">
      <View className="max-w-full flex-row items-center">
        <Icon icon={icon} size={14} color={color} />
        <Text
          variant="secondary"
          color={color}
          numberOfLines={1}
          className="ml-2 shrink"
        >
          {label}
        </Text>
        {time !== undefined && (
          <Text variant="secondary" color={color}>{` · ${time}`}</Text>
        )}
      </View>
      {isPropertyStalled(property, now) && (
        <Badge
          tone="warning"
          icon={Hourglass}
          label={t('pipeline.stalled', {
            count: getDaysInStatus(property, now),
          })}
        />
      )}
    </View>
  );
}
