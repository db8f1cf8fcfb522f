import { readFileSync } from 'node:fs';

/** Every fixture page describes this invented listing, in the layout of its site. */
export const EXPECTED_LISTING = {
  title: 'Altbau mit Südbalkon',
  street: 'Möwenstraße 4',
  zip: '04229',
  city: 'Leipzig',
  country: 'DE',
  price: 312_000,
  rooms: 3,
  areaSqm: 84.5,
  imageUrl: 'https://example.org/fotos/7.jpg',
  offerType: 'sale',
};
const { title, street, zip, city, imageUrl } = EXPECTED_LISTING;

function readFixture(name: string): string {
  return readFileSync(
    new URL(`fixtures/${name}.html`, import.meta.url),
    'utf8',
  );
}

export function renderJsonLd(data: object): string {
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}

function renderNextData(pageProps: object): string {
  return `<script id="__NEXT_DATA__">${JSON.stringify({ props: { pageProps } })}</script>`;
}

const immoweltState = JSON.stringify({
  app_cldp: {
    data: {
      classified: {
        rawData: { distributionType: 'BUY' },
        sections: {
          mainDescription: { headline: title },
          location: { address: { country: 'DEU', city, zipCode: zip, street } },
          gallery: { images: [{ url: imageUrl }] },
          hardFacts: {
            price: { value: '312.000 €' },
            facts: [
              { type: 'plotSpace', value: '600 m² Grundstück' },
              { type: 'numberOfRooms', value: '3 Zimmer' },
              { type: 'livingSpace', value: '84,5 m²' },
            ],
          },
        },
      },
    },
  },
});

const willhabenAttributes = {
  OWNAGETYPE: 'Kauf',
  PRICE: '312000',
  NO_OF_ROOMS: '3',
  'ESTATE_SIZE/LIVING_AREA': '84,5',
  'CONTACT/ADDRESS_STREET': 'Reiherweg 2',
  'LOCATION/ADDRESS_1': street,
};

export const FIXTURE_PAGES = {
  agency: {
    url: 'https://www.example.de/objekt/7',
    content: readFixture('agency'),
  },
  immoscout24: {
    url: 'https://www.immobilienscout24.de/expose/1',
    content: readFixture('immoscout24'),
  },
  kleinanzeigen: {
    url: 'https://www.kleinanzeigen.de/s-anzeige/altbau/1-196-1',
    content: readFixture('kleinanzeigen'),
  },
  ohneMakler: {
    url: 'https://www.ohne-makler.net/immobilie/1/',
    content: readFixture('ohne-makler'),
  },
  immowelt: {
    url: 'https://www.immowelt.de/expose/1',
    content: `<script>window["__UFRN_LIFECYCLE_SERVERREQUEST__"]=JSON.parse(${JSON.stringify(immoweltState)});</script>`,
  },
  immobilienDe: {
    url: 'https://www.immobilien.de/expose/1',
    content: renderJsonLd({
      '@graph': [
        {
          '@type': ['RealEstateListing', 'Apartment'],
          name: title,
          image: [imageUrl],
          address: {
            streetAddress: street,
            postalCode: zip,
            addressLocality: city,
          },
          floorSize: { value: 84.5, unitCode: 'MTK' },
          numberOfRooms: 3,
          offers: {
            '@type': 'Offer',
            priceSpecification: { price: 312_000, priceCurrency: 'EUR' },
          },
        },
      ],
    }),
  },
  sparkasse: {
    url: 'https://immobilien.sparkasse.de/expose/FID-1.html',
    content: renderNextData({
      estate: {
        title,
        marketingType: 'buy',
        priceNumeric: 312_000,
        address: {
          street: 'Möwenstraße',
          streetNumber: '4',
          zip,
          city: 'Leipzig / Plagwitz',
        },
        images: [{ resources: [{ url: imageUrl }] }],
        mainFacts: [
          { name: 'livingSpace', numeric: 84.5 },
          { name: 'roomNumber', numeric: 3 },
        ],
      },
    }),
  },
  willhaben: {
    url: 'https://www.willhaben.at/iad/immobilien/d/eigentumswohnung/altbau-1000001/',
    content: renderNextData({
      advertDetails: {
        description: title,
        advertAddressDetails: {
          postCode: zip,
          postalName: 'Leipzig, Plagwitz',
          country: 'Deutschland',
        },
        advertImageList: { advertImage: [{ mainImageUrl: imageUrl }] },
        attributes: {
          attribute: Object.entries(willhabenAttributes).map(
            ([name, value]) => ({ name, values: [value] }),
          ),
        },
      },
    }),
  },
};
