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
  historyEntries: readonly HistoryEntry[],
): UnplannedProperty[] {
  const unplannedById = new Map<string, UnplannedProperty>();
  for (const property of properties) {
    if (!isPropertyArchived(property)) {
      unplannedById.set(property.id, { property, lastContactAt: null });
    }
  }
  for (const { property } of openTasks) {
    unplannedById.delete(property.id);
  }
  for (const { propertyId, at } of historyEntries) {
    const unplanned = unplannedById.get(propertyId);
    if (unplanned) {
      unplanned.lastContactAt = getLaterTimestamp(
        unplanned.lastContactAt ?? at,
        at,
      );
    }
  }
  return Array.from(unplannedById.values()).sort((left, right) =>
    compareTimestamps(getLastActivityAt(left), getLastActivityAt(right)),
  );
}
