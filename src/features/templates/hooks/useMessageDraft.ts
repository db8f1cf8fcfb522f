import { useState } from 'react';
import { useRecord, useSettings } from '../../../shared/context';
import { useLanguage } from '../../../shared/i18n';
import type { RouteParams } from '../../../shared/navigation';
import { useContactPicker, useContacts } from '../../contacts';
import { findBuiltInTemplate } from '../domain/builtInTemplates';
import { readPlaceholderData } from '../domain/placeholderValues';
import {
  getDefaultChannel,
  getDefaultRecipient,
  type SelectableChannel,
} from '../domain/sendChannels';
import { useMessageText } from './useMessageText';
import { useTemplateLookup } from './useTemplateLookup';

/** The message being composed. Recipient, channel and subject follow the records until the user sets them. */
export function useMessageDraft(params: RouteParams['SendMessage']) {
  const findTemplate = useTemplateLookup();
  const pickContact = useContactPicker();
  const language = useLanguage();
  const { displayName } = useSettings();
  const [contactId, setContactId] = useState(params.contactId);
  const [chosenChannel, setChannel] = useState<SelectableChannel>();
  const [editedSubject, setSubject] = useState<string>();

  const template =
    'templateId' in params ? findTemplate(params.templateId) : undefined;
  const builtInTemplate = findBuiltInTemplate(template?.id);
  const property = useRecord('property', params.propertyId);
  const linkedContacts = useContacts(property?.contactIds);
  const contact =
    useRecord('contact', contactId) ??
    getDefaultRecipient(linkedContacts, builtInTemplate?.purpose);
  const text = useMessageText(
    'draft' in params
      ? { text: params.draft, isFilled: true }
      : { text: template?.body ?? '', isFilled: false },
    readPlaceholderData(property, contact, displayName),
    builtInTemplate?.language ?? language,
  );

  return {
    template,
    purpose: builtInTemplate?.purpose,
    property,
    contact,
    text,
    channel: chosenChannel ?? getDefaultChannel(template?.channel, contact),
    // The name of an own template is private, so it never becomes the subject.
    subject:
      editedSubject ??
      [builtInTemplate?.subject, property?.title].filter(Boolean).join(': '),
    hasUserInput: text.hasUserInput || editedSubject !== undefined,
    setChannel,
    setSubject,
    chooseRecipient: () =>
      pickContact(({ id }) => {
        text.resetGreeting();
        setContactId(id);
      }, property?.contactIds),
  };
}

export type MessageDraft = ReturnType<typeof useMessageDraft>;
