import type { Contact } from '@giebel/core';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton } from '../../../shared/ui';
import { useContactActions } from '../hooks/useContactActions';
import { ContactRow } from './ContactRow';

export const ContactActionRow = memo(function ContactActionRow({
  contact,
  propertyCount,
}: {
  contact: Contact;
  propertyCount: number;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callContact, mailContact } = useContactActions();
  const { id: contactId, name, company, phone, email } = contact;
  return (
    <ContactRow
      contact={contact}
      subtitle={[
        company,
        propertyCount > 0 &&
          t('contacts.propertyCount', { count: propertyCount }),
      ]
        .filter(Boolean)
        .join('\n')}
      onPress={() => navigation.navigate('ContactDetail', { contactId })}
      trailing={
        <>
          <IconButton
            icon={Phone}
            variant="plain"
            label={t('contacts.callContact', { name })}
            isDisabled={!phone}
            onPress={() => callContact(contact)}
          />
          <IconButton
            icon={Mail}
            variant="plain"
            label={t('contacts.mailContact', { name })}
            isDisabled={!email}
            onPress={() => mailContact(contact)}
          />
        </>
      }
    />
  );
});
