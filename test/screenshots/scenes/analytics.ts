import { DAY_MS, STALLED_AFTER_DAYS } from '@giebel/core';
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

async function stubPremiumPlan({ page }: SceneContext) {
  await page.route('**/account', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), plan: 'premium' },
    });
  });
}

async function openStalledProperties({ t, pressButton }: SceneContext) {
  await pressButton(
    new RegExp(
      t('analytics.stalled.largestStage', {
        stage: t('common.statuses.contacted'),
      }),
    ),
  );
}

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const { t, captureScreen, pressButton, locateRole } = context;
      await pressButton(t('dashboard.analytics'));
      await captureScreen('funnel');
      await locateRole(
        'img',
        new RegExp(`^${t('common.statuses.rejected')}:`),
      ).scrollIntoViewIfNeeded();
      await captureScreen('reasons');
      await openStalledProperties(context);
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
      const { t, captureScreen, pressButton, selectTab } = context;
      await stubPremiumPlan(context);
      await selectTab(t('common.tabs.pipeline'));
      for (const status of ['new', 'contacted', 'contacted', 'negotiating']) {
        await addProperty(context, status);
      }
      await selectTab(t('common.tabs.dashboard'));
      await pressButton(t('dashboard.analytics'));
      await captureScreen('skipped-stages');
    },
  },
  {
    account: 'empty',
    async run(context) {
      const { t, page, captureScreen, pressButton, selectTab, locateText } =
        context;
      await stubPremiumPlan(context);
      await selectTab(t('common.tabs.pipeline'));
      await addProperty(context, 'contacted');
      await page.clock.setSystemTime(
        Date.now() + (STALLED_AFTER_DAYS + 1) * DAY_MS,
      );
      await page.reload();
      await pressButton(t('dashboard.analytics'));
      await openStalledProperties(context);
      await pressButton(/Kochstraße 5/);
      await pressButton(t('common.more'));
      await pressButton(t('propertyDetail.delete'));
      await pressButton(t('common.delete'));
      await locateText(t('analytics.stalled.none.title')).waitFor();
      await captureScreen('stalled-empty');
      await pressButton(t('common.back'));
      await captureScreen('empty');
    },
  },
];
