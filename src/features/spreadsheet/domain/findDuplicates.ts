import {
  getListingKey,
  groupBy,
  memoizeByIdentity,
  normalizeSearchText,
  type Property,
} from '@giebel/core';
import type { ImportRow, RowRecords } from './rows/readRows';

export type Duplicate = { propertyTitle: string } | { rowNumber: number };

/** From the most to the least certain. */
const KEY_NAMES = ['id', 'content', 'listing', 'location'] as const;

function normalizeKeyText(text: string): string {
  return normalizeSearchText(text)
    .replaceAll('strasse', 'str')
    .replace(/[\s.,-]/g, '');
}

/** An agency's home page, which many rows can share, has no number after its host. */
function findListingKey(sourceUrl: string | null): string | undefined {
  const key = sourceUrl ? getListingKey(sourceUrl) : '';
  return /[:/?].*\d/.test(key) ? key : undefined;
}

const getPropertyKeys = memoizeByIdentity(
  (property: RowRecords['property']) => {
    const { title, street, zip, city, areaSqm, rooms, price, sourceUrl } =
      property;
    const description = normalizeKeyText([title, street, zip, city].join('|'));
    const listing = findListingKey(sourceUrl);
    return {
      content: [description, areaSqm, rooms, price, listing].join('|'),
      listing,
      // Survives a price change, but "ETW" in "Leipzig" alone identifies nothing.
      location: street || areaSqm ? `${description}|${areaSqm}` : undefined,
    };
  },
);

/** Two equal flats in one house differ in some column, which is in the notes. */
function getRepetitionKey({ property, exportedId }: RowRecords): string {
  const { content, listing } = getPropertyKeys(property);
  return [content, exportedId, listing ? '' : property.notes].join('|');
}

/**
 * Returns the rows that repeat an earlier row or a stored property, by row number. Each property
 * accounts for one row only, so an interrupted import can be resumed even among similar rows.
 */
export function findDuplicates(
  rows: ImportRow[],
  properties: readonly Property[],
): Map<number, Duplicate> {
  const duplicates = new Map<number, Duplicate>();
  const readRows = rows.flatMap(({ rowNumber, records }) =>
    records ? { rowNumber, records } : [],
  );

  const firstRowNumbers = new Map<string, number>();
  for (const { rowNumber, records } of readRows) {
    const key = getRepetitionKey(records);
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber === undefined) {
      firstRowNumbers.set(key, rowNumber);
    } else {
      duplicates.set(rowNumber, { rowNumber: firstRowNumber });
    }
  }

  const unmatchedProperties = new Set(properties);
  for (const keyName of KEY_NAMES) {
    const getKey = (
      property: RowRecords['property'],
      id: string | undefined,
    ) => (keyName === 'id' ? id : getPropertyKeys(property)[keyName]);
    const propertiesByKey = groupBy(Array.from(unmatchedProperties), property =>
      getKey(property, property.id),
    );
    for (const { rowNumber, records } of readRows) {
      const key = getKey(records.property, records.exportedId);
      const match =
        key && !duplicates.has(rowNumber) && propertiesByKey.get(key)?.pop();
      if (match) {
        unmatchedProperties.delete(match);
        duplicates.set(rowNumber, { propertyTitle: match.title });
      }
    }
  }
  return duplicates;
}
