import {
  isPropertyArchived,
  splitSearchTerms,
  type Property,
} from '@giebel/core';
import { useMemo, useState } from 'react';
import { useRecords, useUserSession } from '../../../shared/context';
import { useAppNavigation, type RouteParams } from '../../../shared/navigation';
import { createPropertySearch } from '../../pipeline';

/** Orders the recipient's active properties first, then the other active ones, then the archive. */
function rankProperties(
  properties: readonly Property[],
  contactId = '',
): Property[] {
  const active = properties.filter(property => !isPropertyArchived(property));
  const linked = active.filter(({ contactIds }) =>
    contactIds.includes(contactId),
  );
  return Array.from(new Set([...linked, ...active, ...properties]));
}

export function useMessagePropertyViewModel({
  message,
  contactId,
}: RouteParams['MessagePropertyPicker']) {
  const navigation = useAppNavigation();
  const { store } = useUserSession();
  const properties = useRecords('property');
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () =>
      rankProperties(
        query
          ? createPropertySearch(store)(splitSearchTerms(query))
          : properties,
        contactId,
      ),
    [store, properties, query, contactId],
  );
  return {
    matches,
    query,
    setQuery,
    selectProperty: (propertyId: string) =>
      navigation.popTo('SendMessage', { ...message, propertyId }),
  };
}
