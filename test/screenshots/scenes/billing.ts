import type { StoreFailure } from '../../../dev/billing/devBillingService';
import type { Scene, SceneContext } from '../scene';

const PURCHASE_BUTTON = /9[.,]99/;

function simulateStoreFailure(
  { page }: SceneContext,
  failure: StoreFailure | 'none',
): Promise<void> {
  return page.evaluate(
    query => history.replaceState(null, '', query),
    `?store=${failure}`,
  );
}

export const scenes: Scene[] = [
  {
    account: 'free',
    async run(context) {
      const { t, page, captureScreen, fillField, pressButton, selectTab } =
        context;
      await selectTab(t('common.tabs.pipeline'));
      await pressButton(t('pipeline.addProperty'));
      await fillField(t('properties.fields.title'), 'Altbau Gohlis');
      await pressButton(t('properties.save'));
      await captureScreen('property-limit');

      for (const failure of ['cancelled', 'refused'] as const) {
        await simulateStoreFailure(context, failure);
        await pressButton(PURCHASE_BUTTON);
        await captureScreen(failure);
      }

      await simulateStoreFailure(context, 'none');
      await page.route('**/billing/purchases', route => route.abort(), {
        times: 1,
      });
      await pressButton(PURCHASE_BUTTON);
      await captureScreen('unconfirmed');
      await pressButton(t('billing.activate'));
      await context.locateText('Altbau Gohlis').waitFor();
      await captureScreen('saved-after-upgrade');
    },
  },
  {
    account: 'free',
    async run(context) {
      const { t, captureScreen, locateText, pressButton, setOffline } = context;
      const openPaywall = () => pressButton(new RegExp(t('billing.upgrade')));
      await pressButton(t('settings.title'));
      await captureScreen('settings-free');

      await setOffline(true);
      await openPaywall();
      await captureScreen('offline');
      await simulateStoreFailure(context, 'unreachable');
      await setOffline(false);
      await captureScreen('store-unreachable');

      await simulateStoreFailure(context, 'pending');
      await pressButton(t('common.retry'));
      await locateText(
        t('billing.limits.analytics.feature'),
      ).scrollIntoViewIfNeeded();
      await captureScreen('comparison');
      await pressButton(t('billing.restore'));
      await captureScreen('nothing-to-restore');
      await pressButton(PURCHASE_BUTTON);
      await captureScreen('pending');

      await pressButton(t('common.close'));
      await simulateStoreFailure(context, 'none');
      await openPaywall();
      await pressButton(PURCHASE_BUTTON);
      await locateText(t('billing.settings.manage')).waitFor();
      await captureScreen('settings-premium');
    },
  },
];
