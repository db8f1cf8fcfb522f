import {
  normalizeSearchText,
  type AssistantContext,
  type Property,
  type Template,
} from '@giebel/core';
import type { RecordStore } from '../../../../shared/infrastructure';
import { countByStatus } from '../../../properties';
import { addFocusedProperties } from './addFocusedProperties';
import { ContextBuilder } from './ContextBuilder';
import {
  extractTerms,
  matchProperties,
  MAX_FOCUS_COUNT,
} from './matchProperties';
import { addOverview, readOverview } from './overview';
import { selectTopicProperties } from './propertyTopics';
import { selectTopicTasks } from './taskTopics';

const DRAFT_PATTERN =
  /draft|write|reply|compose|template|entw[iue]rf|schreib|antworte\b|formulier|verfass|\bvorlage/;

/** The most that each section may take of the budget. Earlier sections are served first. */
const BUDGET_SHARES = {
  namedHistory: 0.3,
  looseMatchHistory: 0.1,
  conversationHistory: 0.15,
  draftTemplates: 0.2,
  topicTasks: 0.6,
  topicProperties: 0.3,
  secondaryHistory: 0.1,
  otherMatches: 0.15,
  otherTemplates: 1,
};

interface ContextQuery {
  question: string;
  now: Date;
  /** The properties that the previous answer was about. */
  conversationProperties: Property[];
  templates: Template[];
}

/** Returns the records that can answer the question, within a fixed budget, and totals over all records. */
export function selectContext(
  store: RecordStore,
  { question, now, conversationProperties, templates }: ContextQuery,
): Omit<AssistantContext, 'now' | 'timeZone'> {
  const normalizedQuestion = normalizeSearchText(question);
  const terms = extractTerms(question);
  const { best, secondary } = matchProperties(store, terms);
  const overview = readOverview(store, now);
  const { openTasks, hasOpenTask, totals } = overview;
  const builder = new ContextBuilder(store, hasOpenTask);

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
  if (DRAFT_PATTERN.test(normalizedQuestion)) {
    builder.addSection(
      BUDGET_SHARES.draftTemplates,
      templates,
      builder.addTemplate,
    );
  }
  builder.addSection(
    BUDGET_SHARES.topicTasks,
    selectTopicTasks(normalizedQuestion, openTasks, now),
    ({ task }) => builder.addTask(task),
  );
  // "Cheapest in Gohlis" ranks the matches. All properties follow, since a match can be accidental.
  builder.addSection(
    BUDGET_SHARES.topicProperties,
    [best, store.listRecords('property')].flatMap(candidates =>
      selectTopicProperties(normalizedQuestion, candidates, {
        now,
        hasOpenTask,
      }),
    ),
    builder.addPropertySummary,
  );
  addFocusedProperties(builder, store, {
    properties: secondary.slice(0, MAX_FOCUS_COUNT),
    historyShare: BUDGET_SHARES.secondaryHistory,
    terms,
  });
  builder.addSection(
    BUDGET_SHARES.otherMatches,
    best,
    builder.addPropertySummary,
  );
  addOverview(builder, store, overview);
  builder.addSection(
    BUDGET_SHARES.otherTemplates,
    templates,
    builder.addTemplate,
  );

  return {
    ...builder.listRecords(),
    totals: {
      ...totals,
      questionMatchCounts: best.length > 0 ? countByStatus(best) : undefined,
    },
  };
}
