import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run({ t, captureScreen, locateRole, setOffline, pressButton }) {
      await captureScreen('due-tasks');
      await locateRole(
        'button',
        new RegExp(`^${t('common.statuses.negotiating')}:`),
      ).scrollIntoViewIfNeeded();
      await captureScreen('pipeline-summary');
      await setOffline(true);
      await locateRole('checkbox', /./).click();
      await captureScreen('offline-with-undo');
      await pressButton(t('common.undo'));
      await pressButton(new RegExp(t('common.offline')));
      await captureScreen('sync-offline');
    },
  },
  {
    async run({ t, page, environment, captureScreen, signIn, locateText }) {
      const pendingPull = new Promise<() => Promise<void>>(resolve => {
        void page.route(
          '**/changes?*',
          route => resolve(() => route.continue()),
          { times: 1 },
        );
      });
      const pendingSignIn = signIn(await environment.seedAccount('empty'));
      const continuePull = await pendingPull;
      await captureScreen('first-sync');
      await Promise.all([continuePull(), pendingSignIn]);
      await locateText(t('dashboard.empty.title')).waitFor();
      await captureScreen('empty');
    },
  },
];
