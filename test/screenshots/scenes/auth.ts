import { eq } from 'drizzle-orm';
import { users } from '../../../server/src/db/schema/users';
import type { Scene } from '../scene';

const LONG_EMAIL =
  'maximiliane.von-hohenberg@immobilienverwaltung-mitteldeutschland.example';

export const scenes: Scene[] = [
  {
    async run(context) {
      const { t, captureScreen, fillField, pressButton, locateText } = context;
      await locateText(t('auth.tagline')).waitFor();
      await captureScreen('sign-in');
      await fillField(t('auth.email'), 'lena@example.org');
      await fillField(t('auth.password'), 'not the password');
      await pressButton(t('auth.login'));
      await locateText(t('auth.errors.invalid_credentials')).waitFor();
      await captureScreen('sign-in-refused');
      await context.setOffline(true);
      await pressButton(t('auth.login'));
      await locateText(t('settings.privacy')).scrollIntoViewIfNeeded();
      await captureScreen('sign-in-offline');
      await context.setOffline(false);
      await pressButton(/Apple/);
      await pressButton(t('settings.title'));
      await locateText(t('settings.privacy')).scrollIntoViewIfNeeded();
      await captureScreen('apple-account');
    },
  },
  {
    async run({ t, captureScreen, selectTab, fillField, pressButton }) {
      await selectTab(t('auth.register'));
      await captureScreen('registration');
      await fillField(t('auth.email'), 'lena@example');
      await fillField(t('auth.password'), 'short');
      await pressButton(t('auth.register'));
      await captureScreen('registration-errors');
    },
  },
  {
    async run({ t, captureScreen, fillField, pressButton, locateText }) {
      await pressButton(t('auth.forgot.title'));
      await captureScreen('forgot-password');
      await fillField(t('auth.email'), LONG_EMAIL);
      await pressButton(t('auth.forgot.send'));
      await locateText(t('auth.reset.title')).waitFor();
      await captureScreen('reset-password');
      await fillField(t('auth.reset.code'), '1234 5678');
      await fillField(t('auth.newPassword'), 'a new password');
      await pressButton(t('auth.reset.save'));
      await locateText(t('auth.errors.invalid_reset_code')).waitFor();
      await captureScreen('reset-password-refused');
    },
  },
  {
    async run(context) {
      const { t, environment, captureScreen, locateText } = context;
      const email = await environment.seedAccount('empty');
      await context.signIn(email);
      await environment.database.delete(users).where(eq(users.email, email));
      await context.page.reload();
      await locateText(t('auth.expired.title')).waitFor();
      await captureScreen('expired');
      await context.pressButton(t('auth.expired.remove'));
      await captureScreen('expired-remove-data');
    },
  },
];
