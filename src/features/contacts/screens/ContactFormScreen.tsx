import { useRecord } from '../../../shared/context';
import type { ScreenProps } from '../../../shared/navigation';
import { ContactForm } from '../components/ContactForm';

export function ContactFormScreen({
  route,
  navigation,
}: ScreenProps<'ContactForm'>) {
  const contact = useRecord('contact', route.params.contactId);
  return (
    <ContactForm
      contact={contact}
      initialFields={{ type: route.params.type }}
      onSaved={contactId =>
        contact
          ? navigation.goBack()
          : navigation.replace('ContactDetail', { contactId })
      }
    />
  );
}
