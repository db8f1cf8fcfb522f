import {
  findFigures,
  findOfferType,
  parseAddressLine,
  type ListingDraft,
} from '@giebel/core';
import { getMetaContent, type Page } from '../page';
import { getListingLines, getText } from '../visibleText';

/** Reads the markup from the heading on. The address in JSON-LD is the portal operator's. */
export function parseOhneMakler(page: Page): ListingDraft | null {
  const addressLine = getText(page, 'h1 + a');
  const address = parseAddressLine(addressLine, page.country);
  if (!address?.zip) {
    return null;
  }
  const figures = findFigures(getListingLines(page, page.$('h1')[0]));
  return {
    title: getText(page, 'h1'),
    ...address,
    // Owners type the street freely, so it is whatever precedes the ZIP.
    street: addressLine
      .slice(0, addressLine.indexOf(address.zip))
      .replace(/,\s*$/, ''),
    country: address.country ?? 'DE',
    ...figures,
    offerType:
      findOfferType(getMetaContent(page, 'description') ?? '') ??
      figures.offerType,
  };
}
