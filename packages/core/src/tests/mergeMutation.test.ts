import { buildProperty } from '../../../../test/factories';
import { mergeUpdate } from '../sync/mergeMutation';

const EARLIER = '2027-01-08T10:00:00.000Z';
const LATER = '2027-01-08T11:00:00.000Z';

function mergeUpdates(...updates) {
  const record = buildProperty({ status: 'new', notes: 'Roof' });
  return updates.reduce(mergeUpdate, { record, fieldTimestamps: null });
}

describe('mergeUpdate', () => {
  it('keeps edits of different fields', () => {
    const { record } = mergeUpdates(
      { fields: { price: 1 }, updatedAt: LATER },
      { fields: { rooms: 2 }, updatedAt: EARLIER },
    );

    expect(record).toMatchObject({ price: 1, rooms: 2, updatedAt: LATER });
  });

  it('keeps the later edit of one field', () => {
    const { record } = mergeUpdates(
      { fields: { price: 1 }, updatedAt: LATER },
      { fields: { price: 2 }, updatedAt: EARLIER },
    );

    expect(record.price).toBe(1);
  });

  it('resolves a tie for the later arrival', () => {
    const { record } = mergeUpdates(
      { fields: { price: 1 }, updatedAt: LATER },
      { fields: { price: 2 }, updatedAt: LATER },
    );

    expect(record.price).toBe(2);
  });

  it('inserts a delayed status change by time', () => {
    const { record } = mergeUpdates(
      { fields: { status: 'viewing' }, updatedAt: LATER },
      { fields: { status: 'contacted' }, updatedAt: EARLIER },
    );

    expect(record).toMatchObject({
      status: 'viewing',
      statusChangedAt: LATER,
      statusHistory: [
        { status: 'new' },
        { status: 'contacted' },
        { status: 'viewing' },
      ],
    });
  });

  it('accepts older notes that were edited from the stored notes', () => {
    const result = mergeUpdates(
      { fields: { notes: 'Cellar' }, previousNotes: 'Roof', updatedAt: LATER },
      {
        fields: { notes: 'Garden' },
        previousNotes: 'Cellar',
        updatedAt: EARLIER,
      },
    );

    expect(result).toMatchObject({
      record: { notes: 'Garden' },
      overwrittenNotes: null,
    });
  });

  it.each([
    [EARLIER, LATER, 'Garden', 'Cellar'],
    [LATER, EARLIER, 'Cellar', 'Garden'],
  ])(
    'returns the losing notes of edits at %s and %s',
    (firstAt, secondAt, notes, overwrittenNotes) => {
      const result = mergeUpdates(
        {
          fields: { notes: 'Cellar' },
          previousNotes: 'Roof',
          updatedAt: firstAt,
        },
        {
          fields: { notes: 'Garden' },
          previousNotes: 'Roof',
          updatedAt: secondAt,
        },
      );

      expect(result).toMatchObject({ record: { notes }, overwrittenNotes });
    },
  );

  it('returns no losing notes when the winner contains them', () => {
    const { overwrittenNotes } = mergeUpdates({
      fields: { notes: 'Roof and cellar' },
      previousNotes: '',
      updatedAt: LATER,
    });

    expect(overwrittenNotes).toBeNull();
  });
});
