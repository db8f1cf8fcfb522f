import Lock from 'lucide-react-native/icons/lock';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useChildRecords, usePlanLimits } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Banner,
  Card,
  IconTile,
  LinkButton,
  ListRow,
} from '../../../shared/ui';
import { usePaywall } from '../../billing';
import { selectTimeline, TIMELINE_PAGE_SIZE } from '../domain/timeline';
import { TimelineEntry } from './TimelineEntry';

interface HistoryTimelineProps {
  propertyId: string;
  highlightedEntryId?: string;
  /** Reports the highlighted entry, or the premium prompt that hides it, relative to the timeline's parent. */
  onHighlightLayout?: ViewProps['onLayout'];
  getTemplateName?(templateId: string | null): string | undefined;
}

export function HistoryTimeline({
  propertyId,
  highlightedEntryId,
  onHighlightLayout,
  getTemplateName,
}: HistoryTimelineProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = useChildRecords('historyEntry', propertyId);
  const limits = usePlanLimits();
  const openPaywall = usePaywall();
  const [requestedCount, setRequestedCount] = useState(TIMELINE_PAGE_SIZE);
  const { visibleEntries, hasOlderEntries, lockedCount, isHighlightLocked } =
    useMemo(
      () =>
        selectTimeline(entries, { limits, requestedCount, highlightedEntryId }),
      [entries, limits, requestedCount, highlightedEntryId],
    );

  if (entries.length === 0) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon={MessageSquarePlus} />}
          title={t('history.empty.title')}
          subtitle={t('history.empty.message')}
          onPress={() =>
            navigation.navigate('HistoryEntrySheet', { propertyId })
          }
        />
      </Card>
    );
  }
  return (
    <>
      {visibleEntries.map((entry, index) => (
        <TimelineEntry
          key={entry.id}
          entry={entry}
          templateName={getTemplateName?.(entry.templateId)}
          isHighlighted={entry.id === highlightedEntryId}
          isLast={index === visibleEntries.length - 1}
          onLayout={
            entry.id === highlightedEntryId ? onHighlightLayout : undefined
          }
        />
      ))}
      {hasOlderEntries && (
        <LinkButton
          label={t('history.showOlder')}
          onPress={() =>
            setRequestedCount(visibleEntries.length + TIMELINE_PAGE_SIZE)
          }
        />
      )}
      {lockedCount > 0 && (
        <View onLayout={isHighlightLocked ? onHighlightLayout : undefined}>
          <Banner
            tone="info"
            icon={Lock}
            title={
              isHighlightLocked
                ? t('history.locked.highlightTitle')
                : t('history.locked.title', { count: lockedCount })
            }
            message={t('history.locked.message')}
            onPress={() => openPaywall('history')}
          />
        </View>
      )}
    </>
  );
}
