import { openDemoProperty, type Scene } from '../scene';

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const {
        t,
        captureScreen,
        fillField,
        locateRole,
        locateText,
        selectTab,
        pressButton,
      } = context;
      await openDemoProperty(context);
      await captureScreen('timeline');
      await pressButton(t('propertyDetail.actions.call'));
      await pressButton('Finish and return');
      await captureScreen('call-outcome');
      await pressButton(t('nextStep.call.skip'));
      await pressButton(t('propertyDetail.actions.log'));
      await pressButton(t('common.save'));
      await captureScreen('entry-error');
      await pressButton(t('common.close'));
      await pressButton(t('common.back'));

      await fillField(t('pipeline.searchPlaceholder'), '2019');
      await pressButton(/Lindenstraße 14.*2019/);
      await captureScreen('highlight');
      await pressButton(/2019/);
      await captureScreen('entry-edit');
      await pressButton(t('common.close'));
      await pressButton(t('common.back'));

      await pressButton(t('pipeline.addProperty'));
      await fillField(t('properties.fields.title'), 'Loft in Plagwitz');
      await pressButton(t('properties.save'));
      await locateText(t('history.empty.title')).scrollIntoViewIfNeeded();
      await captureScreen('empty');
      await pressButton(t('propertyDetail.actions.plan'));
      await pressButton(t('common.save'));
      await locateRole('checkbox', /./).click();
      await selectTab(t('tasks.kinds.viewing'));
      await captureScreen('next-step');
      await pressButton(t('common.save'));
      await captureScreen('status-suggestion');
    },
  },
  {
    account: 'free',
    async run(context) {
      const { t, captureScreen, locateText } = context;
      await openDemoProperty(context);
      await locateText(t('history.locked.message')).scrollIntoViewIfNeeded();
      await captureScreen('locked');
    },
  },
];
