import {
  createTermMatcher,
  memoizeByIdentity,
  normalizeSearchText,
  type Contact,
  type HistoryEntry,
  type Property,
} from '@giebel/core';
import type { RecordStore } from '../../../shared/infrastructure';

const getPropertyText = memoizeByIdentity(
  ({ title, street, zip, city, notes }: Property) =>
    normalizeSearchText(`${title} ${street} ${zip} ${city} ${notes}`),
);
const getContactText = memoizeByIdentity(({ name }: Contact) =>
  normalizeSearchText(name),
);
const getHistoryText = memoizeByIdentity((entries: readonly HistoryEntry[]) =>
  normalizeSearchText(entries.map(entry => entry.text).join(' ')),
);

function buildSearchIndex(store: RecordStore) {
  function getLinkedContactText(contactId: string): string {
    const contact = store.getRecord('contact', contactId);
    return contact ? getContactText(contact) : '';
  }
  return store.listRecords('property').map(property => ({
    property,
    propertyText: getPropertyText(property),
    contactText: property.contactIds.map(getLinkedContactText).join(' '),
    historyText: getHistoryText(
      store.listChildren('historyEntry', property.id),
    ),
  }));
}

/**
 * Returns a function that finds the properties with every term in their title, address, notes,
 * history or contacts' names. It indexes store on the first search and does not see later changes.
 */
export function createPropertySearch(store: RecordStore) {
  let index: ReturnType<typeof buildSearchIndex> | undefined;
  return function searchProperties(terms: string[]): readonly Property[] {
    if (terms.length === 0) {
      return store.listRecords('property');
    }
    index ??= buildSearchIndex(store);
    let matches = index;
    for (const term of terms) {
      const containsTerm = createTermMatcher(term);
      matches = matches.filter(
        ({ propertyText, contactText, historyText }) =>
          containsTerm(propertyText) ||
          containsTerm(contactText) ||
          containsTerm(historyText),
      );
    }
    return matches.map(({ property }) => property);
  };
}
