import type { Contact, HistoryEntry, Template } from '@giebel/core';
import { canReceiveSms, normalizePhoneNumber } from '../../contacts';
import type { TemplatePurpose } from './builtInTemplates';

/** The share sheet has a button of its own. */
export const SELECTABLE_CHANNELS = ['mail', 'sms', 'whatsApp', 'copy'] as const;
export type SelectableChannel = (typeof SELECTABLE_CHANNELS)[number];
export type SendChannel = SelectableChannel | 'share';

export const HISTORY_CHANNEL_BY_SEND_CHANNEL: Record<
  SendChannel,
  HistoryEntry['channel']
> = {
  mail: 'email',
  sms: 'message',
  whatsApp: 'message',
  share: 'message',
  copy: 'other',
};

/** Returns null if contact lacks the address, and the empty string if channel needs none. */
export function getRecipientAddress(
  channel: SendChannel,
  contact: Contact | undefined,
): string | null {
  switch (channel) {
    case 'mail':
      return contact?.email ?? null;
    case 'sms':
    case 'whatsApp':
      return normalizePhoneNumber(contact?.phone ?? null);
    default:
      return '';
  }
}

/** Prefers the template's channel, then any other that reaches contact. */
export function getDefaultChannel(
  templateChannel: Template['channel'] | undefined,
  contact: Contact | undefined,
): SelectableChannel {
  const hasSms = canReceiveSms(contact?.phone ?? null);
  if (hasSms && (templateChannel === 'message' || !contact?.email)) {
    return 'sms';
  }
  return contact?.email ? 'mail' : 'copy';
}

export function getDefaultRecipient(
  linkedContacts: readonly Contact[],
  purpose: TemplatePurpose | undefined,
): Contact | undefined {
  const preferredType = purpose === 'ownerEnquiry' ? 'owner' : 'agent';
  return (
    linkedContacts.find(({ type }) => type === preferredType) ??
    linkedContacts[0]
  );
}
