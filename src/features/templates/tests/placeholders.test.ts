import fc from 'fast-check';
import { buildProperty } from '../../../../test/factories';
import { createFormatters, createI18n } from '../../../shared/i18n';
import {
  fillPlaceholders,
  insertPlaceholder,
  joinSegments,
  removePlaceholder,
} from '../domain/placeholders';
import {
  formatPlaceholderData,
  parsePlaceholderInputs,
  readPlaceholderData,
} from '../domain/placeholderValues';
import { findTextProblem } from '../domain/textProblem';

const germanFormatters = createFormatters('de', createI18n('de').t);

describe('fillPlaceholders', () => {
  it.each(['{contact_name}', '{ Contact_Name }', '{{contact_name}}'])(
    'fills %s',
    token => {
      const segments = fillPlaceholders(`Hello ${token},`, {
        contact_name: 'Jana',
      });

      expect(joinSegments(segments)).toBe('Hello Jana,');
    },
  );

  it('leaves a token inside a value as it is', () => {
    const segments = fillPlaceholders('{property_title}: {price}', {
      property_title: 'Loft {price} $&',
      price: '€1',
    });

    expect(joinSegments(segments)).toBe('Loft {price} $&: €1');
  });

  it('leaves a token inside a value as it is after the text was edited', () => {
    const segments = fillPlaceholders(
      'Loft {price} for {price}',
      { price: '€1' },
      ['Loft {price}'],
    );

    expect(joinSegments(segments)).toBe('Loft {price} for €1');
  });

  it('changes no text when there are no values', () => {
    const unit = fc.constantFrom('{', '}', 'price', ' ', '\n', 'ä');
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        expect(joinSegments(fillPlaceholders(text, {}))).toBe(text);
      }),
      { seed: 7 },
    );
  });
});

describe('findTextProblem', () => {
  it.each([
    ['a filled placeholder', 'For {price}', undefined],
    ['an empty placeholder', 'With {rooms} rooms', 'unresolved'],
    ['an unknown token', 'On {Datum des Termins}', 'unresolved'],
    ['an Object property as token', '{constructor}', 'unresolved'],
    ['blank text', ' \n', 'empty'],
    ['10,000 characters', 'a'.repeat(10_000), undefined],
    ['10,001 characters', 'a'.repeat(10_001), 'tooLong'],
  ])('judges %s', (_, text, expected) => {
    expect(findTextProblem(fillPlaceholders(text, { price: '€1' }))).toBe(
      expected,
    );
  });
});

describe('placeholder values', () => {
  it('come from the property, formatted for the language', () => {
    const property = buildProperty({
      title: 'Loft',
      street: 'Lindenstraße 14',
      zip: '04229',
      city: 'Leipzig',
      price: 289_000,
      offerPrice: 270_000,
      rooms: 2.5,
    });

    expect(
      formatPlaceholderData(
        readPlaceholderData(property, undefined, 'Lena'),
        germanFormatters,
      ),
    ).toEqual({
      property_title: 'Loft',
      address: 'Lindenstraße 14, 04229 Leipzig',
      price: '289.000\u00a0€',
      offer_price: '270.000\u00a0€',
      rooms: '2,5',
      my_name: 'Lena',
    });
  });

  it('include a price of 0', () => {
    expect(
      formatPlaceholderData({ price: 0, rooms: null }, germanFormatters),
    ).toEqual({ price: '0\u00a0€' });
  });

  it.each(['270000', '270.000', '270,000', '270 000 €'])(
    'read the typed offer %j',
    text => {
      expect(
        parsePlaceholderInputs({ offer_price: text }, () => 'Invalid').data
          .offer_price,
      ).toBe(270_000);
    },
  );

  it('report only the input that is invalid', () => {
    const { errors } = parsePlaceholderInputs(
      { offer_price: 'a lot', address: 'Oststraße 1' },
      () => 'Invalid',
    );

    expect(errors).toEqual({ offer_price: 'Invalid' });
  });
});

it('removes a placeholder together with the space before it', () => {
  expect(
    removePlaceholder(
      fillPlaceholders('Hello {contact_name},', {}),
      'contact_name',
    ),
  ).toBe('Hello,');
});

it('inserts a placeholder in place of the selection', () => {
  expect(
    insertPlaceholder('For XX only', { start: 4, end: 6 }, 'price'),
  ).toEqual({ text: 'For {price} only', cursor: 11 });
});
