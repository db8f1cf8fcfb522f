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

/** Takes the results of normalizeSearchText and splitSearchTerms. */
export function containsSearchTerm(
  normalizedText: string,
  term: string,
): boolean {
  if (!term.startsWith('e') || term.length < MIN_COMPOUND_PART_LENGTH) {
    return normalizedText.includes(term);
  }
  // In "Altbauetage", normalization takes the "e" of "etage" for part of an umlaut.
  const suffix = term.slice(1);
  return (
    normalizedText.includes(suffix) &&
    ['e', ...UMLAUT_VOWELS].some(vowel =>
      normalizedText.includes(vowel + suffix),
    )
  );
}
