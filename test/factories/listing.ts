import type { Listing } from '@giebel/core';

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    title: 'Attic flat by the canal',
    street: 'Möwenstraße 4',
    zip: '04229',
    city: 'Leipzig',
    country: 'DE',
    price: 295_000,
    rooms: 2.5,
    areaSqm: 68,
    imageUrl: null,
    offerType: 'sale',
    ...overrides,
  };
}
