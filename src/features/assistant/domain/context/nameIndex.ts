import {
  memoizeByIdentity,
  normalizeSearchText,
  type Contact,
  type Property,
} from '@giebel/core';
import type { RecordStore } from '../../../../shared/infrastructure';

const MIN_PARTIAL_TERM_LENGTH = 4;
const MIN_MISSPELLED_TERM_LENGTH = 5;
const INFLECTION_PATTERN = /(?:er|en|es|s|e|r)$/;

export interface NamedProperty {
  property: Property;
  /** Its title, address and contacts, as returned by normalizeName. */
  names: string;
}

/**
 * Returns the words of text, each between spaces. "Lindenstraße", "Lindenstr." and "Linden Street"
 * all become " linden ".
 */
export function normalizeName(text: string): string {
  return ` ${normalizeSearchText(text)} `.replace(
    /(?:str(?:asse|eet)?\b|[\s!-/:-@[-`{-~‐-‧])+/g,
    ' ',
  );
}

const getPropertyName = memoizeByIdentity(
  ({ title, street, zip, city }: Property) =>
    normalizeName(`${title} ${street} ${zip} ${city}`),
);
const getContactName = memoizeByIdentity(({ name, company }: Contact) =>
  normalizeName(`${name} ${company ?? ''}`),
);

export function listNamedProperties(store: RecordStore): NamedProperty[] {
  return store.listRecords('property').map(property => {
    let names = getPropertyName(property);
    for (const contactId of property.contactIds) {
      const contact = store.getRecord('contact', contactId);
      names += contact ? getContactName(contact) : '';
    }
    return { property, names };
  });
}

/** Returns the properties with a name that contains phrase as whole words. */
export function findByPhrase(
  index: NamedProperty[],
  phrase: string,
): Property[] {
  const words = ` ${phrase} `;
  return index
    .filter(({ names }) => names.includes(words))
    .map(({ property }) => property);
}

/** Returns the patterns of term with one letter after the first added, dropped or replaced. */
function listMisspellings(term: string): string[] {
  return Array.from(term, (_, index) => {
    const head = term.slice(0, index + 1);
    return `${head}(?:\\S${term.slice(index + 1)}|\\S?${term.slice(index + 2)})`;
  });
}

/** Finds term inside a compound, inflected ("Plagwitzer") or misspelled ("Plagwiz"). */
export function findBySimilarWord(
  index: NamedProperty[],
  term: string,
): Property[] {
  if (term.length < MIN_PARTIAL_TERM_LENGTH) {
    return [];
  }
  const spellings = [
    term.replace(INFLECTION_PATTERN, ''),
    ...(term.length >= MIN_MISSPELLED_TERM_LENGTH
      ? listMisspellings(term)
      : []),
  ];
  // normalizeName has removed every character that is special in a pattern.
  const pattern = new RegExp(` (?:${spellings.join('|')}) `);
  return index
    .filter(({ names }) => names.includes(term) || pattern.test(names))
    .map(({ property }) => property);
}
