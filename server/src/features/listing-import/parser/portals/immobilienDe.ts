import {
  findOfferType,
  mergeListingDrafts,
  type ListingDraft,
} from '@giebel/core';
import { parseGenericPage } from '../genericPage';
import { getMetaContent, type Page } from '../page';

/** The portal has standard JSON-LD or labelled text, and names the offer type in og:title. */
export function parseImmobilienDe(page: Page): ListingDraft {
  return mergeListingDrafts(
    { offerType: findOfferType(getMetaContent(page, 'og:title') ?? '') },
    parseGenericPage(page),
  );
}
