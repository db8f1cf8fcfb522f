import {
  findCountryCode,
  mergeListingDrafts,
  parseAddressLine,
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
} from './embeddedJson';
import { decodeHtmlText, resolvePhotoUrl, type Page } from './page';

const LISTING_TYPE_PATTERN =
  /^(RealEstateListing|Product|Offer|Accommodation|Apartment|House|\w*Residence)$/;
const RESULT_LIST_TYPE_PATTERN = /^(SearchResultsPage|CollectionPage)$/;
/** Leaves out Article, since content management systems use that type for listings too. */
const EDITORIAL_TYPE_PATTERN = /^(BlogPosting|NewsArticle)$/;
/** Leaves out provider, seller and itemListElement, which describe the agent and other listings. */
const CHILD_KEYS = ['@graph', 'mainEntity', 'about', 'offers', 'itemOffered'];
const SQUARE_FEET_PATTERN = /ft|feet/i;

export interface JsonLd {
  draft: ListingDraft;
  isResultList: boolean;
  isEditorial: boolean;
}

function flattenNode(node: unknown): unknown[] {
  return [
    node,
    ...CHILD_KEYS.flatMap(key => getList(node, key)).flatMap(flattenNode),
  ];
}

function hasType(node: unknown, typePattern: RegExp): boolean {
  return getList(node, '@type').some(
    type => typeof type === 'string' && typePattern.test(type),
  );
}

/** A quantity is a plain value or a QuantitativeValue. */
function getQuantity(node: unknown, key: string): string {
  return getExactValue(node, `${key}.value`) || getExactValue(node, key);
}

function readPrice(node: unknown): number | null {
  const offer = getValue(node, 'price')
    ? node
    : getList(node, 'priceSpecification')[0];
  return getString(offer, 'priceCurrency') === 'EUR'
    ? parsePrice(getExactValue(offer, 'price'))
    : null;
}

function readArea(node: unknown): number | null {
  return SQUARE_FEET_PATTERN.test(JSON.stringify(getValue(node, 'floorSize')))
    ? null
    : parseArea(getQuantity(node, 'floorSize'));
}

function readAddress(page: Page, node: unknown): ListingDraft {
  const street = decodeHtmlText(getString(node, 'address.streetAddress'));
  // Some sites put their own office into the listing's address.
  if (/\d/.test(street) && page.$('footer').text().includes(street)) {
    return {};
  }
  const country = findCountryCode(
    getString(node, 'address.addressCountry') ??
      getString(node, 'address.addressCountry.name'),
  );
  // Both address and streetAddress may hold the whole address as text.
  const addressLine = parseAddressLine(
    street || decodeHtmlText(getString(node, 'address')),
    country ?? page.country,
  );
  return mergeListingDrafts(
    {
      zip: getString(node, 'address.postalCode'),
      city: decodeHtmlText(getString(node, 'address.addressLocality')),
      country,
    },
    addressLine ?? { street },
  );
}

function readNode(page: Page, node: unknown): ListingDraft {
  const [image] = getList(node, 'image');
  return {
    title: decodeHtmlText(getString(node, 'name')),
    ...readAddress(page, node),
    price: readPrice(node),
    rooms: parseRoomCount(getQuantity(node, 'numberOfRooms')),
    areaSqm: readArea(node),
    imageUrl: resolvePhotoUrl(
      page,
      typeof image === 'string' ? image : getString(image, 'url'),
    ),
    offerType: getString(node, 'businessFunction')?.endsWith('LeaseOut')
      ? 'rent'
      : null,
  };
}

/** Reads the page's schema.org data. pageTitle is the text of its heading and its title. */
export function readJsonLd(page: Page, pageTitle: string): JsonLd {
  const nodes = page
    .$('script[type="application/ld+json"]')
    .toArray()
    .flatMap(script => parseEmbeddedJson(page.$(script).text()))
    .flatMap(flattenNode);
  const listingNodes = nodes.filter(node =>
    hasType(node, LISTING_TYPE_PATTERN),
  );
  // A second node of one type describes another property.
  const types = listingNodes.map(node =>
    JSON.stringify(getValue(node, '@type')),
  );
  const drafts = [...new Set(types)].map(type =>
    readNode(page, listingNodes[types.indexOf(type)]),
  );
  const draft = mergeListingDrafts(...drafts);
  const names = new Set(
    listingNodes.flatMap(node => getString(node, 'name') ?? []),
  );
  // Among several properties, the first counts only if the page is named after it.
  const isOtherProperty =
    names.size > drafts.length && !pageTitle.includes(draft.title ?? '');
  return {
    draft: isOtherProperty ? {} : draft,
    isResultList: nodes.some(node => hasType(node, RESULT_LIST_TYPE_PATTERN)),
    isEditorial: nodes.some(node => hasType(node, EDITORIAL_TYPE_PATTERN)),
  };
}
