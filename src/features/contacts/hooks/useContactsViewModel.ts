import type { ContactType } from '@giebel/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useRecords } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { groupByInitial, sortContacts } from '../domain/contactOrder';
import { countPropertiesByContact } from '../domain/linkedProperties';
import { searchContacts } from '../domain/searchContacts';

export function useContactsViewModel() {
  const navigation = useAppNavigation();
  const contacts = useRecords('contact');
  const properties = useRecords('property');
  const [type, setType] = useState<ContactType>('agent');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();

  const searchResult = useMemo(() => {
    const matches = searchContacts(sortContacts(contacts), deferredQuery);
    const typeMatches = matches.filter(contact => contact.type === type);
    return {
      sections: groupByInitial(typeMatches),
      otherTypeMatchCount: matches.length - typeMatches.length,
    };
  }, [contacts, deferredQuery, type]);
  const agentCount = useMemo(
    () => contacts.filter(contact => contact.type === 'agent').length,
    [contacts],
  );

  return {
    ...searchResult,
    propertyCounts: useMemo(
      () => countPropertiesByContact(properties),
      [properties],
    ),
    agentCount,
    ownerCount: contacts.length - agentCount,
    type,
    query,
    isSearching: deferredQuery !== '',
    setType,
    setQuery,
    openForm: () => navigation.navigate('ContactForm', { type }),
  };
}

export type ContactsViewModel = ReturnType<typeof useContactsViewModel>;
