import type { Page } from './page';

const RANGE_PATTERN = /\b(?:ab|bis)\b|\d\s*[–-]\s*\d/i;

/** Returns undefined for malformed JSON, so that the page's other sources still count. */
export function parseEmbeddedJson(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** path is a list of keys, separated by dots. */
export function getValue(json: unknown, path: string): unknown {
  return path
    .split('.')
    .reduce(
      (value, key) => (value as Record<string, unknown> | undefined)?.[key],
      json,
    );
}

export function getString(json: unknown, path: string): string | undefined {
  const value = getValue(json, path);
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : undefined;
}

/** Returns an empty string for a missing value, and for a range such as "ab 199.000 €". */
export function getExactValue(json: unknown, path: string): string {
  const value = getString(json, path) ?? '';
  return RANGE_PATTERN.test(value) ? '' : value;
}

/** Returns a single value as a list of one. */
export function getList(json: unknown, path: string): unknown[] {
  return [getValue(json, path) ?? []].flat();
}

/** Returns the page properties of a site that is built with Next.js. */
export function getNextPageProps({ $ }: Page): unknown {
  return getValue(
    parseEmbeddedJson($('#__NEXT_DATA__').text()),
    'props.pageProps',
  );
}
