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
    ['089 231-0\n80331 München', '[phone]\n80331 München'],
    ['+43 664 1234567 · 1080 Wien', '[phone] · 1080 Wien'],
    ['030 23125001 0171 3920012', '[phone]'],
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
