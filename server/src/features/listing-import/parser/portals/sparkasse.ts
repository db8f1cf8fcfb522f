import type { ListingDraft } from '@giebel/core';
import {
  getList,
  getNextPageProps,
  getString,
  getValue,
} from '../embeddedJson';
import type { Page } from '../page';

/** Reads the Next.js data. The street in JSON-LD is the agent's. */
export function parseSparkasse(page: Page): ListingDraft | null {
  const estate = getValue(getNextPageProps(page), 'estate');
  if (!estate) {
    return null;
  }
  const facts = getList(estate, 'mainFacts');
  const getFact = (name: string) =>
    Number(
      getString(
        facts.find(fact => getString(fact, 'name') === name),
        'numeric',
      ),
    );
  const street = getString(estate, 'address.street');
  return {
    title: getString(estate, 'title'),
    street:
      street && `${street} ${getString(estate, 'address.streetNumber') ?? ''}`,
    zip: getString(estate, 'address.zip'),
    // A district follows the slash.
    city: getString(estate, 'address.city')?.split(' / ')[0],
    price: Number(getString(estate, 'priceNumeric')),
    rooms: getFact('roomNumber'),
    areaSqm: getFact('livingSpace'),
    imageUrl: getString(estate, 'images.0.resources.0.url'),
    offerType: getString(estate, 'marketingType') === 'buy' ? 'sale' : 'rent',
  };
}
