import { parseListingText } from '../parseListingText';

describe('address', () => {
  test.each([
    [
      'Karl-Heine-Str. 12a, 04229 Leipzig',
      'Karl-Heine-Str. 12a',
      '04229',
      'Leipzig',
    ],
    [
      'Alte Leipziger Straße 5\n60311 Frankfurt am Main',
      'Alte Leipziger Straße 5',
      '60311',
      'Frankfurt am Main',
    ],
    [
      'Adresse: Am Reiherhof 5-7, D-06114 Halle (Saale)',
      'Am Reiherhof 5-7',
      '06114',
      'Halle (Saale)',
    ],
    [
      'Straße: Möwenweg 4\nPLZ: 04229\nOrt: Leipzig',
      'Möwenweg 4',
      '04229',
      'Leipzig',
    ],
    ['Plagwitz, Leipzig (04229)', null, '04229', 'Leipzig'],
    ['Etage 2\n61348 Bad Homburg - Gonzenheim', null, '61348', 'Bad Homburg'],
    ['Möwengasse 3, 1100 Wien', 'Möwengasse 3', '1100', 'Wien'],
    ['Kranich Immobilien GmbH\nReiherweg 2\n04109 Leipzig', null, null, null],
    ['Möwengasse 3, 5020 Salzburg', 'Möwengasse 3', '5020', 'Salzburg'],
    ['30449 Hannover Linden', null, '30449', 'Hannover'],
    [
      'Straße\nMöwenweg\nHausnummer\n4\nPLZ\n04229\nOrt\nLeipzig\nReiherweg 2\n04109 Leipzig',
      'Möwenweg 4',
      '04229',
      'Leipzig',
    ],
    [
      'Lena Sommer\nKochstraße 5\n04275 Leipzig\nObjektadresse: Zeisigweg 8, 99092 Erfurt',
      'Zeisigweg 8',
      '99092',
      'Erfurt',
    ],
    [
      'Ihr Ansprechpartner\nJana Brandt\nReiherweg 2\n04109 Leipzig',
      null,
      null,
      null,
    ],
    ['Reiherweg 2\n04109 Leipzig\nT +49 341 2312500', null, null, null],
    [
      '99092 Erfurt\nAnbieter: Kranich GmbH\nPLZ: 04109\nOrt: Leipzig',
      null,
      '99092',
      'Erfurt',
    ],
    ['Objekt-Nr. 50683 Stadtvilla', null, null, null],
    ['Provision 12000 Euro', null, null, null],
  ])('reads %j', (text, street, zip, city) => {
    expect(parseListingText(`${text}\nKaufpreis: 200.000 €`)).toMatchObject({
      street,
      zip,
      city,
    });
  });

  test('reads the country from its row', () => {
    expect(
      parseListingText('PLZ: 07650\nOrt: Santanyí\nLand: Spanien'),
    ).toMatchObject({ country: 'ES' });
  });

  test.each(['Viele Grüße\nJana Brandt', 'Viele Grüße, Jana Brandt'])(
    'ignores the address in a signature that starts with %j',
    closing => {
      expect(
        parseListingText(
          `Kaufpreis: 200.000 €\n${closing}\nVertrieb\nReiherweg 2\n04109 Leipzig`,
        ),
      ).toMatchObject({ street: null, zip: null, city: null });
    },
  );
});
