import {
  mergeListingDrafts,
  parseArea,
  parsePrice,
  parseRoomCount,
  type ListingDraft,
} from '@giebel/core';
import { findCountryCode } from './countries';
import {
  getList,
  getString,
  getValue,
  parseEmbeddedJson,
} from './embeddedJson';
import { decodeHtmlText, resolvePhotoUrl, type Page } from './page';

const LISTING_TYPE_PATTERN =
  /^(RealEstateListing|Product|Offer|Accommodation|Apartment|House|\w*Residence)$/;
const RESULT_LIST_TYPE_PATTERN = /^(SearchResultsPage|CollectionPage)$/;
/** Leaves out provider, seller and itemListElement, which describe the agent and other listings. */
const CHILD_KEYS = ['@graph', 'mainEntity', 'about', 'offers', 'itemOffered'];
const SQUARE_FEET_PATTERN = /ft|feet/i;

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

function readPrice(node: unknown): number | null {
  const offer = getValue(node, 'price')
    ? node
    : getList(node, 'priceSpecification')[0];
  return getString(offer, 'priceCurrency') === 'EUR'
    ? parsePrice(getString(offer, 'price') ?? '')
    : null;
}

function readArea(node: unknown): number | null {
  return SQUARE_FEET_PATTERN.test(JSON.stringify(getValue(node, 'floorSize')))
    ? null
    : parseArea(
        getString(node, 'floorSize.value') ??
          getString(node, 'floorSize') ??
          '',
      );
}

function readNode(page: Page, node: unknown): ListingDraft {
  const [image] = getList(node, 'image');
  return {
    title: decodeHtmlText(getString(node, 'name')),
    street: decodeHtmlText(getString(node, 'address.streetAddress')),
    zip: getString(node, 'address.postalCode'),
    city: decodeHtmlText(getString(node, 'address.addressLocality')),
    country: findCountryCode(
      getString(node, 'address.addressCountry') ??
        getString(node, 'address.addressCountry.name'),
    ),
    price: readPrice(node),
    rooms: parseRoomCount(
      getString(node, 'numberOfRooms') ??
        getString(node, 'numberOfRooms.value') ??
        '',
    ),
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

/** Reads the page's schema.org data. */
export function readJsonLd(page: Page): {
  draft: ListingDraft;
  isResultList: boolean;
} {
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
  return {
    draft: mergeListingDrafts(...drafts),
    isResultList: nodes.some(node => hasType(node, RESULT_LIST_TYPE_PATTERN)),
  };
}
