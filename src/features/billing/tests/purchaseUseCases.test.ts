import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Account } from '@giebel/core';
import { buildAccount } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  createErrorResponse,
  createFakeApi,
} from '../../../../test/fakes/fakeApi';
import { createApiClient } from '../../../shared/infrastructure';
import { observePurchases } from '../application/observePurchases';
import {
  purchasePremium,
  restorePurchase,
} from '../application/purchaseUseCases';

const ROUTE = 'POST /billing/purchases';

function setUpPurchase() {
  let account = buildAccount({ plan: 'free' });
  const services = createFakeServices('http://api.test');
  const api = createFakeApi(account, services.clock);
  api.setHandler(ROUTE, () => api.updateAccount({ plan: 'premium' }));
  const context = {
    api: createApiClient({ config: services.config, fetch: api.fetch }),
    billingService: services.billingService,
    getAccount: () => account,
    setAccount: (newAccount: Account) => void (account = newAccount),
  };
  return { context, services, api, store: services.billingService };
}

describe('purchasePremium', () => {
  it("passes the account's id to the store", async () => {
    const { context, store } = setUpPurchase();

    await purchasePremium(context);

    expect(store.purchaseRequests).toEqual([
      {
        productId: 'giebel.premium.monthly',
        accountId: context.getAccount().id,
      },
    ]);
  });

  it('finishes a purchase that the server has recorded', async () => {
    const { context, store } = setUpPurchase();

    await purchasePremium(context);

    expect(store.finishedProductIds).toEqual(['giebel.premium.monthly']);
  });

  it('leaves a purchase unfinished when the server fails', async () => {
    const { context, api, store } = setUpPurchase();
    api.setHandler(ROUTE, () => createErrorResponse('internal_error'));

    await purchasePremium(context);

    expect(store.finishedProductIds).toEqual([]);
  });

  it.each([
    ['invalid_purchase', 'invalid'],
    ['purchase_bound_to_other_account', 'otherAccount'],
    ['service_not_configured', 'unconfirmed'],
  ] as const)('reports %s as %s', async (code, expectedOutcome) => {
    const { context, api } = setUpPurchase();
    api.setHandler(ROUTE, () => createErrorResponse(code));

    expect(await purchasePremium(context)).toBe(expectedOutcome);
  });

  it("buys again when the device's subscription has ended on the server", async () => {
    const { context, api, store } = setUpPurchase();
    store.addSubscription();
    api.setHandler(ROUTE, () => api.updateAccount({ plan: 'free' }));

    await purchasePremium(context);

    expect(store.purchaseRequests).toHaveLength(1);
  });
});

describe('restorePurchase', () => {
  it('reports a store account without a subscription', async () => {
    expect(await restorePurchase(setUpPurchase().context)).toBe(
      'noSubscription',
    );
  });
});

describe('observePurchases', () => {
  it('delivers a purchase when the connection returns', async () => {
    const { context, services, store } = setUpPurchase();
    store.addSubscription();
    services.emitConnectivity(false);
    observePurchases(context, services);
    await flushPromises();

    services.emitConnectivity(true);
    await flushPromises();

    expect(context.getAccount().plan).toBe('premium');
  });

  it.each([
    ['purchase_bound_to_other_account', 1],
    ['service_unavailable', 2],
  ] as const)(
    'after %s and a return to the foreground, has sent %i requests',
    async (code, expectedCount) => {
      const { context, services, api, store } = setUpPurchase();
      store.addSubscription();
      api.setHandler(ROUTE, () => createErrorResponse(code));
      observePurchases(context, services);
      await flushPromises();

      services.emitForeground();
      await flushPromises();

      expect(api.listRequests(ROUTE)).toHaveLength(expectedCount);
    },
  );
});
