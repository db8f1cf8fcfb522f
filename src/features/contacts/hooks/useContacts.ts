import type { Contact } from '@giebel/core';
import { useShallow } from 'zustand/react/shallow';
import { useStoreValue } from '../../../shared/context';

/** Returns the contacts in the order of contactIds, without deleted ones. */
export function useContacts(contactIds: readonly string[] = []): Contact[] {
  return useStoreValue(
    useShallow(store =>
      contactIds.flatMap(id => store.getRecord('contact', id) ?? []),
    ),
  );
}
