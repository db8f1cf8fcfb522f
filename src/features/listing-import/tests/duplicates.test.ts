import { buildProperty } from '../../../../test/factories';
import {
  findPropertyByListingUrl,
  findSimilarProperty,
} from '../domain/duplicates';

const figures = { zip: '04229', rooms: 3, areaSqm: 84.5 };
const property = buildProperty({
  ...figures,
  sourceUrl: 'https://www.immobilienscout24.de/expose/12345',
});
const properties = [buildProperty(), property];

describe('findPropertyByListingUrl', () => {
  test('ignores tracking parameters', () => {
    expect(
      findPropertyByListingUrl(
        properties,
        'https://immobilienscout24.de/expose/12345?utm_source=app',
      ),
    ).toBe(property);
  });

  test('does not match a listing whose id is a prefix', () => {
    expect(
      findPropertyByListingUrl(
        properties,
        'https://www.immobilienscout24.de/expose/1234',
      ),
    ).toBeUndefined();
  });
});

describe('findSimilarProperty', () => {
  test.each([
    ['another portal', { sourceUrl: 'https://www.immowelt.de/expose/1' }],
    ['pasted text', { sourceUrl: null }],
    ['a rounded area', { areaSqm: 85 }],
  ])('matches %s', (_case, fields) => {
    expect(findSimilarProperty(properties, { ...figures, ...fields })).toBe(
      property,
    );
  });

  test.each([
    [
      'another listing of the same portal',
      { sourceUrl: 'https://www.immobilienscout24.de/expose/2' },
    ],
    ['another ZIP', { zip: '04109' }],
    ['another room count', { rooms: 3.5 }],
    ['another area', { areaSqm: 86 }],
    ['fields that both leave empty', { zip: '', rooms: null, areaSqm: null }],
  ])('does not match %s', (_case, fields) => {
    expect(
      findSimilarProperty(properties, { ...figures, ...fields }),
    ).toBeUndefined();
  });
});
