import { parseNumber } from '../text/parseNumber';

describe('parseNumber', () => {
  it.each([
    '249.000',
    '249,000',
    '249 000 €',
    '249\u00a0000',
    '249000',
    '249.000,00 €',
    '€249,000.00',
    '249.000,- EUR',
    "249'000",
  ])('reads the amount %s as 249000', text => {
    expect(parseNumber(text, 'amount')).toEqual({ value: 249000 });
  });

  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['61,5 m²', 61.5],
    ['1.250,5 qm', 1250.5],
    ['0,125', 0.125],
    [',5', 0.5],
  ])('reads the measure %s as %d', (text, expected) => {
    expect(parseNumber(text, 'measure')).toEqual({ value: expected });
  });

  it('reads a percentage with its unit', () => {
    expect(parseNumber('3,57 %', 'percent')).toEqual({ value: 3.57 });
  });

  it('reports the unit of another kind as invalid', () => {
    expect(parseNumber('12.000 €', 'percent')).toEqual({
      error: 'invalidNumber',
    });
  });

  it.each([
    ['1.250', 'measure'],
    ['1,250', 'measure'],
    ['1249.000', 'amount'],
  ])('reports %s as an ambiguous %s', (text, kind) => {
    expect(parseNumber(text, kind)).toEqual({ error: 'ambiguousNumber' });
  });

  it.each([
    ['245 T€', 245000],
    ['245,5 TEUR', 245500],
    ['245k', 245000],
    ['245 Tsd. €', 245000],
    ['1,15 Mio. €', 1150000],
  ])('reads the scaled amount %s as %d', (text, expected) => {
    expect(parseNumber(text, 'amount')).toEqual({ value: expected });
  });

  it.each([
    [',', 1250],
    ['.', 1.25],
  ])(
    'reads 1.250 with the known decimal separator "%s" as %d',
    (separator, expected) => {
      expect(parseNumber('1.250', 'measure', separator)).toEqual({
        value: expected,
      });
    },
  );

  it.each(['', 'abc', '-', '1.2.3', '24 90', '1e5', '1.000.00'])(
    'reports "%s" as invalid',
    text => {
      expect(parseNumber(text, 'amount')).toEqual({ error: 'invalidNumber' });
    },
  );
});
