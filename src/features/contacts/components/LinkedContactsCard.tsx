import type { Contact, Property } from '@giebel/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { CardList, IconTile, ListRow, useAction } from '../../../shared/ui';
import { linkContact } from '../application/contactUseCases';
import { useContactPicker } from '../hooks/useContactPicker';
import { useContacts } from '../hooks/useContacts';
import { ContactRow } from './ContactRow';

export function LinkedContactsCard({ property }: { property: Property }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const contacts = useContacts(property.contactIds);
  const pickContact = useContactPicker();
  const { runAction } = useAction();
  const saveLink = ({ id }: Contact) =>
    runAction(() => linkContact(session, property.id, id));
  return (
    <CardList>
      {contacts.map(contact => (
        <ContactRow
          key={contact.id}
          contact={contact}
          onPress={() =>
            navigation.navigate('ContactDetail', { contactId: contact.id })
          }
        />
      ))}
      {contacts.length === 0 && (
        <ListRow
          leading={<IconTile icon={UserPlus} tone="info" />}
          title={t('contacts.link')}
          subtitle={t('contacts.linkHint')}
          onPress={() => pickContact(saveLink)}
        />
      )}
    </CardList>
  );
}
