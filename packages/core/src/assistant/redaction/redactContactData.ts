import type { Contact } from '../../entities/contact';
import { memoizeByIdentity } from '../../memoizeByIdentity';
import type { AssistantRequest } from '../request';
import { createEmailRedactor, EMAIL_MARKER } from './emailAddresses';
import { createPhoneRedactor, PHONE_MARKER } from './phoneNumbers';

type KnownContacts = readonly Pick<Contact, 'phone' | 'email'>[];

/** Every string under another key is redacted, so a new field is protected by default. */
const STRUCTURED_KEYS = new Set([
  'id',
  'propertyId',
  'contactId',
  'contactIds',
  'now',
  'at',
  'dueAt',
  'createdAt',
  'statusChangedAt',
  'status',
  'kind',
]);

/** The escapes of the characters " ()+-./:<>@" in a link. */
const PERCENT_ESCAPE_PATTERN = /%(?:2[089BDEF]|3[ACE]|40)/gi;
/** &#64; or &#x40; */
const CHARACTER_REFERENCE_PATTERN = /&#(x[\da-f]{1,4}|\d{1,5});/gi;
const FULL_WIDTH_CHARACTER_PATTERN = /[\uFE6B\uFF01-\uFF5E]/g;
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Turns the preceding digit into an emoji. */
const KEYCAP_SUFFIX = '\uFE0F\u20E3';

/** Undoes the encodings in which links, HTML mail and phones' clipboards carry contact data. */
function decodeText(text: string): string {
  return text
    .replace(PERCENT_ESCAPE_PATTERN, decodeURIComponent)
    .replace(CHARACTER_REFERENCE_PATTERN, (_, code: string) =>
      String.fromCharCode(Number(`0${code}`)),
    )
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&commat;', '@')
    .replace(FULL_WIDTH_CHARACTER_PATTERN, character =>
      character.normalize('NFKC'),
    )
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replaceAll(KEYCAP_SUFFIX, '');
}

/** Returns a function that replaces the phone numbers and e-mail addresses in a text with markers. */
export const getTextRedactor = memoizeByIdentity((contacts: KnownContacts) => {
  const redactEmails = createEmailRedactor(
    contacts.flatMap(({ email }) => email ?? []),
  );
  const redactPhones = createPhoneRedactor(
    contacts.flatMap(({ phone }) => phone ?? []),
  );
  return (text: string) => redactPhones(redactEmails(decodeText(text)));
});

/** Runs on the device before sending, and again on the server. */
export function redactContactData(
  request: AssistantRequest,
  contacts: KnownContacts,
): AssistantRequest {
  const redactText = getTextRedactor(contacts);

  function redactValue(value: unknown): unknown {
    if (typeof value === 'string') {
      return redactText(value);
    }
    if (Array.isArray(value)) {
      return value.map(redactValue);
    }
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [
        key,
        STRUCTURED_KEYS.has(key) ? child : redactValue(child),
      ]),
    );
  }

  return redactValue(request) as AssistantRequest;
}

export function containsRedactionMarker(text: string): boolean {
  return text.includes(PHONE_MARKER) || text.includes(EMAIL_MARKER);
}
