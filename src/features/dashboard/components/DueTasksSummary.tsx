import type { OpenTask } from '@giebel/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  CardList,
  Icon,
  IconTile,
  LinkButton,
  ListRow,
  SectionHeader,
  Text,
  Tinted,
  Touchable,
  type IconComponent,
  type TextColor,
  type Tone,
} from '../../../shared/ui';
import { TaskRow } from '../../tasks';
import type { DashboardViewModel } from '../hooks/useDashboardViewModel';

const MAX_LISTED_TASK_COUNT = 5;

interface CountTileProps {
  count: number;
  label: string;
  detail?: string;
  icon: IconComponent;
  tone: Tone;
  onPress(): void;
}

function CountTile({
  count,
  label,
  detail,
  icon,
  tone,
  onPress,
}: CountTileProps) {
  return (
    <Touchable
      aria-label={[`${label}: ${count}`, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-1"
    >
      <Tinted tone={tone} className="grow rounded-2xl border px-3.5 py-2.5">
        <View className="flex-row items-center justify-between">
          <Text variant="display" color={tone}>
            {count}
          </Text>
          <Icon icon={icon} color={tone} size={22} />
        </View>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={tone}>
            {detail}
          </Text>
        )}
      </Tinted>
    </Touchable>
  );
}

export function DueTasksSummary({
  dueTasks,
  openAgenda,
  openProperty,
}: DashboardViewModel) {
  const { t } = useTranslation();
  const { overdue, laterToday, dueTodayCount, overdueTodayCount } = dueTasks;

  function renderSection(
    title: string,
    color: TextColor,
    openTasks: OpenTask[],
  ) {
    const showAllButton = openTasks.length > MAX_LISTED_TASK_COUNT && (
      <LinkButton
        label={t('dashboard.showAll', { count: openTasks.length })}
        onPress={openAgenda}
      />
    );
    return (
      <>
        <SectionHeader title={title} color={color} trailing={showAllButton} />
        <CardList>
          {openTasks
            .slice(0, MAX_LISTED_TASK_COUNT)
            .map(({ task, property }) => (
              <TaskRow
                key={task.id}
                task={task}
                subtitle={property.title}
                onPress={() => openProperty(property.id)}
              />
            ))}
        </CardList>
      </>
    );
  }

  return (
    <>
      <View className="flex-row gap-3">
        <CountTile
          count={overdue.length}
          label={t('dashboard.overdue')}
          icon={AlarmClock}
          tone={overdue.length > 0 ? 'danger' : 'neutral'}
          onPress={openAgenda}
        />
        <CountTile
          count={dueTodayCount}
          label={t('dashboard.dueToday')}
          detail={
            overdueTodayCount > 0
              ? t('dashboard.includesOverdue', { count: overdueTodayCount })
              : undefined
          }
          icon={Sun}
          tone="info"
          onPress={openAgenda}
        />
      </View>
      {overdue.length > 0 &&
        renderSection(t('dashboard.overdue'), 'danger', overdue)}
      {laterToday.length > 0 &&
        renderSection(t('dashboard.dueToday'), 'secondary', laterToday)}
      {overdue.length + laterToday.length === 0 && (
        <Card className="mt-3">
          <ListRow
            leading={<IconTile icon={CircleCheck} tone="success" />}
            title={t('dashboard.allDone.title')}
            subtitle={t('dashboard.allDone.message')}
            onPress={openAgenda}
          />
        </Card>
      )}
    </>
  );
}
