import { renderJsonLd } from './fixturePages';
import { parseEditedFixture, parseHtml } from './parseFixture';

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

  test('pairs the cells of a table with its header row', () => {
    expect(
      parseHtml(
        '<table><tr><th>Art</th><th>Wohnfläche</th><th>Zimmer</th></tr><tr><td>Haus</td><td>118 m²</td><td>4</td></tr></table>',
      ),
    ).toMatchObject({ areaSqm: 118, rooms: 4 });
  });

  test('reads the address of a project whose figures are ranges', () => {
    expect(
      parseHtml(
        '<h1>Quartier am Park</h1><p>90409 Nürnberg</p><p>Kaufpreis: ab 349.000 €</p>',
      ),
    ).toMatchObject({ zip: '90409', price: null });
  });

  test.each([
    [
      'in the h1',
      '<h1>Kranich Immobilien</h1><h2>Jugendstilvilla am Kanal</h2>',
    ],
    ['in the document title', ''],
  ])('leaves the site name %s out of the title', (_variant, html) => {
    expect(
      parseHtml(
        `<title>Jugendstilvilla am Kanal – Kranich Immobilien</title>${html}<p>189.000 €</p>`,
      ),
    ).toMatchObject({ title: 'Jugendstilvilla am Kanal' });
  });
});

describe('JSON-LD', () => {
  function parseHouse(fields: object, html = '') {
    return parseHtml(
      renderJsonLd({ '@type': 'House', numberOfRooms: 5, ...fields }) + html,
    );
  }

  test.each([
    'Zeisigweg 8, 99092 Erfurt',
    { streetAddress: 'Zeisigweg 8, 99092 Erfurt, Deutschland' },
  ])('splits the address %j', address => {
    expect(parseHouse({ address })).toMatchObject({
      street: 'Zeisigweg 8',
      zip: '99092',
      city: 'Erfurt',
    });
  });

  test('ignores an address that is also in the footer', () => {
    expect(
      parseHouse(
        { address: { streetAddress: 'Reiherweg 2', postalCode: '04109' } },
        '<footer>Reiherweg 2, 04109 Leipzig</footer>',
      ),
    ).toMatchObject({ street: null, zip: null });
  });

  test('leaves a range empty', () => {
    expect(parseHouse({ floorSize: { value: '60 - 90' } })).toMatchObject({
      areaSqm: null,
    });
  });

  test('leaves an area empty that the text contradicts', () => {
    expect(
      parseHouse({ floorSize: 4200 }, '<p>Wohnfläche: 175 m²</p>'),
    ).toMatchObject({ areaSqm: null });
  });
});
