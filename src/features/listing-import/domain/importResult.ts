import {
  LISTING_FIELDS,
  type Listing,
  type ListingField,
  type PropertyFields,
} from '@giebel/core';

export interface ImportResult {
  /** Null for pasted text without a link. */
  sourceUrl: string | null;
  /** Null if the listing could not be read. */
  listing: Listing | null;
}

export function listUnreadFields(listing: Listing): ListingField[] {
  return LISTING_FIELDS.filter(name => listing[name] === null);
}

export function getPurchasePrice(listing: Listing | null): number | null {
  return listing?.offerType === 'sale' ? listing.price : null;
}

/** A rent goes to monthlyRent, so that no card or figure takes it for a purchase price. */
export function convertToPropertyFields({
  sourceUrl,
  listing,
}: ImportResult): Partial<PropertyFields> {
  if (!listing) {
    return { sourceUrl };
  }
  return {
    sourceUrl,
    title: listing.title ?? '',
    street: listing.street ?? '',
    zip: listing.zip ?? '',
    city: listing.city ?? '',
    country: listing.country ?? 'DE',
    price: getPurchasePrice(listing),
    monthlyRent: listing.offerType === 'rent' ? listing.price : null,
    rooms: listing.rooms,
    areaSqm: listing.areaSqm,
    imageUrl: listing.imageUrl,
  };
}
