import { z } from 'zod';
import { httpUrlSchema } from '../entities/fields';
import { MAX_TITLE_LENGTH, propertyFieldsSchema } from '../entities/property';
import { normalizeLine } from './textLines';

export const MAX_HTML_BYTES = 8 * 1024 * 1024;
/** An amount below this is a monthly rent, unless the listing says that it is for sale. */
export const MIN_UNLABELLED_SALE_PRICE = 10_000;
/** Advertisers enter a token amount, such as 1 €, where a portal requires a price. */
const MIN_PRICES = { sale: 1000, rent: 10 };

/** The fields that the form flags when they are unread. */
export const LISTING_FIELDS = [
  'title',
  'street',
  'zip',
  'city',
  'price',
  'rooms',
  'areaSqm',
] as const;
export type ListingField = (typeof LISTING_FIELDS)[number];

const fields = propertyFieldsSchema.shape;

/** A value that a property cannot hold becomes null, like a missing one. */
const listingSchema = z.object({
  title: fields.title.nullable().catch(null),
  street: fields.street.min(1).nullable().catch(null),
  zip: fields.zip.min(1).nullable().catch(null),
  city: fields.city.min(1).nullable().catch(null),
  country: fields.country.nullable().catch(null),
  /** The monthly cold rent if offerType is rent. */
  price: fields.price.catch(null),
  rooms: fields.rooms.catch(null),
  areaSqm: fields.areaSqm.catch(null),
  imageUrl: httpUrlSchema.startsWith('https://').nullable().catch(null),
  offerType: z.enum(['sale', 'rent']),
});
export type Listing = z.infer<typeof listingSchema>;
export type OfferType = Listing['offerType'];

/** What one source states, before validation. */
export type ListingDraft = {
  [Name in keyof Listing]?: Listing[Name] | null;
};

export const importRequestSchema = z.object({
  url: httpUrlSchema,
  html: z.string().max(MAX_HTML_BYTES).optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

export const importResponseSchema = z.object({
  listing: listingSchema.nullable(),
});
export type ImportResponse = z.infer<typeof importResponseSchema>;

/** Takes each field from the first of drafts that states it. */
export function mergeListingDrafts(...drafts: ListingDraft[]): ListingDraft {
  return Object.fromEntries(
    drafts
      .flatMap(draft => Object.entries(draft).filter(([, value]) => value))
      .reverse(),
  );
}

/** Returns null if draft has neither a figure nor a ZIP, since any page has a title. */
export function createListing(draft: ListingDraft): Listing | null {
  const price = Math.round(draft.price ?? 0);
  const offerType =
    draft.offerType ??
    (price > 0 && price < MIN_UNLABELLED_SALE_PRICE ? 'rent' : 'sale');
  const listing = listingSchema.parse({
    ...draft,
    title: normalizeLine(draft.title ?? '').slice(0, MAX_TITLE_LENGTH),
    street: normalizeLine(draft.street ?? ''),
    city: normalizeLine(draft.city ?? ''),
    price: price >= MIN_PRICES[offerType] ? price : null,
    offerType,
  });
  return (listing.price ?? listing.areaSqm ?? listing.rooms ?? listing.zip)
    ? listing
    : null;
}
