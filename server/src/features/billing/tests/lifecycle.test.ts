import { STORE_NAMES } from '@giebel/core';
import { generateKeyPair } from 'jose';
import { createAppleSigner } from '../../../../../test/server/stores/createAppleSigner';
import { setUpBilling } from './setUpBilling';

const {
  testServer,
  stores,
  createPurchase,
  createSubscriber,
  sendNotification,
  runChecksAt,
} = setUpBilling();

describe.each(STORE_NAMES)('a subscription in %s', store => {
  it('starts from a notification when the app never sends the proof', async () => {
    const { user, purchase } = await createPurchase(store);

    await sendNotification(store, purchase);

    expect(await user.getPlan()).toBe('premium');
  });

  it('is extended by a renewal', async () => {
    const { user, purchase } = await createSubscriber(store);
    purchase.expiresAt = '2027-03-08T09:00:00.000Z';

    await sendNotification(store, purchase);

    const response = await user.sendRequest('GET', '/account');
    expect(response.json().planExpiresAt).toBe('2027-03-08T10:00:00.000Z');
  });

  it('is extended at the end of the period when the notification is lost', async () => {
    const { user, purchase } = await createSubscriber(store, {
      expiresAt: '2027-01-08T09:05:00.000Z',
    });
    purchase.expiresAt = '2027-02-08T09:05:00.000Z';

    await runChecksAt('2027-01-08T09:05:00.000Z');

    const response = await user.sendRequest('GET', '/account');
    expect(response.json().planExpiresAt).toBe('2027-02-08T10:05:00.000Z');
  });

  it('ends with its period after a cancellation', async () => {
    const expiresAt = '2027-01-08T09:01:00.000Z';
    const { user } = await createSubscriber(store, {
      state: 'cancelled',
      expiresAt,
    });

    testServer.clock.setTime(expiresAt);

    expect(await user.getPlan()).toBe('free');
  });

  it('ends on a refund', async () => {
    const { user, purchase } = await createSubscriber(store);
    purchase.state = 'refunded';

    await sendNotification(store, purchase);

    expect(await user.getPlan()).toBe('free');
  });

  it('ends a day after a refund whose notification is lost', async () => {
    const { user, purchase } = await createSubscriber(store);
    purchase.state = 'refunded';

    await runChecksAt('2027-01-09T09:00:00.000Z');

    expect(await user.getPlan()).toBe('free');
  });

  it('stays refunded when an older notification arrives late', async () => {
    const { user, purchase } = await createSubscriber(store);
    const olderNotification = await stores[store].createNotification(purchase);
    purchase.state = 'refunded';
    await sendNotification(store, purchase);

    await testServer.server.inject(olderNotification);

    expect(await user.getPlan()).toBe('free');
  });

  it('stays active when a check finds the store unavailable', async () => {
    const { user, purchase } = await createSubscriber(store);
    purchase.isUnavailable = true;

    await runChecksAt('2027-01-09T09:00:00.000Z');

    expect(await user.getPlan()).toBe('premium');
  });

  it('has its notification redelivered when the lookup fails', async () => {
    const { purchase } = await createPurchase(store, { isUnavailable: true });

    const response = await sendNotification(store, purchase);

    expect(response.statusCode).toBe(503);
  });
});

describe('the plan', () => {
  it('stays premium while a subscription in the other store lasts', async () => {
    const { user, purchase } = await createSubscriber('appStore');
    const { proof } = await createPurchase('googlePlay', {
      accountId: user.id,
    });
    await user.submitProof(proof);
    purchase.state = 'refunded';

    await sendNotification('appStore', purchase);

    expect(await user.getPlan()).toBe('premium');
  });

  it('stays premium when the operator has granted it without an expiry', async () => {
    const { user, purchase } = await createPurchase('appStore', {
      state: 'expired',
    });
    await user.setPlan('premium');

    await sendNotification('appStore', purchase);

    expect(await user.getPlan()).toBe('premium');
  });

  it('follows the purchase that replaces a Google Play token', async () => {
    const { user, purchase } = await createSubscriber('googlePlay');
    const { purchase: replacement } = await createPurchase('googlePlay', {
      accountId: undefined,
      replacedId: purchase.id,
      state: 'refunded',
    });

    await sendNotification('googlePlay', replacement);

    expect(await user.getPlan()).toBe('free');
  });
});

it('retries a failed acknowledgement after ten minutes', async () => {
  const { purchase } = await createSubscriber('googlePlay', {
    shouldFailAcknowledgement: true,
  });
  purchase.shouldFailAcknowledgement = false;

  await runChecksAt('2027-01-08T09:10:00.000Z');

  expect(purchase.isAcknowledged).toBe(true);
});

describe('an App Store notification is refused', () => {
  it('when another authority has signed it', async () => {
    const { purchase } = await createPurchase('appStore');
    const notification = await stores.appStore.createNotification(
      purchase,
      await createAppleSigner(),
    );

    const response = await testServer.server.inject(notification);

    expect(response.statusCode).toBe(401);
  });

  it('for another app', async () => {
    const { purchase } = await createPurchase('appStore', {
      applicationId: 'org.example.other',
    });

    const response = await sendNotification('appStore', purchase);

    expect(response.statusCode).toBe(401);
  });
});

describe('a Google Play notification is refused', () => {
  it.each([
    ['another audience', { aud: 'other-api' }],
    ['another service account', { email: 'other@example.org' }],
    ['an expired token', { exp: 1 }],
  ])('with %s', async (_description, claims) => {
    const { purchase } = await createPurchase('googlePlay');
    const notification = await stores.googlePlay.createNotification(
      purchase,
      claims,
    );

    const response = await testServer.server.inject(notification);

    expect(response.statusCode).toBe(401);
  });

  it('when another key has signed it', async () => {
    const { purchase } = await createPurchase('googlePlay');
    const { privateKey } = await generateKeyPair('RS256');
    const notification = await stores.googlePlay.createNotification(
      purchase,
      {},
      privateKey,
    );

    const response = await testServer.server.inject(notification);

    expect(response.statusCode).toBe(401);
  });
});
