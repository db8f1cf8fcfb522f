import type { Contact, Property } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useServices, useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast, useAction } from '../../../shared/ui';
import { selectActiveProperties } from '../domain/linkedProperties';
import { normalizePhoneNumber } from '../domain/phoneNumber';

/** What a call is about, as far as the calling screen knows. */
interface CallTopic {
  propertyId?: string;
  taskId?: string;
}

export function useContactActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { store } = useUserSession();
  const { externalApps } = useServices();
  const { runAction } = useAction();

  function askForOutcome(contactId: string, topic: CallTopic) {
    const [propertyId, ...otherPropertyIds] = topic.propertyId
      ? [topic.propertyId]
      : selectActiveProperties(store.listRecords('property'), contactId).map(
          ({ id }) => id,
        );
    if (otherPropertyIds.length > 0) {
      navigation.navigate('CallPropertySheet', { contactId });
    } else if (propertyId) {
      navigation.navigate('CallOutcomeSheet', {
        ...topic,
        propertyId,
        contactId,
      });
    }
  }

  async function dialContact({ id, name, phone }: Contact, topic: CallTopic) {
    const phoneNumber = normalizePhoneNumber(phone);
    if (phoneNumber === null) {
      showToast({
        message: t('contacts.errors.phoneNumber', { name }),
        isError: true,
      });
      return;
    }
    const result = await externalApps.dialNumber(phoneNumber);
    if (result === 'failed') {
      showToast({ message: t('contacts.errors.call'), isError: true });
    } else if (result !== 'dismissed') {
      // The sheet opens behind the phone app, so it also takes notes during the call.
      askForOutcome(id, topic);
    }
  }

  async function composeMail({ email }: Contact, subject: string) {
    const result =
      email && (await externalApps.composeMail(email, { subject, body: '' }));
    if (result === 'failed') {
      showToast({ message: t('contacts.errors.mail'), isError: true });
    }
  }

  return {
    callContact: (contact: Contact, topic: CallTopic = {}) =>
      runAction(() => dialContact(contact, topic)),
    mailContact: (contact: Contact, property?: Property) =>
      runAction(() => composeMail(contact, property?.title ?? '')),
  };
}
