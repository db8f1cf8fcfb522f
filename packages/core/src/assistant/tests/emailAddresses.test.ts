import { getTextRedactor } from '../redaction/redactContactData';

const redactText = getTextRedactor([]);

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
