import {
  sortNewestFirst,
  type HistoryEntry,
  type PlanLimits,
} from '@giebel/core';

export const TIMELINE_PAGE_SIZE = 20;

interface TimelineOptions {
  limits: PlanLimits;
  requestedCount: number;
  highlightedEntryId?: string;
}

/** Selects the newest requestedCount entries, or as many as reach the highlighted one, within the plan's limit. */
export function selectTimeline(
  entries: readonly HistoryEntry[],
  { limits, requestedCount, highlightedEntryId }: TimelineOptions,
) {
  const sortedEntries = sortNewestFirst(entries);
  const highlightIndex = sortedEntries.findIndex(
    ({ id }) => id === highlightedEntryId,
  );
  const unlockedEntries = sortedEntries.slice(
    0,
    limits.visibleHistoryEntryCount,
  );
  const visibleEntries = unlockedEntries.slice(
    0,
    Math.max(requestedCount, highlightIndex + 1),
  );
  return {
    visibleEntries,
    hasOlderEntries: visibleEntries.length < unlockedEntries.length,
    lockedCount: entries.length - unlockedEntries.length,
    isHighlightLocked: highlightIndex >= unlockedEntries.length,
  };
}
