import fc from 'fast-check';
import iconv from 'iconv-lite';
import { parseListingPage } from '../parser/parseListingPage';
import { EXPECTED_LISTING, FIXTURE_PAGES, renderJsonLd } from './fixturePages';
import { parseEditedFixture, parseHtml } from './parseFixture';

/** Applies convertText to the markup outside scripts. */
function convertMarkup(
  html: string,
  convertText: (text: string) => string,
): string {
  return html
    .split(/(<script.*?<\/script>)/s)
    .map(part => (part.startsWith('<script') ? part : convertText(part)))
    .join('');
}

describe.each(Object.entries(FIXTURE_PAGES))(
  '%s',
  (_site, { url, content }) => {
    test.each([
      ['as written', { content }],
      ['as undeclared UTF-8', { content: Buffer.from(content) }],
      ['as UTF-16', { content: Buffer.from(`\ufeff${content}`, 'utf16le') }],
      [
        'as Windows-1252, declared in the header',
        { content: iconv.encode(content, 'cp1252'), charset: 'iso-8859-1' },
      ],
      [
        'as Windows-1252, declared in the page',
        {
          content: iconv.encode(
            `<meta charset="windows-1252">${content}`,
            'cp1252',
          ),
        },
      ],
      ['with CRLF', { content: content.replaceAll('\n', '\r\n') }],
      ['with decomposed umlauts', { content: content.normalize('NFD') }],
      ['minified', { content: content.replace(/>\s+</g, '><') }],
      [
        'with numeric entities',
        {
          content: convertMarkup(content, text =>
            text.replace(
              /[^\n -~]/g,
              character => `&#${character.charCodeAt(0)};`,
            ),
          ),
        },
      ],
      [
        'with non-breaking spaces',
        { content: content.replace(/(?<=\d) (?=[€mL])/g, '\u00a0') },
      ],
    ])('reads every field %s', (_variant, source) => {
      expect(parseListingPage({ url, ...source })).toEqual(EXPECTED_LISTING);
    });

    test('throws for no corrupted copy', () => {
      const index = fc.nat(content.length);
      const insertion = fc.oneof(
        fc.constantFrom('null', '[]', '{}', '"', '<', '</div>', '<h1>'),
        fc.string({ unit: 'binary' }),
      );
      fc.assert(
        fc.property(index, fc.nat(40), insertion, (start, length, text) => {
          const corrupted =
            content.slice(0, start) + text + content.slice(start + length);
          expect(() =>
            parseListingPage({ url, content: corrupted }),
          ).not.toThrow();
        }),
        { seed: 1, numRuns: 200 },
      );
    });
  },
);

describe('portals', () => {
  test.each([
    [
      'immoscout24',
      /kauf","obj_purchasePrice":"312000/,
      'miete","obj_baseRent":"949.5',
      950,
    ],
    ['kleinanzeigen', 'Eigentumswohnungen', 'Mietwohnungen', 312_000],
    ['immowelt', 'BUY', 'RENT', 312_000],
    ['ohneMakler', 'zu verkaufen', 'zu vermieten', 312_000],
    ['sparkasse', '"buy"', '"rent"', 312_000],
    ['willhaben', '"Kauf"', '"Miete"', null],
  ] as const)('%s marks a rental', (site, search, replacement, price) => {
    expect(parseEditedFixture(site, search, replacement)).toMatchObject({
      offerType: 'rent',
      price,
    });
  });

  test('ImmoScout24 leaves a hidden street empty', () => {
    expect(
      parseEditedFixture(
        'immoscout24',
        'M&ouml;wenstra&szlig;e',
        'no_information',
      ),
    ).toMatchObject({ street: null });
  });

  test('ImmoScout24 takes the town, not its county', () => {
    expect(
      parseEditedFixture(
        'immoscout24',
        /Leipzig.*Südwest/,
        'Saalekreis","obj_regio3":"Bad_Dürrenberg',
      ),
    ).toMatchObject({ city: 'Bad Dürrenberg' });
  });

  test.each([
    ['04821 Sachsen - Brandis', 'Brandis'],
    ['25335 Kreis Pinneberg - Elmshorn', 'Elmshorn'],
    ['10245 Friedrichshain-Kreuzberg - Friedrichshain', 'Berlin'],
  ])('Kleinanzeigen reads the city of %j', (locality, city) => {
    expect(
      parseEditedFixture('kleinanzeigen', '04229 Leipzig - Plagwitz', locality),
    ).toMatchObject({ city });
  });

  test('Immowelt leaves the lowest price of a project empty', () => {
    expect(
      parseEditedFixture('immowelt', '312.000', 'ab 312.000'),
    ).toMatchObject({ price: null });
  });

  test('an unknown layout of a portal goes to the generic parser', () => {
    expect(
      parseListingPage({
        url: FIXTURE_PAGES.immowelt.url,
        content: FIXTURE_PAGES.agency.content,
      }),
    ).toEqual(EXPECTED_LISTING);
  });
});

