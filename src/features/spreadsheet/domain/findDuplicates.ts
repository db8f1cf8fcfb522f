import {
  getListingKey,
  groupBy,
  normalizeSearchText,
  type Property,
} from '@giebel/core';
import { mapInTimeSlices } from './mapInTimeSlices';
import type { ReadableRow, RowRecords } from './rows/readRows';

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

function getPropertyKeys(property: RowRecords['property'], id?: string) {
  const { title, street, zip, city, areaSqm, rooms, price, sourceUrl } =
    property;
  const description = normalizeKeyText([title, street, zip, city].join('|'));
  const listing = findListingKey(sourceUrl);
  return {
    id,
    content: [description, areaSqm, rooms, price, listing].join('|'),
    listing,
    // Survives a price change, but "ETW" in "Leipzig" alone identifies nothing.
    location: street || areaSqm ? `${description}|${areaSqm}` : undefined,
  };
}

function getRowKeys({ rowNumber, records }: ReadableRow) {
  const keys = getPropertyKeys(records.property, records.exportedId);
  // Two equal flats in one house differ in some column, which is in the notes.
  const notes = keys.listing ? '' : records.property.notes;
  return {
    rowNumber,
    keys,
    repetitionKey: [keys.content, keys.id, notes].join('|'),
  };
}

/**
 * Returns the rows that repeat an earlier row or a stored property, by row number. Each property
 * accounts for one row only, so an interrupted import can be resumed even among similar rows.
 */
export async function findDuplicates(
  rows: ReadableRow[],
  properties: readonly Property[],
  signal?: AbortSignal,
): Promise<Map<number, Duplicate>> {
  const duplicates = new Map<number, Duplicate>();
  const keyedRows = await mapInTimeSlices(rows, getRowKeys, signal);
  const firstRowNumbers = new Map<string, number>();
  for (const { rowNumber, repetitionKey } of keyedRows) {
    const firstRowNumber = firstRowNumbers.get(repetitionKey);
    if (firstRowNumber === undefined) {
      firstRowNumbers.set(repetitionKey, rowNumber);
    } else {
      duplicates.set(rowNumber, { rowNumber: firstRowNumber });
    }
  }

  const unmatchedProperties = new Set(
    await mapInTimeSlices(
      properties,
      property => ({
        title: property.title,
        keys: getPropertyKeys(property, property.id),
      }),
      signal,
    ),
  );
  for (const keyName of KEY_NAMES) {
    const propertiesByKey = groupBy(
      Array.from(unmatchedProperties),
      ({ keys }) => keys[keyName],
    );
    for (const { rowNumber, keys } of keyedRows) {
      const key = keys[keyName];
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
