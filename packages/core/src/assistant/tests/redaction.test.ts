import fc from 'fast-check';
import { getTextRedactor } from '../redaction/redactContactData';

const redactText = getTextRedactor([]);

const PHONE_NUMBERS = [
  '01713920012',
  '0171 3920012',
  '0171/3920012',
  '0171 / 392 00 12',
  '0171-392-0012',
  '0171 – 39 200 12',
  '0171.392.0012',
  '0171\u00a0392\u202f0012',
  '0171\u20113920012',
  '0171\n3920012',
  '0171_392_0012',
  '0 1 7 1 3 9 2 0 0 1 2',
  '01522 0123456',
  '030/23125-001',
  '030 23125-0',
  '030 · 23125 001',
  '0 30 / 23 12 50 01',
  '(030) 23125 001',
  '(0 30) 2 31 25 - 0 01',
  '0341 123 400',
  '0341 123.456',
  '0341 12.10.45',
  '034298 12345',
  '0171,3920012',
  '030 12-10-2020',
  '+491713920012',
  '+49 171 3920012',
  '+ 49 171 392 000',
  '++49 171 3920012',
  '+49 (0)171 3920012',
  '+49 (0) 30 / 23125-001',
  '+49 [0] 30 23125001',
  '+49-30-23125-001',
  '+49.30.23125.001',
  '(+49) 171 3920012',
  '+(49) 171 3920012',
  '0049 171 3920012',
  '\u202a+49 171 3920012\u202c',
  '＋４９ １７１ ３９２００１２',
  '+49&nbsp;171&nbsp;3920012',
  '+43 1 2345678-90',
  '+43 (0)664 123 45 67',
  '0664/123 45 67',
  '01/234 56 78',
  '01/2027 123',
  '+41 44 668 18 00',
  "079'123'45'67",
  '+44 20 7946 0958',
  '+33 6 39 98 12 34',
  '06.12.34.56.78',
  '+1 (202) 555-0143',
  '(202) 555-0143',
  '202-555-0143',
  '491713920012',
  '171 3920012',
  'null eins sieben eins drei neun zwei null null eins zwei',
  '0171 drei neun zwei 00 12',
  '0171, 392, 0012',
  '0171#3920012',
  'O17l 392OO12',
  '0️⃣1️⃣7️⃣1️⃣3️⃣9️⃣2️⃣0️⃣0️⃣1️⃣2️⃣',
  '+49 30 231.200',
  '0664 60 100 12345',
  '030 23125 DW 12',
  '030 23125-001 oder -002',
  '+1-202-555-0143;ext=102',
];

const EMAIL_ADDRESSES = [
  'info@example.org',
  'Jana.Brandt+expose@mail.example.co.uk',
  'INFO@EXAMPLE.ORG',
  "o'neill@example.org",
  '"jana brandt"@example.org',
  'jürgen.öhler@müller-immobilien.example',
  '01713920012@example.org',
  'info @ example.org',
  'info@example. org',
  'info@example',
  'info(at)example.org',
  'info (at) example (dot) org',
  'jana [dot] brandt [at] example [dot] org',
  'info{at}example[.]org',
  'info [ät] example [punkt] org',
  'info(a)example.org',
  'info at example.org',
  'info AT example DOT org',
  'info_at_example.org',
  'info%40example.org',
  'info&#64;example.org',
  'info＠example.org',
  'info@@example.org',
  'info©example.org',
  'info Klammeraffe example.org',
  'jana unterstrich brandt at haus minus kauf punkt example',
  'jana.brandt at gmx de',
  'info@haus-\nkauf.example',
];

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

