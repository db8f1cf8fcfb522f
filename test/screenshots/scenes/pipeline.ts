import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run({
      t,
      captureScreen,
      selectTab,
      fillField,
      pressButton,
      locateText,
    }) {
      await selectTab(t('common.tabs.pipeline'));
      await captureScreen('active');
      await fillField(t('pipeline.searchPlaceholder'), '2019');
      await locateText('2019').waitFor();
      await captureScreen('search');
      await fillField(t('pipeline.searchPlaceholder'), 'xyz');
      await locateText(t('pipeline.noResults.title')).waitFor();
      await captureScreen('no-results');
      await pressButton(t('common.clearSearch'));
      await selectTab(t('pipeline.scopes.archive'));
      await captureScreen('archive');
      await pressButton(t('pipeline.sort'));
      await captureScreen('sort');
    },
  },
  {
    account: 'empty',
    async run({ t, captureScreen, selectTab }) {
      await selectTab(t('common.tabs.pipeline'));
      await captureScreen('empty');
      await selectTab(t('pipeline.scopes.archive'));
      await captureScreen('empty-archive');
    },
  },
];
