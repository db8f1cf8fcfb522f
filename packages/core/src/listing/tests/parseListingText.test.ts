import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { parseListingText } from '../parseListingText';

function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
}

const FIXTURES = {
  'agent-email.txt': {
    title: 'Helle Altbauwohnung mit Südbalkon',
    street: 'Möwenstraße 4',
    zip: '04229',
    city: 'Leipzig',
    price: 289_000,
    rooms: 3,
    areaSqm: 84.5,
    offerType: 'sale',
  },
  'copied-listing.txt': {
    title: 'Gepflegtes Stadthaus mit Garten',
    street: 'Zeisigweg 8',
    zip: '99092',
    city: 'Erfurt',
    price: 498_000,
    rooms: 5.5,
    areaSqm: 142,
    offerType: 'sale',
  },
};

describe.each(Object.entries(FIXTURES))('%s', (name, expected) => {
  const text = readFixture(name);

  test.each([
    ['as written', text],
    [
      'with CRLF and a byte order mark',
      `\ufeff${text.replaceAll('\n', '\r\n')}`,
    ],
    ['with decomposed umlauts', text.normalize('NFD')],
    ['with non-breaking spaces', text.replaceAll(' ', '\u00a0')],
    ['with soft hyphens', text.replace(/(Kauf|Wohn)/g, '$1\u00ad')],
    ['with EUR and qm', text.replaceAll('€', 'EUR').replaceAll('m²', 'qm')],
    [
      'with English separators',
      text.replace(/(?<=\d)[.,](?=\d)/g, separator =>
        separator === '.' ? ',' : '.',
      ),
    ],
    ['with blank lines', text.replaceAll('\n', '\n\n')],
    ['quoted in a reply', text.replace(/^/gm, '> ')],
  ])('reads every field %s', (_variant, variantText) => {
    expect(parseListingText(variantText)).toMatchObject(expected);
  });

  test('misreads no field at any width of hard wrapping', () => {
    for (let width = 48; width <= 100; width += 1) {
      const listing = parseListingText(
        text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'gm'), '$1\n'),
      );
      for (const [field, value] of Object.entries(expected)) {
        expect([value, null], `${field} at width ${width}`).toContain(
          listing?.[field],
        );
      }
    }
  });
});

describe('price', () => {
  test.each([
    ['Preis 312.000,00 €', 312_000],
    ['Kaufpreis: € 249.000,-', 249_000],
    ['Kaufpreis: 249 000 Euro', 249_000],
    ['Kaufpreis: 249000', 249_000],
    ['KP 189.000 VB', 189_000],
    ['Kaufpreis\t249.000 €', 249_000],
    ['Kaufpreis ........ 249.000 €', 249_000],
    ['Kaufpreis 1,25 Mio. €', 1_250_000],
    ['KP: 245 T€', 245_000],
    ['Verkehrswert in €:\n271.000,00', 271_000],
    ['Hausgeld 300 € Kaufpreis 249.000 € Provision 8.900 €', 249_000],
    ['Stellplatz (Kaufpreis)\n15.000 €\nKaufpreis\n249.000 €', 249_000],
    ['Kaufpreis Stellplatz: 15.000 €\nKaufpreis: 249.000 €', 249_000],
    ['Kaufpreis pro m²: 3.400 €\nKaufpreis: 238.000 €', 238_000],
    ['Alter Preis: 340.000 €\nPreis: 295.000 €', 295_000],
    ['Kaltmiete: 950 €\nKaufpreis: 240.000 €', 240_000],
    ['Schöne Wohnung in Leipzig für 189.000 €', 189_000],
    ['Hausgeld | Kaufpreis\n3.200 € | 249.000 €', 249_000],
    ['3,57 % vom Kaufpreis: 8.889 €\nPreis: 249.000 €', 249_000],
    ['Wohnung am Park\n189.000 € VB', 189_000],
    ['3 ZKB, 235k VB', 235_000],
    ['Kaufpreis: 2.150 T€', 2_150_000],
    ['Kaufpreis Garage: 18.000 €\nKaufpreis Wohnung: 342.000 €', 342_000],
    ['Verkehrswert: 350.000 €\nKaufpreis: 299.000 €', 299_000],
    ['412.000 €\nRechenbeispiel\nKaufpreis: 300.000 €', 412_000],
  ])('reads %j as a purchase price', (text, price) => {
    expect(parseListingText(text)).toMatchObject({ price, offerType: 'sale' });
  });

  test.each([
    'Kaufpreis: 3.400 €/m²',
    'Kaufpreis: ab 199.000 €',
    'Kaufpreis: 199.000 € - 420.000 €',
    'Kaufpreis: 199.000 - 420.000 €',
    'Kaufpreis von 340.000 € auf 295.000 € gesenkt',
    'Kaufpreis: 450.000 CHF',
    'Kaufpreis: 1,250 Mio. €',
    'Kaufpreis: 1 €',
    'Kaufpreis: 200.000.000 €',
    'Rücklage WEG\n32.000 €\nKaufpreis\nauf Anfrage',
    'Kaufpreis: auf Anfrage\nKaltmiete: 950 €',
    'Stellplatz: 15.000 €',
    'Das Dach wurde für 45.000 € erneuert.',
    'Sonderumlage:\n12.000 €',
    'Erbbauzins\n12.400 €',
    'JNKM\n54.000 €',
    "Kaufpreis:\n780'000\nCHF",
  ])('leaves the price empty for %j', text => {
    expect(parseListingText(`Zimmer: 3\n${text}`)).toMatchObject({
      price: null,
      rooms: 3,
    });
  });

  test.each([
    'Warmmiete: 1.150 €\nKaltmiete: 950 €',
    '950 € kalt, 1.150 € warm',
    'Wohnung zu vermieten\n950 €',
    'Preis: 950 €',
  ])('reads %j as a rent', text => {
    expect(parseListingText(text)).toMatchObject({
      price: 950,
      offerType: 'rent',
    });
  });
});

