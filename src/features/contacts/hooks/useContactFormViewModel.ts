import type { Contact, ContactFields } from '@giebel/core';
import { updateRecord, useUserSession } from '../../../shared/context';
import {
  pickEditedFields,
  useDiscardGuard,
  useZodForm,
} from '../../../shared/forms';
import { useAction } from '../../../shared/ui';
import { createContact, type NewContact } from '../application/contactUseCases';
import {
  contactFormSchema,
  convertToFormInput,
} from '../domain/contactFormSchema';

export interface ContactFormOptions {
  /** The contact to edit. Without it, the form creates one. */
  contact?: Contact;
  initialFields: Partial<ContactFields>;
  onSaved(contactId: string): void;
}

export function useContactFormViewModel({
  contact,
  initialFields,
  onSaved,
}: ContactFormOptions) {
  const session = useUserSession();
  const { runAction } = useAction();
  const form = useZodForm(
    contactFormSchema,
    convertToFormInput(contact ?? initialFields),
  );
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  async function saveContact(values: NewContact) {
    if (contact) {
      await updateRecord(
        session,
        'contact',
        contact.id,
        pickEditedFields(form, values),
      );
    }
    const contactId = contact?.id ?? (await createContact(session, values));
    releaseGuard();
    onSaved(contactId);
  }

  return { form, submitForm: () => runAction(form.handleSubmit(saveContact)) };
}
