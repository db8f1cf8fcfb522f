import { parseHeader } from '../spreadsheet';

describe('parseHeader', () => {
  it.each([
    ['OBJEKT', 'title'],
    ['Strasse / Nr.', 'street'],
    ['Haus-Nr.', 'houseNumber'],
    ['Objektstraße', 'street'],
    ['Adresse des Objekts', 'address'],
    ['zip_code', 'zip'],
    ['PLZ/Ort', 'city'],
    ['Kaufpreis (€)', 'price'],
    ['KP in T€', 'price'],
    ['askingPrice', 'price'],
    ['m²', 'areaSqm'],
    ['Wohnflaeche\nin qm', 'areaSqm'],
    ['Zi.', 'rooms'],
    ['Ist-Miete mtl.', 'monthlyRent'],
    ['Miete p.a.', 'annualRent'],
    ['Kaltmiete (€/Jahr)', 'annualRent'],
    ['JNKM', 'annualRent'],
    ['Tel. Makler', 'phone'],
    ['Owner e-mail', 'email'],
    ['Wiedervorlage am', 'followUpAt'],
  ])('reads %j as %s', (header, expected) => {
    expect(parseHeader(header).candidates[0]?.field).toBe(expected);
  });

  it.each([
    '',
    '€',
    '€/m²',
    'Preis/m²',
    'Kaufpreis pro qm',
    'qm-Preis',
    'Miete €/m²',
    'Grundstück m²',
    'Soll-Miete',
    'Warmmiete',
    'Kaufpreisfaktor',
    'Letzter Kontakt',
  ])('finds no field in %j', header => {
    expect(parseHeader(header).candidates).toEqual([]);
  });

  it.each([
    ['KP (T€)', 1000],
    ['Kaufpreis in Tsd. €', 1000],
    ['Preis in 1.000 €', 1000],
    ['Preis Mio. €', 1_000_000],
  ])('reads the multiplier of %s', (header, expected) => {
    expect(parseHeader(header).multiplier).toBe(expected);
  });
});
