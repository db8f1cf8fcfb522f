import type { Scene, SceneContext } from '../scene';

async function addProperty(
  { t, page, pressButton, fillField }: SceneContext,
  status: string,
) {
  await pressButton(t('pipeline.addProperty'));
  await fillField(t('properties.fields.title'), 'Kochstraße 5');
  await page
    .getByLabel(t('properties.fields.status'), { exact: true })
    .selectOption(status);
  await pressButton(t('properties.save'));
  await pressButton(t('common.back'));
}

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run({ t, captureScreen, pressButton, locateRole }) {
      await pressButton(t('dashboard.analytics'));
      await captureScreen('funnel');
      await locateRole(
        'img',
        new RegExp(`^${t('common.statuses.rejected')}:`),
      ).scrollIntoViewIfNeeded();
      await captureScreen('reasons');
      await pressButton(
        new RegExp(
          t('analytics.stalled.largestStage', {
            stage: t('common.statuses.contacted'),
          }),
        ),
      );
      await captureScreen('stalled');
    },
  },
  {
    account: 'free',
    async run({ t, captureScreen, pressButton, locateRole }) {
      await pressButton(t('dashboard.analytics'));
      await locateRole(
        'button',
        t('analytics.premium.action'),
      ).scrollIntoViewIfNeeded();
      await captureScreen('free');
    },
  },
  {
    account: 'empty',
    async run(context) {
      const { t, page, captureScreen, pressButton, selectTab } = context;
      await page.route('**/account', async route => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          json: { ...(await response.json()), plan: 'premium' },
        });
      });
      await selectTab(t('common.tabs.pipeline'));
      for (const status of ['new', 'contacted', 'contacted', 'negotiating']) {
        await addProperty(context, status);
      }
      await selectTab(t('common.tabs.dashboard'));
      await pressButton(t('dashboard.analytics'));
      await captureScreen('skipped-stages');
    },
  },
];
