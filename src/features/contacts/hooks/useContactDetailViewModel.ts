import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRecord,
  useRecords,
  useServices,
  useUserSession,
} from '../../../shared/context';
import {
  useAppNavigation,
  useCloseWhenMissing,
} from '../../../shared/navigation';
import { showToast, useDeletionPrompt } from '../../../shared/ui';
import { deleteContact } from '../application/contactUseCases';
import { selectLinkedProperties } from '../domain/linkedProperties';
import { useContactActions } from './useContactActions';

export function useContactDetailViewModel(contactId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const contact = useRecord('contact', contactId);
  const properties = useRecords('property');
  const { clipboard } = useServices();
  const { callContact, mailContact } = useContactActions();
  const linkedProperties = useMemo(
    () => selectLinkedProperties(properties, contactId),
    [properties, contactId],
  );
  useCloseWhenMissing(!contact);

  const requestDeletion = useDeletionPrompt({
    title: t('contacts.deletePrompt.title'),
    message: t('contacts.deletePrompt.message'),
    async onConfirm() {
      await deleteContact(session, contactId);
      showToast({ message: t('contacts.deleted') });
    },
  });

  return (
    contact && {
      contact,
      linkedProperties,
      startCall: () => callContact(contact),
      startMail: () => mailContact(contact),
      copyValue(value: string) {
        clipboard.setString(value);
        showToast({ message: t('contacts.copied') });
      },
      openForm: () => navigation.navigate('ContactForm', { contactId }),
      openProperty: (propertyId: string) =>
        navigation.navigate('PropertyDetail', { propertyId }),
      requestDeletion,
    }
  );
}

export type ContactDetailViewModel = NonNullable<
  ReturnType<typeof useContactDetailViewModel>
>;
