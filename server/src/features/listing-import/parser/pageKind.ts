import type { JsonLd } from './jsonLd';
import type { Page } from './page';
import { getText } from './visibleText';

const UNAVAILABLE_PATTERN =
  /kein roboter|not a robot|captcha|just a moment|access denied|zugriff verweigert|sicherheits(?:abfrage|überprüfung)|nicht (?:mehr )?(?:gefunden|verfügbar|aktiv|online)|wurde (?:gelöscht|deaktiviert|entfernt)|not found|no longer available/i;
const REMOVAL_NOTICE_PATTERN =
  /^.{0,30}\b(?:objekt|immobilie|angebot|anzeige|inserat|exposé) (?:(?:ist|wurde|steht|leider|inzwischen) ){0,3}(?:nicht mehr (?:verfügbar|aktiv|online|zur verfügung|im angebot)|bereits (?:erfolgreich )?(?:verkauft|vermittelt|vergeben))/i;
const PLURAL_HEADING_PATTERN =
  /^\S*(?:immobilien|wohnungen|häuser|angebote|objekte)(?: zu| kaufen| mieten| in |$)/i;
const RESULT_LIST_HEADING_PATTERN =
  /suchergebnis|^\d+ ?[–-] ?\d+ (?:von|of) \d|search results|\d (?:ergebnisse|treffer|angebote|anzeigen|results)\b|^[\d.]+ \S*(?:wohnungen|häuser|immobilien|properties) (?:zu[mr]? |kaufen|mieten|for |gefunden)|^(?:unsere|aktuelle|alle) (?:immobilien|angebote|objekte)/i;
const PRICE_LINE_PATTERN =
  /^(?:kaufpreis:? )?(?:€ ?[\d.,]{6,}|[\d.,]{6,} ?(?:€|eur))(?: vb)?$/i;
const ROOMS_LINE_PATTERN = /^(?:[\d,.]+ )?(?:zimmer|zi\.)(?::? [\d,.]+)?$/i;
const MIN_RESULT_COUNT = 5;
const PRICE_LABEL_PATTERN = /^kaufpreis\b/i;
const SHOPPING_CART_PATTERN = /^(?:in den warenkorb|add to cart)$/i;
/** The heading, and the lines that may hold a subheading or a notice. */
export const LEADING_LINE_COUNT = 3;

/** A heading in the plural needs less evidence. */
function hasRepeatedFigures(lines: string[]): boolean {
  const resultCount = Math.min(
    new Set(lines.filter(line => PRICE_LINE_PATTERN.test(line))).size,
    lines.filter(line => ROOMS_LINE_PATTERN.test(line)).length,
  );
  return PLURAL_HEADING_PATTERN.test(lines[0] ?? '')
    ? resultCount > 1
    : resultCount >= MIN_RESULT_COUNT;
}

/** True for a captcha, an error page or a removal notice. */
export function isListingUnavailable(page: Page): boolean {
  return UNAVAILABLE_PATTERN.test(
    `${getText(page, 'title')}\n${getText(page, 'h1')}`,
  );
}

/** Also true if the price is a range or on request. */
export function hasPriceLine(lines: string[]): boolean {
  return lines.some(
    line => PRICE_LABEL_PATTERN.test(line) || PRICE_LINE_PATTERN.test(line),
  );
}

/** True if any figures on page are not those of one offered property. lines start at title. */
export function isOtherKindOfPage(
  page: Page,
  title: string,
  lines: string[],
  jsonLd: JsonLd,
): boolean {
  const isRemoved =
    isListingUnavailable(page) ||
    lines
      .slice(0, LEADING_LINE_COUNT)
      .some(line => REMOVAL_NOTICE_PATTERN.test(line));
  const isResultList =
    RESULT_LIST_HEADING_PATTERN.test(title) ||
    jsonLd.isResultList ||
    (!jsonLd.draft.title && hasRepeatedFigures(lines));
  const isArticle = jsonLd.isEditorial && !hasPriceLine(lines);
  const isShop = lines.some(line => SHOPPING_CART_PATTERN.test(line));
  return isRemoved || isResultList || isArticle || isShop;
}
