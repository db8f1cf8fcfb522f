import type { Scene } from '../scene';

const LONG_NAME = 'Dr. Maximiliane Freifrau von Hohenberg-Schwarzenfeld';

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const { t, captureScreen, pressButton, selectOption } = context;
      await pressButton(t('settings.title'));
      await captureScreen('premium');
      await context.locateText(t('settings.privacy')).scrollIntoViewIfNeeded();
      await captureScreen('account');
      await pressButton(new RegExp(t('settings.language')));
      await captureScreen('language');
      await selectOption(t('settings.deviceLanguage'));
      await pressButton(new RegExp(t('settings.appearance')));
      await captureScreen('appearance');
      await selectOption(t('settings.appearances.system'));
      await pressButton(t('auth.signOut'));
      await captureScreen('sign-out');
      await pressButton(t('common.cancel'));
      await pressButton(t('auth.deletion.title'));
      await captureScreen('delete-account');
      await context.setOffline(true);
      await captureScreen('delete-account-offline');
      await context.setOffline(false);
      await pressButton(t('auth.deletion.title'));
      await captureScreen('delete-account-prompt');
      await pressButton(t('auth.deletion.prompt.confirm'));
      await context.locateText(t('auth.deletion.done')).waitFor();
      await captureScreen('delete-account-done');
    },
  },
  {
    account: 'free',
    async run(context) {
      const { t, captureScreen, pressButton, fillField } = context;
      await pressButton(t('settings.title'));
      await context.setOffline(true);
      await pressButton(/Lena Sommer/);
      await captureScreen('display-name');
      await fillField(t('settings.displayName'), LONG_NAME);
      await pressButton(t('common.save'));
      await captureScreen('free-long-name');
      await pressButton(t('auth.signOut'));
      await captureScreen('sign-out-unsynced');
      await pressButton(t('common.cancel'));
      await context.setOffline(false);
      await pressButton(t('auth.changePassword.title'));
      await captureScreen('change-password');
      await fillField(t('auth.changePassword.current'), 'not the password');
      await fillField(t('auth.newPassword'), 'a new password');
      await pressButton(t('common.save'));
      await context.locateText(t('auth.errors.incorrect_password')).waitFor();
      await captureScreen('change-password-refused');
    },
  },
];
