import { openDemoProperty, type Scene } from '../scene';

const LONG_TITLE =
  'Denkmalgeschütztes Gründerzeit-Mehrfamilienhaus mit Dachgeschossausbaureserve und Hinterhofremise in Bestlage';

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const { t, captureScreen, selectTab, selectOption, pressButton } =
        context;
      await openDemoProperty(context);
      await captureScreen('detail');
      await selectTab(t('propertyDetail.segments.notes'));
      await captureScreen('notes');
      await pressButton(new RegExp(t('properties.changeStatus')));
      await captureScreen('status');
      await selectOption(t('common.statuses.won'));
      await captureScreen('win');
      await pressButton(t('common.cancel'));
      await pressButton(new RegExp(t('properties.changeStatus')));
      await selectOption(t('common.statuses.rejected'));
      await selectOption(t('properties.rejectionReasons.soldElsewhere'));
      await captureScreen('reject');
      await pressButton(t('properties.archive.rejected.confirm'));
      await captureScreen('archived');
      await pressButton(t('common.more'));
      await captureScreen('actions');
      await pressButton(t('propertyDetail.delete'));
      await captureScreen('delete');
    },
  },
  {
    account: 'empty',
    async run({ t, captureScreen, selectTab, fillField, pressButton }) {
      await selectTab(t('common.tabs.pipeline'));
      await pressButton(t('pipeline.addProperty'));
      await captureScreen('form');
      await fillField(t('properties.fields.zip'), '422');
      await fillField(t('properties.fields.areaSqm'), '1.250');
      await pressButton(t('properties.save'));
      await captureScreen('form-errors');
      await pressButton(t('common.cancel'));
      await captureScreen('form-discard');
      await pressButton(t('common.discardPrompt.cancel'));
      await fillField(t('properties.fields.title'), LONG_TITLE);
      await fillField(t('properties.fields.zip'), '04229');
      await fillField(t('properties.fields.price'), '99.500.000');
      await fillField(t('properties.fields.areaSqm'), '1250,5');
      await pressButton(t('properties.save'));
      await captureScreen('long-text');
    },
  },
];
