import {
  compareTimestamps,
  getLaterTimestamp,
  isPropertyArchived,
  type HistoryEntry,
  type OpenTask,
  type Property,
} from '@giebel/core';

export interface UnplannedProperty {
  property: Property;
  lastContactAt: string | null;
}

function getLastContactAt(entries: readonly HistoryEntry[]): string | null {
  return entries.length > 0
    ? entries.map(({ at }) => at).reduce(getLaterTimestamp)
    : null;
}

export function getLastActivityAt({
  property,
  lastContactAt,
}: UnplannedProperty): string {
  return lastContactAt ?? property.createdAt;
}

/** Returns the active properties without an open task, the one with the oldest activity first. */
export function selectUnplannedProperties(
  properties: readonly Property[],
  openTasks: OpenTask[],
  listHistoryEntries: (propertyId: string) => readonly HistoryEntry[],
): UnplannedProperty[] {
  const plannedIds = new Set(openTasks.map(({ property }) => property.id));
  return properties
    .filter(
      property => !isPropertyArchived(property) && !plannedIds.has(property.id),
    )
    .map(property => ({
      property,
      lastContactAt: getLastContactAt(listHistoryEntries(property.id)),
    }))
    .sort((left, right) =>
      compareTimestamps(getLastActivityAt(left), getLastActivityAt(right)),
    );
}