test('reads a large monthly amount as a rent', () => {
  expect(parseListingText('Preis: 12.000 € / Monat')).toMatchObject({
    offerType: 'rent',
  });
});

test.each([
  ['Wohnen am Kanal\n189.000 €', 'Wohnen am Kanal'],
  ['Zum Inhalt springen\nMenü\n189.000 €', null],
])('reads the title of %j as %j', (text, title) => {
  expect(parseListingText(text)).toMatchObject({ title });
});

describe('living area', () => {
  test.each(['3.400 €/m²\n70 m²', '3.400 €/m² bei 70 m²'])(
    'reads the area and no price from %j',
    text => {
      expect(parseListingText(text)).toMatchObject({
        areaSqm: 70,
        price: null,
      });
    },
  );

  test.each([
    ['Wfl. ca. 61,5 qm', 61.5],
    ['Wir bieten eine 72 m² große Altbauwohnung an.', 72],
    ['Grundstück\tWohnfläche\n700 m²\t120 m²', 120],
    ['Grundstück\nWohnfläche\n700 m²\n120 m²', null],
    ['Wohnfläche: 1.170 m²', 1170],
    ['Wohnfläche (m²): 72', 72],
    ['Grundstück\n700 m²\nWohnfläche\n120 m²', 120],
    ['120 m² Wohnfläche 700 m² Grundstück', 120],
    ['Haus mit 700 m² Grundstück und 120 m² Wohnfläche', 120],
    ['Grundstück\n700 m²\nWohnfläche\nKeine Angabe', null],
    ['Baugrundstück am Wald\n742 m²\nFläche', null],
    ['Wohnfläche (m²)\n165', 165],
    ['Wohnnutzfläche: 86,3 m²', 86.3],
    ['Wohnfläche: 54 m²\nGesamtwohnfläche: 206 m²', 206],
    ['WE 1: Wohnfläche 54 m²\nWE 2: Wohnfläche 76 m²', null],
    ['Nr.|Zimmer|Wohnfläche\n1|2|54 m²\n2|3|76 m²', null],
    ['Dazu gehört eine Einliegerwohnung mit ca. 48 m² Wohnfläche.', null],
    ['76 m²|3\nWohnfläche|Zimmer\n9 m²|2\nBalkon|Etage', 76],
    ['24 Wohnungen, durchschnittlich 58 m² Wohnfläche', null],
    ['Realisierbare Wohnfläche: 320 m²', null],
    ['Wohnfläche: 57 bis 120 m²', null],
    ['Wohnung mit 12 m² Balkon', null],
    ['Der Hof misst 90 m² und ist gepflastert.', null],
  ])('reads %j as %s', (text, areaSqm) => {
    expect(parseListingText(`${text}\nKaufpreis: 200.000 €`)).toMatchObject({
      areaSqm,
    });
  });
});

describe('rooms', () => {
  test.each([
    ['2,5-Zimmer-Wohnung', 2.5],
    ['2 ½ Zimmer', 2.5],
    ['3 ZKB', 3],
    ['Zimmer: 3.0', 3],
    ['Schlafzimmer\n2\nZimmer\n4\nEtage\n1', 4],
    ['4\nZimmer\n2\nSchlafzimmer', 4],
    ['Möwenstraße 14\nZimmer 3', 3],
    ['3 Schlafzimmer', null],
    ['2 bis 4 Zimmer', null],
    ['Acht vermietete 2-Zimmer-Wohnungen', null],
    ['Im Obergeschoss befinden sich 3 Zimmer und ein Bad.', null],
    ['WE 7: 2 Zimmer', 2],
    ['Unten liegen 2 Zimmer und oben 3 Zimmer mit Bad', null],
  ])('reads %j as %s', (text, rooms) => {
    expect(parseListingText(`${text}\nKaufpreis: 200.000 €`)).toMatchObject({
      rooms,
    });
  });
});

test('reads an e-mail below the greeting of the person who forwarded it', () => {
  expect(
    parseListingText('Schau mal.\nViele Grüße\nTom\n\nKaufpreis: 200.000 €'),
  ).toMatchObject({ price: 200_000 });
});

test('returns null for text without a property', () => {
  expect(parseListingText('Hallo Lena, treffen wir uns um 14 Uhr?')).toBeNull();
});

test('throws for no sequence of fragments', () => {
  const fragments = Object.keys(FIXTURES).flatMap(name =>
    readFixture(name).split(/(\s)/),
  );
  const fragment = fc.oneof(
    fc.constantFrom(...fragments),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 80, size: 'max' }), parts => {
      expect(() => parseListingText(parts.join(''))).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
