import {
  findCountryCode,
  findAddress,
  findFigures,
  parseArea,
  parsePrice,
  parseRoomCount,
  type ListingDraft,
} from '@giebel/core';
import {
  getExactValue,
  getList,
  getString,
  getValue,
  parseEmbeddedJson,
} from '../embeddedJson';
import { decodeHtmlText, findInScripts, type Page } from '../page';
import { getLines, getText } from '../visibleText';

/** Captures a string literal whose content is JSON. */
const STATE_PATTERN =
  /__UFRN_LIFECYCLE_SERVERREQUEST__"\]\s*=\s*JSON\.parse\(\s*(".*")\s*,?\s*\)/;

/** The h1 holds the key facts, and the description's heading the title. */
function parseMarkup(page: Page): ListingDraft | null {
  const title =
    getText(page, '[data-testid="cdp-main-description-title"]') ||
    getText(page, '[data-testid="cdp-hardfacts-title"]');
  const lines = getLines(page, 'h1');
  return title
    ? { title, ...findFigures(lines), ...findAddress(lines, page.country) }
    : null;
}

export function parseImmowelt(page: Page): ListingDraft | null {
  const state = parseEmbeddedJson(
    String(parseEmbeddedJson(findInScripts(page, STATE_PATTERN))),
  );
  // The key names the front end that rendered the page, such as app_cldp.
  const classified = Object.values(state ?? {})
    .map(application => getValue(application, 'data.classified'))
    .find(Boolean);
  const sections = getValue(classified, 'sections');
  if (!sections) {
    return parseMarkup(page);
  }
  const facts = getList(sections, 'hardFacts.facts');
  const getFact = (type: string) =>
    getExactValue(
      facts.find(fact => getString(fact, 'type') === type),
      'value',
    );
  const address = getValue(sections, 'location.address');
  const price = getExactValue(sections, 'hardFacts.price.value');
  return {
    title: decodeHtmlText(
      getString(sections, 'mainDescription.headline') ??
        getString(sections, 'hardFacts.title'),
    ),
    street: getString(address, 'street'),
    zip: getString(address, 'zipCode'),
    city: getString(address, 'city'),
    country: findCountryCode(getString(address, 'country')),
    price: /€(?!\s*\/\s*m²)/.test(price) ? parsePrice(price) : null,
    rooms: parseRoomCount(getFact('numberOfRooms')),
    areaSqm: parseArea(getFact('livingSpace') || getFact('overallSpace')),
    imageUrl: getString(sections, 'gallery.images.0.url'),
    offerType:
      getString(classified, 'rawData.distributionType') === 'RENT'
        ? 'rent'
        : 'sale',
  };
}
