import { getTextRedactor } from '../redaction/redactContactData';

const redactText = getTextRedactor([]);

const FIGURES = [
  '1.250.000 €',
  '€1,250,000',
  '249 000 EUR',
  '312.000,00 €',
  '249.500',
  '250000 Euro',
  '189.000,- VB',
  '3.400 €/m²',
  '04229 Leipzig',
  '80331 München',
  '08.01.2027',
  '8.1.27',
  '08.01.',
  '2027-01-08',
  '09:30',
  '9-12 Uhr',
  '61,5 m²',
  '1.250 qm',
  '2,5 Zimmer',
  '3,57 %',
  '250k',
  '6 WE',
  '3. OG',
  '12. Januar',
  '142 kWh',
];

describe('figures', () => {
  it.each([
    ...FIGURES,
    '1 050 000 - 1 200 000',
    '+1.250.000 €',
    'Preis unter 1250000',
    'Anruf, Angebot 248750',
    'Kontakt: 2019-2024',
    'Besichtigung 09.01 10.00',
    'Anruf: sie will 249000',
    'Tel. 08.01.2027: 250.000 € geboten',
    'Telefonat am 08.01. 14:30',
    'Lindenstraße 14, 04229 Leipzig',
    'Lindenstraße 14 04229 Leipzig',
    'Büro: 04229 Leipzig',
    '04229 04155 04177',
    '04229 / 84 m² / 249.000 €',
    '04229\n1995 gebaut',
    '01.02.2027-05.02.2027',
    '01.02.-05.02.27',
    '01.-05.02.2027',
    '08.01.27 09.30 Uhr',
    '08. 01. 2027',
    '01/2024 - 06/2025',
    '09.00 - 12.30',
    '2027-01-08T09:00:00.000+01:00',
    '51.0504088, 13.0372621',
    '6 units @ 1.200 €',
    'Look at plan.pdf at 10.30',
    'Listed at www.portal.example',
    'listed at portal.example',
    'https://portal.example/expose/151234567',
    'https://portal.example/s-anzeige/haus/1712345678',
    'Scout-ID 1512345678',
    'Objektnummer 148822901',
    'Objekt-Nr.: 0815-2231',
    'Flurstück 0345/0012',
    'Grundbuchblatt 0012345',
    'MEA 0125/10000',
    'Az. 0012 K 0045/2026',
    'Hausnummer 112-114',
    'Kaufpreis privat 248755',
  ])('keeps %j', text => {
    expect(redactText(text)).toBe(text);
  });

  it.each(FIGURES)('keeps %j between two phone numbers', figure => {
    expect(redactText(`0171 3920012 ${figure} 030/23125-001`)).toBe(
      `[phone] ${figure} [phone]`,
    );
  });

  it.each(['1995 gebaut', '245500', '14.30', '03/2027', '/ 148822901'])(
    'keeps %j after a phone number of full length',
    figure => {
      expect(redactText(`0171 3920012 ${figure}`)).toBe(`[phone] ${figure}`);
    },
  );

  it('changes nothing in the second pass on the server', () => {
    const text = '1.250.000 €, Tel. [phone] 80331 München, [email] 04229';

    expect(redactText(text)).toBe(text);
  });
});
