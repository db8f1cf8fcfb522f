import { useMemo, useState } from 'react';
import { useRecords, useUserSession } from '../../../shared/context';
import type { RouteParams } from '../../../shared/navigation';
import { sortContacts } from '../domain/contactOrder';
import { searchContacts } from '../domain/searchContacts';
import { useContactSelection } from './useContactPicker';
import { useContacts } from './useContacts';

export function useContactPickerViewModel({
  preferredIds,
}: RouteParams['ContactPicker']) {
  const { store } = useUserSession();
  const contacts = useRecords('contact');
  const preferredContacts = useContacts(preferredIds);
  const selectContact = useContactSelection();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const orderedContacts = useMemo(
    () =>
      Array.from(new Set([...preferredContacts, ...sortContacts(contacts)])),
    [preferredContacts, contacts],
  );

  return {
    matches: searchContacts(orderedContacts, query),
    query,
    isCreating,
    setQuery,
    selectContact,
    startCreating: () => setIsCreating(true),
    selectCreatedContact(contactId: string) {
      const contact = store.getRecord('contact', contactId);
      if (contact) {
        selectContact(contact);
      }
    },
  };
}
