import type { NotificationPermission } from '../../../src/shared/ports';
import { openDemoProperty, type Scene, type SceneContext } from '../scene';

async function relaunchWithPermission(
  { page }: SceneContext,
  permission: NotificationPermission,
): Promise<void> {
  await page.evaluate(
    json => localStorage.setItem('notificationPermission', json),
    JSON.stringify(permission),
  );
  await page.reload();
}

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const { t, captureScreen, selectTab, pressButton, locateRole } = context;
      await relaunchWithPermission(context, {
        status: 'denied',
        hasExactAlarms: true,
      });
      await selectTab(t('common.tabs.agenda'));
      await captureScreen('denied');

      await relaunchWithPermission(context, {
        status: 'granted',
        hasExactAlarms: false,
      });
      await pressButton(t('settings.title'));
      await pressButton(new RegExp(t('reminders.quietHours.title')));
      await locateRole('switch', t('reminders.quietHours.enable')).click();
      await captureScreen('quiet-hours');
      await pressButton(t('common.save'));
      await captureScreen('settings');
      await pressButton(new RegExp(t('reminders.frequency.title')));
      await captureScreen('frequency');
      await context.selectOption(t('reminders.frequency.options.daily'));
      await pressButton(t('common.back'));
      await openDemoProperty(context);
      await pressButton(t('agenda.plan'));
      await captureScreen('inexact-hint');
    },
  },
];
