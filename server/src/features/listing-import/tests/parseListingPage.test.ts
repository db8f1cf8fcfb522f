import fc from 'fast-check';
import iconv from 'iconv-lite';
import { parseListingPage } from '../parser/parseListingPage';
import { EXPECTED_LISTING, FIXTURE_PAGES, renderJsonLd } from './fixturePages';

function parseHtml(content: string) {
  return parseListingPage({ url: 'https://example.org/objekt/7', content });
}

function parseEditedFixture(
  site: keyof typeof FIXTURE_PAGES,
  search: string | RegExp,
  replacement: string,
) {
  const { url, content } = FIXTURE_PAGES[site];
  return parseListingPage({
    url,
    content: content.replace(search, replacement),
  });
}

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

describe('generic parser', () => {
  const suggestion =
    '<p>Kaufpreis: 99.000 €</p><p>2 Zimmer</p><p>41 m² Wohnfläche</p><p>06114 Halle</p>';

  test.each([
    ['under a heading', `<h2>Ähnliche Angebote</h2>${suggestion}`],
    ['in a link', `<a href="/objekt/8">${suggestion}</a>`],
    [
      'in a named section',
      `<section class="related-objects">${suggestion}</section>`,
    ],
    [
      'in a card with a linked heading',
      `<article><h3><a href="/objekt/8">Studio</a></h3>${suggestion}</article>`,
    ],
  ])('takes no field from a suggestion %s', (_variant, html) => {
    expect(
      parseHtml(`<h1>Altbau am Kanal</h1><p>189.000 €</p>${html}`),
    ).toMatchObject({
      price: 189_000,
      rooms: null,
      areaSqm: null,
      zip: null,
    });
  });

  test('does not take a price per square metre for the price', () => {
    expect(
      parseHtml(
        '<h1>Altbau am Kanal</h1><p>3.400 €<span>/m²</span></p><p>70 m²</p>',
      ),
    ).toMatchObject({
      price: null,
      areaSqm: 70,
    });
  });

  test('reads OpenGraph when the body is empty', () => {
    expect(
      parseHtml(
        '<meta property="og:title" content="Altbau am Kanal"><meta property="og:description" content="3 Zimmer, 70 m² Wohnfläche, Kaufpreis 189.000 €">',
      ),
    ).toMatchObject({
      title: 'Altbau am Kanal',
      price: 189_000,
      rooms: 3,
      areaSqm: 70,
    });
  });

  test('leaves a price in another currency empty', () => {
    expect(parseEditedFixture('immobilienDe', 'EUR', 'USD')).toMatchObject({
      price: null,
    });
  });

  test('leaves an area in square feet empty', () => {
    expect(parseEditedFixture('immobilienDe', 'MTK', 'FTK')).toMatchObject({
      areaSqm: null,
    });
  });

  test('shortens a title to 120 characters', () => {
    expect(
      parseHtml(`<h1>${'Altbau '.repeat(30)}</h1><p>189.000 €</p>`)?.title,
    ).toHaveLength(120);
  });

  test.each([
    ['/fotos/7.jpg', 'https://example.org/fotos/7.jpg'],
    ['http://example.org/fotos/7.jpg', null],
    ['/logo.png', null],
  ])('reads the photo %s as %s', (reference, imageUrl) => {
    expect(
      parseHtml(
        `<meta property="og:image" content="${reference}"><p>3 Zimmer</p>`,
      ),
    ).toMatchObject({ imageUrl });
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
