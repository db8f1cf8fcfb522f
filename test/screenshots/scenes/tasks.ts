import { openDemoProperty, type Scene } from '../scene';

const LONG_NOTE =
  'Finanzierungsbestätigung und Teilungserklärung vor der Eigentümerversammlung anfordern';

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const { t, captureScreen, selectTab, fillField, pressButton } = context;
      await openDemoProperty(context);
      await pressButton(/^(Send financing|Finanzierungsbestätigung)/);
      await captureScreen('edit-overdue');
      await fillField(t('tasks.note'), LONG_NOTE);
      await pressButton(t('common.save'));
      await pressButton(t('agenda.plan'));
      await captureScreen('new-follow-up');
      await selectTab(t('tasks.kinds.viewing'));
      await captureScreen('new-viewing');
      await pressButton(t('common.save'));
      await pressButton(t('common.back'));
      await selectTab(t('common.tabs.agenda'));
      await captureScreen('long-text');
    },
  },
];
