import { classifySharedText, parseImportLink } from '../domain/sharedText';

test.each([
  [
    'giebel://import?url=Schau%20mal%20https%3A%2F%2Fexample.org%2F7&from=app',
    'Schau mal https://example.org/7',
  ],
  [
    'giebel://import?url=https://example.org/?id=7&ort=K%C3%B6ln',
    'https://example.org/?id=7&ort=K%C3%B6ln',
  ],
  ['giebel://import', ''],
  ['giebel://import?url=%E0%A4%A', ''],
  ['giebel://settings?url=https://example.org/7', null],
])('parseImportLink reads %s as %j', (link, expected) => {
  expect(parseImportLink(link)).toBe(expected);
});

describe('classifySharedText', () => {
  test('takes the link out of a sentence', () => {
    expect(
      classifySharedText('3 Zimmer in Leipzig: https://example.org/7!'),
    ).toEqual({ url: 'https://example.org/7' });
  });

  test('keeps an e-mail whose only link is a home page', () => {
    const text = 'Kaufpreis: 200.000 €\nViele Grüße\nwww.example.org';
    expect(classifySharedText(text)).toEqual({ text });
  });
});
