import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import {
  buildContact,
  buildCreateMutation,
  buildDeleteMutation,
  buildProperty,
  buildTask,
  buildUpdateMutation,
} from '../../../../test/factories';
import { TEST_NOW } from '../../../../test/fakes/fakeClock';

const contact = buildContact();
const property = buildProperty({ contactIds: [contact.id] });
const otherProperty = buildProperty();
const task = buildTask({ propertyId: property.id });
const titleUpdate = buildUpdateMutation('property', property.id, {
  title: 'Edited',
});

let store;
beforeEach(async () => {
  ({ store } = await createUseCaseContext({
    contact: [contact],
    property: [property, otherProperty],
    task: [task],
  }));
});

function pullProperty(record, serverTime = TEST_NOW) {
  return store.savePulledPage({
    changes: [{ entity: 'property', recordId: property.id, record }],
    cursor: 10,
    hasMore: false,
    serverTime,
  });
}

/** codes has one element for each sendable entry: its rejection code, or null if it was applied. */
function savePushResults(...codes) {
  const batch = store.listSendableEntries();
  return store.savePushResults(
    batch,
    batch.map(({ mutation }, index) => ({
      id: mutation.id,
      status: codes[index] ? 'rejected' : 'applied',
      code: codes[index],
    })),
  );
}

describe('visible records', () => {
  it('applies a pending edit on top of a pulled change', async () => {
    await store.commitWrites([titleUpdate]);

    await pullProperty({ ...property, city: 'Halle' });

    expect(store.getRecord('property', property.id)).toMatchObject({
      title: 'Edited',
      city: 'Halle',
    });
  });

  it('lets a pulled deletion override a pending edit', async () => {
    await store.commitWrites([titleUpdate]);

    await pullProperty(null);

    expect(store.getRecord('property', property.id)).toBeUndefined();
  });

  it('keeps an edit visible between its push and the next pull', async () => {
    await store.commitWrites([titleUpdate]);

    await savePushResults(null);

    expect(store.getRecord('property', property.id).title).toBe('Edited');
  });

  it('keeps the identity of a record that a write does not affect', async () => {
    await store.commitWrites([titleUpdate]);

    expect(store.getRecord('property', otherProperty.id)).toBe(otherProperty);
  });

  it('removes the tasks of a deleted property', async () => {
    await store.commitWrites([buildDeleteMutation('property', property.id)]);

    expect(store.listRecords('task')).toEqual([]);
  });

  it('unlinks a deleted contact', async () => {
    await store.commitWrites([buildDeleteMutation('contact', contact.id)]);

    expect(store.getRecord('property', property.id).contactIds).toEqual([]);
  });

  it('commits no write when one of them is invalid', async () => {
    const invalidUpdate = buildUpdateMutation('property', property.id, {
      price: -1,
    });

    await expect(
      store.commitWrites([titleUpdate, invalidUpdate]),
    ).rejects.toThrow('price');

    expect(store.getOutboxSummary().pendingCount).toBe(0);
  });
});

describe('updatedAt of a mutation', () => {
  it("follows the server's clock", async () => {
    await pullProperty(property, '2027-01-07T09:00:00.000Z');

    await store.commitWrites([titleUpdate]);

    expect(store.listSendableEntries()[0].mutation.updatedAt).toBe(
      '2027-01-07T09:00:00.000Z',
    );
  });

  it("is later than the record's", async () => {
    await pullProperty({ ...property, updatedAt: '2027-01-08T12:00:00.000Z' });

    await store.commitWrites([titleUpdate]);

    expect(store.listSendableEntries()[0].mutation.updatedAt).toBe(
      '2027-01-08T12:00:00.001Z',
    );
  });
});

describe('a rejected create', () => {
  const rejectedProperty = buildProperty();
  const dependentTask = buildTask({ propertyId: rejectedProperty.id });
  const listSendableIds = () =>
    store.listSendableEntries().map(({ mutation }) => mutation.recordId);

  beforeEach(async () => {
    await store.commitWrites([
      buildCreateMutation('property', rejectedProperty),
      buildCreateMutation('task', dependentTask),
    ]);
    await savePushResults('property_limit_reached', 'record_not_found');
  });

  it('is listed without its dependents', () => {
    expect(store.getOutboxSummary().rejectedEntries).toMatchObject([
      { rejectionCode: 'property_limit_reached' },
    ]);
  });

  it('blocks only its dependents', async () => {
    await store.commitWrites([titleUpdate]);

    expect(listSendableIds()).toEqual([property.id]);
  });

  it('is sent again with its dependents after a retry', async () => {
    await store.retryEntries(store.getOutboxSummary().rejectedEntries);

    expect(listSendableIds()).toEqual([rejectedProperty.id, dependentTask.id]);
  });

  it('is discarded with its dependents', async () => {
    await store.discardEntry(store.getOutboxSummary().rejectedEntries[0]);

    expect(store.listRecords('task')).toEqual([task]);
  });

  it('leaves the outbox when the user deletes its record', async () => {
    await store.commitWrites([
      buildDeleteMutation('property', rejectedProperty.id),
    ]);

    await pullProperty(property);

    expect(store.getOutboxSummary()).toEqual({
      pendingCount: 0,
      rejectedEntries: [],
    });
  });
});
