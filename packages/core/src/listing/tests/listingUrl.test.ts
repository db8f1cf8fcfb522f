import {
  extractListingUrl,
  getListingKey,
  identifyPortal,
} from '../listingUrl';

describe('extractListingUrl', () => {
  test.each([
    ['  https://example.org/objekt/7\n', 'https://example.org/objekt/7'],
    [
      'Schau mal: https://example.org/objekt/7?a=1&b=2.',
      'https://example.org/objekt/7?a=1&b=2',
    ],
    [
      'Exposé (https://example.org/objekt/7), danke',
      'https://example.org/objekt/7',
    ],
    ['„https://example.org/objekt/7“', 'https://example.org/objekt/7'],
    ['example.org/objekt/7', 'https://example.org/objekt/7'],
    ['unter www.example.org/objekt/7', 'https://www.example.org/objekt/7'],
    [
      'App: https://example.org/app Inserat: https://www.immowelt.de/expose/2abc',
      'https://www.immowelt.de/expose/2abc',
    ],
    ['ftp://example.org/objekt/7', null],
    ['Altbau am Kanal', null],
  ])('reads %j as %s', (text, expected) => {
    expect(extractListingUrl(text)).toBe(expected);
  });
});

describe('getListingKey', () => {
  test.each([
    [
      'https://example.org/objekt/7',
      'http://WWW.example.org/objekt/7/?utm_source=app&fbclid=1#fotos',
    ],
    [
      'https://example.org/?id=7&land=sn',
      'https://example.org/?land=sn&gclid=1&id=7',
    ],
    [
      'https://www.immobilienscout24.de/expose/123',
      'https://www.immobilienscout24.de/expose/123?searchId=9#/',
    ],
    [
      'https://www.kleinanzeigen.de/s-anzeige/altbau/123-196-1',
      'https://m.kleinanzeigen.de/s-anzeige/3-zimmer-reduziert/123-196-1',
    ],
  ])('is equal for %s and %s', (left, right) => {
    expect(getListingKey(left)).toBe(getListingKey(right));
  });

  test.each([
    ['https://example.org/?id=7', 'https://example.org/?id=8'],
    ['https://example.org/#/expose/7', 'https://example.org/#/expose/8'],
    [
      'https://www.immowelt.de/expose/123',
      'https://www.immobilienscout24.de/expose/123',
    ],
    [
      'https://www.kleinanzeigen.de/s-anzeige/3-zimmer/123-196-1',
      'https://www.kleinanzeigen.de/s-anzeige/3-zimmer/124-196-1',
    ],
  ])('differs for %s and %s', (left, right) => {
    expect(getListingKey(left)).not.toBe(getListingKey(right));
  });
});

test('identifyPortal ignores a host that only ends in the name of a portal', () => {
  expect(
    identifyPortal('https://kranich-immobilien.de/expose/1'),
  ).toBeUndefined();
});
