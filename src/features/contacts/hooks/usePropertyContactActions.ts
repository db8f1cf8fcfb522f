import type { Property } from '@giebel/core';
import { useAppNavigation } from '../../../shared/navigation';
import { useContactActions } from './useContactActions';
import { setContactListener, type ContactListener } from './useContactPicker';
import { useContacts } from './useContacts';

/** Calls or mails the property's contact, and asks which one if several can be reached. */
export function usePropertyContactActions(property: Property) {
  const navigation = useAppNavigation();
  const contacts = useContacts(property.contactIds);
  const { callContact, mailContact } = useContactActions();

  function chooseContact(field: 'phone' | 'email', onSelect: ContactListener) {
    const candidates = contacts.filter(contact => contact[field]);
    if (candidates.length > 1) {
      setContactListener(onSelect);
      navigation.navigate('ContactChoiceSheet', {
        field,
        contactIds: candidates.map(({ id }) => id),
      });
    } else if (candidates[0]) {
      onSelect(candidates[0]);
    }
  }

  return {
    canCall: contacts.some(({ phone }) => phone),
    canMail: contacts.some(({ email }) => email),
    /** taskId is the task that the call is made for. */
    startCall: (taskId?: string) =>
      chooseContact('phone', contact =>
        callContact(contact, { propertyId: property.id, taskId }),
      ),
    startMail: () =>
      chooseContact('email', contact => mailContact(contact, property)),
  };
}
