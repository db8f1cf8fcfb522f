import { PREMIUM_PRODUCT_ID, STORE_NAMES } from '@giebel/core';
import { eq } from 'drizzle-orm';
import { createDevBillingService } from '../../../../../dev/billing/devBillingService';
import { createAppleSigner } from '../../../../../test/server/stores/createAppleSigner';
import { users } from '../../../db/schema/users';
import { setUpBilling } from './setUpBilling';

const {
  testServer,
  stores,
  createPurchase,
  createSubscriber,
  registerFreeUser,
} = setUpBilling();

describe.each(STORE_NAMES)('a proof from %s', store => {
  it('grants premium until one hour after the renewal is due', async () => {
    const { user, proof } = await createPurchase(store);

    const response = await user.submitProof(proof);

    expect(response.json()).toMatchObject({
      plan: 'premium',
      planExpiresAt: '2027-02-08T10:00:00.000Z',
    });
  });

  it('can be sent twice', async () => {
    const { user, proof } = await createSubscriber(store);

    const response = await user.submitProof(proof);

    expect(response.json().plan).toBe('premium');
  });

  it.each([
    ['cancelled', 'premium'],
    ['gracePeriod', 'premium'],
    ['onHold', 'free'],
    ['expired', 'free'],
    ['refunded', 'free'],
  ] as const)(
    'whose subscription has become %s yields %s',
    async (state, expectedPlan) => {
      const { user, purchase, proof } = await createPurchase(store);
      purchase.state = state;

      const response = await user.submitProof(proof);

      expect(response.json().plan).toBe(expectedPlan);
    },
  );

  it.each([
    ['app', { applicationId: 'org.example.other' }],
    ['product', { productId: 'other.product' }],
  ])('for another %s is refused', async (_subject, overrides) => {
    const { user, proof } = await createPurchase(store, overrides);

    const response = await user.submitProof(proof);

    expect(response.json().code).toBe('invalid_purchase');
  });

  it('is refused when another account reuses it', async () => {
    const { proof } = await createSubscriber(store);
    const otherUser = await registerFreeUser();

    const response = await otherUser.submitProof(proof);

    expect(response.json().code).toBe('purchase_bound_to_other_account');
    expect(await otherUser.getPlan()).toBe('free');
  });

  it('goes to the buyer when another account sends it first', async () => {
    const { user, proof } = await createPurchase(store);
    const otherUser = await registerFreeUser();

    await otherUser.submitProof(proof);

    expect([await user.getPlan(), await otherUser.getPlan()]).toEqual([
      'premium',
      'free',
    ]);
  });

  it('without an account id goes to one of two simultaneous senders', async () => {
    const { user, proof } = await createPurchase(store, {
      accountId: undefined,
    });
    const otherUser = await registerFreeUser();

    const responses = await Promise.all([
      user.submitProof(proof),
      otherUser.submitProof(proof),
    ]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 409,
    ]);
  });

  it('of a deleted account can be restored to a new one', async () => {
    const { user, proof } = await createSubscriber(store);
    await testServer.database.delete(users).where(eq(users.id, user.id));
    const newUser = await registerFreeUser();

    const response = await newUser.submitProof(proof);

    expect(response.json().plan).toBe('premium');
  });

  it('is not called invalid while the store is unavailable', async () => {
    const { user, proof } = await createPurchase(store, {
      isUnavailable: true,
    });

    const response = await user.submitProof(proof);

    expect(response.json().code).toBe('service_unavailable');
  });

  it('is refused when the dev fake has produced its token', async () => {
    const user = await registerFreeUser();
    const result = await createDevBillingService(() => undefined).purchase(
      PREMIUM_PRODUCT_ID,
      user.id,
    );
    assert(result.status === 'purchased');

    const response = await user.submitProof({ ...result.proof, store });

    expect(response.json().code).toBe('invalid_purchase');
  });
});

describe('an App Store transaction', () => {
  it('is refused when another authority has signed it', async () => {
    const { user, purchase } = await createPurchase('appStore');
    const proof = await stores.appStore.createProof(
      purchase,
      await createAppleSigner(),
    );

    const response = await user.submitProof(proof);

    expect(response.json().code).toBe('invalid_purchase');
  });

  it('is refused with the signature of another transaction', async () => {
    const { user, proof } = await createPurchase('appStore');
    const { proof: otherProof } = await createPurchase('appStore');
    const [header, payload] = proof.token.split('.');
    const [, , signature] = otherProof.token.split('.');

    const response = await user.submitProof({
      ...proof,
      token: `${header}.${payload}.${signature}`,
    });

    expect(response.json().code).toBe('invalid_purchase');
  });

  it.each([
    ['Sandbox', 200],
    ['Xcode', 422],
  ] as const)(
    'from the environment %s is answered with %i',
    async (environment, expectedStatus) => {
      const { user, proof } = await createPurchase('appStore', { environment });

      const response = await user.submitProof(proof);

      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});

describe('a Google Play purchase', () => {
  it('is acknowledged', async () => {
    const { purchase } = await createSubscriber('googlePlay');

    expect(purchase.isAcknowledged).toBe(true);
  });

  it('grants nothing while its payment is pending', async () => {
    const { user, proof } = await createPurchase('googlePlay', {
      isPending: true,
    });

    const response = await user.submitProof(proof);

    expect(response.json().plan).toBe('free');
  });

  it('keeps its token out of the log of a failure', async () => {
    const { user, proof } = await createPurchase('googlePlay', {
      isUnavailable: true,
    });

    await user.submitProof(proof);

    expect(testServer.logLines.join()).not.toContain(proof.token);
  });
});

describe('GET /billing/subscription', () => {
  it('reports the store and the end of a cancelled subscription', async () => {
    const { user } = await createSubscriber('googlePlay', {
      state: 'cancelled',
    });

    const response = await user.sendRequest('GET', '/billing/subscription');

    expect(response.json().subscription).toEqual({
      store: 'googlePlay',
      expiresAt: '2027-02-08T09:00:00.000Z',
      isAutoRenewing: false,
    });
  });

  it('reports none for a user who has not subscribed', async () => {
    const user = await registerFreeUser();

    const response = await user.sendRequest('GET', '/billing/subscription');

    expect(response.json()).toEqual({ subscription: null });
  });
});
