import type { Scene } from '../scene';

const DRAFT_WITHOUT_TARGET = {
  answer: '',
  sources: [],
  draft: 'Guten Tag {contact_name},\n\npasst Ihnen Montag um 10 Uhr?',
  proposedAction: null,
};

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run({ t, captureScreen, fillField, selectTab, pressButton }) {
      await selectTab(t('common.tabs.contacts'));
      await pressButton(/Brandt Immobilien/);
      await pressButton(new RegExp(t('common.statuses.contacted')));
      await pressButton(t('propertyDetail.actions.template'));
      await captureScreen('picker');
      await pressButton(new RegExp(t('templates.purposes.offer')));
      await captureScreen('send-blocked');
      await fillField(t('templates.placeholders.offer_price'), '270.000');
      await pressButton(t('templates.send.actions.mail'));
      await pressButton('Simulate a failure');
      await captureScreen('send-failed');
      await pressButton(/Jana Brandt/);
      await pressButton(/Sabine Lorenz/);
      await selectTab(t('templates.send.channels.whatsApp'));
      await captureScreen('send-no-number');
      await selectTab(t('templates.send.channels.copy'));
      await pressButton(t('templates.send.editText'));
      await captureScreen('send-editing');
      await pressButton(t('templates.send.actions.share'));
      await pressButton('Finish and return');
      await captureScreen('sent');
      await pressButton(t('common.save'));
      await pressButton(/270.000/);
      await captureScreen('sent-entry');
      await pressButton(t('common.close'));
      await pressButton(t('propertyDetail.actions.template'));
      await pressButton(new RegExp(t('templates.purposes.decline')));
      await pressButton(t('templates.send.actions.mail'));
      await pressButton('Finish and return');
      await captureScreen('declined');
    },
  },
  {
    account: 'premium',
    async run({ t, captureScreen, fillField, pressButton }) {
      await pressButton(t('settings.title'));
      await pressButton(new RegExp(`^${t('templates.title')}`));
      await pressButton(t('templates.form.newTitle'));
      await captureScreen('form-empty');
      await pressButton(t('common.cancel'));
      await pressButton(new RegExp(t('templates.purposes.followUp')));
      await captureScreen('built-in');
      await pressButton(t('templates.editCopy'));
      await fillField(t('templates.form.body'), '{contact_name}, {date}: ');
      await pressButton(
        t('templates.form.insert', {
          label: t('templates.placeholders.property_title'),
        }),
      );
      await captureScreen('form');
      await pressButton(t('templates.form.save'));
      await captureScreen('list');
    },
  },
  {
    account: 'premium',
    async run({ t, page, captureScreen, selectTab, pressButton }) {
      await page.route('**/assistant', route =>
        route.fulfill({ json: DRAFT_WITHOUT_TARGET }),
      );
      await selectTab(t('common.tabs.assistant'));
      await pressButton(t('assistant.consent.agree'));
      await pressButton(t('assistant.suggestions.today'));
      await pressButton(t('assistant.draft.send'));
      await captureScreen('draft');
      await pressButton(new RegExp(t('templates.send.chooseProperty')));
      await captureScreen('draft-property');
    },
  },
  {
    account: 'free',
    async run({ t, captureScreen, pressButton }) {
      await pressButton(t('settings.title'));
      await pressButton(new RegExp(`^${t('templates.title')}`));
      await captureScreen('locked');
    },
  },
];
