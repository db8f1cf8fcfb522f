import {
  findAddress,
  findFigures,
  mergeListingDrafts,
  splitTextLines,
  type ListingDraft,
} from '@giebel/core';
import { readJsonLd } from './jsonLd';
import { getMetaContent, type Page } from './page';
import { getElementText, getListingLines, getText } from './visibleText';

const UNAVAILABLE_PATTERN =
  /kein roboter|not a robot|captcha|just a moment|access denied|zugriff verweigert|sicherheits(?:abfrage|überprüfung)|nicht (?:mehr )?(?:gefunden|verfügbar|aktiv|online)|wurde (?:gelöscht|deaktiviert|entfernt)|not found|no longer available/i;
const RESULT_LIST_HEADING_PATTERN =
  /suchergebnis|^\d+ ?[–-] ?\d+ (?:von|of) \d|search results|\d (?:ergebnisse|treffer|angebote|anzeigen|results)\b|^[\d.]+ \S*(?:wohnungen|häuser|immobilien|properties) (?:zu[mr]? |kaufen|mieten|for |gefunden)|^(?:unsere|aktuelle|alle) (?:immobilien|angebote|objekte)/i;
const PRICE_LINE_PATTERN =
  /^(?:kaufpreis:? )?(?:€ ?[\d.,]{6,}|[\d.,]{6,} ?(?:€|eur))(?: vb)?$/i;
const ROOMS_LINE_PATTERN = /^(?:[\d,.]+ )?(?:zimmer|zi\.)(?::? [\d,.]+)?$/i;
const MIN_RESULT_COUNT = 5;

function hasRepeatedFigures(lines: string[]): boolean {
  return (
    new Set(lines.filter(line => PRICE_LINE_PATTERN.test(line))).size >=
      MIN_RESULT_COUNT &&
    lines.filter(line => ROOMS_LINE_PATTERN.test(line)).length >=
      MIN_RESULT_COUNT
  );
}

/** Some pages also use h1 for the site's name or for sections. The document title tells them apart. */
function findHeading({ $ }: Page, documentTitle: string) {
  const headings = $('h1')
    .not('noscript *, nav *, footer *, template *')
    .toArray()
    .map(element => ({ element, text: getElementText(element) }))
    .filter(({ text }) => text !== '');
  return (
    headings.find(({ text }) => documentTitle.startsWith(text)) ??
    headings.find(({ text }) => text.includes(' '))
  );
}

function readLines({ country }: Page, lines: string[]): ListingDraft {
  return { ...findFigures(lines), ...findAddress(lines, country) };
}

/** True for a captcha, an error page or a removal notice. */
export function isListingUnavailable(page: Page): boolean {
  return UNAVAILABLE_PATTERN.test(
    `${getText(page, 'title')}\n${getText(page, 'h1')}`,
  );
}

/** Reads JSON-LD, labelled text and OpenGraph. Returns an empty draft if page is not one listing. */
export function parseGenericPage(page: Page): ListingDraft {
  const openGraphTitle = getMetaContent(page, 'og:title');
  const documentTitle = getText(page, 'title');
  const heading = findHeading(page, openGraphTitle ?? documentTitle);
  const lines = getListingLines(page, heading?.element);
  const jsonLd = readJsonLd(page);
  if (
    isListingUnavailable(page) ||
    RESULT_LIST_HEADING_PATTERN.test(heading?.text ?? documentTitle) ||
    jsonLd.isResultList ||
    (!jsonLd.draft.title && hasRepeatedFigures(lines))
  ) {
    return {};
  }

  const visible = readLines(page, lines);
  const summary = [openGraphTitle, getMetaContent(page, 'og:description')].join(
    '\n',
  );
  const draft = mergeListingDrafts(
    // For a rental, JSON-LD often has the total rent, whereas the text labels the cold rent.
    {
      title: heading?.text,
      price: visible.offerType === 'rent' ? visible.price : null,
    },
    jsonLd.draft,
    visible,
    readLines(page, splitTextLines(summary)),
    {
      title:
        openGraphTitle ?? (page.$('h1').length === 0 ? documentTitle : null),
    },
  );
  // An imprint has a title and an address too.
  return draft.price || draft.areaSqm || draft.rooms || jsonLd.draft.title
    ? draft
    : {};
}
