import { randomInt } from 'node:crypto';
import {
  APPLICATION_ID,
  PREMIUM_PRODUCT_ID,
  type Account,
  type PurchaseProof,
  type StoreName,
} from '@giebel/core';
import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';
import type { MockPurchase } from '../../../../../test/server/stores/mockStore';
import { startMockAppStore } from '../../../../../test/server/stores/startMockAppStore';
import { startMockGooglePlay } from '../../../../../test/server/stores/startMockGooglePlay';
import { refreshDueSubscriptions } from '../subscriptionService';

/** Gives the enclosing test file a server whose release clients talk to two mock stores. */
export function setUpBilling() {
  const purchases = new Map<string, MockPurchase>();
  const stores = {} as {
    appStore: Awaited<ReturnType<typeof startMockAppStore>>;
    googlePlay: Awaited<ReturnType<typeof startMockGooglePlay>>;
  };
  const getPorts = () => ({
    storeClients: {
      appStore: stores.appStore.client,
      googlePlay: stores.googlePlay.client,
    },
  });
  const testServer = setUpTestServer(async () => {
    stores.appStore = await startMockAppStore(purchases);
    stores.googlePlay = await startMockGooglePlay(purchases);
    return getPorts();
  });
  afterAll(() =>
    Promise.all([stores.appStore.close(), stores.googlePlay.close()]),
  );

  async function registerFreeUser() {
    const user = await registerTestUser(testServer, 'free');
    return {
      ...user,
      submitProof: (proof: PurchaseProof) =>
        user.sendRequest('POST', '/billing/purchases', proof),
      getPlan: async () =>
        (await user.sendRequest('GET', '/account')).json<Account>().plan,
    };
  }

  /** A new user pays in store. The server does not know of it yet. */
  async function createPurchase(
    store: StoreName,
    overrides: Partial<MockPurchase> = {},
  ) {
    const user = await registerFreeUser();
    const purchase: MockPurchase = {
      id: String(randomInt(2 ** 47)),
      applicationId: APPLICATION_ID,
      productId: PREMIUM_PRODUCT_ID,
      accountId: user.id,
      state: 'active',
      expiresAt: '2027-02-08T09:00:00.000Z',
      ...overrides,
    };
    purchases.set(purchase.id, purchase);
    return { user, purchase, proof: await stores[store].createProof(purchase) };
  }

  return {
    testServer,
    stores,
    registerFreeUser,
    createPurchase,
    async createSubscriber(
      store: StoreName,
      overrides?: Partial<MockPurchase>,
    ) {
      const subscriber = await createPurchase(store, overrides);
      const response = await subscriber.user.submitProof(subscriber.proof);
      expect(response.json()).toMatchObject({ plan: 'premium' });
      return subscriber;
    },
    sendNotification: async (store: StoreName, purchase: MockPurchase) =>
      testServer.server.inject(
        await stores[store].createNotification(purchase),
      ),
    /** Leaves the server's clock, and so the access tokens, as they are. */
    runChecksAt: (timestamp: string) =>
      refreshDueSubscriptions({
        ...getPorts(),
        database: testServer.database,
        logger: testServer.server.log,
        clock: { now: () => new Date(timestamp) },
      }),
  };
}
