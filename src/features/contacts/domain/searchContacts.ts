import {
  createTermMatcher,
  memoizeByIdentity,
  normalizeSearchText,
  splitSearchTerms,
  type Contact,
} from '@giebel/core';
import { getSignificantDigits } from './phoneNumber';

const PHONE_QUERY_PATTERN = /^[\d\s+()/.-]+$/;

const getSearchText = memoizeByIdentity(
  ({ name, company, phone, email, notes }: Contact) =>
    normalizeSearchText([name, company, phone, email, notes].join(' ')),
);
const getPhoneDigits = memoizeByIdentity(({ phone }: Contact) =>
  getSignificantDigits(phone ?? ''),
);

/** Returns the contacts that contain every term of query, or its digits in their phone number. */
export function searchContacts(
  contacts: readonly Contact[],
  query: string,
): readonly Contact[] {
  const matchers = splitSearchTerms(query).map(createTermMatcher);
  if (matchers.length === 0) {
    return contacts;
  }
  const isPhoneQuery = PHONE_QUERY_PATTERN.test(query);
  const digits = getSignificantDigits(query);
  return contacts.filter(
    contact =>
      (isPhoneQuery && getPhoneDigits(contact).includes(digits)) ||
      matchers.every(containsTerm => containsTerm(getSearchText(contact))),
  );
}
