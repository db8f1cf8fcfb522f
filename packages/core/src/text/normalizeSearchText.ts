const UMLAUT_VOWELS = ['a', 'o', 'u'];
const MIN_COMPOUND_PART_LENGTH = 5;

/**
 * Maps the spellings of a word to one form: "Möwenstraße", "Moewenstrasse" and "mowenstrasse"
 * all become "mowenstrasse".
 */
export function normalizeSearchText(text: string): string {
  // Replacing the German letters first leaves most texts ASCII, which normalize returns unchanged.
  return text
    .toLowerCase()
    .replaceAll('ä', 'a')
    .replaceAll('ö', 'o')
    .replaceAll('ü', 'u')
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ae', 'a')
    .replaceAll('oe', 'o')
    .replaceAll('ue', 'u');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Takes a result of splitSearchTerms, and returns a test for results of normalizeSearchText. */
export function createTermMatcher(
  term: string,
): (normalizedText: string) => boolean {
  if (!term.startsWith('e')) {
    return text => text.includes(term);
  }
  // In "Altbauetage", normalization takes the "e" of "etage" for part of an umlaut.
  const suffix = term.slice(1);
  const spellings =
    term.length < MIN_COMPOUND_PART_LENGTH
      ? [term]
      : [term, ...UMLAUT_VOWELS.map(vowel => vowel + suffix)];
  return text =>
    text.includes(suffix) &&
    spellings.some(spelling => text.includes(spelling));
}
