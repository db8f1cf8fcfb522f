import {
  ACTIVE_STATUSES,
  isPropertyArchived,
  isPropertyStalled,
  normalizeSearchText,
  selectOpenTasks,
  sortNewestFirst,
  type AssistantContext,
  type HistoryEntry,
  type OpenTask,
  type Property,
  type Template,
} from '@giebel/core';
import type { RecordStore } from '../../../../shared/infrastructure';
import { sumPrices } from '../../../pipeline';
import { countByStatus } from '../../../properties';
import { selectDueTasks } from '../../../tasks';
import { addFocusedProperties, EXCERPT_LENGTH } from './addFocusedProperties';
import { ContextBuilder } from './ContextBuilder';
import {
  extractTerms,
  matchProperties,
  MAX_FOCUS_COUNT,
} from './matchProperties';
import { selectTopicProperties } from './propertyTopics';
import { selectTopicTasks } from './taskTopics';

const DRAFT_PATTERN =
  /draft|write|reply|compose|template|entw[iue]rf|schreib|antworte\b|formulier|verfass|\bvorlage/;
const RECENT_ENTRY_COUNT = 20;

/** The most that each section may take of the budget. Earlier sections are served first. */
const BUDGET_SHARES = {
  namedHistory: 0.4,
  looseMatchHistory: 0.1,
  conversationHistory: 0.2,
  topicTasks: 0.6,
  topicProperties: 0.3,
  draftTemplates: 0.2,
  otherMatches: 0.15,
  dueTasks: 0.2,
  upcomingTasks: 0.1,
  recentHistory: 0.1,
  remainder: 1,
};

export interface ContextQuery {
  question: string;
  now: Date;
  /** The properties that the previous answer was about. */
  conversationProperties: Property[];
  templates: Template[];
}

function selectRecentEntries(entries: readonly HistoryEntry[]): HistoryEntry[] {
  // Sorting a large account's whole history would take longer than the rest of the selection.
  let recentEntries: HistoryEntry[] = [];
  let oldestTimestamp = '';
  for (const entry of entries) {
    if (
      entry.at > oldestTimestamp &&
      recentEntries.push(entry) === 2 * RECENT_ENTRY_COUNT
    ) {
      recentEntries = sortNewestFirst(recentEntries).slice(
        0,
        RECENT_ENTRY_COUNT,
      );
      oldestTimestamp = recentEntries.at(-1)?.at ?? '';
    }
  }
  return sortNewestFirst(recentEntries).slice(0, RECENT_ENTRY_COUNT);
}

/** Returns the records that can answer the question, within a fixed budget, and totals over all records. */
export function selectContext(
  store: RecordStore,
  { question, now, conversationProperties, templates }: ContextQuery,
): Omit<AssistantContext, 'now' | 'timeZone'> {
  const normalizedQuestion = normalizeSearchText(question);
  const terms = extractTerms(question);
  const { best, secondary } = matchProperties(store, terms);
  const properties = store.listRecords('property');
  const activeProperties = properties.filter(
    property => !isPropertyArchived(property),
  );
  const openTasks = selectOpenTasks(store.listRecords('task'), properties);
  const { overdue, laterToday, dueTodayCount } = selectDueTasks(openTasks, now);
  const plannedProperties = new Set(openTasks.map(({ property }) => property));
  const hasOpenTask = (property: Property) => plannedProperties.has(property);

  const builder = new ContextBuilder(store, hasOpenTask);
  const addOpenTask = ({ task }: OpenTask) => builder.addTask(task);
  const addExcerpt = (entry: HistoryEntry) =>
    builder.addHistoryEntry(entry, EXCERPT_LENGTH);

  function addMatchedRecords() {
    addFocusedProperties(builder, store, {
      properties: best.slice(0, MAX_FOCUS_COUNT),
      focus: 'question',
      historyShare:
        best.length <= MAX_FOCUS_COUNT
          ? BUDGET_SHARES.namedHistory
          : BUDGET_SHARES.looseMatchHistory,
      terms,
    });
    addFocusedProperties(builder, store, {
      properties: conversationProperties.slice(0, MAX_FOCUS_COUNT),
      focus: 'conversation',
      historyShare: BUDGET_SHARES.conversationHistory,
      terms,
    });
    addFocusedProperties(builder, store, {
      properties: secondary.slice(0, MAX_FOCUS_COUNT),
      historyShare: BUDGET_SHARES.looseMatchHistory,
      terms,
    });
  }

  function addTopicRecords() {
    builder.addSection(
      BUDGET_SHARES.draftTemplates,
      DRAFT_PATTERN.test(normalizedQuestion) ? templates : [],
      builder.addTemplate,
    );
    builder.addSection(
      BUDGET_SHARES.topicTasks,
      selectTopicTasks(normalizedQuestion, openTasks, now),
      addOpenTask,
    );
    // "Cheapest in Gohlis" ranks the matches. All properties follow, since a match can be accidental.
    builder.addSection(
      BUDGET_SHARES.topicProperties,
      [best, properties].flatMap(candidates =>
        selectTopicProperties(normalizedQuestion, candidates, {
          now,
          hasOpenTask,
        }),
      ),
      builder.addPropertySummary,
    );
    builder.addSection(
      BUDGET_SHARES.otherMatches,
      best,
      builder.addPropertySummary,
    );
  }

  /** A small account fits completely. */
  function addOverview() {
    const { dueTasks, upcomingTasks, recentHistory, remainder } = BUDGET_SHARES;
    const latestStageFirst = [...ACTIVE_STATUSES]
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
    builder.addSection(
      recentHistory,
      selectRecentEntries(store.listRecords('historyEntry')),
      addExcerpt,
    );
    builder.addSection(remainder, latestStageFirst, builder.addPropertySummary);
    builder.addSection(
      remainder,
      [...latestStageFirst, ...properties.filter(isPropertyArchived)],
      property =>
        builder.addPropertyDetail(property) &&
        sortNewestFirst(store.listChildren('historyEntry', property.id)).every(
          addExcerpt,
        ),
    );
    builder.addSection(remainder, openTasks, addOpenTask);
    builder.addSection(remainder, templates, builder.addTemplate);
  }

  // What the question itself asks for must not be displaced by the previous answer's properties.
  const sections =
    best.length > 0
      ? [addMatchedRecords, addTopicRecords, addOverview]
      : [addTopicRecords, addMatchedRecords, addOverview];
  sections.forEach(addRecords => addRecords());

  return {
    ...builder.listRecords(),
    totals: {
      propertyCounts: countByStatus(properties),
      questionMatchCounts: best.length > 0 ? countByStatus(best) : undefined,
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
