import { isHistoryEntryVisible, type AssistantSource } from '@giebel/core';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChildRecords,
  useNow,
  usePlanLimits,
  useRecord,
} from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { Chip, ChipGroup, LinkButton } from '../../../shared/ui';
import { usePaywall } from '../../billing';
import { getTaskTitle } from '../../tasks';

const COLLAPSED_CHIP_COUNT = 6;

// A chip disappears when its record is deleted.

function PropertyChip({ id }: { id: string }) {
  const navigation = useAppNavigation();
  const property = useRecord('property', id);
  return (
    property && (
      <Chip
        icon={Building}
        label={property.title}
        onPress={() =>
          navigation.navigate('PropertyDetail', { propertyId: id })
        }
      />
    )
  );
}

function TaskChip({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const task = useRecord('task', id);
  const property = useRecord('property', task?.propertyId);
  if (!task || !property) {
    return null;
  }
  const title = getTaskTitle(t, task);
  return (
    <Chip
      icon={CalendarCheck}
      // Without a note, all tasks of a kind have the same title.
      label={
        task.note.trim()
          ? title
          : `${title}, ${property.street || property.title}`
      }
      onPress={() =>
        navigation.navigate('PropertyDetail', { propertyId: property.id })
      }
    />
  );
}

function HistoryEntryChip({ id }: { id: string }) {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const now = useNow();
  const limits = usePlanLimits();
  const entry = useRecord('historyEntry', id);
  const propertyEntries = useChildRecords(
    'historyEntry',
    entry?.propertyId ?? '',
  );
  if (!entry) {
    return null;
  }
  const isVisible = isHistoryEntryVisible(id, propertyEntries, limits);
  const openEntry = () =>
    navigation.navigate('PropertyDetail', {
      propertyId: entry.propertyId,
      historyEntryId: id,
    });
  return (
    <Chip
      icon={isVisible ? MessageSquareText : Lock}
      label={`${t(`history.channels.${entry.channel}`)}, ${formatDayMonth(entry.at, now)}`}
      onPress={isVisible ? openEntry : () => openPaywall('history', openEntry)}
    />
  );
}

const CHIP_BY_TYPE = {
  property: PropertyChip,
  task: TaskChip,
  historyEntry: HistoryEntryChip,
};

export function SourceChips({ sources }: { sources: AssistantSource[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_CHIP_COUNT);
  return (
    <ChipGroup>
      {sources.slice(0, visibleCount).map(({ type, id }) => {
        const SourceChip = CHIP_BY_TYPE[type];
        return <SourceChip key={id} id={id} />;
      })}
      {sources.length > visibleCount && (
        <LinkButton
          label={t('assistant.sources.showAll', { count: sources.length })}
          onPress={() => setVisibleCount(sources.length)}
        />
      )}
    </ChipGroup>
  );
}
