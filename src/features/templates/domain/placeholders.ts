export const PLACEHOLDER_NAMES = [
  'contact_name',
  'property_title',
  'address',
  'price',
  'rooms',
  'offer_price',
  'my_name',
] as const;
export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];

/** An absent or empty value leaves its placeholder unresolved. */
export type PlaceholderValues = Partial<Record<PlaceholderName, string>>;

export interface MessageSegment {
  /** For an unresolved segment, the token as it was typed. */
  text: string;
  kind: 'literal' | 'filled' | 'unresolved';
  /** Absent for literal text and for an unknown token. */
  name?: PlaceholderName;
}

// Other tools write {{name}}, so a pasted template may have double braces.
const TOKEN_PATTERN = /(\{{1,2}[^{}\n]{1,200}\}{1,2})/;

function findPlaceholderName(token: string): PlaceholderName | undefined {
  const typedName = token.replace(/[{}]/g, '').trim().toLowerCase();
  return PLACEHOLDER_NAMES.find(name => name === typedName);
}

function isOffsetInside(text: string, offset: number, part: string): boolean {
  const start = text.lastIndexOf(part, offset);
  return start !== -1 && offset < start + part.length;
}

/**
 * Substitutes each token of text once, so braces inside a value stay as they are. filledValues are
 * the values that an earlier substitution has already put into text.
 */
export function fillPlaceholders(
  text: string,
  values: PlaceholderValues,
  filledValues: readonly string[] = [],
): MessageSegment[] {
  let nextOffset = 0;
  return text.split(TOKEN_PATTERN).map((part, index) => {
    const offset = nextOffset;
    nextOffset += part.length;
    // split returns the captured tokens at the odd indexes.
    if (
      index % 2 === 0 ||
      filledValues.some(value => isOffsetInside(text, offset, value))
    ) {
      return { text: part, kind: 'literal' };
    }
    const name = findPlaceholderName(part);
    const value = name && values[name];
    return value
      ? { text: value, kind: 'filled', name }
      : { text: part, kind: 'unresolved', name };
  });
}

export function joinSegments(segments: readonly MessageSegment[]): string {
  return segments.map(({ text }) => text).join('');
}

/** Returns the text without the unresolved placeholder name and the space before it. */
export function removePlaceholder(
  segments: readonly MessageSegment[],
  name: PlaceholderName,
): string {
  return segments.reduce(
    (text, segment) =>
      segment.kind === 'unresolved' && segment.name === name
        ? text.replace(/ $/, '')
        : text + segment.text,
    '',
  );
}

export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces the selection with the token, and returns the cursor position behind it. */
export function insertPlaceholder(
  text: string,
  { start, end }: TextSelection,
  name: PlaceholderName,
) {
  const head = `${text.slice(0, start)}{${name}}`;
  return { text: head + text.slice(end), cursor: head.length };
}
