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
/** The word for street, whitespace other than a space, and ASCII and typographic punctuation. */
const WORD_SEPARATOR_PATTERN =
  /str(?:asse|eet)?\b|[\t-\r\u00a0!-/:-@[-`{-~\u2000-\u202f]/g;

interface NamedProperty {
  property: Property;
  /** Its title, address and contacts, as returned by normalizeName. */
  names: string;
}

/**
 * Returns the words of text, each between spaces. "Lindenstraße", "Lindenstr." and "Linden Street"
 * all become " linden ".
 */
export function normalizeName(text: string): string {
  return ` ${normalizeSearchText(text)} `
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .replace(/ {2,}/g, ' ');
}

/** One call for all texts is several times faster than one for each. Stored text never contains NUL. */
function normalizeNames(texts: string[]): string[] {
  return normalizeName(texts.join(' \0 ')).split('\0');
}

const listPropertyNames = memoizeByIdentity((properties: readonly Property[]) =>
  normalizeNames(
    properties.map(
      ({ title, street, zip, city }) => `${title} ${street} ${zip} ${city}`,
    ),
  ),
);

const indexContactNames = memoizeByIdentity((contacts: readonly Contact[]) => {
  const names = normalizeNames(
    contacts.map(({ name, company }) => `${name} ${company ?? ''}`),
  );
  return new Map(contacts.map(({ id }, index) => [id, names[index]]));
});

export function listNamedProperties(store: RecordStore): NamedProperty[] {
  const properties = store.listRecords('property');
  const propertyNames = listPropertyNames(properties);
  const nameByContactId = indexContactNames(store.listRecords('contact'));
  return properties.map((property, index) => {
    let names = propertyNames[index] ?? '';
    for (const contactId of property.contactIds) {
      names += nameByContactId.get(contactId) ?? '';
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
