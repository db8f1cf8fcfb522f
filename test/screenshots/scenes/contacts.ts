import type { Scene } from '../scene';

const LONG_NAME =
  'Prof. Dr. Maximiliane Charlotte von Hohenstein-Mecklenburg zu Schwarzenberg';

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run({ t, captureScreen, selectTab, fillField, pressButton }) {
      await selectTab(t('common.tabs.contacts'));
      await captureScreen('list');
      await fillField(t('contacts.searchPlaceholder'), 'oehler');
      await captureScreen('other-group');
      await fillField(t('contacts.searchPlaceholder'), 'Zander');
      await captureScreen('no-results');
      await pressButton(t('common.clearSearch'));
      await pressButton(/Brandt Immobilien/);
      await captureScreen('detail');
      await pressButton(t('contacts.call'));
      await pressButton('Finish and return');
      await captureScreen('call-property');
      await pressButton(t('contacts.callProperty.skip'));
      await pressButton(t('contacts.delete'));
      await captureScreen('delete');
      await pressButton(t('common.cancel'));
      await pressButton(t('common.back'));

      await selectTab(t('common.tabs.pipeline'));
      await pressButton(t('pipeline.addProperty'));
      await fillField(t('properties.fields.title'), 'Loft in Plagwitz');
      await pressButton(t('contacts.link'));
      await captureScreen('picker');
      await pressButton(/Deniz Aydin/);
      await pressButton(t('contacts.link'));
      await pressButton(/Helga Voigt/);
      await captureScreen('property-form');
      await pressButton(t('properties.save'));
      await pressButton(t('propertyDetail.actions.call'));
      await captureScreen('choice');
    },
  },
  {
    account: 'empty',
    async run({ t, captureScreen, selectTab, fillField, pressButton }) {
      await selectTab(t('common.tabs.contacts'));
      await captureScreen('empty');
      await pressButton(t('contacts.empty.agent.action'));
      await fillField(t('contacts.fields.phone'), '3920012');
      await pressButton(t('contacts.save'));
      await captureScreen('form-errors');
      await fillField(t('contacts.fields.name'), LONG_NAME);
      await fillField(t('contacts.fields.phone'), '');
      await fillField(
        t('contacts.fields.email'),
        'maximiliane.von.hohenstein@immobilienkontor.example.org',
      );
      await fillField(
        t('contacts.fields.notes'),
        t('contacts.notesPlaceholder'),
      );
      await pressButton(t('contacts.save'));
      await captureScreen('long-text');
    },
  },
];
