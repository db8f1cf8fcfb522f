import {
  compareTimestamps,
  isPropertyArchived,
  type Property,
} from '@giebel/core';
import type { RecordStore } from '../../../../shared/infrastructure';
import { createPropertySearch } from '../../../pipeline';
import {
  findByPhrase,
  findBySimilarWord,
  listNamedProperties,
  normalizeName,
} from './nameIndex';
import { STOP_WORDS } from './stopWords';

/** A question that fits at most this many properties is taken to name them. */
export const MAX_FOCUS_COUNT = 6;

const MAX_TERM_COUNT = 30;
const MAX_FULL_TEXT_TERM_COUNT = 3;
const MIN_FULL_TEXT_TERM_LENGTH = 4;
const SHORT_NUMBER_PATTERN = /^\d{1,3}[a-z]?$/;
const INEXACT_MATCH_WEIGHT = 0.5;
/** Relative to the best score. */
const MIN_SCORE_RATIO = 0.7;

interface PropertyMatches {
  /** The properties that fit the question best, the best first. */
  best: Property[];
  /** The others that a rare word of the question fits, as the second in "Compare A with B". */
  secondary: Property[];
}

/** Adds up the matches of each property. A term weighs more the fewer properties it matches. */
class ScoreTable {
  private readonly scores = new Map<Property, number>();
  private readonly rareMatches = new Set<Property>();

  constructor(private readonly propertyCount: number) {}

  /** Returns whether there was any match. */
  addMatches(matches: readonly Property[], weight = 1): boolean {
    const score = weight * Math.log(1 + this.propertyCount / matches.length);
    for (const property of matches) {
      this.scores.set(property, (this.scores.get(property) ?? 0) + score);
      if (matches.length <= MAX_FOCUS_COUNT) {
        this.rareMatches.add(property);
      }
    }
    return matches.length > 0;
  }

  rankMatches(): PropertyMatches {
    const entries = Array.from(this.scores);
    const bestScore = entries.reduce(
      (max, [, score]) => Math.max(max, score),
      0,
    );
    const best = entries
      .filter(([, score]) => score >= bestScore * MIN_SCORE_RATIO)
      .map(([property, score]) => ({
        property,
        score,
        archiveRank: Number(isPropertyArchived(property)),
      }))
      .sort(
        (left, right) =>
          right.score - left.score ||
          left.archiveRank - right.archiveRank ||
          compareTimestamps(right.property.updatedAt, left.property.updatedAt),
      )
      .map(({ property }) => property);
    return {
      best,
      secondary: Array.from(this.rareMatches).filter(
        match => !best.includes(match),
      ),
    };
  }
}

/** Returns adjacent terms as phrases, with a house number after its street also for "14 Linden Street". */
function listPhrases(terms: string[]): string[] {
  return terms.flatMap((term, index) => {
    const nextTerm = terms[index + 1];
    if (nextTerm === undefined) {
      return [];
    }
    return SHORT_NUMBER_PATTERN.test(term)
      ? `${nextTerm} ${term}`
      : `${term} ${nextTerm}`;
  });
}

/** Returns the normalized words of question that can identify a property. */
export function extractTerms(question: string): string[] {
  return normalizeName(question)
    .split(' ')
    .filter(word => word !== '' && !STOP_WORDS.has(word))
    .slice(0, MAX_TERM_COUNT);
}

/** Finds the properties that terms name by title, address or contact, or else describe by their notes and history. */
export function matchProperties(
  store: RecordStore,
  terms: string[],
): PropertyMatches {
  if (terms.length === 0) {
    return { best: [], secondary: [] };
  }

  const index = listNamedProperties(store);
  const table = new ScoreTable(index.length);
  const words = terms.filter(term => !SHORT_NUMBER_PATTERN.test(term));
  const exactPhrases: string[] = [];
  for (const phrase of [...listPhrases(terms), ...words]) {
    if (table.addMatches(findByPhrase(index, phrase))) {
      exactPhrases.push(phrase);
    }
  }
  const unmatchedTerms: string[] = [];
  for (const word of words) {
    const hasMatch =
      exactPhrases.includes(word) ||
      table.addMatches(findBySimilarWord(index, word), INEXACT_MATCH_WEIGHT);
    if (!hasMatch && word.length >= MIN_FULL_TEXT_TERM_LENGTH) {
      unmatchedTerms.push(word);
    }
  }

  const nameMatches = table.rankMatches();
  const isIdentified = exactPhrases.length > 0 && nameMatches.best.length === 1;
  if (isIdentified || unmatchedTerms.length === 0) {
    return nameMatches;
  }
  const longestTerms = unmatchedTerms
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_FULL_TEXT_TERM_COUNT);
  const searchProperties = createPropertySearch(store);
  for (const term of longestTerms) {
    table.addMatches(searchProperties([term]), INEXACT_MATCH_WEIGHT);
  }
  return table.rankMatches();
}
