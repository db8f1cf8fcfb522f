import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import {
  buildHistoryEntry,
  buildProperty,
  buildTask,
} from '../../../../test/factories';
import {
  addPropertyNote,
  changePropertyStatus,
  createProperty,
  deleteProperty,
  NotesTooLongError,
  PropertyLimitError,
  reopenProperty,
  updateProperty,
} from '../application/propertyUseCases';

async function setUpProperty(
  overrides: Parameters<typeof buildProperty>[0] = {},
) {
  const property = buildProperty(overrides);
  const context = await createUseCaseContext({
    property: [property],
    task: [buildTask({ propertyId: property.id })],
    historyEntry: [buildHistoryEntry({ propertyId: property.id })],
  });
  return {
    context,
    property,
    getStoredProperty: () => context.store.getRecord('property', property.id),
  };
}

function buildArchivedProperties(count: number) {
  return Array.from({ length: count }, () =>
    buildProperty({ status: 'rejected' }),
  );
}

describe('createProperty', () => {
  test('stores a property that has only a title', async () => {
    const context = await createUseCaseContext();
    const propertyId = await createProperty(context, { title: 'Attic flat' });
    expect(
      (await context.reopenStore()).getRecord('property', propertyId),
    ).toMatchObject({
      title: 'Attic flat',
      country: 'DE',
      price: null,
      status: 'new',
    });
  });

  test('starts the status history with the initial status', async () => {
    const context = await createUseCaseContext();
    await createProperty(context, { title: 'Attic flat', status: 'viewing' });
    expect(context.store.listRecords('property')).toMatchObject([
      { statusHistory: [{ status: 'viewing' }] },
    ]);
  });

  test.each([
    ['free', 14, 15],
    ['premium', 15, 16],
  ] as const)(
    'on the %s plan, adds to %i properties',
    async (plan, count, expectedCount) => {
      const context = await createUseCaseContext(
        { property: buildArchivedProperties(count) },
        { plan },
      );
      await createProperty(context, { title: 'Attic flat' });
      expect(context.store.listRecords('property')).toHaveLength(expectedCount);
    },
  );

  test('refuses the 16th property on the free plan, counting the archive', async () => {
    const context = await createUseCaseContext(
      { property: buildArchivedProperties(15) },
      { plan: 'free' },
    );
    await expect(
      createProperty(context, { title: 'Attic flat' }),
    ).rejects.toThrow(PropertyLimitError);
  });
});

test('updateProperty keeps a field that changed after the edit began', async () => {
  const { context, property, getStoredProperty } = await setUpProperty();
  await updateProperty(context, property, { city: 'Leipzig' });
  await updateProperty(context, property, { price: 249_000 });
  expect(getStoredProperty()).toMatchObject({
    city: 'Leipzig',
    price: 249_000,
  });
});

describe('changePropertyStatus', () => {
  test('appends to the status history', async () => {
    const { context, property, getStoredProperty } = await setUpProperty();
    await changePropertyStatus(context, property, 'viewing');
    expect(getStoredProperty()?.statusHistory).toMatchObject([
      { status: 'new' },
      { status: 'viewing' },
    ]);
  });

  test('changes nothing for the current status', async () => {
    const { context, property, getStoredProperty } = await setUpProperty();
    await changePropertyStatus(context, property, 'new');
    expect(getStoredProperty()).toEqual(property);
  });

  test.each([
    ['rejected', true],
    ['won', false],
  ] as const)(
    'to %s leaves the open task with done = %s',
    async (status, done) => {
      const { context, property } = await setUpProperty();
      await changePropertyStatus(context, property, status);
      expect(context.store.listRecords('task')).toMatchObject([{ done }]);
    },
  );
});

test('reopenProperty sets contacted and clears the rejection reason', async () => {
  const { context, property, getStoredProperty } = await setUpProperty({
    status: 'rejected',
    rejectionReason: 'price',
  });
  await reopenProperty(context, property);
  expect(getStoredProperty()).toMatchObject({
    status: 'contacted',
    rejectionReason: null,
  });
});

describe('addPropertyNote', () => {
  test('appends a paragraph', async () => {
    const { context, property, getStoredProperty } = await setUpProperty({
      notes: 'Dry cellar',
    });
    await addPropertyNote(context, property, ' New roof ');
    expect(getStoredProperty()?.notes).toBe('Dry cellar\n\nNew roof');
  });

  test('refuses to exceed 5,000 characters', async () => {
    const { context, property } = await setUpProperty({
      notes: 'a'.repeat(4998),
    });
    await expect(addPropertyNote(context, property, 'b')).rejects.toThrow(
      NotesTooLongError,
    );
  });
});

test('deleteProperty also deletes the tasks and the history', async () => {
  const { context, property } = await setUpProperty();
  await deleteProperty(context, property.id);
  expect(
    (['property', 'task', 'historyEntry'] as const).flatMap(entity =>
      context.store.listRecords(entity),
    ),
  ).toEqual([]);
});
