import { LETTER_SOURCE, RATE_SUFFIX_PATTERN } from './quantities';

/** A label or a value, with the text around it. */
export interface Token {
  text: string;
  isLabel: boolean;
  index: number;
  /** The text between the previous token and this one. */
  gap: string;
  textBefore: string;
  textAfter: string;
}

const CONTEXT_LENGTH = 40;
const MAX_TOKEN_COUNT = 1000;
const MISSING_VALUE_SOURCE = 'auf anfrage|keine angabe|k\\. ?a\\.|on request';
const COMPOUND_LABEL_GAP_PATTERN = /^[ (-]{1,2}$/;

/** Words and signs beside a label or value that do not change its meaning. */
export const QUALIFIER_SOURCE =
  '[ *~()]|ca\\.?|circa|approx\\.?|rund|rd\\.|etwa|nur|jetzt|(?:ins)?gesamt|vh?b|(?:lt\\.|nach|gem\\.) woflv|zzgl\\. (?:nk|nebenkosten)|(?:in )?(?:€|eur|m[²2]|qm)';
export const CELL_END_SOURCE = `(?:${QUALIFIER_SOURCE}){0,8}(?:\\.?\\n|[,;] | [–/-] )`;
const CELL_END_PATTERN = new RegExp(`^${CELL_END_SOURCE}`, 'i');
const CELL_START_PATTERN = new RegExp(
  `(?:\\n|[,;] | [–/-] )(?:${QUALIFIER_SOURCE})*$`,
  'i',
);

/** valueSource matches a value with its unit. labelSources match every label of such a value. */
export function createTokenPattern(
  valueSource: string,
  labelSources: string[],
): RegExp {
  return new RegExp(
    `(?<!${LETTER_SOURCE})(${labelSources.join('|')})(?!${LETTER_SOURCE})|${valueSource}|${MISSING_VALUE_SOURCE}`,
    'gi',
  );
}

/** Leaves out rates. Consecutive labels, as in "Stellplatz (Kaufpreis)", become one token. */
export function splitTokens(lines: string[], tokenPattern: RegExp): Token[] {
  const text = `\n${lines.join('\n')}\n`;
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const { 0: match, 1: label, index } of text.matchAll(tokenPattern)) {
    const end = index + match.length;
    const gap = text.slice(previousEnd, index);
    const textAfter = text.slice(end, end + CONTEXT_LENGTH);
    const previous = tokens.at(-1);
    if (!label && RATE_SUFFIX_PATTERN.test(textAfter)) {
      continue;
    }
    if (label && previous?.isLabel && COMPOUND_LABEL_GAP_PATTERN.test(gap)) {
      previous.text += ` ${match}`;
      previous.textAfter = textAfter;
    } else {
      const textBefore = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
      tokens.push({
        text: match,
        isLabel: Boolean(label),
        index,
        gap,
        textBefore,
        textAfter,
      });
    }
    previousEnd = end;
  }
  return tokens.slice(0, MAX_TOKEN_COUNT);
}

/** True if the tokens from first to last fill a line or a list item, false within a sentence. */
export function isStandalone(first: Token, last = first): boolean {
  return (
    CELL_END_PATTERN.test(last.textAfter) &&
    CELL_START_PATTERN.test(first.textBefore)
  );
}
