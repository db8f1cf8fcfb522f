import {
  groupBy,
  memoizeByIdentity,
  normalizeSearchText,
  type Contact,
} from '@giebel/core';

const COMPANY_NAME_PATTERN = /&|\b(ag|gbr|gmbh|immobilien|kg|ohg|ug)\b/;

/** Starts with a person's surname, also in "Brandt, Jana" and "Jana Brandt (Büro)". */
const getSortKey = memoizeByIdentity((contact: Contact) => {
  const name = normalizeSearchText(contact.name);
  const mainPart = name.replace(/[,(].*/, '').trim();
  return COMPANY_NAME_PATTERN.test(mainPart)
    ? name
    : `${mainPart.split(' ').at(-1)} ${name}`;
});

const getInitial = memoizeByIdentity((contact: Contact) => {
  const initial = getSortKey(contact).charAt(0).toUpperCase();
  return initial === initial.toLowerCase() ? '#' : initial;
});

export const sortContacts = memoizeByIdentity(
  (contacts: readonly Contact[]) => {
    const contactsByKey = groupBy(contacts, getSortKey);
    return Array.from(contactsByKey.keys())
      .sort()
      .flatMap(key => contactsByKey.get(key) ?? []);
  },
);

/** Returns the sections of a SectionList. */
export function groupByInitial(sortedContacts: readonly Contact[]) {
  return Array.from(groupBy(sortedContacts, getInitial), ([key, data]) => ({
    key,
    data,
  }));
}
