/** Skips titles and initials, as in "Prof. Dr. Lena Sommer". Returns undefined if only a surname follows them. */
export function findFirstName(displayName: string): string | undefined {
  const words = displayName.split(' ').filter(Boolean);
  const givenNames = words.length > 1 ? words.slice(0, -1) : words;
  return givenNames.find(word => !word.endsWith('.'));
}
