import type { OpenTask } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import {
  useNow,
  useOpenTasks,
  useRecords,
  useUserSession,
} from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { useHasSynced } from '../../sync';
import { selectDueTasks } from '../../tasks';
import { selectTaskSections, type TaskSection } from '../domain/taskSections';
import {
  selectUnplannedProperties,
  type UnplannedProperty,
} from '../domain/unplannedProperties';

export type AgendaItem = OpenTask | UnplannedProperty;
export type AgendaSection =
  TaskSection | { key: string; kind: 'unplanned'; data: UnplannedProperty[] };

export function useAgendaViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const openTasks = useOpenTasks();
  const properties = useRecords('property');
  const { store } = useUserSession();
  // Only subscribes: reading the history per property avoids a scan of every entry.
  useRecords('historyEntry');

  const sections: AgendaSection[] = selectTaskSections(openTasks, now);
  const unplanned = selectUnplannedProperties(properties, openTasks, id =>
    store.listChildren('historyEntry', id),
  );
  if (unplanned.length > 0) {
    sections.push({ key: 'unplanned', kind: 'unplanned', data: unplanned });
  }
  const { overdue, dueTodayCount } = selectDueTasks(openTasks, now);
  const countTexts = [
    overdue.length > 0 && t('tasks.overdueCount', { count: overdue.length }),
    dueTodayCount > 0 && t('agenda.todayCount', { count: dueTodayCount }),
  ];
  return {
    sections,
    summary: countTexts.filter(Boolean).join(' · ') || t('agenda.nothingDue'),
    hasSynced: useHasSynced(),
    openImport: () => navigation.navigate('Import', {}),
  };
}
