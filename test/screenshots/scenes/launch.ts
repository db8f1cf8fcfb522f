import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    async run({ t, page, captureScreen, locateText }) {
      await page.addInitScript(
        'indexedDB.open = () => { throw new Error("Storage is unavailable") }',
      );
      // React logs the error that the boundary catches.
      page.removeAllListeners('console');
      await page.reload();
      await locateText(t('common.crash.title')).waitFor();
      await captureScreen('error-boundary');
    },
  },
];
