import {
  findCountryCode,
  parseArea,
  parsePrice,
  type ListingDraft,
} from '@giebel/core';
import {
  getList,
  getNextPageProps,
  getString,
  getValue,
} from '../embeddedJson';
import type { Page } from '../page';

/** Reads the Next.js data. The address in JSON-LD is the seller's. */
export function parseWillhaben(page: Page): ListingDraft | null {
  const advert = getValue(getNextPageProps(page), 'advertDetails');
  if (!advert) {
    return null;
  }
  const attributes = getList(advert, 'attributes.attribute');
  const getAttribute = (name: string) =>
    getString(
      attributes.find(attribute => getString(attribute, 'name') === name),
      'values.0',
    ) ?? '';
  const address = getValue(advert, 'advertAddressDetails');
  // A district follows the comma.
  const city = getString(address, 'postalName')?.split(',')[0];
  const street = getAttribute('LOCATION/ADDRESS_1');
  const isRental =
    /miete|pacht/i.test(getAttribute('OWNAGETYPE')) ||
    getAttribute('RENTAL_PRICE/PER_MONTH') !== '';
  return {
    title: getString(advert, 'description'),
    street: street === city ? null : street,
    zip: getString(address, 'postCode'),
    city,
    country: findCountryCode(getString(address, 'country')),
    // For a rental, PRICE includes the running costs.
    price: parsePrice(
      getAttribute(isRental ? 'RENTAL_PRICE/PER_MONTH_NET' : 'PRICE'),
    ),
    rooms: Number(getAttribute('NO_OF_ROOMS').replace(',', '.')),
    areaSqm: parseArea(getAttribute('ESTATE_SIZE/LIVING_AREA')),
    imageUrl: getString(advert, 'advertImageList.advertImage.0.mainImageUrl'),
    offerType: isRental ? 'rent' : 'sale',
  };
}
