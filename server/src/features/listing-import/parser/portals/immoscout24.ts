import {
  findCountryCode,
  mergeListingDrafts,
  parseRoomCount,
  type ListingDraft,
} from '@giebel/core';
import { getString, parseEmbeddedJson } from '../embeddedJson';
import { parseGenericPage } from '../genericPage';
import { decodeHtmlText, findInScripts, type Page } from '../page';
import { isListingUnavailable } from '../pageKind';
import { isRegionName } from '../regions';
import { getText } from '../visibleText';

const KEY_VALUES_PATTERN = /\bkeyValues\s*=\s*(\{[^{}]*\})/;
const HIDDEN_VALUE = 'no_information';

/** Reads the tracking object keyValues. It spells spaces and hyphens alike, so the markup's names win. */
export function parseImmoscout24(page: Page): ListingDraft | null {
  const keyValues = parseEmbeddedJson(findInScripts(page, KEY_VALUES_PATTERN));
  function getKeyValue(key: string): string {
    const value = getString(keyValues, key);
    return value === HIDDEN_VALUE
      ? ''
      : decodeHtmlText(value).replaceAll('_', ' ');
  }
  const propertyType = getKeyValue('obj_immotype');
  if (!propertyType) {
    return null;
  }
  if (isListingUnavailable(page)) {
    return {};
  }

  const visible = parseGenericPage(page);
  const purchasePrice = Number(getKeyValue('obj_purchasePrice'));
  const isRental = !purchasePrice && /miete|wg|zeit/.test(propertyType);
  const street = getKeyValue('obj_street');
  const zip = getKeyValue('obj_zipCode');
  const visibleAddress = visible.zip === zip ? visible : {};
  return mergeListingDrafts(
    {
      title: getText(page, '#expose-title') || getText(page, 'h1'),
      street:
        street &&
        (visibleAddress.street ??
          `${street} ${getKeyValue('obj_houseNumber')}`),
      zip,
      city: [
        visibleAddress.city,
        getKeyValue('obj_regio2'),
        getKeyValue('obj_regio3'),
      ].find(name => name && !isRegionName(name)),
      country: findCountryCode(getKeyValue('geo_land')),
      price: isRental ? Number(getKeyValue('obj_baseRent')) : purchasePrice,
      rooms:
        parseRoomCount(getText(page, '.is24qa-zimmer')) ??
        Number(getKeyValue('obj_noRooms')),
      areaSqm: Number(getKeyValue('obj_livingSpace')),
      offerType: isRental ? 'rent' : null,
    },
    { price: visible.price, imageUrl: visible.imageUrl },
    { offerType: purchasePrice ? 'sale' : visible.offerType },
  );
}
