import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  fillField,
  getControl,
  pressButton,
  runAndSettle,
  selectTab,
} from '../../../../test/app/interactions';
import { renderApp, type AppOptions } from '../../../../test/app/renderApp';
import { buildProperty } from '../../../../test/factories';
import { createErrorResponse } from '../../../../test/fakes/fakeApi';

const UPGRADE_LABEL = 'Upgrade for €9.99 a month';

async function renderFreeApp(options: AppOptions = {}) {
  const app = await renderApp({ account: { plan: 'free' }, ...options });
  const acceptProofs = () =>
    app.api.setHandler('POST /billing/purchases', () =>
      app.api.updateAccount({ plan: 'premium' }),
    );
  acceptProofs();
  return { ...app, acceptProofs, store: app.services.billingService };
}

async function openPaywall() {
  await pressButton('Settings');
  await pressButton(/Upgrade to Premium/);
  await runAndSettle();
}

async function saveSixteenthProperty() {
  const app = await renderFreeApp({
    property: Array.from({ length: 15 }, () => buildProperty()),
  });
  await selectTab('Pipeline');
  await pressButton('Add property');
  await fillField('Title', 'Sixteenth');
  await pressButton('Save property');
  await screen.findByText(UPGRADE_LABEL);
  return app;
}

describe('the paywall', () => {
  it('completes the blocked save after a purchase', async () => {
    const { readRecords } = await saveSixteenthProperty();

    await pressButton(UPGRADE_LABEL);
    await screen.findAllByText('Sixteenth');

    expect(await readRecords('property')).toHaveLength(16);
  });

  it("keeps the form's input when it is closed", async () => {
    await saveSixteenthProperty();

    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sixteenth');
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The store refused the purchase'],
    ['pending', 'Payment pending'],
  ] as const)('explains a %s purchase', async (status, expectedText) => {
    const { store } = await renderFreeApp();
    store.setPurchaseStatus(status);
    await openPaywall();

    await pressButton(UPGRADE_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('closes when a pending payment is approved', async () => {
    const { store } = await renderFreeApp();
    store.setPurchaseStatus('pending');
    await openPaywall();
    await pressButton(UPGRADE_LABEL);

    store.addSubscription();
    await runAndSettle(store.emitPurchasesChanged);

    expect(await screen.findByText('Manage subscription')).toBeOnTheScreen();
  });

  it('activates a paid purchase after a server failure without buying again', async () => {
    const { api, store, acceptProofs } = await renderFreeApp();
    api.setHandler('POST /billing/purchases', () =>
      createErrorResponse('service_unavailable'),
    );
    await openPaywall();
    await pressButton(UPGRADE_LABEL);

    acceptProofs();
    await pressButton('Activate Premium');
    await screen.findByText('Premium is active');

    expect(store.purchaseRequests).toHaveLength(1);
  });

  it('disables the purchase while offline', async () => {
    const { setOnline } = await renderFreeApp();
    await openPaywall();

    await setOnline(false);

    expect(getControl('button', UPGRADE_LABEL)).toBeDisabled();
  });

  it('loads the price on Retry after the store was unreachable', async () => {
    const { store } = await renderFreeApp();
    store.setReachable(false);
    await openPaywall();
    store.setReachable(true);

    await pressButton('Retry');

    expect(await screen.findByText(UPGRADE_LABEL)).toBeOnTheScreen();
  });

  it('opens the configured terms', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderFreeApp();
    await openPaywall();

    await pressButton('Terms');

    expect(openUrl).toHaveBeenLastCalledWith('https://example.org/terms');
  });
});

describe('Settings', () => {
  it('restores a purchase', async () => {
    const { store } = await renderFreeApp();
    store.addSubscription();
    await pressButton('Settings');

    await pressButton('Restore purchase');

    expect(await screen.findByText('Manage subscription')).toBeOnTheScreen();
  });

  it('opens the store in which the user has subscribed', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { api } = await renderApp();
    api.setHandler('GET /billing/subscription', () => ({
      subscription: {
        store: 'googlePlay',
        expiresAt: '2027-02-08T09:00:00.000Z',
        isAutoRenewing: true,
      },
    }));
    await pressButton('Settings');
    await screen.findByText('Renews on 8 Feb · Google Play');

    await pressButton(/Manage subscription/);

    expect(openUrl).toHaveBeenLastCalledWith(
      'https://play.google.com/store/account/subscriptions?sku=giebel.premium.monthly&package=de.giebel.app',
    );
  });
});
