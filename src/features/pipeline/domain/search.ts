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

function matchesTerm(
  store: RecordStore,
  property: Property,
  term: string,
): boolean {
  return (
    containsSearchTerm(getPropertyText(property), term) ||
    containsSearchTerm(
      getHistoryText(store.listChildren('historyEntry', property.id)),
      term,
    ) ||
    property.contactIds.some(contactId => {
      const contact = store.getRecord('contact', contactId);
      return contact && containsSearchTerm(getContactText(contact), term);
    })
  );
}

/** Returns the properties that contain every term in their title, address, notes, history or contacts' names. */
export function searchProperties(
  store: RecordStore,
  terms: string[],
): readonly Property[] {
  return terms.reduce(
    (matches, term) =>
      matches.filter(property => matchesTerm(store, property, term)),
    store.listRecords('property'),
  );
}
