import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { CardList, Sheet } from '../../../shared/ui';
import { ContactRow } from '../components/ContactRow';
import { useContactSelection } from '../hooks/useContactPicker';
import { useContacts } from '../hooks/useContacts';

export function ContactChoiceSheet({
  route,
}: ScreenProps<'ContactChoiceSheet'>) {
  const { t } = useTranslation();
  const { field, contactIds } = route.params;
  const contacts = useContacts(contactIds);
  const selectContact = useContactSelection();
  return (
    <Sheet title={t(`contacts.choiceTitles.${field}`)}>
      <CardList>
        {contacts.map(contact => (
          <ContactRow
            key={contact.id}
            contact={contact}
            subtitle={`${t(`contacts.types.${contact.type}`)} · ${contact[field]}`}
            onPress={() => selectContact(contact)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