describe('phone numbers', () => {
  it.each(PHONE_NUMBERS)('removes %j', phone => {
    expect(redactText(`Frau Brandt, ${phone}, gern abends`)).toBe(
      'Frau Brandt, [phone], gern abends',
    );
  });

  it.each([
    ['Tel. 23125001', 'Tel. [phone]'],
    ['Tel.-Nr.: 23 125', 'Tel.-Nr.: [phone]'],
    ['Tel.01713920012', 'Tel.[phone]'],
    ['Handynummer ist 392 00 12', 'Handynummer ist [phone]'],
    ['T 23125-001 | F 23125-002', 'T [phone] | F [phone]'],
    ['☎️ 231 000', '☎️ [phone]'],
    ['erreichbar unter 3920012', 'erreichbar unter [phone]'],
    ['call me on 392 0012', 'call me on [phone]'],
    ['<a href="tel:%2B49%20171%203920012">', '<a href="tel:[phone]">'],
    ['https://wa.me/491713920012?text=Hi', 'https://wa.me/[phone]?text=Hi'],
    ['send?phone=447946095812&text=Hi', 'send?phone=[phone]&text=Hi'],
    ['Brandt (0171 3920012)', 'Brandt ([phone])'],
    ['Lindenstraße 14 0171 3920012', 'Lindenstraße 14 [phone]'],
    ['PLZ 04229 0171 3920012', 'PLZ 04229 [phone]'],
    ['0171 3920012. 2019 saniert', '[phone]. 2019 saniert'],
    ['030 23125001\n0171 3920012', '[phone]\n[phone]'],
    ['+49 171 3920010\n€ 250000', '[phone]\n€ 250000'],
    ['+49 171 3920050 Euro-Haus GmbH', '[phone] Euro-Haus GmbH'],
    ['01522 3920012 VB 250000', '[phone] VB 250000'],
    ['0171 392 00 12 Zimmer: 3', '[phone] Zimmer: 3'],
    ['0171 392 00 12\tEUR 249000', '[phone]\tEUR 249000'],
    ['06221 12345\n69117 Heidelberg', '[phone]\n69117 Heidelberg'],
    ['Tel1:01713920012', 'Tel1:[phone]'],
    ['Handy vom Sohn: 392 00 12', 'Handy vom Sohn: [phone]'],
    ['Tel. 2312501 oder 2312502', 'Tel. [phone] oder [phone]'],
    ['Vorwahl 0171 und dann 3920012', 'Vorwahl 0171 und dann [phone]'],
    ['TEL;TYPE=HOME:2312501', 'TEL;TYPE=HOME:[phone]'],
    ['"phoneNumber": "2025550143"', '"phoneNumber": "[phone]"'],
    ['<b>Tel:</b> 2312501', '<b>Tel:</b> [phone]'],
    ['Referenz: 030/23125001', 'Referenz: [phone]'],
    ['Blatt 0012345678 0171 3920012', 'Blatt 0012345678 [phone]'],
  ])('turns %j into %j', (text, expected) => {
    expect(redactText(text)).toBe(expected);
  });

  it.each(['3920012', '392 00 12', '39-200-12', '920012'])(
    'removes %j when a contact has that number',
    localNumber => {
      const contacts = [{ phone: '+49 (0)171 3920012', email: null }];

      expect(getTextRedactor(contacts)(`Brandt: ${localNumber}`)).toBe(
        'Brandt: [phone]',
      );
    },
  );

  it('leaves no digit of a number, however it is grouped', () => {
    const separator = fc.constantFrom('', ' ', '-', '/', ' / ', ' - ', '.');
    const group = fc.tuple(separator, fc.stringMatching(/^\d{2,4}$/));
    const phone = fc
      .tuple(
        fc.constantFrom('0171', '030', '(0341)', '+49 171', '+43 (0)1'),
        fc.array(group, { minLength: 3, maxLength: 3 }),
      )
      .map(parts => parts.flat(2).join(''));

    fc.assert(
      fc.property(phone, text => {
        expect(redactText(text)).toBe('[phone]');
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('e-mail addresses', () => {
  it.each(EMAIL_ADDRESSES)('removes %j', email => {
    expect(redactText(`Bitte an ${email}. Danke`)).toBe(
      'Bitte an [email]. Danke',
    );
  });

  it.each([
    ['Jana Brandt <brandt@example.org>', 'Jana Brandt <[email]>'],
    ['mailto:info@example.org?subject=Hi', 'mailto:[email]?subject=Hi'],
    ['a@example.org;b@example.org', '[email];[email]'],
    ['a@example.org/b@example.org', '[email]/[email]'],
    ['mailto:a@example.org?cc=b@example.org', 'mailto:[email]'],
  ])('turns %j into %j', (text, expected) => {
    expect(redactText(text)).toBe(expected);
  });

  it('removes a spoken address with a rare domain when a contact has it', () => {
    const contacts = [{ phone: null, email: 'Jana@brandt.test' }];

    expect(getTextRedactor(contacts)('jana at brandt dot test')).toBe(
      '[email]',
    );
  });
});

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
