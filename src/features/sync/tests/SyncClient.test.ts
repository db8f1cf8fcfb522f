import { createDevConfig } from '../../../../dev/config';
import { createUseCaseContext } from '../../../../test/app/createUseCaseContext';
import { buildContact, buildCreateMutations } from '../../../../test/factories';
import { createFakeApi } from '../../../../test/fakes/fakeApi';
import {
  ApiError,
  createApiClient,
  NetworkError,
} from '../../../shared/infrastructure';
import { SyncClient } from '../application/SyncClient';

async function createClient(mutationCount, contactOverrides = {}) {
  const { store, clock, getAccount } = await createUseCaseContext();
  const server = createFakeApi(getAccount(), clock);
  const api = createApiClient({
    config: createDevConfig('http://api.test'),
    fetch: server.fetch,
  });
  const client = new SyncClient(store, api);
  for (let index = 0; index < mutationCount; index += 1) {
    await store.commitWrites(
      buildCreateMutations({ contact: [buildContact(contactOverrides)] }),
    );
  }
  return {
    client,
    store,
    server,
    listBatchSizes: () =>
      server
        .listRequests('POST /sync')
        .map(({ body }) => body.mutations.length),
    async runFailingCycle(error) {
      jest.spyOn(api, 'sendRequest').mockRejectedValueOnce(error);
      await expect(client.runCycle()).rejects.toBe(error);
    },
  };
}

it('pushes at most 500 mutations in a batch', async () => {
  const { client, listBatchSizes } = await createClient(501);

  await client.runCycle();

  expect(listBatchSizes()).toEqual([500, 1]);
});

it('limits a batch by its size', async () => {
  const { client, listBatchSizes } = await createClient(120, {
    notes: 'x'.repeat(5000),
  });

  await client.runCycle();

  expect(listBatchSizes()).toEqual([99, 21]);
});

it('halves the batch after a timeout', async () => {
  const { client, listBatchSizes, runFailingCycle } = await createClient(8);
  await runFailingCycle(new NetworkError(true, 'timeout'));

  await client.runCycle();

  expect(listBatchSizes()).toEqual([4, 4]);
});

it('halves the page after a timeout', async () => {
  const { client, server, runFailingCycle } = await createClient(0);
  await runFailingCycle(new NetworkError(true, 'timeout'));

  await client.runCycle();

  expect(server.listRequests('GET /changes')[0].query.get('limit')).toBe('500');
});

it('halves the batch after the second server error', async () => {
  const { client, listBatchSizes, runFailingCycle } = await createClient(8);
  const error = new ApiError(500, 'internal_error', 'failed');
  await runFailingCycle(error);
  await runFailingCycle(error);

  await client.runCycle();

  expect(listBatchSizes()).toEqual([4, 4]);
});

it.each([401, 408, 429, 503])(
  'keeps a mutation pending after status %i',
  async status => {
    const { store, runFailingCycle } = await createClient(1);

    await runFailingCycle(new ApiError(status, undefined, 'failed'));

    expect(store.getOutboxSummary()).toEqual({
      pendingCount: 1,
      rejectedEntries: [],
    });
  },
);

it('rejects only the mutation that makes the server refuse a batch', async () => {
  const { client, store, server } = await createClient(8);
  const { mutation } = store.listSendableEntries()[5];
  server.setHandler('POST /sync', ({ body: { mutations } }) =>
    mutations.some(({ id }) => id === mutation.id)
      ? new Response(null, { status: 413 })
      : server.applyMutations(mutations),
  );

  await client.runCycle();

  expect(store.getOutboxSummary()).toMatchObject({
    pendingCount: 0,
    rejectedEntries: [{ mutation }],
  });
});
