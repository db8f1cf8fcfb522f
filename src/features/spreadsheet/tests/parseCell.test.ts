import { parseCell } from '../domain/cells/parseCell';

const FORMAT = { multiplier: 1 };

describe('parseCell', () => {
  it.each([
    ['price', '245 T€', 245000],
    ['price', '189.000 VB', 189000],
    ['price', 'ca. 189.000,- €', 189000],
    ['price', '189.000,40 €', 189000],
    ['areaSqm', 'ca. 61,5 m²', 61.5],
    ['rooms', '2½', 2.5],
    ['rooms', '2 1/2 Zi.', 2.5],
    ['rooms', '3 ZKB', 3],
    ['brokerPercent', '2,975 %', 2.975],
    ['brokerPercent', '0.0357', 3.57],
    ['status', 'ANGEFRAGT', 'contacted'],
    ['status', 'Angebot', 'negotiating'],
    ['status', 'Angebot abgelehnt', 'rejected'],
    ['status', 'gekauft', 'won'],
    ['status', 'verkauft', 'rejected'],
    ['status', 'noch nicht kontaktiert', 'new'],
    ['federalState', 'Thueringen', 'TH'],
    ['federalState', 'NRW', 'NW'],
    [
      'sourceUrl',
      'www.portal.example/expose/1',
      'https://www.portal.example/expose/1',
    ],
    ['phone', '1713920012', '01713920012'],
    ['phone', '491713920012', '+491713920012'],
    ['phone', '030 / 23125-001', '030 / 23125-001'],
    ['phone', '030 23125001 / 0171 3920012', '030 23125001'],
    ['email', 'Jana <jana@example.org>', 'jana@example.org'],
  ] as const)('reads the %s %s', (field, text, expected) => {
    expect(parseCell(field, text, FORMAT)).toMatchObject({ value: expected });
  });

  it.each([
    '15.03.2027',
    '15.3.27',
    'Mo., 15.03.2027',
    'Montag, 15. März 2027',
    '15. Mrz 27',
    '15-Mar-2027',
    'March 15, 2027',
    '2027-03-15',
    '2027-03-15T00:00:00',
    '15/03/2027',
    '3/15/27',
    '46461',
  ])('reads the date %s as 15 March at 09:00', text => {
    expect(parseCell('followUpAt', text, FORMAT)).toEqual({
      value: '2027-03-15T08:00:00.000Z',
    });
  });

  it.each([
    '15.07.2027 14:00',
    '15.07.27, 14 Uhr',
    '15.07.2027 um 14.00 Uhr',
    '7/15/2027 2:00 PM',
    '2027-07-15T12:00:00Z',
  ])('reads the time in %s', text => {
    expect(parseCell('viewingAt', text, FORMAT)).toEqual({
      value: '2027-07-15T12:00:00.000Z',
    });
  });

  it.each([
    ['price', 'auf Anfrage', 'invalidNumber'],
    ['price', '180.000 - 200.000', 'invalidNumber'],
    ['price', '3.400 €/m²', 'invalidNumber'],
    ['price', '1,25E+06', 'shortenedNumber'],
    ['price', '-5000', 'outOfRange'],
    ['areaSqm', '1.250', 'ambiguousNumber'],
    ['areaSqm', '950 €', 'invalidNumber'],
    ['brokerPercent', '8.568', 'outOfRange'],
    ['rooms', '02. Mai', 'invalidNumber'],
    ['rooms', '2,3', 'outOfRange'],
    ['status', 'soll verkauft werden', 'unknownStatus'],
    ['status', "won't buy", 'unknownStatus'],
    ['status', 'nicht gekauft', 'unknownStatus'],
    ['status', 'Besichtigung abgesagt', 'unknownStatus'],
    ['followUpAt', '03/04/2027', 'ambiguousDate'],
    ['followUpAt', '15.03.', 'missingYear'],
    ['followUpAt', '31.02.2027', 'invalidDate'],
    ['followUpAt', 'KW 12', 'invalidDate'],
    ['phone', '4,91714E+11', 'shortenedNumber'],
    ['sourceUrl', 'ImmoScout', 'invalidUrl'],
  ] as const)('reports the %s %s as %s', (field, text, expected) => {
    expect(parseCell(field, text, FORMAT)).toEqual({ error: expected });
  });
});
