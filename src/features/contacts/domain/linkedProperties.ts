import {
  compareTimestamps,
  isPropertyArchived,
  type Property,
} from '@giebel/core';

/** Returns active properties before archived ones, and within each group the newest first. */
export function selectLinkedProperties(
  properties: readonly Property[],
  contactId: string,
): Property[] {
  return properties
    .filter(({ contactIds }) => contactIds.includes(contactId))
    .sort(
      (left, right) =>
        Number(isPropertyArchived(left)) - Number(isPropertyArchived(right)) ||
        compareTimestamps(right.createdAt, left.createdAt),
    );
}

export function selectActiveProperties(
  properties: readonly Property[],
  contactId: string,
): Property[] {
  return selectLinkedProperties(properties, contactId).filter(
    property => !isPropertyArchived(property),
  );
}

export function countPropertiesByContact(
  properties: readonly Property[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { contactIds } of properties) {
    for (const contactId of contactIds) {
      counts.set(contactId, (counts.get(contactId) ?? 0) + 1);
    }
  }
  return counts;
}
