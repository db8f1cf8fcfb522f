import { isPropertyArchived } from '@giebel/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n';
import {
  Card,
  CardList,
  IconTile,
  ListRow,
  useIsNarrowScreen,
} from '../../../shared/ui';
import { TaskRow } from '../../tasks';
import type { PropertyDetailViewModel } from '../hooks/usePropertyDetailViewModel';

export function TasksCard({
  property,
  openTasks,
  openTaskSheet,
}: PropertyDetailViewModel) {
  const { t } = useTranslation();
  const { formatWeekday, formatTime } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  if (openTasks.length > 0) {
    return (
      <CardList>
        {openTasks.map(task => (
          <TaskRow
            key={task.id}
            task={task}
            subtitle={[
              task.note && !isNarrow && t(`tasks.kinds.${task.kind}`),
              `${formatWeekday(task.dueAt)} ${formatTime(task.dueAt)}`,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => openTaskSheet(task.id)}
          />
        ))}
      </CardList>
    );
  }
  if (isPropertyArchived(property)) {
    return null;
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={CalendarPlus} tone="warning" />}
        title={t('tasks.noNextStep')}
        subtitle={t('propertyDetail.planPrompt')}
        onPress={openTaskSheet}
      />
    </Card>
  );
}
