import type { Mutation } from '@giebel/core';
import type { Route } from 'playwright-core';
import type { Scene } from '../scene';

function rejectMutations(route: Route): Promise<void> {
  const { mutations }: { mutations: Mutation[] } = route
    .request()
    .postDataJSON();
  const results = mutations.map(({ id }) => ({
    id,
    status: 'rejected',
    code: 'property_limit_reached',
  }));
  return route.fulfill({ json: { results } });
}

export const scenes: Scene[] = [
  {
    account: 'empty',
    async run(context) {
      const { t, page, captureScreen, fillField, pressButton } = context;
      await page.route('**/sync', rejectMutations);
      await pressButton(t('common.add'));
      await fillField(t('properties.fields.title'), 'Altbau Gohlis');
      await pressButton(t('properties.save'));
      await context.locateText(t('sync.rejectedCount', { count: 1 })).waitFor();
      await pressButton(t('common.back'));
      await captureScreen('rejected-banner');
      await pressButton(t('sync.reviewCount', { count: 1 }));
      await page
        .getByText(t('sync.rejectedCount', { count: 1 }))
        .waitFor({ state: 'hidden' });
      await captureScreen('rejected');
      await pressButton(t('common.discard'));
      await captureScreen('discard');
      await pressButton(t('sync.discardPrompt.confirm'));
      await captureScreen('up-to-date');
      await page.route('**/changes?*', route => route.abort());
      await pressButton(t('sync.syncNow'));
      await captureScreen('failing');
    },
  },
];
