import {
  createListing,
  identifyPortal,
  mergeListingDrafts,
  type Listing,
  type ListingDraft,
  type PortalName,
} from '@giebel/core';
import type { PageSource } from '../ports';
import { parseGenericPage } from './genericPage';
import { findCoverPhoto, loadPage, type Page } from './page';
import { parseImmobilienDe } from './portals/immobilienDe';
import { parseImmoscout24 } from './portals/immoscout24';
import { parseImmowelt } from './portals/immowelt';
import { parseKleinanzeigen } from './portals/kleinanzeigen';
import { parseOhneMakler } from './portals/ohneMakler';
import { parseSparkasse } from './portals/sparkasse';
import { parseWillhaben } from './portals/willhaben';

/** Returns null for an unknown layout, and an empty draft for a page that offers no property. */
type PortalParser = (page: Page) => ListingDraft | null;

const PORTAL_PARSERS: Record<PortalName, PortalParser> = {
  immobilienDe: parseImmobilienDe,
  immoscout24: parseImmoscout24,
  immowelt: parseImmowelt,
  kleinanzeigen: parseKleinanzeigen,
  ohneMakler: parseOhneMakler,
  sparkasse: parseSparkasse,
  willhaben: parseWillhaben,
};

/** Returns null for a page that is not one listing, such as a captcha or search results. */
export function parseListingPage(source: PageSource): Listing | null {
  const portal = identifyPortal(source.url);
  if (portal && !portal.listingId) {
    return null;
  }
  const page = loadPage(source);
  const draft =
    (portal && PORTAL_PARSERS[portal.name](page)) ?? parseGenericPage(page);
  return createListing(
    mergeListingDrafts({ imageUrl: findCoverPhoto(page) }, draft, {
      country: page.country,
    }),
  );
}
