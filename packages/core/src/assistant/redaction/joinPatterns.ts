/** Returns the source of a non-capturing group that matches any of patterns. */
export function joinPatterns(...patterns: (RegExp | string)[]): string {
  const sources = patterns.map(pattern =>
    typeof pattern === 'string' ? pattern : pattern.source,
  );
  return `(?:${sources.join('|')})`;
}
