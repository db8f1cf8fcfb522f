import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  Chip,
  ChipGroup,
  Field,
  IconButton,
} from '../../../shared/ui';
import { useContactPicker } from '../hooks/useContactPicker';
import { useContacts } from '../hooks/useContacts';
import { ContactRow } from './ContactRow';

interface ContactsFieldProps {
  contactIds: string[];
  onChange(contactIds: string[]): void;
}

export function ContactsField({ contactIds, onChange }: ContactsFieldProps) {
  const { t } = useTranslation();
  const contacts = useContacts(contactIds);
  const pickContact = useContactPicker();
  const omitId = (contactId: string) =>
    contactIds.filter(id => id !== contactId);
  return (
    <Field label={t('common.tabs.contacts')}>
      {contacts.length > 0 && (
        <CardList>
          {contacts.map(contact => (
            <ContactRow
              key={contact.id}
              contact={contact}
              trailing={
                <IconButton
                  icon={X}
                  variant="muted"
                  label={t('contacts.unlink', { name: contact.name })}
                  onPress={() => onChange(omitId(contact.id))}
                />
              }
            />
          ))}
        </CardList>
      )}
      <ChipGroup>
        <Chip
          icon={Plus}
          label={t('contacts.link')}
          onPress={() => pickContact(({ id }) => onChange([...omitId(id), id]))}
        />
      </ChipGroup>
    </Field>
  );
}
