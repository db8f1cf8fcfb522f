import {
  containsSearchTerm,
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

/** Lists the normalized texts of each property. The history is by far the longest, so it is last. */
function buildSearchIndex(store: RecordStore) {
  return store.listRecords('property').map(property => ({
    property,
    texts: [
      getPropertyText(property),
      ...property.contactIds.map(contactId => {
        const contact = store.getRecord('contact', contactId);
        return contact ? getContactText(contact) : '';
      }),
      getHistoryText(store.listChildren('historyEntry', property.id)),
    ],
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
    return index
      .filter(({ texts }) =>
        terms.every(term => texts.some(text => containsSearchTerm(text, term))),
      )
      .map(({ property }) => property);
  };
}
