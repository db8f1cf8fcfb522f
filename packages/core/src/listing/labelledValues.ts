import { AMOUNT_SOURCE } from './quantities';
import {
  CELL_END_SOURCE,
  isStandalone,
  QUALIFIER_SOURCE,
  splitTokens,
  type Token,
} from './tokens';

export interface LabelledValue {
  /** Empty if the value has no label. */
  label: string;
  text: string;
  /** The character offset in the searched text. */
  index: number;
  isStandalone: boolean;
}

/** The evidence that two consecutive tokens are a label and its value. */
const PAIR_SCORES = {
  none: 0,
  wrappedSentence: 1,
  adjacentLines: 2,
  connector: 3,
  sameLine: 4,
  colon: 5,
};

const CONNECTOR_SOURCE = 'beträgt|betraegt|liegt|bei|von|mit|ist|is|of';
const CONNECTOR_PATTERN = new RegExp(CONNECTOR_SOURCE, 'i');
const GAP_AFTER_LABEL_PATTERN = new RegExp(
  `^(?: ?\\.{2,}| (?:wohnung|haus|objekt)(?=:))?(?:[\\n:=–-]|${QUALIFIER_SOURCE}|${CONNECTOR_SOURCE}){0,16}$`,
  'i',
);
const GAP_AFTER_VALUE_PATTERN =
  /^(?:[\s*-]|vh?b|gro(?:ß|ss)e[mnrs]?|of){0,6}$/i;
const UNITLESS_VALUE_PATTERN = new RegExp(
  `^(?:[:=]\\n?|(?:€|m²)\\)\\n|${QUALIFIER_SOURCE}|${CONNECTOR_SOURCE}){1,8}(${AMOUNT_SOURCE})(?! [–-] \\d)${CELL_END_SOURCE}`,
  'i',
);
const RANGE_PREFIX_PATTERN =
  /(?:\b(?:ab|bis|bis zu|from|statt|je|jeweils|min(?:d?\.|destens)|max(?:\.|imal)|durchschnittlich|weitere)|\d(?: ?[–-]|-? (?:und|oder)|- ?[,/]| ?[x×])) ?(?:ca\. )?$/i;
/** A word that is not among the labels, but introduces the value with a colon. */
const UNKNOWN_LABEL_PATTERN = /\S+ ?:\s$/;
const RANGE_GAP_PATTERN = /^\s?(?:[–-]|bis|auf|to)\s?$/i;

function getPairScore(left: Token | undefined, right: Token): number {
  const gapPattern = left?.isLabel
    ? GAP_AFTER_LABEL_PATTERN
    : GAP_AFTER_VALUE_PATTERN;
  if (!left || left.isLabel === right.isLabel || !gapPattern.test(right.gap)) {
    return PAIR_SCORES.none;
  }
  if (/[:=]/.test(right.gap)) {
    return PAIR_SCORES.colon;
  }
  if (CONNECTOR_PATTERN.test(right.gap)) {
    return PAIR_SCORES.connector;
  }
  if (!right.gap.includes('\n')) {
    return PAIR_SCORES.sameLine;
  }
  const label = left.isLabel ? left : right;
  const value = left.isLabel ? right : left;
  if (isStandalone(label) && (left.isLabel || isStandalone(value))) {
    return PAIR_SCORES.adjacentLines;
  }
  return isStandalone(value) ? PAIR_SCORES.none : PAIR_SCORES.wrappedSentence;
}

/** True if tokens[index] is the first of several values that follow several labels. */
function isBelowHeaderRow(tokens: Token[], index: number): boolean {
  const cells = tokens.slice(Math.max(0, index - 2), index + 2);
  return (
    cells.length === 4 &&
    cells.every(({ isLabel }, cellIndex) => isLabel === cellIndex < 2) &&
    cells.slice(1).every(({ gap }) => gap === '\n')
  );
}

/**
 * Returns the label of the value at tokens[index]. scores[i] rates tokens[i - 1] with tokens[i].
 *
 * Pages put labels before or after their values. In a run of equal scores, the ends tell which:
 * "300 m² Wohnfläche 700 m² Grundstück" starts with a value and ends with a label.
 */
function findLabel(
  tokens: Token[],
  scores: number[],
  index: number,
): Token | 'ambiguous' | undefined {
  const score = Math.max(scores[index] ?? 0, scores[index + 1] ?? 0);
  if (score === PAIR_SCORES.none) {
    return undefined;
  }
  if (
    score === PAIR_SCORES.wrappedSentence ||
    isBelowHeaderRow(tokens, index)
  ) {
    return 'ambiguous';
  }
  let firstIndex = index;
  let lastIndex = index;
  while (scores[firstIndex] === score) {
    firstIndex -= 1;
  }
  while (scores[lastIndex + 1] === score) {
    lastIndex += 1;
  }
  // A label at an end of the run may have a better partner outside it.
  if (tokens[firstIndex]?.isLabel && (scores[firstIndex] ?? 0) < score) {
    return tokens[index - 1];
  }
  if (tokens[lastIndex]?.isLabel && (scores[lastIndex + 1] ?? 0) < score) {
    return tokens[index + 1];
  }
  return 'ambiguous';
}

function isRange(left?: Token, right?: Token): boolean {
  return (
    left?.isLabel === false &&
    right?.isLabel === false &&
    RANGE_GAP_PATTERN.test(right.gap)
  );
}

function isRangeBound(value: Token, previous?: Token, next?: Token): boolean {
  return (
    RANGE_PREFIX_PATTERN.test(value.textBefore) ||
    isRange(previous, value) ||
    isRange(value, next)
  );
}

function createLabelledValue(value: Token, label?: Token): LabelledValue {
  return {
    label:
      label?.text ?? UNKNOWN_LABEL_PATTERN.exec(value.textBefore)?.[0] ?? '',
    text: value.text,
    index: value.index,
    isStandalone:
      label && label.index < value.index
        ? isStandalone(label, value) || value.gap.includes(':')
        : isStandalone(value, label),
  };
}

/** Reads a number without a unit, as in "Kaufpreis: 249.000". */
function findUnitlessValue(label: Token): LabelledValue[] {
  const text = UNITLESS_VALUE_PATTERN.exec(label.textAfter)?.[1];
  return text
    ? [{ label: label.text, text, index: label.index, isStandalone: true }]
    : [];
}

/** Returns the values of tokenPattern in lines, except range bounds and those with an ambiguous label. */
export function findLabelledValues(
  lines: string[],
  tokenPattern: RegExp,
): LabelledValue[] {
  const tokens = splitTokens(lines, tokenPattern);
  const scores = tokens.map((token, index) =>
    getPairScore(tokens[index - 1], token),
  );
  return tokens.flatMap((token, index) => {
    if (token.isLabel) {
      const hasValue =
        scores[index + 1] !== PAIR_SCORES.none && index + 1 < tokens.length;
      return hasValue || scores[index] === PAIR_SCORES.sameLine
        ? []
        : findUnitlessValue(token);
    }
    const label = findLabel(tokens, scores, index);
    return label === 'ambiguous' ||
      isRangeBound(token, tokens[index - 1], tokens[index + 1])
      ? []
      : [createLabelledValue(token, label)];
  });
}
