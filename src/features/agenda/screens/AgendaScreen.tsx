import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { SectionList, type SectionListRenderItemInfo } from 'react-native';
import {
  Button,
  CardListItem,
  EmptyState,
  Screen,
  TAB_LIST_PROPS,
  TabHeader,
} from '../../../shared/ui';
import { NotificationPermissionBanner } from '../../reminders';
import { FirstSyncState, SyncBanner, useSyncRefreshControl } from '../../sync';
import { AgendaSectionHeader } from '../components/AgendaSectionHeader';
import { AgendaTaskRow } from '../components/AgendaTaskRow';
import { UnplannedPropertyRow } from '../components/UnplannedPropertyRow';
import {
  useAgendaViewModel,
  type AgendaItem,
  type AgendaSection,
} from '../hooks/useAgendaViewModel';

/** Fills a screen. The list also counts a header and a footer for each section. */
const INITIAL_CELL_COUNT = 20;

function getItemKey(item: AgendaItem): string {
  return 'task' in item ? item.task.id : item.property.id;
}

function renderItem({
  item,
  index,
  section,
}: SectionListRenderItemInfo<AgendaItem, AgendaSection>) {
  return (
    <CardListItem
      isFirst={index === 0}
      isLast={index === section.data.length - 1}
    >
      {'task' in item ? (
        <AgendaTaskRow {...item} isOverdue={section.kind === 'overdue'} />
      ) : (
        <UnplannedPropertyRow {...item} />
      )}
    </CardListItem>
  );
}

export function AgendaScreen() {
  const { t } = useTranslation();
  const { sections, summary, hasSynced, openImport } = useAgendaViewModel();
  const emptyState = (
    <EmptyState
      icon={CalendarCheck}
      title={t('agenda.empty.title')}
      message={t('agenda.empty.message')}
    >
      <Button
        label={t('agenda.empty.action')}
        icon={Plus}
        onPress={openImport}
      />
    </EmptyState>
  );
  return (
    <Screen>
      <TabHeader title={t('common.tabs.agenda')} subtitle={summary} />
      <SyncBanner />
      <SectionList<AgendaItem, AgendaSection>
        {...TAB_LIST_PROPS}
        sections={sections}
        keyExtractor={getItemKey}
        initialNumToRender={INITIAL_CELL_COUNT}
        refreshControl={useSyncRefreshControl()}
        ListHeaderComponent={NotificationPermissionBanner}
        ListEmptyComponent={hasSynced ? emptyState : FirstSyncState}
        renderSectionHeader={({ section }) => (
          <AgendaSectionHeader section={section} />
        )}
        renderItem={renderItem}
      />
    </Screen>
  );
}
