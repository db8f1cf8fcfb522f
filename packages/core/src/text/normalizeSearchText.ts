const UMLAUT_VOWELS = ['a', 'o', 'u'];
const MIN_COMPOUND_PART_LENGTH = 5;

/**
 * Maps the spellings of a word to one form: "Möwenstraße", "Moewenstrasse" and "mowenstrasse"
 * all become "mowenstrasse".
 */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([aou])e+/g, '$1')
    .replaceAll('ß', 'ss');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Takes the results of normalizeSearchText and splitSearchTerms. */
export function containsSearchTerm(
  normalizedText: string,
  term: string,
): boolean {
  if (normalizedText.includes(term)) {
    return true;
  }
  // In "Altbauetage", normalization takes the "e" of "etage" for part of an umlaut.
  return (
    term.startsWith('e') &&
    term.length >= MIN_COMPOUND_PART_LENGTH &&
    UMLAUT_VOWELS.some(vowel => normalizedText.includes(vowel + term.slice(1)))
  );
}