describe('a page that is not a listing yields null', () => {
  test.each([
    [
      'a captcha',
      '<title>Ich bin kein Roboter</title><p>Referenz 40213 Sitzung</p>',
    ],
    [
      'a removal notice',
      '<h1>Dieses Angebot ist nicht mehr verfügbar</h1><p>Kaufpreis: 99.000 €</p>',
    ],
    ['search results', '<h1>33 Häuser zum Kauf</h1><p>Kaufpreis: 99.000 €</p>'],
    [
      'a collection in JSON-LD',
      `${renderJsonLd({ '@type': 'CollectionPage' })}<p>Kaufpreis: 99.000 €</p>`,
    ],
    [
      'a list of cards',
      `<h1>Wohnen in Leipzig</h1>${[1, 2, 3, 4, 5].map(count => `<p>${count}00.000 €</p><p>${count} Zimmer</p>`).join('')}`,
    ],
    [
      'a sold property above another offer',
      '<h1>Immobiliendetails</h1><p>Das Objekt wurde bereits verkauft.</p><p>Kaufpreis: 99.000 €</p>',
    ],
    [
      'a short list below a heading in the plural',
      '<h1>Häuser zum Kauf</h1><p>349.000 €</p><p>4 Zimmer</p><p>219.000 €</p><p>2 Zimmer</p>',
    ],
    [
      'several properties in JSON-LD',
      renderJsonLd(
        ['Loft', 'Studio'].map(name => ({
          '@type': 'Apartment',
          name,
          numberOfRooms: 1,
        })),
      ),
    ],
    [
      'a blog post with figures',
      `${renderJsonLd({ '@type': 'BlogPosting' })}<p>Bei einem Kaufpreis von 300.000 € zahlen Sie mehr.</p>`,
    ],
    [
      'a product in a shop',
      '<h1>Gartenhaus Lasse</h1><p>12.499 €</p><button>In den Warenkorb</button>',
    ],
    ['an article', '<h1>Über uns</h1><p>Wir beraten Sie seit 1998.</p>'],
    ['an imprint', '<h1>Über uns</h1><p>Reiherweg 2, 04109 Leipzig</p>'],
  ])('%s', (_kind, html) => {
    expect(parseHtml(html)).toBeNull();
  });

  test('a search page of a portal', () => {
    expect(
      parseListingPage({
        url: 'https://www.immowelt.de/suche/leipzig',
        content: FIXTURE_PAGES.agency.content,
      }),
    ).toBeNull();
  });

  test('a removed advertisement on Kleinanzeigen', () => {
    expect(
      parseEditedFixture(
        'kleinanzeigen',
        /$/,
        '<script>init({ showDeletedVeil: true })</script>',
      ),
    ).toBeNull();
  });

  test('another category on Kleinanzeigen', () => {
    expect(
      parseEditedFixture('kleinanzeigen', 'Immobilien', 'Fahrräder'),
    ).toBeNull();
  });
});
