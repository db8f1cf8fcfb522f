import type { Scene, SceneContext } from '../scene';

const SWIPE_DISTANCE = 130;

/** Drags the first task sideways, captures the revealed action, and releases it. */
async function captureSwipe(
  { page, captureScreen }: SceneContext,
  name: string,
  distance: number,
): Promise<void> {
  const checkbox = await page.getByRole('checkbox').first().boundingBox();
  const startX = distance > 0 ? 90 : 220;
  const startY = Number(checkbox?.y) + 20;
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + distance, startY, { steps: 10 });
  await captureScreen(name);
  await page.mouse.up();
}

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const { t, captureScreen, selectTab, locateRole, locateText } = context;
      await selectTab(t('common.tabs.agenda'));
      await captureScreen('due');
      await captureSwipe(context, 'swipe-snooze', -SWIPE_DISTANCE);
      await locateRole('button', t('common.undo')).waitFor();
      await captureScreen('snoozed');
      await captureSwipe(context, 'swipe-complete', SWIPE_DISTANCE);
      await locateText(t('tasks.completed')).waitFor();
      await captureScreen('completed');
      await context.pressButton(t('common.undo'));
      await captureScreen('undone');
    },
  },
  {
    account: 'free',
    async run({ t, captureScreen, selectTab, locateRole }) {
      await selectTab(t('common.tabs.agenda'));
      await locateRole(
        'button',
        new RegExp(`^${t('agenda.plan')}:`),
      ).scrollIntoViewIfNeeded();
      await captureScreen('no-next-step');
    },
  },
  {
    account: 'empty',
    async run({ t, captureScreen, selectTab }) {
      await selectTab(t('common.tabs.agenda'));
      await captureScreen('empty');
    },
  },
];
