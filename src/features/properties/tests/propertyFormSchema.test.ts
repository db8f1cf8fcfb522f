import { buildProperty } from '../../../../test/factories';
import { createI18n } from '../../../shared/i18n/createI18n';
import { createFormatters } from '../../../shared/i18n/formatters';
import {
  convertToFormInput,
  propertyFormSchema,
} from '../domain/propertyFormSchema';

function createFormInput(
  fields: Parameters<typeof buildProperty>[0],
  language: 'en' | 'de' = 'en',
) {
  return convertToFormInput(
    buildProperty(fields),
    createFormatters(language, createI18n(language).t),
  );
}

function parseInput(input: Record<string, string>) {
  return propertyFormSchema.safeParse({ ...createFormInput({}), ...input });
}

test.each([
  ['price', '249.000', 249_000],
  ['price', '249,000', 249_000],
  ['price', '249 000 €', 249_000],
  ['price', '249000', 249_000],
  ['price', '0', 0],
  ['price', '100.000.000', 100_000_000],
  ['price', ' ', null],
  ['rooms', '2,5', 2.5],
  ['rooms', '2.5', 2.5],
  ['rooms', '50', 50],
  ['areaSqm', '61,5 m²', 61.5],
  ['zip', ' 04229 ', '04229'],
  ['sourceUrl', '', null],
])('reads %s %j as %j', (name, text, expected) => {
  expect(parseInput({ [name]: text }).data).toMatchObject({ [name]: expected });
});

test.each([
  ['title', '  '],
  ['title', 'a'.repeat(121)],
  ['price', '-1'],
  ['price', '100.000.001'],
  ['price', '249000,50'],
  ['price', 'on request'],
  ['rooms', '0'],
  ['rooms', '2,3'],
  ['rooms', '50,5'],
  ['areaSqm', '1.250'],
  ['zip', '4229'],
  ['sourceUrl', 'ftp://example.org/7'],
])('refuses %s %j', (name, text) => {
  expect(parseInput({ [name]: text }).error?.issues).toMatchObject([
    { path: [name] },
  ]);
});

test('accepts a four-digit ZIP outside Germany', () => {
  expect(parseInput({ zip: '1100', country: 'AT' }).success).toBe(true);
});

test('reports an invalid ZIP together with other errors', () => {
  expect(parseInput({ price: 'x', zip: '1' }).error?.issues).toMatchObject([
    { path: ['price'] },
    { path: ['zip'] },
  ]);
});

test.each(['en', 'de'] as const)(
  'reads back the figures that it shows in %s',
  language => {
    const figures = { price: 1_250_000, rooms: 12.5, areaSqm: 1250 };
    expect(
      propertyFormSchema.parse(createFormInput(figures, language)),
    ).toMatchObject(figures);
  },
);

test('shows a country without an option as "Another country"', () => {
  expect(createFormInput({ country: 'SE' }).country).toBe('ZZ');
});
