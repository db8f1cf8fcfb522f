import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import {
  buildHistoryEntry,
  buildProperty,
  buildUpdateMutation,
} from '../../../../test/factories';
import { StorageWriteError } from '../store/RecordPersistence';

const property = buildProperty();
const otherProperty = buildProperty();
const titleUpdate = buildUpdateMutation('property', property.id, {
  title: 'Edited',
});
const cityUpdate = buildUpdateMutation('property', property.id, {
  city: 'Halle',
});

function createContext() {
  return createUseCaseContext({ property: [property, otherProperty] });
}

it('restores unsynced edits in their order', async () => {
  const { store, reopenStore } = await createContext();
  await store.commitWrites(
    Array.from({ length: 11 }, (_, price) =>
      buildUpdateMutation('property', property.id, { price }),
    ),
  );

  expect((await reopenStore()).getRecord('property', property.id).price).toBe(
    10,
  );
});

it('writes one small value for one edit', async () => {
  const { store, storage } = await createContext();
  const setMany = jest.spyOn(storage, 'setMany');

  await store.commitWrites([titleUpdate]);

  expect(setMany.mock.calls).toEqual([
    [{ 'outbox:1': expect.stringMatching(/^.{1,300}$/) }],
  ]);
});

it('does not show an edit that could not be stored', async () => {
  const { store, storage } = await createContext();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(store.commitWrites([titleUpdate])).rejects.toThrow(
    StorageWriteError,
  );

  expect(store.getRecord('property', property.id)).toEqual(property);
});

it('refuses data that a newer release has written', async () => {
  const { storage, reopenStore } = await createContext();
  storage.values.set('formatVersion', '2');

  await expect(reopenStore()).rejects.toThrow(
    'Stored formatVersion 2 is newer than the supported 1',
  );
});

describe.each(['{"id":', '', '42', '[]'])(
  'with the corrupt value %p',
  corruptValue => {
    async function reopenWithCorruptKey(key) {
      const { store, storage, reopenStore } = await createContext();
      await store.commitWrites([titleUpdate, cityUpdate]);
      storage.values.set(key, corruptValue);
      return reopenStore();
    }

    it('pulls from the start to replace a record', async () => {
      const store = await reopenWithCorruptKey(
        `record:property:${otherProperty.id}`,
      );

      expect(store.getSyncProgress().cursor).toBe(0);
    });

    it.each([`record:property:${property.id}`, 'syncProgress'])(
      'keeps the outbox, case %#',
      async key => {
        const store = await reopenWithCorruptKey(key);

        expect(store.getOutboxSummary().pendingCount).toBe(2);
      },
    );

    it('keeps the other mutations of the outbox', async () => {
      const store = await reopenWithCorruptKey('outbox:1');

      expect(store.getRecord('property', property.id).city).toBe('Halle');
    });
  },
);

describe('with 460 properties and 3 MB of history', () => {
  const properties = Array.from({ length: 460 }, () => buildProperty());
  const records = {
    property: properties,
    historyEntry: properties.map(({ id }) =>
      buildHistoryEntry({ propertyId: id, text: 'x'.repeat(7000) }),
    ),
  };

  it('loads everything after a restart', async () => {
    const store = await (await createUseCaseContext(records)).reopenStore();

    expect({
      property: store.listRecords('property'),
      historyEntry: store.listRecords('historyEntry'),
    }).toEqual(records);
  });

  it('stores no value above 10 kB', async () => {
    const { storage } = await createUseCaseContext(records);

    expect(
      Math.max(...Array.from(storage.values.values(), value => value.length)),
    ).toBeLessThan(10_000);
  });
});
