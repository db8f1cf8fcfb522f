import {
  ACTIVE_STATUSES,
  isPropertyArchived,
  isPropertyStalled,
  memoizeByIdentity,
  selectOpenTasks,
  sortNewestFirst,
  type HistoryEntry,
  type OpenTask,
  type Property,
} from '@giebel/core';
import type { RecordStore } from '../../../../shared/infrastructure';
import { sumPrices } from '../../../pipeline';
import { countByStatus } from '../../../properties';
import { selectDueTasks } from '../../../tasks';
import { EXCERPT_LENGTH, type ContextBuilder } from './ContextBuilder';

const RECENT_ENTRY_COUNT = 20;
const BUDGET_SHARES = {
  dueTasks: 0.2,
  upcomingTasks: 0.1,
  recentHistory: 0.1,
  remainder: 1,
};

/** Keeps only the newest entries while scanning, since sorting a large history would take too long. */
const selectRecentEntries = memoizeByIdentity(
  (entries: readonly HistoryEntry[]) => {
    let candidates: HistoryEntry[] = [];
    let oldestTimestamp = '';
    for (const entry of entries) {
      if (entry.at > oldestTimestamp) {
        candidates.push(entry);
        if (candidates.length === 2 * RECENT_ENTRY_COUNT) {
          candidates = sortNewestFirst(candidates).slice(0, RECENT_ENTRY_COUNT);
          oldestTimestamp = candidates.at(-1)?.at ?? '';
        }
      }
    }
    return sortNewestFirst(candidates).slice(0, RECENT_ENTRY_COUNT);
  },
);

/** Returns the state of the whole account, whatever the question. */
export function readOverview(store: RecordStore, now: Date) {
  const properties = store.listRecords('property');
  const activeProperties = properties.filter(
    property => !isPropertyArchived(property),
  );
  const openTasks = selectOpenTasks(store.listRecords('task'), properties);
  const { overdue, laterToday, dueTodayCount } = selectDueTasks(openTasks, now);
  const plannedProperties = new Set(openTasks.map(({ property }) => property));
  const hasOpenTask = (property: Property) => plannedProperties.has(property);
  return {
    activeProperties,
    openTasks,
    overdue,
    laterToday,
    hasOpenTask,
    totals: {
      propertyCounts: countByStatus(properties),
      activePriceSum: sumPrices(activeProperties),
      stalledCount: activeProperties.filter(property =>
        isPropertyStalled(property, now),
      ).length,
      noNextStepCount: activeProperties.filter(
        property => !hasOpenTask(property),
      ).length,
      openTaskCount: openTasks.length,
      dueTodayCount,
      overdueCount: overdue.length,
    },
  };
}

/** Fills the rest of the budget, the most urgent records first. A small account fits completely. */
export function addOverview(
  builder: ContextBuilder,
  store: RecordStore,
  {
    activeProperties,
    openTasks,
    overdue,
    laterToday,
  }: ReturnType<typeof readOverview>,
): void {
  const { dueTasks, upcomingTasks, recentHistory, remainder } = BUDGET_SHARES;
  const addOpenTask = ({ task }: OpenTask) => builder.addTask(task);
  const addExcerpt = (entry: HistoryEntry) =>
    builder.addHistoryEntry(entry, EXCERPT_LENGTH);
  const addDetail = (property: Property) =>
    builder.addPropertyDetail(property, EXCERPT_LENGTH) &&
    sortNewestFirst(store.listChildren('historyEntry', property.id)).every(
      addExcerpt,
    );
  const recentEntries = selectRecentEntries(store.listRecords('historyEntry'));
  const propertiesByStage = [...ACTIVE_STATUSES]
    .reverse()
    .flatMap(stage =>
      activeProperties.filter(({ status }) => status === stage),
    );

  builder.addSection(dueTasks, laterToday, addOpenTask);
  builder.addSection(dueTasks, [...overdue].reverse(), addOpenTask);
  builder.addSection(
    upcomingTasks,
    openTasks.slice(overdue.length),
    addOpenTask,
  );
  builder.addSection(recentHistory, recentEntries, addExcerpt);
  builder.addSection(remainder, propertiesByStage, builder.addPropertySummary);
  builder.addSection(remainder, openTasks, addOpenTask);
  builder.addSection(remainder, propertiesByStage, addDetail);
  builder.addSection(remainder, store.listRecords('property'), addDetail);
}
