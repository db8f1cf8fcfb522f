import type { Contact } from '@giebel/core';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';

export type ContactListener = (contact: Contact) => void;

// Route parameters must be serializable, so the callback waits here until its route has mounted.
let pendingListener: ContactListener | undefined;

/** Call it right before opening a route that uses useContactSelection. */
export function setContactListener(
  listener: ContactListener | undefined,
): void {
  pendingListener = listener;
}

/** Returns a function that closes the current route and reports contact to its opener. */
export function useContactSelection(): ContactListener {
  const navigation = useAppNavigation();
  const [listener] = useState(() => pendingListener);
  useEffect(() => setContactListener(undefined), []);
  return contact => {
    if (navigation.isFocused()) {
      navigation.goBack();
      listener?.(contact);
    }
  };
}

/** Returns a function that lets the user pick or create a contact. preferredIds are listed first. */
export function useContactPicker() {
  const navigation = useAppNavigation();
  return function pickContact(
    onSelect: ContactListener,
    preferredIds?: string[],
  ) {
    setContactListener(onSelect);
    Keyboard.dismiss();
    navigation.navigate('ContactPicker', { preferredIds });
  };
}
