import {
  buildCreateMutation,
  buildProperty,
  buildTask,
  buildUpdateMutation,
} from '../../../../test/factories';
import { mutationSchema } from '../sync/mutation';

function parsePropertyUpdate(fields) {
  return mutationSchema.safeParse(
    buildUpdateMutation('property', buildProperty().id, fields),
  );
}

describe('mutationSchema', () => {
  it('fills in the optional fields of a new property', () => {
    const { country, ...property } = buildProperty();

    expect(
      mutationSchema.parse(buildCreateMutation('property', property)).fields
        .country,
    ).toBe('DE');
  });

  it('adds no field to an update', () => {
    expect(parsePropertyUpdate({ price: 1 }).data.fields).toEqual({ price: 1 });
  });

  it('makes NUL and lone surrogates storable', () => {
    expect(
      parsePropertyUpdate({ notes: 'a\0b\uD800c🏠' }).data.fields.notes,
    ).toBe('ab\uFFFDc🏠');
  });

  it('converts a timestamp with an offset to UTC', () => {
    const mutation = buildUpdateMutation('task', buildTask().id, {
      dueAt: '2027-01-08T22:30:00+01:00',
    });

    expect(mutationSchema.parse(mutation).fields.dueAt).toBe(
      '2027-01-08T21:30:00.000Z',
    );
  });

  it.each([
    { title: ' ' },
    { price: 100_000_001 },
    { price: 1.5 },
    { rooms: 2.3 },
    { sourceUrl: 'ftp://example.org' },
    { createdAt: '0000-01-01T00:00:00Z' },
    { createdAt: '2027-02-30T00:00:00Z' },
    { archived: true },
    { statusHistory: [] },
  ])('refuses the property update %j', fields => {
    expect(parsePropertyUpdate(fields).success).toBe(false);
  });
});
