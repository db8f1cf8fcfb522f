import {
  createTermMatcher,
  formatAddress,
  normalizeSearchText,
  sortNewestFirst,
  type HistoryEntry,
  type Property,
} from '@giebel/core';
import type { RecordStore } from '../../../shared/infrastructure';

const LEADING_WORD_COUNT = 3;
const TRAILING_WORD_COUNT = 20;

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

export type SearchHit = Snippet &
  (
    { source: 'notes' | 'contact' } | { source: 'history'; entry: HistoryEntry }
  );

function findSnippet(text: string, term: string): Snippet | undefined {
  const containsTerm = createTermMatcher(term);
  if (!containsTerm(normalizeSearchText(text))) {
    return undefined;
  }
  const words = text.trim().split(/\s+/);
  const index = words.findIndex(word =>
    containsTerm(normalizeSearchText(word)),
  );
  const startIndex = Math.max(0, index - LEADING_WORD_COUNT);
  return {
    before:
      (startIndex > 0 ? '… ' : '') +
      words
        .slice(startIndex, index)
        .map(word => `${word} `)
        .join(''),
    match: words[index] ?? '',
    after: words
      .slice(index + 1, index + TRAILING_WORD_COUNT)
      .map(word => ` ${word}`)
      .join(''),
  };
}

/** Explains a match that the card does not show by itself, in its title or address. */
export function findSearchHit(
  store: RecordStore,
  property: Property,
  terms: string[],
): SearchHit | undefined {
  const visibleText = normalizeSearchText(
    `${property.title} ${formatAddress(property)}`,
  );
  const term = terms.find(
    candidate => !createTermMatcher(candidate)(visibleText),
  );
  if (term === undefined) {
    return undefined;
  }
  const candidates = [
    { source: 'notes' as const, text: property.notes },
    ...property.contactIds.map(id => ({
      source: 'contact' as const,
      text: store.getRecord('contact', id)?.name ?? '',
    })),
    ...sortNewestFirst(store.listChildren('historyEntry', property.id)).map(
      entry => ({ source: 'history' as const, text: entry.text, entry }),
    ),
  ];
  for (const { text, ...origin } of candidates) {
    const snippet = findSnippet(text, term);
    if (snippet) {
      return { ...origin, ...snippet };
    }
  }
  return undefined;
}
