import {
  compareTimestamps,
  createTermMatcher,
  normalizeSearchText,
  sortNewestFirst,
  type ContextProperty,
  type HistoryEntry,
  type Property,
  type Task,
} from '@giebel/core';
import type { RecordStore } from '../../../../shared/infrastructure';
import {
  CONTEXT_BUDGET,
  EXCERPT_LENGTH,
  type ContextBuilder,
} from './ContextBuilder';

const MAX_TASK_COUNT = 5;
const MAX_KEY_ENTRY_COUNT = 3;

interface FocusGroup {
  properties: Property[];
  focus?: ContextProperty['focus'];
  /** Of the whole budget, for the history of all properties together. */
  historyShare: number;
  /** The significant words of the question. */
  terms: string[];
}

/** Returns the open tasks, the earliest first, and then the completed ones, the latest first. */
function sortByRelevance(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (left, right) =>
      Number(left.done) - Number(right.done) ||
      compareTimestamps(left.dueAt, right.dueAt) * (left.done ? -1 : 1),
  );
}

/** Returns the newest of entries, and those that contain the most of terms. */
function selectKeyEntries(entries: HistoryEntry[], terms: string[]) {
  const matches = entries
    .slice(1)
    .map(entry => {
      const text = terms.length > 0 ? normalizeSearchText(entry.text) : '';
      const matchCount = terms.filter(term =>
        createTermMatcher(term)(text),
      ).length;
      return { entry, matchCount };
    })
    .filter(({ matchCount }) => matchCount > 0)
    .sort((left, right) => right.matchCount - left.matchCount)
    .map(({ entry }) => entry);
  return [...entries.slice(0, 1), ...matches].slice(0, MAX_KEY_ENTRY_COUNT);
}

/** Adds each property with its notes, figures, contacts, tasks and history. */
export function addFocusedProperties(
  builder: ContextBuilder,
  store: RecordStore,
  { properties, focus, historyShare, terms }: FocusGroup,
): void {
  const propertyShare = historyShare / properties.length;
  const maxKeyTextLength = Math.max(
    EXCERPT_LENGTH,
    (propertyShare * CONTEXT_BUDGET) / 2,
  );
  for (const property of properties) {
    builder.addPropertyDetail(property, maxKeyTextLength, focus);
    sortByRelevance(store.listChildren('task', property.id))
      .slice(0, MAX_TASK_COUNT)
      .forEach(builder.addTask);

    const entries = sortNewestFirst(
      store.listChildren('historyEntry', property.id),
    );
    const keyEntries = selectKeyEntries(entries, terms);
    builder.addSection(propertyShare, [...keyEntries, ...entries], entry =>
      builder.addHistoryEntry(
        entry,
        keyEntries.includes(entry) ? maxKeyTextLength : EXCERPT_LENGTH,
      ),
    );
  }
}
