/** Returns the same element of options for the same key. */
export function pickByHash<Option>(
  options: readonly [Option, ...Option[]],
  key: string,
): Option {
  const hash = Array.from(key).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return options[hash % options.length] ?? options[0];
}
